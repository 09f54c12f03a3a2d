import type { TimeEntry } from "@hourtide/domain";
import { formatTime } from "../../../ui/formatInstant";

export function formatEntryTimes({ startAt, endAt, timeZone }: TimeEntry): string | null {
  if (startAt === null || endAt === null) return null;
  return `${formatTime(startAt, timeZone)}–${formatTime(endAt, timeZone)}`;
}
