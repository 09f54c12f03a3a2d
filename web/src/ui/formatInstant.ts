import { formatClockTime, formatDate, getClockTimeInZone, getDateInZone } from "@hourtide/domain";

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();

/** Returns "14:30" or "2:30 PM", following the browser's clock. */
export function formatTime(instant: number, timeZone: string): string {
  return formatClockTime(getClockTimeInZone(instant, timeZone), !hour12);
}

/** Returns "8 Jan 2027, 14:30". */
export function formatInstant(instant: number, timeZone: string): string {
  return `${formatDate(getDateInZone(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}
