import { addDays, getYear } from "../dates/calendarDates";
import type { DateRange, IsoDate } from "../model/fields";

/** Returns the leave year that starts in calendar year `year`. `leaveYearStart` is MM-DD. */
export function getLeaveYear(leaveYearStart: string, year: number): DateRange {
  return {
    startDate: `${year}-${leaveYearStart}`,
    endDate: addDays(`${year + 1}-${leaveYearStart}`, -1),
  };
}

/** Returns the calendar year in which the leave year that contains `date` starts. */
export function getLeaveYearNumber(leaveYearStart: string, date: IsoDate): number {
  return date.slice(5) >= leaveYearStart ? getYear(date) : getYear(date) - 1;
}

/** Returns the leave year that contains `date`. */
export function findLeaveYear(leaveYearStart: string, date: IsoDate): DateRange {
  return getLeaveYear(leaveYearStart, getLeaveYearNumber(leaveYearStart, date));
}

/** Returns the occurrence of `monthDay` (MM-DD) inside `leaveYear`. */
export function findDateInLeaveYear(leaveYear: DateRange, monthDay: string): IsoDate {
  const date = `${getYear(leaveYear.startDate)}-${monthDay}`;
  return date >= leaveYear.startDate ? date : `${getYear(leaveYear.endDate)}-${monthDay}`;
}

/** Returns "2027", or "2026/27" for a leave year that spans two calendar years. */
export function formatLeaveYear({ startDate, endDate }: DateRange): string {
  const startYear = getYear(startDate);
  return startYear === getYear(endDate) ? String(startYear) : `${startYear}/${endDate.slice(2, 4)}`;
}
