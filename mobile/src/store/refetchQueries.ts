import type { Transport } from "@hourtide/sync";
import type { QueryClient } from "@tanstack/react-query";

/** Marks every query stale, and resolves once the mounted ones have refetched or failed. */
export async function refetchQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone does not restart a first fetch, whose reply may predate the change.
  // Both start in one tick, so that no render sees the old data as current.
  await Promise.all([queryClient.cancelQueries(), queryClient.invalidateQueries()]);
}

/**
 * Keeps a member's entry in the queue until the queries hold it. Their old version would otherwise
 * reappear in between, and an edit of that version would undo the save.
 */
export function createRefetchingTransport(
  transport: Transport,
  queryClient: QueryClient,
): Transport {
  return {
    ...transport,
    async saveMemberEntry(companyId, entry) {
      await transport.saveMemberEntry(companyId, entry);
      await refetchQueries(queryClient);
    },
  };
}
