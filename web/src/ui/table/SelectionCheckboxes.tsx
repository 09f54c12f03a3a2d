import type { Row as TableRow, Table } from "@tanstack/react-table";
import type { ReactElement } from "react";
import { Checkbox } from "../forms/Checkbox";
import type { RowSelection } from "./useDataTable";

/** Selects every row that matches the search, on all pages. */
export function SelectAllCheckbox<Row>({
  table,
  hidesLabel,
}: {
  table: Table<Row>;
  hidesLabel?: boolean;
}): ReactElement {
  const hasSelectableRows = table.getCoreRowModel().rows.some((row) => row.getCanSelect());
  const isAllSelected = hasSelectableRows && table.getIsAllRowsSelected();
  return (
    <Checkbox
      label="Select all"
      hidesLabel={hidesLabel}
      checked={isAllSelected}
      isIndeterminate={!isAllSelected && table.getSelectedRowModel().rows.length > 0}
      disabled={!hasSelectableRows}
      onChange={table.toggleAllRowsSelected}
    />
  );
}

interface SelectRowCheckboxProps<Row> {
  row: TableRow<Row>;
  selection: RowSelection<Row>;
}

export function SelectRowCheckbox<Row>({
  row,
  selection,
}: SelectRowCheckboxProps<Row>): ReactElement {
  return (
    <Checkbox
      label={`Select ${selection.getLabel(row.original)}`}
      hidesLabel
      checked={row.getIsSelected()}
      disabled={!row.getCanSelect()}
      onChange={row.toggleSelected}
      className="relative z-10"
    />
  );
}
