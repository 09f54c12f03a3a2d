import type Decimal from "decimal.js";

/** A string is always written as text, and a Decimal as a number with two decimals. */
export type TableCell = string | Decimal | null;

export interface TableColumn {
  heading: string;
  /** In characters. Applies to XLSX only. */
  width?: number;
  /** The column's body cells are YYYY-MM-DD strings, which XLSX stores as dates. */
  isDate?: boolean;
}

export interface Table {
  /** The XLSX sheet name: fixed text of at most 31 characters, never users' text. */
  name: string;
  columns: readonly TableColumn[];
  rows: readonly (readonly TableCell[])[];
  totalRow?: readonly TableCell[];
}
