import {
  containsDate,
  getDateInZone,
  getLaterDate,
  intersectRanges,
  RefusalError,
  type DateRange,
  type EntryInput,
} from "@hourtide/domain";
import { getMembershipFailure } from "../queue/failures";
import { findItem, type EntryItem } from "../queue/queueItems";
import { requeueFailedItems } from "../queue/sender";
import type { SyncContext } from "../syncContext";
import { selectRecord } from "../syncState";
import { listQueuedEntries, selectMissingMonths, selectOwnEntries } from "../views/localEntries";
import { createEntryItems, type EntryDraft } from "./entryItems";

export interface EntryActions {
  /** Saves every draft or none. */
  saveEntries: (companyId: string, drafts: readonly EntryDraft[]) => Promise<void>;
  /** `ownerName` labels the pending deletion of a team member's entry. */
  deleteEntry: (companyId: string, entry: EntryInput, ownerName?: string) => Promise<void>;
  /** Removes a refused change, which leaves the server's version. */
  discardEntryChange: (companyId: string, entryId: string) => Promise<void>;
  /** Queues a team member's refused entry again. The local copy cannot show that its cause is gone. */
  resendMemberEntry: (companyId: string, entryId: string) => Promise<void>;
  /** Reads the months of `range` from storage into the state. */
  loadEntries: (companyId: string, range: DateRange) => Promise<void>;
  /** Sends the queue, then rejects if `period` has an unsent or failed entry or a running timer. */
  prepareSubmission: (companyId: string, period: DateRange) => Promise<void>;
}

export function createEntryActions(
  context: SyncContext,
  sendQueue: () => Promise<void>,
): EntryActions {
  const { userId, store, queue, copy, clock } = context;

  function saveUnlessFailed(items: readonly EntryItem[]): Promise<void> {
    const failure = items.find((item) => item.failure)?.failure;
    if (failure) throw new RefusalError(failure.code);
    return queue.saveItems(items);
  }

  /** An unconfirmed entry also gets a deletion, because an earlier send may have been committed. */
  async function deleteEntry(
    companyId: string,
    entry: EntryInput,
    ownerName?: string,
  ): Promise<void> {
    await copy.loadEntryMonths(companyId, [entry.date]);
    const state = store.getState();
    const queuedItem = findItem(state.queue, companyId, "entry", entry.id);
    if (queuedItem && getMembershipFailure(state, companyId))
      return queue.removeItems([queuedItem]);

    const confirmedEntry = selectRecord(state, companyId, "timeEntries", entry.id);
    // The deletion carries the confirmed date: an unsent edit may have named a closed timesheet.
    const draft = {
      ...(confirmedEntry ?? entry),
      original: entry,
      owner: ownerName === undefined ? undefined : { userId: entry.userId, displayName: ownerName },
    };
    return saveUnlessFailed(await createEntryItems(context, companyId, [draft], { deleted: true }));
  }

  function loadEntries(companyId: string, range: DateRange): Promise<void> {
    const months = selectMissingMonths(store.getState(), companyId, range);
    return copy.getCollection(companyId, "timeEntries").loadShards(months);
  }

  function isTimerRunningIn(companyId: string, period: DateRange): boolean {
    const { timer } = store.getState();
    if (timer?.companyId !== companyId) return false;
    const timeZone = clock.getTimeZone();
    const startDate = getDateInZone(timer.startedAt, timeZone);
    const endDate = getLaterDate(startDate, getDateInZone(clock.now(), timeZone));
    return intersectRanges({ startDate, endDate }, period) !== null;
  }

  async function prepareSubmission(companyId: string, period: DateRange): Promise<void> {
    await Promise.all([sendQueue(), loadEntries(companyId, period)]);
    if (isTimerRunningIn(companyId, period)) throw new RefusalError("timer-running");
    const state = store.getState();
    // A change that moves an entry out of the period also changes the period's total.
    const unsentEntries = listQueuedEntries(state.queue).filter((entry) => {
      if (entry.companyId !== companyId || entry.userId !== userId) return false;
      const confirmedEntry = selectRecord(state, companyId, "timeEntries", entry.id) ?? entry;
      return containsDate(period, entry.date) || containsDate(period, confirmedEntry.date);
    });
    const { failedEntries } = selectOwnEntries(state, { companyId, userId }, period);
    if (failedEntries.length > 0 || unsentEntries.some(({ failure }) => failure)) {
      throw new RefusalError("failed-entries");
    }
    if (unsentEntries.length > 0) throw new RefusalError("unsent-entries");
  }

  return {
    saveEntries: (companyId, drafts) =>
      queue.runExclusive(async () =>
        saveUnlessFailed(await createEntryItems(context, companyId, drafts)),
      ),
    deleteEntry: (companyId, entry, ownerName) =>
      queue.runExclusive(() => deleteEntry(companyId, entry, ownerName)),
    discardEntryChange: (companyId, entryId) =>
      queue.discardFailedItem(companyId, "entry", entryId),
    resendMemberEntry: (companyId, entryId) =>
      requeueFailedItems(
        context,
        (item) =>
          item.failure !== null && item.companyId === companyId && item.record.id === entryId,
      ),
    loadEntries,
    prepareSubmission,
  };
}
