import { sumHundredths } from "../hours/hours";
import { isApprovedPortion } from "../leave/leaveAllocation";
import { countDayParts } from "../leave/leaveDays";
import type { PayrollFigures } from "../model/timesheet";
import type { DaySummary } from "../timesheets/daySummaries";
import { groupBy, sumBy } from "../utilities/arrays";
import { compareKeys } from "../utilities/compareKeys";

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
    workedHundredths: sumBy(days, (day) => day.workedHundredths),
    expectedHundredths: sumBy(days, (day) => day.expectedHundredths),
    holidayHundredths: sumBy(holidays, (day) => day.scheduledHundredths),
    leave,
  };
}

export function sumPayrollFigures(figuresList: readonly PayrollFigures[]): PayrollFigures {
  const leaveByType = groupBy(
    figuresList.flatMap(({ leave }) => leave),
    ({ leaveTypeId }) => leaveTypeId,
  );
  return {
    workedHundredths: sumBy(figuresList, (figures) => figures.workedHundredths),
    expectedHundredths: sumBy(figuresList, (figures) => figures.expectedHundredths),
    holidayHundredths: sumBy(figuresList, (figures) => figures.holidayHundredths),
    leave: [...leaveByType]
      .map(([leaveTypeId, totals]) => ({
        leaveTypeId,
        hundredths: sumHundredths(totals),
        days: sumBy(totals, ({ days }) => days),
      }))
      .sort((first, second) => compareKeys(first.leaveTypeId, second.leaveTypeId)),
  };
}
