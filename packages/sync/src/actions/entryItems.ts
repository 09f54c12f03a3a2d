import {
  entryInputSchema,
  exceedsDailyLimit,
  getEarlierDate,
  getLaterDate,
  getTimesheetId,
  hasConsistentTimes,
  indexById,
  MAX_DATE,
  MIN_DATE,
  RefusalError,
  type CountableEntry,
  type EntryInput,
  type WorkedTime,
} from "@hourtide/domain";
import {
  getMembershipFailure,
  getTimesheetFailure,
  selectHasAllPeriods,
  selectPeriod,
} from "../queue/failures";
import { createFailure, findItem, type EntryItem, type Failure } from "../queue/queueItems";
import type { SyncContext } from "../syncContext";
import { selectRecord, type SyncState } from "../syncState";
import { selectOwnEntries } from "../views/localEntries";
import { getNextUpdatedAt, parseInput } from "./newVersions";

export interface EntryDraft extends WorkedTime {
  projectId: string;
  note: string;
  /** The entry that this draft replaces. Without it, the draft is a new entry. */
  original?: Pick<EntryInput, "id" | "userId" | "date" | "updatedAt">;
  /** The team member whose entry this is. An existing entry keeps its owner. */
  owner?: { userId: string; displayName: string };
}

/** Returns why the server would refuse `entry`, as far as the local copy can tell. */
function predictFailure(
  state: SyncState,
  companyId: string,
  entry: EntryInput,
  countedEntries: readonly CountableEntry[],
): Failure | null {
  const { id, userId, date } = entry;
  const confirmedEntry = selectRecord(state, companyId, "timeEntries", id);
  // Deleting an unsent entry is always allowed.
  if (entry.deleted && (!confirmedEntry || confirmedEntry.deleted)) return null;

  const period = selectPeriod(state, companyId, date);
  if (!period && selectHasAllPeriods(state, companyId)) return createFailure("no-such-period");
  const timesheetFailure = getTimesheetFailure(
    [period?.id, confirmedEntry?.periodId].map((periodId) =>
      periodId
        ? selectRecord(state, companyId, "timesheets", getTimesheetId(userId, periodId))
        : null,
    ),
  );
  if (timesheetFailure || entry.deleted) return timesheetFailure;
  return exceedsDailyLimit(entry, countedEntries) ? createFailure("day-full") : null;
}

function createEntryItem(
  context: SyncContext,
  companyId: string,
  { original, owner, ...fields }: EntryDraft,
  deleted: boolean,
): EntryItem {
  const state = context.store.getState();
  const id = original?.id ?? context.createId();
  const userId = original?.userId ?? owner?.userId ?? context.userId;
  const isOwnEntry = userId === context.userId;
  const queuedItem = findItem(state.queue, companyId, "entry", id);
  const confirmedEntry = selectRecord(state, companyId, "timeEntries", id);
  const updatedAt = getNextUpdatedAt(context, [original, queuedItem?.record, confirmedEntry]);
  const record = parseInput(entryInputSchema, { ...fields, id, userId, deleted, updatedAt });
  if (!hasConsistentTimes(record)) throw new RefusalError("hours-mismatch");
  return {
    kind: "entry",
    companyId,
    sequence: context.queue.allocateSequence(),
    record,
    projectName: selectRecord(state, companyId, "projects", record.projectId)?.name ?? null,
    ownerName: isOwnEntry ? null : (owner?.displayName ?? queuedItem?.ownerName ?? null),
    failure: getMembershipFailure(state, companyId),
  };
}

/**
 * Returns one unsaved item for each draft, with `failure` set where the local copy rules it out.
 * Each draft is checked with the earlier ones applied. Call it while holding the queue's lock.
 */
export async function createEntryItems(
  context: SyncContext,
  companyId: string,
  drafts: readonly EntryDraft[],
  { deleted } = { deleted: false },
): Promise<EntryItem[]> {
  const dates = drafts.flatMap(({ date, original }) => [date, original?.date ?? date]);
  await context.copy.loadEntryMonths(companyId, dates);
  const { userId, store } = context;
  const state = store.getState();
  const range = {
    startDate: dates.reduce(getEarlierDate, MAX_DATE),
    endDate: dates.reduce(getLaterDate, MIN_DATE),
  };
  const { entries } = selectOwnEntries(state, { companyId, userId }, range);
  const countedEntries = indexById<CountableEntry>(entries);
  return drafts.map((draft) => {
    const item = createEntryItem(context, companyId, draft, deleted);
    const { record } = item;
    if (item.failure || record.userId !== userId) return item;
    const failure = predictFailure(state, companyId, record, [...countedEntries.values()]);
    if (!failure) countedEntries.set(record.id, { ...record, createdAt: null });
    return { ...item, failure };
  });
}
