import moment from "moment";
import type { DateRange, IsoDate } from "../model/fields";
import { MILLISECONDS_PER_DAY } from "./timeUnits";

const ISO_DATE_FORMAT = "YYYY-MM-DD";

// Dates are converted to day numbers, never to local instants, so no time zone affects a result.
function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function fromDayNumber(dayNumber: number): IsoDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Moment's own parser is many times slower than `Date.parse`. */
function toMoment(date: IsoDate): moment.Moment {
  return moment.utc(Date.parse(date));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toMoment(date).add(monthCount, "months").format(ISO_DATE_FORMAT);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Sunday is 0. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** Negative when `toDate` is before `fromDate`. */
export function getDayDifference(fromDate: IsoDate, toDate: IsoDate): number {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function countDates(range: DateRange): number {
  return Math.max(0, getDayDifference(range.startDate, range.endDate) + 1);
}

export function listDates(range: DateRange): IsoDate[] {
  const firstDayNumber = toDayNumber(range.startDate);
  return Array.from({ length: countDates(range) }, (_, index) =>
    fromDayNumber(firstDayNumber + index),
  );
}

export function isWithinRange(inner: DateRange, outer: DateRange): boolean {
  return containsDate(outer, inner.startDate) && containsDate(outer, inner.endDate);
}

export function containsDate(range: DateRange, date: IsoDate): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  const startDate = getLaterDate(first.startDate, second.startDate);
  const endDate = getEarlierDate(first.endDate, second.endDate);
  return startDate <= endDate ? { startDate, endDate } : null;
}

export function getWeekRange(date: IsoDate, weekStart: number): DateRange {
  const startDate = addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
  return { startDate, endDate: addDays(startDate, 6) };
}

export function getMonthRange(date: IsoDate): DateRange {
  return {
    startDate: toMoment(date).startOf("month").format(ISO_DATE_FORMAT),
    endDate: toMoment(date).endOf("month").format(ISO_DATE_FORMAT),
  };
}
