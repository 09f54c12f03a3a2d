import { compareText, sumDecimals, type ReportPerson } from "@hourtide/domain";
import type Decimal from "decimal.js";
import type { Table, TableCell, TableColumn } from "./table";

/** A column of numbers gets a total. */
export type PeopleColumn<Row> = TableColumn &
  ({ getText: (row: Row) => string } | { getNumber: (row: Row) => Decimal | null });

interface PersonRow {
  person: ReportPerson;
}

const PERSON_COLUMNS: PeopleColumn<PersonRow>[] = [
  { heading: "Person", width: 24, getText: ({ person }) => person.displayName },
  { heading: "Email", width: 30, getText: ({ person }) => person.email },
  { heading: "Employee number", getText: ({ person }) => person.employeeNumber },
];

/** Sorts `rows` by name, puts the person's columns before `figureColumns` and adds the total row. */
export function buildPeopleTable<Row extends PersonRow>(
  name: string,
  rows: readonly Row[],
  figureColumns: readonly PeopleColumn<Row>[],
): Table {
  const columns: PeopleColumn<Row>[] = [...PERSON_COLUMNS, ...figureColumns];
  const getTotal = (column: PeopleColumn<Row>): TableCell =>
    "getNumber" in column ? sumDecimals(rows.flatMap((row) => column.getNumber(row) ?? [])) : null;
  return {
    name,
    columns,
    rows: [...rows]
      .sort((first, second) => compareText(first.person.displayName, second.person.displayName))
      .map((row) =>
        columns.map((column) =>
          "getNumber" in column ? column.getNumber(row) : column.getText(row),
        ),
      ),
    totalRow: ["Total", ...columns.slice(1).map(getTotal)],
  };
}
