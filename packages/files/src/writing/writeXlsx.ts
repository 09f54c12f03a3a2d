import type { CellObject } from "write-excel-file/universal";
import type { Table, TableCell } from "./table";

const MIN_COLUMN_WIDTH = 12;

function toCellObject(cell: TableCell, isDate = false): CellObject {
  if (cell === null || cell === "") return {};
  if (typeof cell !== "string") return { type: Number, value: cell.toNumber(), format: "0.00" };
  return isDate
    ? { type: Date, value: new Date(cell), format: "yyyy-mm-dd" }
    : { type: String, value: cell };
}

function toBoldRow(row: readonly TableCell[]): CellObject[] {
  return row.map((cell) => ({ ...toCellObject(cell), fontWeight: "bold" }));
}

/** Returns a workbook with one sheet. The XLSX library loads on the first call. */
export async function writeXlsx({ name, columns, rows, totalRow }: Table): Promise<Blob> {
  const { default: writeExcelFile } = await import("write-excel-file/universal");
  const sheetData = [
    toBoldRow(columns.map(({ heading }) => heading)),
    ...rows.map((row) => row.map((cell, index) => toCellObject(cell, columns[index]?.isDate))),
    ...(totalRow ? [toBoldRow(totalRow)] : []),
  ];
  return writeExcelFile(sheetData, {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ heading, width }) => ({
      width: width ?? Math.max(MIN_COLUMN_WIDTH, heading.length + 2),
    })),
  }).toBlob();
}
