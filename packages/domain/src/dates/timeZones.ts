import { isTimeZone, type IsoDate } from "../model/fields";
import { MILLISECONDS_PER_DAY } from "./timeUnits";

/** A 24-hour time of day as HH:mm or HH:mm:ss. */
export type ClockTime = string;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      // Rules cannot validate an entry's zone name, and an unknown one must not break its readers.
      timeZone: isTimeZone(timeZone) ? timeZone : "UTC",
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      second: "2-digit",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

function computeUtcOffset(instant: number, timeZone: string): number {
  // Parses format(), because formatToParts() differs between Hermes on iOS and on Android.
  const numbers = getFormatter(timeZone).format(instant).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = numbers;
  // Some engines print the first hour of the day as 24.
  const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClock - Math.floor(instant / 1000) * 1000;
}

const dayStartOffsets = new Map<string, number>();

function getDayStartOffset(dayNumber: number, timeZone: string): number {
  const key = `${dayNumber} ${timeZone}`;
  let offset = dayStartOffsets.get(key);
  if (offset === undefined) {
    offset = computeUtcOffset(dayNumber * MILLISECONDS_PER_DAY, timeZone);
    dayStartOffsets.set(key, offset);
  }
  return offset;
}

/** Returns the zone's offset from UTC at `instant`, in milliseconds. */
function getUtcOffset(instant: number, timeZone: string): number {
  const dayNumber = Math.floor(instant / MILLISECONDS_PER_DAY);
  const startOffset = getDayStartOffset(dayNumber, timeZone);
  // Intl is slow, so only a UTC day on which the clocks change is computed for each instant.
  return startOffset === getDayStartOffset(dayNumber + 1, timeZone)
    ? startOffset
    : computeUtcOffset(instant, timeZone);
}

function formatWallClock(instant: number, timeZone: string): string {
  return new Date(instant + getUtcOffset(instant, timeZone)).toISOString();
}

export function getDateInZone(instant: number, timeZone: string): IsoDate {
  return formatWallClock(instant, timeZone).slice(0, 10);
}

export function getClockTimeInZone(instant: number, timeZone: string): ClockTime {
  return formatWallClock(instant, timeZone).slice(11, 16);
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. A time that occurs
 * twice resolves to the first occurrence, and a skipped time moves forward by the gap.
 */
export function getInstantInZone(date: IsoDate, time: ClockTime, timeZone: string): number {
  const wallClock = Date.parse(`${date}T${time}Z`);
  const offsetBefore = getUtcOffset(wallClock - MILLISECONDS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffset(wallClock + MILLISECONDS_PER_DAY, timeZone);
  if (offsetBefore === offsetAfter) return wallClock - offsetBefore;
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffset(wallClock - offset, timeZone) === offset,
  );
  return wallClock - (validOffset ?? offsetBefore);
}
