import { splitLeaveByPay, type DateRange, type LeaveType, type PayrollRow } from "@hourtide/domain";
import { Users } from "lucide-react";
import type { ReactElement } from "react";
import { useRecords } from "../../hooks/companyData";
import { PreloadBoundary } from "../../layouts/PreloadBoundary";
import { EmptyState } from "../../ui/EmptyState";
import { QueryView } from "../../ui/QueryView";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { getTimesheetPath } from "../periods/periodPaths";
import { LockDifferences } from "./LockDifferences";
import {
  createHoursColumn,
  createPersonColumn,
  getPersonSearchText,
  UNAPPROVED_COLUMN,
} from "./reportColumns";
import { usePayrollQuery } from "./reportQueries";

function createColumns(leaveTypes: readonly LeaveType[]): DataColumn<PayrollRow>[] {
  return [
    createPersonColumn(({ timesheets: [first, second] }) =>
      first && !second ? { to: getTimesheetPath(first) } : {},
    ),
    createHoursColumn("Worked", ({ figures }) => figures.workedHundredths),
    UNAPPROVED_COLUMN,
    createHoursColumn(
      "Paid leave",
      ({ figures }) => splitLeaveByPay(figures, leaveTypes).paidHundredths,
    ),
    createHoursColumn(
      "Unpaid leave",
      ({ figures }) => splitLeaveByPay(figures, leaveTypes).unpaidHundredths,
    ),
    createHoursColumn("Holiday", ({ figures }) => figures.holidayHundredths),
    createHoursColumn("Expected", ({ figures }) => figures.expectedHundredths),
  ];
}

function PayrollTable({ rows }: { rows: readonly PayrollRow[] }): ReactElement {
  const leaveTypes = useRecords("leaveTypes");
  return (
    <>
      <LockDifferences payrollRows={rows} />
      <DataTable
        label="Payroll"
        rows={rows}
        columns={createColumns(leaveTypes)}
        getRowId={({ person }) => person.userId}
        getSearchText={getPersonSearchText}
        initialSort={{ heading: "Person" }}
        empty={
          <EmptyState
            icon={Users}
            tone="neutral"
            title="Nobody was employed on these dates"
            message="Choose other dates."
          />
        }
      />
    </>
  );
}

export function PayrollReport({ range }: { range: DateRange }): ReactElement {
  const query = usePayrollQuery(range);
  return (
    <PreloadBoundary collectionNames={["leaveTypes"]}>
      <QueryView query={query}>{(rows) => <PayrollTable rows={rows} />}</QueryView>
    </PreloadBoundary>
  );
}
