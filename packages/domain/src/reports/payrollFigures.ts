import { compareKeys } from "../dates/calendarDates";
import { sumHundredths } from "../hours/hours";
import { countDayParts } from "../leave/leaveDays";
import type { PayrollFigures } from "../model/timesheet";
import { isApprovedPortion, type DaySummary } from "./daySummaries";
import { groupBy } from "./grouping";

/** Totals one person's days. Only approved leave counts. */
export function calculatePayrollFigures(days: readonly DaySummary[]): PayrollFigures {
  const approvedLeave = days.flatMap((day) => day.leave).filter(isApprovedPortion);
  const leave = [...groupBy(approvedLeave, ({ request }) => request.leaveTypeId)]
    .map(([leaveTypeId, portions]) => ({
      leaveTypeId,
      hundredths: sumHundredths(portions),
      days: countDayParts(portions.map(({ part }) => part)).toNumber(),
    }))
    .sort((first, second) => compareKeys(first.leaveTypeId, second.leaveTypeId));
  const holidays = days.filter(({ holidayName }) => holidayName !== null);
  return {
    workedHundredths: days.reduce((total, day) => total + day.workedHundredths, 0),
    expectedHundredths: days.reduce((total, day) => total + day.expectedHundredths, 0),
    holidayHundredths: holidays.reduce((total, day) => total + day.scheduledHundredths, 0),
    leave,
  };
}
