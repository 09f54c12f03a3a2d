import { intersectRanges, isWithinRange } from "../dates/calendarDates";
import { isEmployedDuring } from "../employment/employment";
import { sumHundredths } from "../hours/hours";
import { isApprovedPortion } from "../leave/leaveAllocation";
import type { DateRange } from "../model/fields";
import type { PayrollFigures, Timesheet } from "../model/timesheet";
import type {
  PayrollRow,
  PayrollTimesheet,
  ReportEntry,
  ReportPerson,
} from "../reports/reportRows";
import { summarizeDays, type PersonRecords } from "../timesheets/daySummaries";
import { isApprovedStatus, isEditableStatus } from "../timesheets/timesheets";
import { groupBy, sumBy } from "../utilities/arrays";
import { calculatePayrollFigures, sumPayrollFigures } from "./payrollFigures";

type SourceTimesheet = Omit<Timesheet, "changedAt" | "lastEvent">;

export interface PayrollRecords extends PersonRecords {
  /** One for each period, oldest first. */
  timesheets: readonly SourceTimesheet[];
  /** At least the entries of each timesheet for which `isStoredTotalExact` is false. */
  entries: readonly ReportEntry[];
}

interface TimesheetSummary {
  timesheet: PayrollTimesheet;
  figures: PayrollFigures;
  pendingLeaveHundredths: number;
}

/** Whether `totalHundredths` equals the timesheet's hours in `range`, so no entry need be read. */
export function isStoredTotalExact(timesheet: SourceTimesheet, range: DateRange): boolean {
  return !isEditableStatus(timesheet.status) && isWithinRange(timesheet, range);
}

/** `range` lies within the timesheet. */
export function calculateTimesheetFigures(
  timesheet: SourceTimesheet,
  range: DateRange,
  records: PersonRecords,
): Omit<TimesheetSummary, "timesheet"> {
  const days = summarizeDays(range, records);
  const figures = calculatePayrollFigures(days);
  if (isStoredTotalExact(timesheet, range)) figures.workedHundredths = timesheet.totalHundredths;
  const pendingLeave = days
    .flatMap(({ leave }) => leave)
    .filter((portion) => !isApprovedPortion(portion));
  return { figures, pendingLeaveHundredths: sumHundredths(pendingLeave) };
}

function summarizeTimesheet(
  timesheet: SourceTimesheet,
  overlap: DateRange,
  records: PersonRecords,
): TimesheetSummary {
  const {
    userId,
    periodId,
    startDate,
    endDate,
    status,
    revision,
    reopenRequestedAt,
    lockedFigures,
  } = timesheet;
  const inRange = calculateTimesheetFigures(timesheet, overlap, records);
  const inPeriod = isWithinRange(timesheet, overlap)
    ? inRange
    : calculateTimesheetFigures(timesheet, timesheet, records);
  const lock = lockedFigures && { first: lockedFigures, current: inPeriod.figures };
  return {
    ...inRange,
    timesheet: { userId, periodId, startDate, endDate, status, revision, reopenRequestedAt, lock },
  };
}

function hasPayrollActivity({ timesheet, figures }: TimesheetSummary): boolean {
  return (
    figures.workedHundredths > 0 ||
    figures.leave.length > 0 ||
    !isEditableStatus(timesheet.status) ||
    timesheet.lock !== null
  );
}

/**
 * A period in which `person` is not employed counts only with something to pay or close. Each
 * period is decided alone, so the row of `range` is the sum of the rows of its periods.
 */
export function buildPayrollRow(
  person: ReportPerson,
  range: DateRange,
  records: PayrollRecords,
): PayrollRow {
  const entriesByPeriodId = groupBy(records.entries, ({ periodId }) => periodId);
  const summaries = records.timesheets.flatMap((timesheet) => {
    const overlap = intersectRanges(timesheet, range);
    if (!overlap) return [];
    const entries = entriesByPeriodId.get(timesheet.periodId) ?? [];
    const summary = summarizeTimesheet(timesheet, overlap, { ...records, entries });
    return hasPayrollActivity(summary) || isEmployedDuring(person, overlap) ? [summary] : [];
  });
  const unapproved = summaries.filter(({ timesheet }) => !isApprovedStatus(timesheet.status));
  return {
    person,
    figures: sumPayrollFigures(summaries.map(({ figures }) => figures)),
    unapprovedHundredths: sumBy(unapproved, ({ figures }) => figures.workedHundredths),
    pendingLeaveHundredths: sumBy(summaries, (summary) => summary.pendingLeaveHundredths),
    timesheets: summaries.map(({ timesheet }) => timesheet),
  };
}
