import type { ClockTime } from "@hourtide/domain";
import { splitDateTime } from "./splitDateTime";

const CLOCK_TIME =
  /^(\d{1,2})(?::([0-5]\d))?(?::([0-5]\d)(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|[+-][01]\d:?[0-5]\d)?$/i;

export interface ParsedTime {
  /** HH:mm:ss, where "24:00:00" is the end of the day. */
  time: ClockTime;
  /** "Z" or an offset such as "+01:00", if the cell states one. */
  utcOffset: string | null;
}

/** Parses a time of day on the 12- or the 24-hour clock. */
export function parseTimeCell(cell: string): ParsedTime | null {
  const [, hourText, minute, second = "00", meridiem, utcOffset] =
    CLOCK_TIME.exec(splitDateTime(cell).timeText) ?? [];
  if (!hourText || (!minute && !meridiem)) return null;
  let hour = Number(hourText);
  if (meridiem && hour > 12) return null;
  if (meridiem) hour = (hour % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0);
  const time = `${String(hour).padStart(2, "0")}:${minute ?? "00"}:${second}`;
  return time > "24:00:00" ? null : { time, utcOffset: utcOffset?.toUpperCase() ?? null };
}
