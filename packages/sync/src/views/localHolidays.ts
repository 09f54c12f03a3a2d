import { compareKeys, type PersonalHoliday, type PersonalHolidayInput } from "@hourtide/domain";
import type { Failure, QueueItem } from "../queue/queueItems";
import type { RecordSyncState } from "./localEntries";

export interface LocalHoliday extends PersonalHolidayInput {
  syncState: RecordSyncState;
  failure: Failure | null;
}

/** Lays the queue over `confirmedHolidays`, by date. A refused deletion stays visible. */
export function overlayHolidays(
  companyId: string,
  confirmedHolidays: readonly PersonalHoliday[],
  queue: readonly QueueItem[],
): LocalHoliday[] {
  const holidaysById = new Map<string, LocalHoliday>();
  for (const holiday of confirmedHolidays) {
    holidaysById.set(holiday.id, { ...holiday, syncState: "synced", failure: null });
  }
  for (const item of queue) {
    if (item.kind !== "holiday" || item.companyId !== companyId) continue;
    const { record, failure } = item;
    holidaysById.set(record.id, { ...record, syncState: failure ? "failed" : "pending", failure });
  }
  return [...holidaysById.values()]
    .filter(({ deleted, failure }) => !deleted || failure)
    .sort((first, second) => compareKeys(first.date, second.date));
}
