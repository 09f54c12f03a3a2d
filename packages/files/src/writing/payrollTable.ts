import {
  compareWithFirstLock,
  formatBoolean,
  formatDateRange,
  formatDifference,
  isApprovedStatus,
  isWithinRange,
  listLockDifferences,
  listPayrollItems,
  splitLeaveByPay,
  sumLockComparisons,
  TIMESHEET_STATUS_LABELS,
  toHours,
  WORKED_HOURS_ITEM,
  type DateRange,
  type LeaveType,
  type LockComparison,
  type PayrollItem,
  type PayrollRow,
  type PayrollTimesheet,
} from "@hourtide/domain";
import { buildPeopleTable, type PeopleColumn } from "./peopleTable";
import type { Table } from "./table";

export interface PayrollTableInput {
  rows: readonly PayrollRow[];
  range: DateRange;
  /** All of the company's leave types, archived ones included. */
  leaveTypes: readonly LeaveType[];
}

type ComparedRow = PayrollRow & { lock: LockComparison | null };

/** An archived type has columns only while a current or first locked figure refers to it. */
function listReportedLeaveTypes({ rows, leaveTypes }: PayrollTableInput): LeaveType[] {
  const figuresList = rows.flatMap(({ figures, timesheets }) => [
    figures,
    ...timesheets.flatMap(({ lock }) => (lock ? [lock.first, lock.current] : [])),
  ]);
  const usedIds = new Set(
    figuresList.flatMap(({ leave }) => leave).map(({ leaveTypeId }) => leaveTypeId),
  );
  return leaveTypes.filter(({ id, active }) => active || usedIds.has(id));
}

function describeChanges(
  timesheet: PayrollTimesheet,
  items: readonly PayrollItem[],
  range: DateRange,
): string[] {
  const changes = listLockDifferences(timesheet.lock, items).map(
    ({ label, first, current, difference }) =>
      `${label} now ${current.toFixed(2)}, first locked ${first.toFixed(2)}, all corrections together ${formatDifference(difference)}`,
  );
  if (changes.length === 0) return [];
  const remark = isWithinRange(timesheet, range)
    ? ""
    : " (partly outside these dates, so not in the difference columns)";
  return [`${formatDateRange(timesheet)}${remark}: ${changes.join("; ")}.`];
}

function createLockColumns(item: PayrollItem): PeopleColumn<ComparedRow>[] {
  return [
    {
      heading: `${item.label}: first locked`,
      getNumber: ({ lock }) => lock && compareWithFirstLock(lock, item).first,
    },
    {
      heading: `${item.label}: difference`,
      getNumber: ({ lock }) => lock && compareWithFirstLock(lock, item).difference,
    },
  ];
}

/**
 * One row for each person. Worked hours always have "first locked" and "difference" columns. Any
 * other figure gains them once it differs for someone, after all the fixed columns.
 */
export function buildPayrollTable(input: PayrollTableInput): Table {
  const { range, leaveTypes } = input;
  const rows = input.rows.map((row) => ({ ...row, lock: sumLockComparisons(row, range) }));
  const items = listPayrollItems(listReportedLeaveTypes(input));
  const comparedItems = items.filter(
    (item) =>
      item === WORKED_HOURS_ITEM ||
      rows.some(({ lock }) => listLockDifferences(lock, [item]).length > 0),
  );

  return buildPeopleTable("Payroll", rows, [
    { heading: "From", isDate: true, getText: () => range.startDate },
    { heading: "To", isDate: true, getText: () => range.endDate },
    {
      heading: "Timesheet status",
      getText: ({ timesheets }) =>
        [...new Set(timesheets.map(({ status }) => TIMESHEET_STATUS_LABELS[status]))].join(", "),
    },
    {
      heading: "Approved",
      getText: ({ timesheets }) =>
        formatBoolean(timesheets.every(({ status }) => isApprovedStatus(status))),
    },
    ...items.map(({ label, getValue }): PeopleColumn<ComparedRow> => ({
      heading: label,
      getNumber: ({ figures }) => getValue(figures),
    })),
    {
      heading: "All paid leave hours",
      getNumber: ({ figures }) => toHours(splitLeaveByPay(figures, leaveTypes).paidHundredths),
    },
    {
      heading: "All unpaid leave hours",
      getNumber: ({ figures }) => toHours(splitLeaveByPay(figures, leaveTypes).unpaidHundredths),
    },
    { heading: "Unapproved worked hours", getNumber: (row) => toHours(row.unapprovedHundredths) },
    { heading: "Pending leave hours", getNumber: (row) => toHours(row.pendingLeaveHundredths) },
    {
      heading: "Changes since first lock",
      width: 48,
      getText: ({ timesheets }) =>
        timesheets.flatMap((timesheet) => describeChanges(timesheet, items, range)).join(" "),
    },
    ...comparedItems.flatMap(createLockColumns),
  ]);
}
