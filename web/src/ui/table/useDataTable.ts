import { compareText } from "@hourtide/domain";
import {
  functionalUpdate,
  getCoreRowModel,
  getPaginationRowModel,
  getSortedRowModel,
  useReactTable,
  type ColumnDef,
  type Table,
} from "@tanstack/react-table";
import { useMemo } from "react";
import type { DataColumn } from "./DataColumn";
import type { TableViewState } from "./TableView";

export interface RowSelection<Row> {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  /** Completes the checkbox's label: "Select Ada Lovelace". */
  getLabel: (row: Row) => string;
  canSelect?: (row: Row) => boolean;
}

export interface DataTableOptions<Row> {
  /** The first column names the row, and becomes the title of its card. */
  columns: readonly DataColumn<Row>[];
  getRowId: (row: Row) => string;
  /** Without it, rows keep their order until the user sorts. */
  initialSort?: { heading: string; isDescending?: boolean };
  selection?: RowSelection<Row>;
  pageSize?: number;
}

function compareValues(first: string | number, second: string | number): number {
  if (typeof first === "number" && typeof second === "number") return first - second;
  return compareText(String(first), String(second));
}

function toColumnDefinition<Row>({
  heading,
  getValue,
  isNumeric,
}: DataColumn<Row>): ColumnDef<Row> {
  return {
    id: heading,
    accessorFn: getValue,
    sortDescFirst: Boolean(isNumeric),
    sortingFn: (first, second) => compareValues(first.getValue(heading), second.getValue(heading)),
  };
}

/** Sorts, pages and selects `rows`. */
export function useDataTable<Row>(
  rows: Row[],
  { columns, getRowId, initialSort, selection, pageSize = 25 }: DataTableOptions<Row>,
  { view, updateView }: TableViewState,
): Table<Row> {
  const { heading, isDescending = false } = initialSort ?? {};
  const sorting = useMemo(
    () => view.sorting ?? (heading ? [{ id: heading, desc: isDescending }] : []),
    [view.sorting, heading, isDescending],
  );
  const lastPageIndex = Math.max(0, Math.ceil(rows.length / pageSize) - 1);
  const pagination = { pageIndex: Math.min(view.pageIndex, lastPageIndex), pageSize };
  const selectedIds = selection?.selectedIds;
  const rowSelection = useMemo(
    () => Object.fromEntries(selectedIds?.map((id) => [id, true]) ?? []),
    [selectedIds],
  );

  return useReactTable({
    data: rows,
    columns: useMemo(() => columns.map(toColumnDefinition), [columns]),
    getRowId,
    state: { sorting, pagination, rowSelection },
    // Saving a row replaces `rows`, and must not send the user back to the first page.
    autoResetPageIndex: false,
    enableSortingRemoval: false,
    enableMultiSort: false,
    enableRowSelection: (row) => selection?.canSelect?.(row.original) ?? true,
    onSortingChange: (updater) =>
      updateView({ sorting: functionalUpdate(updater, sorting), pageIndex: 0 }),
    onPaginationChange: (updater) =>
      updateView({ pageIndex: functionalUpdate(updater, pagination).pageIndex }),
    onRowSelectionChange: (updater) =>
      selection?.onChange(Object.keys(functionalUpdate(updater, rowSelection))),
    getCoreRowModel: getCoreRowModel(),
    getSortedRowModel: getSortedRowModel(),
    getPaginationRowModel: getPaginationRowModel(),
  });
}
