import { getRetryDelay } from "../clock";
import type { SyncContext } from "../syncContext";
import type { CopyName, CopyRecords } from "../transport";

/** A write can be stamped before the cursor and commit after it. */
const CURSOR_OVERLAP_MILLISECONDS = 3 * 60_000;

/** Snapshots within this interval are merged together, which bounds writes and re-renders. */
const MERGE_INTERVAL_MILLISECONDS = 250;

/**
 * Keeps one collection's copy fresh. `startTime` resolves to a server time no later than this call,
 * or to 0. It moves the cursor on when nothing has changed, so that the overlap does not read the
 * last changes forever. Returns the unsubscribe function.
 */
export function subscribeToChanges(
  { copy, transport, clock }: SyncContext,
  companyId: string,
  collectionName: CopyName,
  startTime: Promise<number>,
): () => void {
  const collection = copy.getCollection(companyId, collectionName);
  let failureCount = 0;
  let cancel = startAttempt();

  function startAttempt(): () => void {
    let isActive = true;
    let unsubscribe: (() => void) | undefined;
    let cancelMergeInterval: (() => void) | null = null;
    let bufferedRecords: CopyRecords[CopyName][] | null = null;
    let hasFirstSnapshot = false;
    let coveredUntil = 0;

    function stopAttempt(): void {
      isActive = false;
      unsubscribe?.();
      cancelMergeInterval?.();
    }

    function handleError(): void {
      if (!isActive) return;
      stopAttempt();
      failureCount += 1;
      cancel = clock.schedule(() => (cancel = startAttempt()), getRetryDelay(failureCount));
    }

    function mergeRecords(records: CopyRecords[CopyName][], serverTime: number): void {
      if (!isActive) return;
      const coverage = { from: coveredUntil, until: Math.max(coveredUntil, serverTime) };
      coveredUntil = coverage.until;
      collection.mergeRecords(records, coverage).then(() => (failureCount = 0), handleError);
    }

    function flushBuffer(): void {
      cancelMergeInterval = null;
      if (!bufferedRecords) return;
      const latest = bufferedRecords.reduce((time, { changedAt }) => Math.max(time, changedAt), 0);
      mergeRecords(bufferedRecords, latest);
      bufferedRecords = null;
      cancelMergeInterval = clock.schedule(flushBuffer, MERGE_INTERVAL_MILLISECONDS);
    }

    function handleRecords(records: CopyRecords[CopyName][]): void {
      bufferedRecords = (bufferedRecords ?? []).concat(records);
      if (!cancelMergeInterval) flushBuffer();
      if (!hasFirstSnapshot) void startTime.then((serverTime) => mergeRecords([], serverTime));
      hasFirstSnapshot = true;
    }

    async function openSubscription(): Promise<void> {
      coveredUntil = await collection.getCursor();
      if (!isActive) return;
      const changedSince = Math.max(0, coveredUntil - CURSOR_OVERLAP_MILLISECONDS);
      const query = { companyId, collectionName, changedSince };
      unsubscribe = transport.watchChanges(query, handleRecords, handleError);
    }

    openSubscription().catch(handleError);
    return stopAttempt;
  }

  return () => cancel();
}
