import {
  countLeaveDays,
  describeHalfDays,
  formatDateRange,
  formatDays,
  formatLeaveYear,
  getLeaveStatus,
  type ReportLeave,
} from "@hourtide/domain";
import { useState, type ReactElement, type ReactNode } from "react";
import { useToday } from "../../hooks/companyData";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { createPersonColumn, getPersonSearchText } from "../reports/reportColumns";
import { LeaveDialog } from "./LeaveDialog";
import { LeaveStatusPills } from "./LeaveStatusPills";
import { useBalancePreviews } from "./useBalancePreviews";
import { useLeaveRows, type LeaveRow } from "./useLeaveRows";

function DaysLeft({ row }: { row: LeaveRow }): ReactNode {
  const previews = useBalancePreviews(row);
  if (!previews?.length) return <span className="text-text-muted">–</span>;
  return previews.map(({ leaveYear, left }) => (
    <p
      key={leaveYear.startDate}
      className={left.lessThan(0) ? "font-semibold text-danger" : undefined}
    >
      {left.lessThan(0) ? `${formatDays(left.abs())} over` : formatDays(left)}
      {previews.length > 1 && ` in ${formatLeaveYear(leaveYear)}`}
    </p>
  ));
}

const DAYS_LEFT_COLUMN: DataColumn<LeaveRow> = {
  heading: "Would be left",
  isNumeric: true,
  render: (row) =>
    row.leaveType.allowance ? (
      <DaysLeft row={row} />
    ) : (
      <span className="text-text-muted">No allowance</span>
    ),
};

const STATUS_COLUMN: DataColumn<LeaveRow> = {
  heading: "Status",
  getValue: ({ request }) => getLeaveStatus(request),
  render: ({ request }) => <LeaveStatusPills request={request} />,
};

function getSearchText(row: LeaveRow): string {
  return `${getPersonSearchText(row)} ${row.leaveType.name}`;
}

interface LeaveTableProps {
  requests: readonly ReportLeave[];
  /** All of `requests` are pending, so the last column shows the balance in place of the status. */
  isQueue?: boolean;
  empty: ReactNode;
}

export function LeaveTable({ requests, isQueue = false, empty }: LeaveTableProps): ReactElement {
  const today = useToday();
  const rows = useLeaveRows(requests);
  const [openRow, setOpenRow] = useState<LeaveRow | null>(null);
  const columns: DataColumn<LeaveRow>[] = [
    createPersonColumn((row) => ({ onClick: () => setOpenRow(row) })),
    { heading: "Type", className: "min-w-32", getValue: ({ leaveType }) => leaveType.name },
    {
      heading: "Dates",
      className: "whitespace-nowrap",
      getValue: ({ request }) => request.startDate,
      render: ({ request }) => (
        <>
          <p>{formatDateRange(request, today)}</p>
          <p className="text-caption text-text-muted">{describeHalfDays(request)}</p>
        </>
      ),
    },
    {
      heading: "Days",
      isNumeric: true,
      getValue: ({ request, calendar }) =>
        countLeaveDays(request, calendar.isWorkingDay).toNumber(),
    },
    isQueue ? DAYS_LEFT_COLUMN : STATUS_COLUMN,
  ];
  return (
    <>
      <DataTable
        label="Requests"
        rows={rows}
        columns={columns}
        getRowId={({ request }) => request.id}
        getSearchText={getSearchText}
        initialSort={{ heading: "Dates" }}
        empty={empty}
      />
      {openRow && <LeaveDialog row={openRow} onClose={() => setOpenRow(null)} />}
    </>
  );
}
