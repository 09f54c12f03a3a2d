import {
  formatDateRange,
  formatDifference,
  listLockDifferences,
  listPayrollItems,
  type LockDifference,
  type PayrollRow,
  type PayrollTimesheet,
  type ReportPerson,
} from "@hourtide/domain";
import { useMemo, useState, type ReactElement } from "react";
import { useRecords, useToday } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { formatQuantity } from "../../ui/formatCount";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { getTimesheetPath } from "../periods/periodPaths";
import { createPersonColumn } from "./reportColumns";

interface DifferenceRow extends LockDifference {
  person: ReportPerson;
  timesheet: PayrollTimesheet;
}

const FIGURE_COLUMNS: DataColumn<DifferenceRow>[] = [
  { heading: "Figure", render: ({ label }) => label },
  { heading: "First locked", isNumeric: true, render: ({ first }) => first.toFixed(2) },
  { heading: "Now", isNumeric: true, render: ({ current }) => current.toFixed(2) },
  {
    heading: "Difference",
    isNumeric: true,
    render: ({ difference }) => (
      <span className="font-semibold text-warning-text">{formatDifference(difference)}</span>
    ),
  },
];

interface LockDifferencesProps {
  payrollRows: readonly PayrollRow[];
  /** Omits the columns that say whose timesheet a row belongs to. */
  isSingleTimesheet?: boolean;
  startsCollapsed?: boolean;
}

/** Lists each figure that differs from its timesheet's first lock. Draws nothing without any. */
export function LockDifferences({
  payrollRows,
  isSingleTimesheet = false,
  startsCollapsed = false,
}: LockDifferencesProps): ReactElement | null {
  const leaveTypes = useRecords("leaveTypes");
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(!startsCollapsed);
  const rows = useMemo(() => {
    const items = listPayrollItems(leaveTypes);
    return payrollRows.flatMap(({ person, timesheets }) =>
      timesheets.flatMap((timesheet) =>
        listLockDifferences(timesheet.lock, items).map((difference) => ({
          ...difference,
          person,
          timesheet,
        })),
      ),
    );
  }, [payrollRows, leaveTypes]);
  if (rows.length === 0) return null;

  const timesheetCount = new Set(rows.map(({ timesheet }) => timesheet)).size;
  const subject = isSingleTimesheet
    ? "This timesheet"
    : formatQuantity(timesheetCount, "timesheet");
  const timesheetColumns: DataColumn<DifferenceRow>[] = [
    createPersonColumn(({ timesheet }) => ({ to: getTimesheetPath(timesheet) })),
    {
      heading: "Period",
      className: "whitespace-nowrap",
      render: ({ timesheet }) => formatDateRange(timesheet, today),
    },
  ];
  return (
    <div className="flex flex-col gap-3">
      <Banner
        tone="warning"
        title={`${subject} changed after the first lock`}
        action={
          <Button
            variant="secondary"
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
          >
            {isExpanded ? "Hide changes" : "Show changes"}
          </Button>
        }
      >
        A difference includes every correction since the first lock. What is owed is the current
        figure less all that you have already paid for that period.
      </Banner>
      {isExpanded && (
        <DataTable
          label="Changes after the first lock"
          rows={rows}
          columns={isSingleTimesheet ? FIGURE_COLUMNS : [...timesheetColumns, ...FIGURE_COLUMNS]}
          getRowId={({ timesheet, label }) => `${timesheet.userId} ${timesheet.periodId} ${label}`}
          initialSort={isSingleTimesheet ? undefined : { heading: "Person" }}
          pageSize={6}
          empty={null}
        />
      )}
    </div>
  );
}
