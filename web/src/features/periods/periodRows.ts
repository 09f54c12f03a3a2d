import { isEditableStatus, type PayrollRow, type PayrollTimesheet } from "@hourtide/domain";

/** A payroll row for a range that is exactly one period. */
export interface PeriodRow extends PayrollRow {
  timesheet: PayrollTimesheet;
}

export function toPeriodRows(rows: readonly PayrollRow[]): PeriodRow[] {
  return rows.flatMap((row) => row.timesheets.map((timesheet) => ({ ...row, timesheet })));
}

export const PERIOD_FILTERS = [
  { value: "all", label: "Everyone" },
  { value: "unsubmitted", label: "Not submitted" },
  { value: "submitted", label: "Awaiting decision" },
  { value: "approved", label: "Ready to lock" },
  { value: "locked", label: "Locked" },
  { value: "reopen-requested", label: "Reopen requested" },
] as const;
export type PeriodFilterName = (typeof PERIOD_FILTERS)[number]["value"];

export function filterPeriodRows(
  rows: readonly PeriodRow[],
  filterName: PeriodFilterName,
): PeriodRow[] {
  return rows.filter(({ timesheet: { status, reopenRequestedAt } }) => {
    if (filterName === "unsubmitted") return isEditableStatus(status);
    if (filterName === "reopen-requested") return reopenRequestedAt !== null;
    return filterName === "all" || filterName === status;
  });
}
