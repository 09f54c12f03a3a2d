import { addDays } from "../dates/calendarDates";
import { getDateInZone, getInstantInZone, type ClockTime } from "../dates/timeZones";
import type { WorkedTime } from "../model/entry";
import type { IsoDate } from "../model/fields";
import { getElapsedHundredths } from "./hours";

export interface Interval {
  startAt: number;
  endAt: number;
}

/** Splits at each midnight in `timeZone`, on elapsed time. Omits parts that round to 0.00 h. */
export function splitInterval(interval: Interval, timeZone: string): WorkedTime[] {
  const parts: WorkedTime[] = [];
  let startAt = interval.startAt;
  let date = getDateInZone(startAt, timeZone);
  while (startAt < interval.endAt) {
    const nextDate = addDays(date, 1);
    const endAt = Math.min(interval.endAt, getInstantInZone(nextDate, "00:00", timeZone));
    const hundredths = getElapsedHundredths(startAt, endAt);
    if (hundredths > 0) parts.push({ date, hundredths, startAt, endAt, timeZone });
    startAt = endAt;
    date = nextDate;
  }
  return parts;
}

function isOvernight(startTime: ClockTime, endTime: ClockTime): boolean {
  return endTime < startTime;
}

/** An `endTime` before `startTime` falls on the day after `date`. */
export function resolveInterval(
  date: IsoDate,
  startTime: ClockTime,
  endTime: ClockTime,
  timeZone: string,
): Interval {
  const endDate = isOvernight(startTime, endTime) ? addDays(date, 1) : date;
  return {
    startAt: getInstantInZone(date, startTime, timeZone),
    endAt: getInstantInZone(endDate, endTime, timeZone),
  };
}

export function hasConsistentTimes({ startAt, endAt, hundredths }: WorkedTime): boolean {
  if (startAt === null || endAt === null) return startAt === endAt;
  return getElapsedHundredths(startAt, endAt) === hundredths;
}

/** Returns the entries whose start–end times overlap `candidate`'s. */
export function findOverlappingEntries<T extends WorkedTime>(
  candidate: WorkedTime,
  entries: readonly T[],
): T[] {
  const { startAt, endAt } = candidate;
  if (startAt === null || endAt === null) return [];
  return entries.filter(
    (entry) =>
      entry.startAt !== null &&
      entry.endAt !== null &&
      entry.startAt < endAt &&
      startAt < entry.endAt,
  );
}
