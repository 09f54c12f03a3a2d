import Papa from "papaparse";
import { escapeFormula } from "./formulaEscapes";
import type { Table, TableCell } from "./table";

export const CSV_MEDIA_TYPE = "text/csv";

function formatCell(cell: TableCell): string {
  if (cell === null) return "";
  return typeof cell === "string" ? escapeFormula(cell) : cell.toFixed(2);
}

/** Returns CSV text to save as UTF-8. Excel needs its byte-order mark to detect that encoding. */
export function writeCsv({ columns, rows, totalRow }: Table): string {
  const allRows = [columns.map(({ heading }) => heading), ...rows, ...(totalRow ? [totalRow] : [])];
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(allRows.map((row) => row.map(formatCell)))}\r\n`;
}
