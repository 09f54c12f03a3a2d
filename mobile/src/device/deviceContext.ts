import { createContext, useContext } from "react";
import type { DeviceModules } from "./DeviceModules";
import type { PushGateway } from "./PushGateway";

export const DeviceContext = createContext<DeviceModules | null>(null);

/** Null in a build without push. */
export const PushGatewayContext = createContext<PushGateway | null>(null);

export function useDevice(): DeviceModules {
  const device = useContext(DeviceContext);
  if (!device) throw new Error("useDevice requires a DeviceContext provider.");
  return device;
}
