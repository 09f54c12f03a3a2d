import {
  createClient,
  createTransport,
  type Client,
  type FirebaseConnection,
} from "@hourtide/client";
import { getRefusalCode } from "@hourtide/domain";
import type { SyncEngine, SyncState } from "@hourtide/sync";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { focusManager, notifyManager, onlineManager, QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand";
import { deviceStore, watchDevice } from "./deviceStore";
import { createRefetchingTransport, refetchQueries } from "./refetchQueries";
import { createSessionStore, type AppSession } from "./sessionStore";

const STORAGE_NAME = "hourtide";
const QUERY_STALE_MILLISECONDS = 15_000;

export interface AppServices {
  client: Client;
  sessionStore: StoreApi<AppSession>;
  queryClient: QueryClient;
}

const servicesByConnection = new WeakMap<FirebaseConnection, AppServices>();

function createQueryClient(): QueryClient {
  // By default a reply is drawn after a timeout, one frame later than its confirmation.
  notifyManager.setScheduler((callback) => queueMicrotask(callback));
  // With "always", a request made offline fails with a message. By default it would be paused.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: QUERY_STALE_MILLISECONDS,
        retry: (failureCount, error) =>
          failureCount === 0 &&
          onlineManager.isOnline() &&
          getRefusalCode(error) === "no-connection",
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** Memoized, because two engines on one storage would overwrite each other's records. */
export function getAppServices(connection: FirebaseConnection): AppServices {
  let services = servicesByConnection.get(connection);
  if (!services) {
    const client = createClient(connection);
    const queryClient = createQueryClient();
    const sessionStore = createSessionStore(client, createAsyncStorage(STORAGE_NAME), (userId) =>
      createRefetchingTransport(createTransport(client, userId), queryClient),
    );
    sessionStore.subscribe((_, previous) => {
      if (previous.status === "signed-in") queryClient.clear();
    });
    services = { client, sessionStore, queryClient };
    servicesByConnection.set(connection, services);
  }
  return services;
}

/** Observes the device and tells TanStack Query. Returns the function that stops it. */
export function connectDevice(): () => void {
  const unsubscribe = deviceStore.subscribe(({ isOnline, isForeground }) => {
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(isForeground);
  });
  const stopWatching = watchDevice();
  return () => {
    unsubscribe();
    stopWatching();
  };
}

/** Passes device events to `engine`, and its events to `queryClient`. Returns the stop function. */
export function connectEngine(engine: SyncEngine, queryClient: QueryClient): () => void {
  function getLatestNotificationTime({ copies }: SyncState): number {
    const notifications = Object.values(copies).flatMap(
      (copy) => copy.notifications?.records ?? [],
    );
    return Math.max(0, ...notifications.map(({ createdAt }) => createdAt));
  }

  engine.setOnline(deviceStore.getState().isOnline);
  const unsubscribeFromDevice = deviceStore.subscribe((device, previous) => {
    engine.setOnline(device.isOnline);
    if (device.isForeground && !previous.isForeground) engine.refresh();
  });
  // A notification means that team data on the server has changed.
  const unsubscribeFromEngine = engine.store.subscribe((state, previous) => {
    if (getLatestNotificationTime(state) > getLatestNotificationTime(previous)) {
      void refetchQueries(queryClient);
    }
  });
  return () => {
    unsubscribeFromDevice();
    unsubscribeFromEngine();
  };
}
