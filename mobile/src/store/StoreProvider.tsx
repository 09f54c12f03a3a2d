import type { FirebaseConnection } from "@hourtide/client";
import { selectActiveMembership } from "@hourtide/sync";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";
import { connectDevice, connectEngine, getAppServices } from "./appServices";
import { StoreContext } from "./storeContext";

interface StoreProviderProps {
  connection: FirebaseConnection;
  children: ReactNode;
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

export function StoreProvider({ connection, children }: StoreProviderProps): ReactElement {
  const { client, sessionStore, queryClient } = getAppServices(connection);
  const session = useStore(sessionStore);
  const engine = session.status === "signed-in" ? session.engine : null;
  const activeMembership = useSyncExternalStore(
    engine?.store.subscribe ?? subscribeToNothing,
    () => engine && selectActiveMembership(engine.store.getState()),
  );

  useEffect(connectDevice, []);
  useEffect(() => (engine ? connectEngine(engine, queryClient) : undefined), [engine, queryClient]);

  const value = useMemo(
    () => ({ client, session, activeMembership }),
    [client, session, activeMembership],
  );
  return (
    <QueryClientProvider client={queryClient}>
      <StoreContext value={value}>{children}</StoreContext>
    </QueryClientProvider>
  );
}
