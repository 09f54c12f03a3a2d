import type { Row as TableRow, Table } from "@tanstack/react-table";
import { ArrowDown, ArrowUp } from "lucide-react";
import type { ReactElement } from "react";
import { DetailList } from "../DetailList";
import { Select } from "../forms/Select";
import { IconButton } from "../IconButton";
import { renderCell } from "./DataColumn";
import { SelectAllCheckbox, SelectRowCheckbox } from "./SelectionCheckboxes";
import type { TableLayoutProps } from "./TableLayoutProps";

function SortControls<Row>({ table }: { table: Table<Row> }): ReactElement | null {
  const [sort] = table.getState().sorting;
  const options = table
    .getAllColumns()
    .filter((column) => column.getCanSort())
    .map(({ id }) => ({ value: id, label: `Sort: ${id}` }));
  if (options.length === 0 || table.getRowCount() < 2) return null;
  return (
    <>
      <Select
        label="Sort by"
        hidesLabel
        options={sort ? options : [{ value: "", label: "Sort by…" }, ...options]}
        value={sort?.id ?? ""}
        onChange={(id) => table.getColumn(id)?.toggleSorting()}
        className="ml-auto [&_select]:border-transparent [&_select]:bg-transparent [&_select]:text-right [&_select]:text-text-muted"
      />
      {sort && (
        <IconButton
          icon={sort.desc ? ArrowDown : ArrowUp}
          label={sort.desc ? "Sort ascending" : "Sort descending"}
          onClick={() => table.setSorting([{ ...sort, desc: !sort.desc }])}
        />
      )}
    </>
  );
}

function TableCard<Row>({
  row,
  columns,
  selection,
  renderActions,
  hasCompactActions = false,
}: TableLayoutProps<Row> & { row: TableRow<Row> }): ReactElement {
  const [titleColumn, ...detailColumns] = columns;
  const details = detailColumns
    .map((column) => ({ label: column.heading, value: renderCell(column, row.original) }))
    .filter(({ value }) => value || value === 0);
  const actions = renderActions?.(row.original);
  return (
    <li className="relative isolate flex flex-col gap-3 p-4">
      <div className="flex items-center gap-1">
        {selection && (
          <div className="-my-2 -ml-2">
            <SelectRowCheckbox row={row} selection={selection} />
          </div>
        )}
        <div className="min-w-0 flex-1 text-body-strong">
          {titleColumn && renderCell(titleColumn, row.original)}
        </div>
        {hasCompactActions && <div className="relative z-10 -my-3 -mr-2 flex">{actions}</div>}
      </div>
      {details.length > 0 && <DetailList details={details} />}
      {!hasCompactActions && (
        <div className="relative z-10 flex flex-wrap gap-2 self-start empty:hidden">{actions}</div>
      )}
    </li>
  );
}

export function TableCards<Row>(props: TableLayoutProps<Row>): ReactElement {
  const { label, table, columns, selection } = props;
  const totals = columns.flatMap(({ heading, renderTotal }) =>
    renderTotal ? [{ label: heading, value: renderTotal(table.options.data) }] : [],
  );
  return (
    <>
      <div className="flex items-center bg-page px-2 empty:hidden">
        {selection && (
          <div className="pl-3">
            <SelectAllCheckbox table={table} />
          </div>
        )}
        <SortControls table={table} />
      </div>
      <ul aria-label={label} className="divide-y">
        {table.getRowModel().rows.map((row) => (
          <TableCard key={row.id} {...props} row={row} />
        ))}
      </ul>
      {totals.length > 0 && (
        <div className="flex flex-col gap-3 bg-page p-4">
          <p className="text-body-strong">Total</p>
          <DetailList details={totals} />
        </div>
      )}
    </>
  );
}
