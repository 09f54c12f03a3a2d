import {
  formatDifference,
  listLockDifferences,
  sumHundredths,
  TIMESHEET_STATUS_LABELS,
  toHours,
  type PayrollFigures,
  type Period,
} from "@hourtide/domain";
import { ListChecks } from "lucide-react";
import { useMemo, type ReactElement } from "react";
import { EmptyState } from "../../ui/EmptyState";
import { Select } from "../../ui/forms/Select";
import { StatusPill } from "../../ui/StatusPill";
import { renderCell, type DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import {
  createHoursColumn,
  createPersonColumn,
  getPersonSearchText,
} from "../reports/reportColumns";
import { ApproveAllButton } from "./ApproveAllButton";
import { getTimesheetPath } from "./periodPaths";
import { filterPeriodRows, PERIOD_FILTERS, type PeriodRow } from "./periodRows";
import { RemindButton } from "./RemindButton";
import { TimesheetStatusPill } from "./TimesheetStatusPill";
import { usePeriodFilter } from "./usePeriodFilter";

/** A column of hours whose cells also show the first locked figure, where that differs. */
function createFigureColumn(
  label: string,
  getHundredths: (figures: PayrollFigures) => number,
): DataColumn<PeriodRow> {
  const column = createHoursColumn<PeriodRow>(label, ({ figures }) => getHundredths(figures));
  const item = { label, getValue: (figures: PayrollFigures) => toHours(getHundredths(figures)) };
  return {
    ...column,
    render: (row) => (
      <>
        {renderCell(column, row)}
        {listLockDifferences(row.timesheet.lock, [item]).map(({ first, difference }) => (
          <p key={label} className="text-caption font-medium text-warning-text">
            {formatDifference(difference)} from {first.toFixed(2)}
          </p>
        ))}
      </>
    ),
  };
}

const TIMESHEET_COLUMNS: DataColumn<PeriodRow>[] = [
  {
    heading: "Status",
    getValue: ({ timesheet }) => TIMESHEET_STATUS_LABELS[timesheet.status],
    render: ({ timesheet }) => (
      <div className="flex flex-wrap gap-1.5">
        <TimesheetStatusPill status={timesheet.status} />
        {timesheet.reopenRequestedAt !== null && (
          <StatusPill tone="warning" label="Asks to reopen" />
        )}
      </div>
    ),
  },
  createFigureColumn("Worked", (figures) => figures.workedHundredths),
  createFigureColumn("Leave", (figures) => sumHundredths(figures.leave)),
  createFigureColumn("Expected", (figures) => figures.expectedHundredths),
];

export function PeriodTable({
  period,
  rows,
}: {
  period: Period;
  rows: readonly PeriodRow[];
}): ReactElement {
  const [filterName, setFilterName] = usePeriodFilter();
  const columns = useMemo(
    () => [
      createPersonColumn<PeriodRow>(({ timesheet }) => ({
        to: getTimesheetPath(timesheet, filterName),
      })),
      ...TIMESHEET_COLUMNS,
    ],
    [filterName],
  );
  const visibleRows = useMemo(() => filterPeriodRows(rows, filterName), [rows, filterName]);
  return (
    <DataTable
      label="Timesheets"
      rows={visibleRows}
      columns={columns}
      getRowId={({ person }) => person.userId}
      getSearchText={getPersonSearchText}
      initialSort={{ heading: "Person" }}
      toolbar={
        <>
          <Select
            label="Status"
            hidesLabel
            options={PERIOD_FILTERS}
            value={filterName}
            onChange={setFilterName}
            className="max-sm:min-w-full"
          />
          <RemindButton period={period} rows={rows} />
          <ApproveAllButton rows={rows} />
        </>
      }
      empty={
        <EmptyState
          icon={ListChecks}
          tone="neutral"
          title="No timesheets here"
          message="Choose another status or period."
        />
      }
    />
  );
}
