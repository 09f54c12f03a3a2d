import type { Table } from "@tanstack/react-table";
import { clsx } from "clsx";
import { ArrowDown, ArrowUp } from "lucide-react";
import type { ReactElement } from "react";
import { renderCell, type DataColumn } from "./DataColumn";
import { SelectAllCheckbox, SelectRowCheckbox } from "./SelectionCheckboxes";
import type { TableLayoutProps } from "./TableLayoutProps";

const ARIA_SORT_VALUES = { asc: "ascending", desc: "descending" } as const;

function getCellClasses<Row>({ isNumeric, className }: DataColumn<Row>): string {
  return clsx(
    "px-3 first:pl-5 last:pr-5",
    isNumeric ? "text-right whitespace-nowrap tabular-nums" : "text-left",
    className,
  );
}

interface ColumnHeaderProps<Row> {
  table: Table<Row>;
  column: DataColumn<Row>;
}

function ColumnHeader<Row>({ table, column }: ColumnHeaderProps<Row>): ReactElement {
  const tableColumn = table.getColumn(column.heading);
  const direction = tableColumn?.getIsSorted();
  const DirectionIcon = direction === "desc" ? ArrowDown : ArrowUp;
  return (
    <th
      scope="col"
      aria-sort={direction ? ARIA_SORT_VALUES[direction] : undefined}
      className={clsx("h-11 text-label whitespace-nowrap", getCellClasses(column))}
    >
      {tableColumn?.getCanSort() ? (
        <button
          type="button"
          onClick={tableColumn.getToggleSortingHandler()}
          className={clsx(
            "-mx-2 inline-flex min-h-11 items-center gap-1 rounded-sm px-2 -outline-offset-2 hover:text-text",
            column.isNumeric && "flex-row-reverse",
            direction && "text-text",
          )}
        >
          {column.heading}
          {direction && <DirectionIcon className="size-3.5" />}
        </button>
      ) : (
        column.heading
      )}
    </th>
  );
}

export function TableGrid<Row>({
  label,
  table,
  columns,
  selection,
  renderActions,
}: TableLayoutProps<Row>): ReactElement {
  return (
    <div className="relative overflow-x-auto">
      <table aria-label={label} className="w-full">
        <thead className="bg-page text-text-muted">
          <tr>
            {selection && (
              <th scope="col" className="w-0 pl-2">
                <SelectAllCheckbox table={table} hidesLabel />
              </th>
            )}
            {columns.map((column) => (
              <ColumnHeader key={column.heading} table={table} column={column} />
            ))}
            {renderActions && (
              <th scope="col" className="w-0">
                <span className="sr-only">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody>
          {table.getRowModel().rows.map((row) => (
            // The transform contains a RowTitle's click area: Safari ignores `relative` on a row.
            <tr key={row.id} className="h-14 translate-0 border-t hover:bg-page">
              {selection && (
                <td className="pl-2">
                  <SelectRowCheckbox row={row} selection={selection} />
                </td>
              )}
              {columns.map((column) => (
                <td key={column.heading} className={clsx("py-2", getCellClasses(column))}>
                  {renderCell(column, row.original)}
                </td>
              ))}
              {renderActions && (
                <td className="px-3">
                  <div className="relative z-10 flex justify-end gap-2 whitespace-nowrap">
                    {renderActions(row.original)}
                  </div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
        {columns.some(({ renderTotal }) => renderTotal) && (
          <tfoot>
            <tr className="h-12 border-t bg-page text-body-strong">
              {selection && <td />}
              {columns.map((column, index) => (
                <td key={column.heading} className={getCellClasses(column)}>
                  {index === 0 ? "Total" : column.renderTotal?.(table.options.data)}
                </td>
              ))}
              {renderActions && <td />}
            </tr>
          </tfoot>
        )}
      </table>
    </div>
  );
}
