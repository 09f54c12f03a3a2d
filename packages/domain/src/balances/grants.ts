import Decimal from "decimal.js";
import { countDates, getEarlierDate, getYear, intersectRanges } from "../dates/calendarDates";
import type { DateRange, IsoDate } from "../model/fields";
import type { Allowance } from "../model/leave";

/** Returns the zero-based month of the leave year that contains `date`. */
function getMonthIndex({ startDate }: DateRange, date: IsoDate): number {
  const yearDifference = getYear(date) - getYear(startDate);
  const monthDifference = Number(date.slice(5, 7)) - Number(startDate.slice(5, 7));
  const isBeforeStartDay = date.slice(8) < startDate.slice(8);
  return yearDifference * 12 + monthDifference - (isBeforeStartDay ? 1 : 0);
}

/** Joiners and leavers get their share by days employed, to the nearest half day. */
function prorateAllowance(daysPerYear: number, leaveYear: DateRange, employed: DateRange): Decimal {
  const days = new Decimal(daysPerYear);
  if (countDates(employed) === countDates(leaveYear)) return days;
  return days
    .times(countDates(employed))
    .div(countDates(leaveYear))
    .toNearest("0.5", Decimal.ROUND_HALF_UP);
}

/**
 * Returns the days granted in `leaveYear` up to `date`. A monthly allowance is granted in equal
 * parts, on the first day of each month of the leave year in which the person is employed.
 */
export function calculateGrantedDays(
  allowance: Pick<Allowance, "daysPerYear" | "accrual">,
  employment: DateRange,
  leaveYear: DateRange,
  date: IsoDate,
): Decimal {
  const employed = intersectRanges(employment, leaveYear);
  if (!employed) return new Decimal(0);
  const yearlyDays = prorateAllowance(allowance.daysPerYear, leaveYear, employed);
  if (allowance.accrual === "upfront") return yearlyDays;
  if (date < employed.startDate) return new Decimal(0);

  const firstMonthIndex = getMonthIndex(leaveYear, employed.startDate);
  const monthCount = getMonthIndex(leaveYear, employed.endDate) - firstMonthIndex + 1;
  const startedMonthCount =
    getMonthIndex(leaveYear, getEarlierDate(date, employed.endDate)) - firstMonthIndex + 1;
  return yearlyDays
    .times(startedMonthCount)
    .div(monthCount)
    .toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
}
