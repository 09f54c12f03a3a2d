import { formatClockTime, formatWeekdayDate } from "@hourtide/domain";
import moment from "moment";

const { DATE, TIME } = moment.HTML5_FMT;

function formatDay(day: moment.Moment): string {
  if (day.isSame(moment(), "day")) return "Today";
  if (day.isSame(moment().subtract(1, "day"), "day")) return "Yesterday";
  return formatWeekdayDate(day.format(DATE), moment().format(DATE));
}

/** Returns "Today, 14:05" or "Fri 8 Jan, 2:05 PM", in the device's time zone. */
export function formatInstant(instant: number, uses24HourClock: boolean): string {
  const localTime = moment(instant);
  return `${formatDay(localTime)}, ${formatClockTime(localTime.format(TIME), uses24HourClock)}`;
}
