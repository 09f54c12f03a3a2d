import type { Session } from "@hourtide/client";
import { getRefusalCode } from "@hourtide/domain";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import { toast } from "sonner";

const STALE_TIME_MILLISECONDS = 30_000;

/** The returned client empties its cache whenever `session` ends. */
export function createQueryClient(session: Session): QueryClient {
  const queryClient = new QueryClient({
    // "always" makes an offline request fail with a message instead of pausing without one.
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MILLISECONDS,
      },
      mutations: { networkMode: "always" },
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (query.state.data !== undefined && getRefusalCode(error) === "no-connection") {
          toast.error("No connection. This page may be out of date.", { id: "refresh-failed" });
        }
      },
    }),
  });
  session.store.subscribe(({ status }) => {
    if (status !== "signed-in") queryClient.clear();
  });
  return queryClient;
}
