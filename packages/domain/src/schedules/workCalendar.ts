import { containsDate, getWeekday } from "../dates/calendarDates";
import { listEmploymentRanges, type Employment } from "../employment/employment";
import type { Company, Schedule } from "../model/company";
import type { IsoDate } from "../model/fields";
import type { CompanyHoliday } from "../model/holiday";
import type { Membership } from "../model/membership";

/** 8 h from Monday to Friday. Applies until a company sets a schedule. */
export const DEFAULT_WEEKDAY_HUNDREDTHS: readonly number[] = [0, 800, 800, 800, 800, 800, 0];

type ScheduledCompany = Pick<Company, "schedules">;
type ScheduledMember = Pick<Membership, "schedules" | "dailyHundredths">;

/** One person's working days and hours. */
export interface WorkCalendar {
  /** Hours by the schedule, before holidays and leave. 0 outside the employment dates. */
  getScheduledHundredths: (date: IsoDate) => number;
  getHolidayName: (date: IsoDate) => string | null;
  isWorkingDay: (date: IsoDate) => boolean;
}

/** Returns the schedule in force on `date`. */
export function findSchedule(schedules: readonly Schedule[], date: IsoDate): Schedule | undefined {
  let latest: Schedule | undefined;
  for (const schedule of schedules) {
    if (schedule.fromDate <= date && (!latest || schedule.fromDate > latest.fromDate))
      latest = schedule;
  }
  return latest;
}

/**
 * Returns the hours per weekday in force on `date`: the member's own schedule, else their daily
 * hours on the company's working days, else the company's hours.
 */
export function getWeekdayHundredths(
  company: ScheduledCompany,
  member: ScheduledMember,
  date: IsoDate,
): readonly number[] {
  const ownSchedule = findSchedule(member.schedules, date);
  if (ownSchedule) return ownSchedule.weekdayHundredths;
  const companyWeek =
    findSchedule(company.schedules, date)?.weekdayHundredths ?? DEFAULT_WEEKDAY_HUNDREDTHS;
  return companyWeek.map((hundredths) =>
    hundredths > 0 ? (member.dailyHundredths ?? hundredths) : 0,
  );
}

export function createWorkCalendar(
  company: ScheduledCompany,
  member: ScheduledMember & Employment,
  holidays: readonly Pick<CompanyHoliday, "date" | "name" | "active">[],
): WorkCalendar {
  const employments = listEmploymentRanges(member);
  const holidayNames = new Map(
    holidays.filter(({ active }) => active).map(({ date, name }) => [date, name]),
  );

  function getScheduledHundredths(date: IsoDate): number {
    if (!employments.some((employment) => containsDate(employment, date))) return 0;
    return getWeekdayHundredths(company, member, date)[getWeekday(date)] ?? 0;
  }

  return {
    getScheduledHundredths,
    getHolidayName: (date) => holidayNames.get(date) ?? null,
    isWorkingDay: (date) => !holidayNames.has(date) && getScheduledHundredths(date) > 0,
  };
}
