import Decimal from "decimal.js";
import { countDates, listDates } from "../dates/calendarDates";
import { sumDecimals } from "../hours/hours";
import type { IsoDate } from "../model/fields";
import type { LeaveRange } from "../model/leave";
import type { RefusalCode } from "../refusals";

export const MAX_LEAVE_DATE_COUNT = 366;

export type DayPart = "full" | "morning" | "afternoon";

const FULL_DAY = new Decimal(1);
const HALF_DAY = new Decimal("0.5");

/** Returns the part of `date` that `range` takes. A single day with both flags is one half. */
export function getDayPart(range: LeaveRange, date: IsoDate): DayPart {
  if (range.startHalf && date === range.startDate) return "afternoon";
  if (range.endHalf && date === range.endDate) return "morning";
  return "full";
}

export function countDayParts(parts: readonly DayPart[]): Decimal {
  return sumDecimals(parts.map((part) => (part === "full" ? FULL_DAY : HALF_DAY)));
}

export function countLeaveDays(
  range: LeaveRange,
  isWorkingDay: (date: IsoDate) => boolean,
): Decimal {
  const workingDates = listDates(range).filter((date) => isWorkingDay(date));
  return countDayParts(workingDates.map((date) => getDayPart(range, date)));
}

/** Why `range` cannot be requested, or null if it can. */
export function getLeaveRangeRefusal(
  range: LeaveRange,
  isWorkingDay: (date: IsoDate) => boolean,
): RefusalCode | null {
  if (range.endDate < range.startDate) return "end-before-start";
  if (countDates(range) > MAX_LEAVE_DATE_COUNT) return "leave-too-long";
  return countLeaveDays(range, isWorkingDay).isZero() ? "no-working-days" : null;
}

/** Returns "1 day" or "2.5 days". */
export function formatDays(days: Decimal): string {
  return `${days.toString()} ${days.abs().equals(1) ? "day" : "days"}`;
}
