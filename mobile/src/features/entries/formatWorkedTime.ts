import { formatClockTime, getClockTimeInZone, type WorkedTime } from "@hourtide/domain";

export const NO_EXPECTED_HOURS_TEXT = "No hours expected";

/** Returns "09:00–12:00" in the zone where it was recorded, or null for plain hours. */
export function formatTimeRange(
  { startAt, endAt, timeZone }: WorkedTime,
  uses24HourClock: boolean,
): string | null {
  if (startAt === null || endAt === null) return null;
  return [startAt, endAt]
    .map((instant) => formatClockTime(getClockTimeInZone(instant, timeZone), uses24HourClock))
    .join("–");
}

/** Returns "Berlin time", or null when clocks in `deviceTimeZone` show the same times. */
export function formatRecordedZone(
  { startAt, timeZone }: WorkedTime,
  deviceTimeZone: string,
): string | null {
  if (startAt === null || timeZone === deviceTimeZone) return null;
  if (getClockTimeInZone(startAt, timeZone) === getClockTimeInZone(startAt, deviceTimeZone)) {
    return null;
  }
  return `${timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ")} time`;
}
