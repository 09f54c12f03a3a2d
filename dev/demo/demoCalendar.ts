import {
  addDays,
  addMonths,
  getDateInZone,
  getInstantInZone,
  getWeekRange,
  type ClockTime,
  type IsoDate,
} from "@hourtide/domain";

const HISTORY_MONTH_COUNT = 3;
const MONDAY = 1;

export const OFFICE_TIMES = ["09:12", "09:48", "10:35", "11:20", "14:05", "15:41", "16:27"];

/** Turns the relative dates of a profile into dates around the moment of seeding. */
export interface DemoCalendar {
  now: number;
  timeZone: string;
  today: IsoDate;
  /** A date in each company's first period. */
  firstDate: IsoDate;
  /** Returns the date `dayOffset` days from this week's Monday. */
  getDate: (dayOffset: number) => IsoDate;
  /** Returns the instant of `time` on `date`, or `now` if that is earlier. */
  getPastInstant: (date: IsoDate, time: ClockTime) => number;
}

export function createDemoCalendar(now: number, timeZone: string): DemoCalendar {
  const today = getDateInZone(now, timeZone);
  return {
    now,
    timeZone,
    today,
    firstDate: addMonths(today, -HISTORY_MONTH_COUNT),
    getDate: (dayOffset) => addDays(getWeekRange(today, MONDAY).startDate, dayOffset),
    getPastInstant: (date, time) => Math.min(now, getInstantInZone(date, time, timeZone)),
  };
}
