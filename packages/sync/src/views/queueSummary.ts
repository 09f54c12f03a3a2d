import type { SyncState } from "../syncState";

export interface QueueSummary {
  pendingCount: number;
  failedCount: number;
  /** Pending plus failed. */
  unsentCount: number;
  /** Stored changes that could not be read. */
  damagedCount: number;
  isSending: boolean;
}

/** Counts entries and holidays of every company. Read marks are not reported to the user. */
export function selectQueueSummary({ queue, damagedKeys, isSending }: SyncState): QueueSummary {
  const items = queue.filter(({ kind }) => kind !== "readMark");
  const failedCount = items.filter(({ failure }) => failure).length;
  return {
    pendingCount: items.length - failedCount,
    failedCount,
    unsentCount: items.length,
    damagedCount: damagedKeys.length,
    isSending,
  };
}
