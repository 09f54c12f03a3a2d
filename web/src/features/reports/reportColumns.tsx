import { formatHundredths, joinDetails, sumBy, type ReportPerson } from "@hourtide/domain";
import type { ComponentProps, ReactNode } from "react";
import type { DataColumn } from "../../ui/table/DataColumn";
import { RowTitle } from "../../ui/table/RowTitle";

interface PersonRow {
  person: ReportPerson;
}

type RowOpener = Pick<ComponentProps<typeof RowTitle>, "to" | "onClick">;

export function getPersonSearchText({ person }: PersonRow): string {
  return `${person.displayName} ${person.email} ${person.employeeNumber}`;
}

export function describeReportPerson({ employeeNumber, active }: ReportPerson): string {
  return joinDetails(employeeNumber, !active && "Deactivated");
}

export function createPersonColumn<Row extends PersonRow>(
  getOpener: (row: Row) => RowOpener,
): DataColumn<Row> {
  return {
    heading: "Person",
    getValue: ({ person }) => person.displayName,
    render: (row) => (
      <RowTitle
        title={row.person.displayName}
        detail={describeReportPerson(row.person)}
        hasAvatar
        {...getOpener(row)}
      />
    ),
  };
}

/** A column of hours with a total. */
export function createHoursColumn<Row>(
  heading: string,
  getHundredths: (row: Row) => number,
  nonZeroClassName?: string,
): DataColumn<Row> {
  const renderHours = (hundredths: number): ReactNode => (
    <span className={hundredths === 0 ? "text-text-muted" : nonZeroClassName}>
      {formatHundredths(hundredths)}
    </span>
  );
  return {
    heading,
    isNumeric: true,
    className: "w-24",
    getValue: getHundredths,
    render: (row) => renderHours(getHundredths(row)),
    renderTotal: (rows) => renderHours(sumBy(rows, getHundredths)),
  };
}

export const UNAPPROVED_COLUMN = createHoursColumn<{ unapprovedHundredths: number }>(
  "Unapproved",
  (row) => row.unapprovedHundredths,
  "font-semibold text-warning-text",
);
