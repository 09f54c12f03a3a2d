import { compareKeys, type PersonalHoliday, type PersonalHolidayInput } from "@hourtide/domain";
import type { Failure, QueueItem } from "../queue/queueItems";
import type { RecordSyncState } from "./localEntries";

export interface LocalHoliday extends PersonalHolidayInput {
  companyId: string;
  syncState: RecordSyncState;
  failure: Failure | null;
}

/**
 * Overlays the queue on `confirmedHolidays`, by date. Refused changes of every company stay visible,
 * deletions too: a holiday is refused when its membership has ended, so its company cannot be opened.
 */
export function overlayHolidays(
  companyId: string,
  confirmedHolidays: readonly PersonalHoliday[],
  queue: readonly QueueItem[],
): LocalHoliday[] {
  const holidaysById = new Map<string, LocalHoliday>();
  for (const holiday of confirmedHolidays) {
    holidaysById.set(holiday.id, { ...holiday, companyId, syncState: "synced", failure: null });
  }
  for (const item of queue) {
    if (item.kind !== "holiday" || (item.companyId !== companyId && !item.failure)) continue;
    const { record, failure } = item;
    holidaysById.set(record.id, {
      ...record,
      companyId: item.companyId,
      syncState: failure ? "failed" : "pending",
      failure,
    });
  }
  return [...holidaysById.values()]
    .filter(({ deleted, failure }) => !deleted || failure)
    .sort((first, second) => compareKeys(first.date, second.date));
}
