import { intersectRanges, isWithinRange } from "../dates/calendarDates";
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
import { isBeforeKnownEmployment, overlapsEmployment } from "../schedules/workCalendar";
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
function calculateFigures(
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
  const inRange = calculateFigures(timesheet, overlap, records);
  const whole = isWithinRange(timesheet, overlap)
    ? inRange
    : calculateFigures(timesheet, timesheet, records);
  const lock = lockedFigures && { first: lockedFigures, current: whole.figures };
  return {
    ...inRange,
    timesheet: { userId, periodId, startDate, endDate, status, revision, reopenRequestedAt, lock },
  };
}

export function buildPayrollRow(
  person: ReportPerson,
  range: DateRange,
  records: PayrollRecords,
): PayrollRow {
  const entriesByPeriodId = groupBy(records.entries, ({ periodId }) => periodId);
  const summaries = records.timesheets.flatMap((timesheet) => {
    const overlap = intersectRanges(timesheet, range);
    const entries = entriesByPeriodId.get(timesheet.periodId) ?? [];
    return overlap ? [summarizeTimesheet(timesheet, overlap, { ...records, entries })] : [];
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

/** Someone who was added and deactivated on one day, as after a mistyped address, never counts. */
export function isEmployedDuring(person: ReportPerson, range: DateRange): boolean {
  if (isBeforeKnownEmployment(person, range)) return false;
  const { active, addedDate, employmentEnd } = person;
  const wasMember =
    employmentEnd !== null && addedDate < employmentEnd && addedDate <= range.endDate;
  return (active || wasMember) && overlapsEmployment(person, range);
}

/** Someone who is not employed in `range` is listed only with something to pay or close. */
export function belongsInPayroll(row: PayrollRow, range: DateRange): boolean {
  return (
    isEmployedDuring(row.person, range) ||
    row.figures.workedHundredths > 0 ||
    row.figures.leave.length > 0 ||
    row.timesheets.some(({ status, lock }) => !isEditableStatus(status) || lock !== null)
  );
}
