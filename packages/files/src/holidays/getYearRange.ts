import type { DateRange } from "@hourtide/domain";

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}
