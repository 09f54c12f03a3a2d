import type { Client } from "@hourtide/client";
import { createContext, use } from "react";

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error("useClient must be called below ClientContext.");
  return client;
}
