import { isDateCell } from "./dateCells";

/** The number of leading rows that are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** A row that has at least one value. */
export interface SourceRow {
  /** 1-based, counting empty rows too. */
  number: number;
  cells: string[];
}

export interface ImportField {
  key: string;
  label: string;
  /** Headings besides `label` that mean this field, separated by commas, best first. */
  aliases: string;
  isDate?: boolean;
}

/** Column indexes by field key. Null means that the file has no such column. */
export type ColumnMapping = Record<string, number | null>;

export interface Header {
  /** An index into the rows. */
  rowIndex: number;
  /** False if the file has no headings, and `rowIndex` is its first row of data. */
  hasHeadings: boolean;
  columns: ColumnMapping;
  /** Higher for a likelier header: matched fields first, then filled cells. */
  score: number;
}

/**
 * Trims cells, composes accents and drops control characters. Returns null for a row without a
 * letter or a digit, such as an empty one or a line of dashes.
 */
export function createSourceRow(number: number, values: readonly string[]): SourceRow | null {
  const cells = values.map((value) =>
    value
      .replace(/[^\P{Cc}\t\n]/gu, "")
      .normalize()
      .trim(),
  );
  return cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)) ? { number, cells } : null;
}

/** Keeps "?", because Harvest's "Employee?" is a yes/no column and not a name. */
function getHeadingKey(heading: string): string {
  return heading
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}?]/gu, "");
}

function matchColumns(headings: readonly string[], fields: readonly ImportField[]): ColumnMapping {
  const unusedKeys = headings.map(getHeadingKey);
  const columns: ColumnMapping = {};
  for (const { key, label, aliases } of fields) {
    const matchedKey = [label, ...aliases.split(",")]
      .map(getHeadingKey)
      .find((aliasKey) => aliasKey !== "" && unusedKeys.includes(aliasKey));
    const columnIndex = matchedKey ? unusedKeys.indexOf(matchedKey) : null;
    if (columnIndex !== null) unusedKeys[columnIndex] = "";
    columns[key] = columnIndex;
  }
  return columns;
}

/** Finds the header below any title rows. */
export function findHeader(rows: readonly SourceRow[], fields: readonly ImportField[]): Header {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }, rowIndex) => {
    const hasHeadings = !cells.some((cell) => cell.includes("@") || isDateCell(cell));
    const columns = matchColumns(hasHeadings ? cells : [], fields);
    const matchCount = Object.values(columns).filter((index) => index !== null).length;
    return { rowIndex, hasHeadings, columns, matchCount, width: cells.filter(Boolean).length };
  });
  const tableWidth = Math.max(0, ...candidates.map(({ width }) => width));
  // A title fills few cells, and may happen to be a known heading such as "Project".
  const [header] = candidates
    .filter(({ width, matchCount }) => matchCount > 1 || width > tableWidth / 2)
    .sort((first, second) => second.matchCount - first.matchCount);
  if (!header) return { rowIndex: 0, hasHeadings: false, columns: {}, score: 0 };
  const { rowIndex, hasHeadings, columns, matchCount, width } = header;
  return { rowIndex, hasHeadings, columns, score: matchCount * 1000 + width };
}

/** Returns the candidate whose rows have the likeliest header. Ties go to the earlier one. */
export function selectByHeader<T>(
  candidates: readonly T[],
  getRows: (candidate: T) => readonly SourceRow[],
  fields: readonly ImportField[],
): T | undefined {
  const scores = candidates.map((candidate) => findHeader(getRows(candidate), fields).score);
  return candidates[scores.indexOf(Math.max(...scores))];
}
