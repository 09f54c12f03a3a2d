import {
  applyDailyLimit,
  compareKeys,
  containsDate,
  type DateRange,
  type EntryInput,
  type TimeEntry,
} from "@hourtide/domain";
import { getMonthKey } from "../copy/copyLayouts";
import { createFailure, type EntryItem, type Failure, type QueueItem } from "../queue/queueItems";
import { selectCollection, type SyncState } from "../syncState";
import { getSupportedTimeZone } from "./getSupportedTimeZone";

export type RecordSyncState = "synced" | "pending" | "failed";

/** An entry as screens show it. */
export interface LocalEntry extends EntryInput {
  companyId: string;
  /** Unique among rows. A refused change shares its `id` with the version that still counts. */
  rowKey: string;
  syncState: RecordSyncState;
  failure: Failure | null;
  /** Whether this is a refused change, which `discardEntryChange` removes. */
  canDiscard: boolean;
  /** Null until the server has stored the entry. */
  createdAt: number | null;
  enteredByName: string | null;
  /** Set while an entry for a team member is queued. */
  ownerName: string | null;
  /** Set while queued, for when the company's projects are no longer readable. */
  projectName: string | null;
}

export interface EntryView {
  /** The entries that count, by date and then by creation. */
  entries: LocalEntry[];
  /** Refused changes and entries past the daily limit. They belong in no total. */
  failedEntries: LocalEntry[];
}

/** An unchanged entry keeps its identity, so that its memoized row does not render again. */
const localEntriesByRecord = new WeakMap<TimeEntry, LocalEntry>();

function toConfirmedEntry(companyId: string, entry: TimeEntry): LocalEntry {
  const localEntry: LocalEntry = localEntriesByRecord.get(entry) ?? {
    ...entry,
    companyId,
    timeZone: getSupportedTimeZone(entry.timeZone),
    rowKey: entry.id,
    syncState: "synced",
    failure: null,
    canDiscard: false,
    ownerName: null,
    projectName: null,
  };
  localEntriesByRecord.set(entry, localEntry);
  return localEntry;
}

function toQueuedEntry(item: EntryItem): LocalEntry {
  const { record, companyId, failure, ownerName, projectName } = item;
  return {
    ...record,
    companyId,
    rowKey: failure ? `${record.id}_refused` : record.id,
    syncState: failure ? "failed" : "pending",
    failure,
    canDiscard: failure !== null,
    createdAt: null,
    enteredByName: null,
    ownerName,
    projectName,
  };
}

/** Returns the entries of every owner and company in `queue`, deletions included. */
export function listQueuedEntries(queue: readonly QueueItem[]): LocalEntry[] {
  return queue.flatMap((item) => (item.kind === "entry" ? toQueuedEntry(item) : []));
}

/**
 * Overlays `queuedEntries` on `confirmedEntries`. Pass both for the same people. A pending change
 * replaces the confirmed version. A refused one does not, since the server still counts that.
 */
export function overlayEntries(
  companyId: string,
  range: DateRange,
  confirmedEntries: readonly TimeEntry[],
  queuedEntries: readonly LocalEntry[],
): EntryView {
  const isInRange = ({ date }: EntryInput): boolean => containsDate(range, date);
  const compareByDate = (first: LocalEntry, second: LocalEntry): number =>
    compareKeys(first.date, second.date);

  const entriesById = new Map(
    confirmedEntries
      .filter(isInRange)
      .map((entry) => [entry.id, toConfirmedEntry(companyId, entry)]),
  );
  const refusedEntries: LocalEntry[] = [];
  for (const queuedEntry of queuedEntries) {
    const affectsRange = isInRange(queuedEntry) || entriesById.has(queuedEntry.id);
    if (queuedEntry.companyId !== companyId || !affectsRange) continue;
    const entry = { ...queuedEntry, createdAt: entriesById.get(queuedEntry.id)?.createdAt ?? null };
    if (entry.failure) refusedEntries.push(entry);
    else entriesById.set(entry.id, entry);
  }

  const { counted, excess } = applyDailyLimit([...entriesById.values()].filter(isInRange));
  const excessEntries = excess.map((entry): LocalEntry => ({
    ...entry,
    syncState: "failed",
    failure: createFailure("day-full"),
  }));
  return {
    entries: counted.sort(compareByDate),
    failedEntries: [...refusedEntries.filter(isInRange), ...excessEntries].sort(compareByDate),
  };
}

export function selectOwnEntries(
  state: SyncState,
  { companyId, userId }: { companyId: string; userId: string },
  range: DateRange,
): EntryView {
  const { records } = selectCollection(state, companyId, "timeEntries");
  const queuedEntries = listQueuedEntries(state.queue).filter((entry) => entry.userId === userId);
  return overlayEntries(companyId, range, records, queuedEntries);
}

/** Returns the months of `range` whose entries are not in memory, as YYYY-MM. */
export function selectMissingMonths(
  state: SyncState,
  companyId: string,
  { startDate, endDate }: DateRange,
): string[] {
  return selectCollection(state, companyId, "timeEntries").missingShards.filter(
    (month) => month >= getMonthKey(startDate) && month <= getMonthKey(endDate),
  );
}
