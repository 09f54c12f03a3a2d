import { formatDateAs } from "./formatDates";

/** Formats a day of the year, such as "03-31", as "31 March". */
export function formatMonthDay(monthDay: string): string {
  return formatDateAs(`2001-${monthDay}`, "D MMMM");
}
