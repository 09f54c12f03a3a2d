import type { OfficeClient } from "@hourtide/client/office";
import { createContext, use } from "react";

export const ClientContext = createContext<OfficeClient | null>(null);

export function useClient(): OfficeClient {
  const client = use(ClientContext);
  if (!client) throw new Error("useClient must be called below ClientContext.");
  return client;
}
