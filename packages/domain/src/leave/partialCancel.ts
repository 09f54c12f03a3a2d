import { addDays } from "../dates/calendarDates";
import type { DateRange, IsoDate } from "../model/fields";
import type { LeaveRange } from "../model/leave";

export function canCancelFrom(range: DateRange, fromDate: IsoDate): boolean {
  return range.startDate < fromDate && fromDate <= range.endDate;
}

/** Returns what is left of `range` once it is cancelled from `fromDate` on. */
export function getRemainingRange<T extends LeaveRange>(range: T, fromDate: IsoDate): T {
  return { ...range, endDate: addDays(fromDate, -1), endHalf: false };
}
