import type { Client } from "@hourtide/client";
import type { Membership } from "@hourtide/domain";
import type { SyncEngine, SyncState } from "@hourtide/sync";
import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { AppSession } from "./sessionStore";

export interface StoreContextValue {
  client: Client;
  session: AppSession;
  activeMembership: Membership | null;
}

export const StoreContext = createContext<StoreContextValue | null>(null);

/** Null outside a screen, where hooks read the engine's own store. */
export const ScreenStoreContext = createContext<SyncEngine["store"] | null>(null);

export function useStoreContext(): StoreContextValue {
  const value = useContext(StoreContext);
  if (!value) throw new Error("Store hooks require a StoreProvider ancestor.");
  return value;
}

export function useEngine(): SyncEngine {
  const { session } = useStoreContext();
  if (session.status !== "signed-in") {
    throw new Error(`This hook requires session.status "signed-in", not "${session.status}".`);
  }
  return session.engine;
}

export function useSyncState<T>(selector: (state: SyncState) => T): T {
  const { store } = useEngine();
  return useStore(useContext(ScreenStoreContext) ?? store, selector);
}
