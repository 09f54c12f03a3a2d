import { listDates } from "../dates/calendarDates";
import { applyDailyLimit, type CountableEntry } from "../hours/dailyLimit";
import { sumHundredths } from "../hours/hours";
import {
  allocateLeave,
  isApprovedPortion,
  type CountableLeave,
  type LeavePortion,
} from "../leave/leaveAllocation";
import type { DayPart } from "../leave/leaveDays";
import type { DateRange, IsoDate } from "../model/fields";
import type { WorkCalendar } from "../schedules/workCalendar";
import { groupBy } from "../utilities/arrays";

/** One person's records. They may reach beyond the range that is summarized. */
export interface PersonRecords {
  calendar: WorkCalendar;
  entries: readonly CountableEntry[];
  leaveRequests: readonly CountableLeave[];
}

export interface DaySummary {
  date: IsoDate;
  workedHundredths: number;
  scheduledHundredths: number;
  /** Scheduled hours less company holidays and approved leave. */
  expectedHundredths: number;
  holidayName: string | null;
  /** Pending and approved leave. */
  leave: (LeavePortion & { hundredths: number })[];
}

/** The morning takes the odd hundredth, so that two halves add up to the day. */
function getPartHundredths(part: DayPart, scheduledHundredths: number): number {
  if (part === "morning") return Math.ceil(scheduledHundredths / 2);
  return part === "afternoon" ? Math.floor(scheduledHundredths / 2) : scheduledHundredths;
}

export function summarizeDays(
  range: DateRange,
  { calendar, entries, leaveRequests }: PersonRecords,
): DaySummary[] {
  const entriesByDate = groupBy(applyDailyLimit(entries).counted, ({ date }) => date);
  const leaveByDate = groupBy(
    allocateLeave(leaveRequests, range, calendar.isWorkingDay),
    ({ date }) => date,
  );

  return listDates(range).map((date) => {
    const scheduledHundredths = calendar.getScheduledHundredths(date);
    const holidayName = calendar.getHolidayName(date);
    const leave = (leaveByDate.get(date) ?? []).map((portion) => ({
      ...portion,
      hundredths: getPartHundredths(portion.part, scheduledHundredths),
    }));
    const approvedHundredths = sumHundredths(leave.filter(isApprovedPortion));
    return {
      date,
      workedHundredths: sumHundredths(entriesByDate.get(date) ?? []),
      scheduledHundredths,
      expectedHundredths: holidayName === null ? scheduledHundredths - approvedHundredths : 0,
      holidayName,
      leave,
    };
  });
}
