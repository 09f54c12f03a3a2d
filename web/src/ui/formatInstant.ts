import { formatClockTime, formatDate, getClockTimeInZone, getDateInZone } from "@hourtide/domain";

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();

/** Returns "8 Jan 2027, 14:30", on the browser's 12- or 24-hour clock. */
export function formatInstant(instant: number, timeZone: string): string {
  const date = formatDate(getDateInZone(instant, timeZone));
  return `${date}, ${formatClockTime(getClockTimeInZone(instant, timeZone), !hour12)}`;
}
