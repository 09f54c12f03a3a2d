import {
  addDays,
  formatClockTime,
  formatWeekdayDate,
  getClockTimeInZone,
  getDateInZone,
  type IsoDate,
} from "@hourtide/domain";
import { useIs24HourClock, useTimeZone, useToday } from "../store";

function formatDay(date: IsoDate, today: IsoDate): string {
  if (date === today) return "Today";
  return date === addDays(today, -1) ? "Yesterday" : formatWeekdayDate(date, today);
}

/** Returns a function that gives "Today, 14:05" or "Fri 8 Jan, 2:05 PM" in the device's zone. */
export function useFormatInstant(): (instant: number) => string {
  const today = useToday();
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  return (instant) => {
    const day = formatDay(getDateInZone(instant, timeZone), today);
    return `${day}, ${formatClockTime(getClockTimeInZone(instant, timeZone), is24HourClock)}`;
  };
}
