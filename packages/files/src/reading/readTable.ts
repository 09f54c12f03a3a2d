import type { SourceRow } from "./columns";
import { assertFileSize, assertRowCount } from "./fileLimits";
import { getProblem, ProblemError, quoteValue, type ImportProblem } from "./problems";
import { readCsvRows } from "./readCsvRows";
import { RowReader } from "./RowReader";
import {
  analyzeTable,
  getHeading,
  type TableFormat,
  type TableLayout,
  type TableOptions,
} from "./tableLayout";

export interface ReadResult<Row> {
  rows: Row[];
  /** Everything that is not in `rows`, by row. */
  problems: ImportProblem[];
  /** Null if the file is not a table, or could not be opened. */
  layout: TableLayout | null;
}

/** Sees every row, to decide what holds for the whole file, and returns the parser of one row. */
type RowParserFactory<Row> = (readers: readonly RowReader[]) => (reader: RowReader) => Row[];

async function readSourceRows(file: File, { fields }: TableFormat): Promise<SourceRow[]> {
  assertFileSize(file);
  if (!/\.(?:xls[xmb]?|ods|numbers)$/i.test(file.name)) return readCsvRows(file, fields);
  const { readXlsxRows } = await import("./readXlsxRows");
  return readXlsxRows(file, fields);
}

function assertRequiredColumns({ fields, requiredFields }: TableFormat, layout: TableLayout): void {
  const getLabel = (key: string): string => `“${fields.find((field) => field.key === key)?.label}”`;
  for (const alternatives of requiredFields) {
    if (alternatives.some((keys) => keys.every((key) => getHeading(layout, key)))) continue;
    const labels = alternatives.map((keys) => keys.map(getLabel).join(" and ")).join(", or for ");
    throw new ProblemError(
      "missing-column",
      `No column was found for ${labels}. Choose it by hand, or add it to the file.`,
    );
  }
}

function assertDateOrder(layout: TableLayout, dataRows: readonly SourceRow[]): void {
  const { ambiguousDate, dateOrder, headings } = layout;
  if (!ambiguousDate || dateOrder) return;
  const row = dataRows.find(({ cells }) => cells.includes(ambiguousDate));
  throw new ProblemError(
    "ambiguous-date-order",
    `Dates such as ${quoteValue(ambiguousDate)} are ambiguous in this file. Choose whether the day or the month comes first.`,
    row?.number,
    row && headings[row.cells.indexOf(ambiguousDate)],
  );
}

/** An unquoted delimiter inside a value shifts every cell after it into the wrong column. */
function assertCellCount({ number, cells }: SourceRow, cellLimit: number): void {
  if (cells.length <= cellLimit) return;
  throw new ProblemError(
    "invalid-value",
    "This row has more cells than the header. Put quotation marks around a value that contains the separator.",
    number,
  );
}

function parseRows<Row>(
  dataRows: readonly SourceRow[],
  layout: TableLayout,
  createParser: RowParserFactory<Row>,
): ReadResult<Row> {
  const parseRow = createParser(dataRows.map((row) => new RowReader(row, layout)));
  const columnCount = layout.headings.length;
  const hasTrailingDelimiter = dataRows.every(({ cells }) => cells[columnCount] === "");
  const result: ReadResult<Row> = { rows: [], problems: [], layout };
  for (const row of dataRows) {
    try {
      assertCellCount(row, hasTrailingDelimiter ? columnCount + 1 : columnCount);
      result.rows.push(...parseRow(new RowReader(row, layout)));
    } catch (error) {
      result.problems.push(getProblem(error));
    }
  }
  return result;
}

/** Reads a CSV or XLSX file. A file that cannot be read gives one problem and no rows. */
export async function readTable<Row>(
  file: File,
  format: TableFormat,
  options: TableOptions,
  createParser: RowParserFactory<Row>,
): Promise<ReadResult<Row>> {
  let layout: TableLayout | null = null;
  try {
    const table = analyzeTable(await readSourceRows(file, format), format, options);
    if (table.dataRows.length === 0) {
      throw new ProblemError("unreadable-file", "This file has no rows to import.");
    }
    assertRowCount(table.dataRows.length);
    layout = table.layout;
    assertRequiredColumns(format, layout);
    assertDateOrder(layout, table.dataRows);
    return parseRows(table.dataRows, layout, createParser);
  } catch (error) {
    return { rows: [], problems: [getProblem(error)], layout };
  }
}
