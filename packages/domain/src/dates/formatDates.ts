import moment from "moment";
import type { DateRange, IsoDate } from "../model/fields";
import { getYear } from "./calendarDates";
import type { ClockTime } from "./timeZones";

/** Formats `date` with a moment pattern, such as "MMMM YYYY". */
export function formatDateAs(date: IsoDate, pattern: string): string {
  return moment.utc(Date.parse(date)).format(pattern);
}

/** Returns "4–10 Jan" or "28 Dec – 3 Jan". Adds the year unless the range touches `today`'s year. */
export function formatDateRange({ startDate, endDate }: DateRange, today?: IsoDate): string {
  const omitsYear =
    today !== undefined && [startDate, endDate].map(getYear).includes(getYear(today));
  const pattern = omitsYear ? "D MMM" : "D MMM YYYY";
  const end = formatDateAs(endDate, pattern);
  if (startDate === endDate) return end;
  if (startDate.slice(0, 7) === endDate.slice(0, 7))
    return `${formatDateAs(startDate, "D")}–${end}`;
  const startPattern = getYear(startDate) === getYear(endDate) ? "D MMM" : pattern;
  return `${formatDateAs(startDate, startPattern)} – ${end}`;
}

/** Returns "8 Jan". Adds the year unless it is `today`'s. */
export function formatDate(date: IsoDate, today?: IsoDate): string {
  return formatDateRange({ startDate: date, endDate: date }, today);
}

/** Returns "Fri 8 Jan". Adds the year unless it is `today`'s. */
export function formatWeekdayDate(date: IsoDate, today?: IsoDate): string {
  return `${formatDateAs(date, "ddd")} ${formatDate(date, today)}`;
}

export function formatClockTime(time: ClockTime, uses24HourClock: boolean): string {
  return formatDateAs(`1970-01-01T${time}Z`, uses24HourClock ? "HH:mm" : "h:mm A");
}

/** Sunday is 0. */
export function getWeekdayName(weekday: number): string {
  return moment.weekdays(weekday);
}
