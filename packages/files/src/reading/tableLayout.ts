import { findHeader, type ColumnMapping, type ImportField, type SourceRow } from "./columns";
import { findDateOrder, type DateOrder } from "./dateCells";

const TOTAL_LABEL =
  /^(?:grand |sub-?)?(?:totals?|sum|summe|gesamt(?:summe)?|totaal|totale|somme|summa|suma|razem|celkem|合計|合计)(?: hours| time)? ?(?:$|[:(])/i;
/** An empty cell, a formula, or a number with at most a unit or a currency code. */
const NUMERIC_CELL_PATTERN =
  /^(?:|=.*|(?:[A-Z]{3} |[\p{Sc}-] ?)?\d[\d\s.,:']*(?:\p{Sc}|[A-Z]{3}|[a-z]+)?)$/u;
const EXAMPLE_ROW_COUNT = 200;

/** What a kind of import expects of a table. */
export interface TableFormat {
  fields: readonly ImportField[];
  /** Each item lists alternatives, and every field key of one alternative must be matched. */
  requiredFields: readonly (readonly (readonly string[])[])[];
  /** Completes `columns` from the cells, for headings that are not known. */
  inferColumns?: (columns: ColumnMapping, rows: readonly SourceRow[]) => ColumnMapping;
}

/** The administrator's corrections and answers. */
export interface TableOptions {
  columns?: ColumnMapping;
  /** Used only where the file does not prove its order. */
  dateOrder?: DateOrder;
}

/** How a table was understood. */
export interface TableLayout {
  fields: readonly ImportField[];
  headings: string[];
  /** The first value of each column. */
  examples: string[];
  columns: ColumnMapping;
  /** Null if no date depends on it, or if it has yet to be chosen. */
  dateOrder: DateOrder | null;
  /** A date whose order the file does not prove. */
  ambiguousDate: string | null;
}

export function getHeading(layout: TableLayout, fieldKey: string): string | null {
  return layout.headings[layout.columns[fieldKey] ?? -1] ?? null;
}

function isTotalRow(cells: readonly string[], mayLackLabel: boolean): boolean {
  const figures = cells.filter((cell) => !TOTAL_LABEL.test(cell));
  const hasLabel = figures.length < cells.length;
  return (hasLabel || mayLackLabel) && figures.every((cell) => NUMERIC_CELL_PATTERN.test(cell));
}

function resolveDateOrder(
  dateCells: readonly string[],
  chosenOrder: DateOrder | undefined,
): Pick<TableLayout, "dateOrder" | "ambiguousDate"> {
  const { provenOrder, dependentCell } = findDateOrder(dateCells);
  if (provenOrder || !dependentCell) return { dateOrder: provenOrder, ambiguousDate: null };
  // Dates with dots, such as 03.04.2024, are written day first wherever they are in use.
  const conventionalOrder = /^\d+\./.test(dependentCell) ? "day-first" : null;
  return { dateOrder: chosenOrder ?? conventionalOrder, ambiguousDate: dependentCell };
}

/** Matches the columns and returns the rows of data, without titles, headings and totals. */
export function analyzeTable(
  sourceRows: readonly SourceRow[],
  { fields, inferColumns }: TableFormat,
  options: TableOptions,
): { layout: TableLayout; dataRows: SourceRow[] } {
  const header = findHeader(sourceRows, fields);
  const headerCells = sourceRows[header.rowIndex]?.cells ?? [];
  const bodyRows = sourceRows
    .slice(header.rowIndex)
    .filter(
      ({ cells }) =>
        !header.hasHeadings || cells.some((cell, index) => cell !== headerCells[index]),
    );
  const exampleRows = bodyRows.slice(0, EXAMPLE_ROW_COUNT);
  const columns = {
    ...(inferColumns?.(header.columns, exampleRows) ?? header.columns),
    ...options.columns,
  };

  const dateIndexes = fields.flatMap(({ key, isDate }) => (isDate ? (columns[key] ?? []) : []));
  const getDateCells = ({ cells }: SourceRow): string[] =>
    dateIndexes.map((index) => cells[index] ?? "");
  const dataRows = bodyRows.filter((row) => {
    const dateCells = getDateCells(row);
    // Kimai ends its table with figures alone.
    const mayLackLabel = row === bodyRows.at(-1) && dateCells.length > 0;
    return dateCells.some((cell) => /\d/.test(cell)) || !isTotalRow(row.cells, mayLackLabel);
  });

  const layout = {
    fields,
    columns,
    headings: headerCells.map(
      (cell, index) => (header.hasHeadings && cell) || `Column ${index + 1}`,
    ),
    examples: headerCells.map(
      (_, index) => exampleRows.find(({ cells }) => cells[index])?.cells[index] ?? "",
    ),
    ...resolveDateOrder(dataRows.flatMap(getDateCells), options.dateOrder),
  };
  return { layout, dataRows };
}
