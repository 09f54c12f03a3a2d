import type { Table } from "@tanstack/react-table";
import type { ReactNode } from "react";
import type { DataTableOptions } from "./useDataTable";

/** The props of both layouts of a `DataTable`: `TableGrid` and `TableCards`. */
export interface TableLayoutProps<Row> extends Pick<
  DataTableOptions<Row>,
  "columns" | "selection"
> {
  /** The accessible name of the table, such as "People". */
  label: string;
  table: Table<Row>;
  renderActions?: (row: Row) => ReactNode;
  /** Puts a card's actions beside its title instead of below its details. */
  hasCompactActions?: boolean;
}
