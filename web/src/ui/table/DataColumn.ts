import type { ReactNode } from "react";

export interface DataColumn<Row> {
  /** Unique in its table. */
  heading: string;
  /** The sort key, and the cell's content unless `render` is set. Without it, the column does not sort. */
  getValue?: (row: Row) => string | number;
  render?: (row: Row) => ReactNode;
  /** Adds a totals row. Receives every row that matches the search, on all pages. */
  renderTotal?: (rows: Row[]) => ReactNode;
  /** Aligns right, in tabular figures. */
  isNumeric?: boolean;
  /** Classes for the column's table cells, such as a width. */
  className?: string;
}

export function renderCell<Row>(column: DataColumn<Row>, row: Row): ReactNode {
  return column.render ? column.render(row) : column.getValue?.(row);
}
