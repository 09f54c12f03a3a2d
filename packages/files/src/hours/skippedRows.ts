import { getPersonKey, type IsoDate } from "@hourtide/domain";
import { ProblemError, type ImportProblem } from "../reading/problems";
import type { RowReader } from "../reading/RowReader";
import { readPerson } from "./readPerson";
import { readRowDate } from "./readWorkedTimes";

/** A row whose hours are left out. A field is null if its cell cannot be read. */
export interface SkippedRow {
  row: number;
  personKey: string | null;
  date: IsoDate | null;
}

function readOrNull<T>(readValue: () => T): T | null {
  try {
    return readValue();
  } catch (error) {
    if (error instanceof ProblemError) return null;
    throw error;
  }
}

/** Omits the rows that round to 0.00 h, because they have no hours to leave out. */
export function listSkippedRows(
  readers: readonly RowReader[],
  problems: readonly ImportProblem[],
): SkippedRow[] {
  const rowNumbers = new Set(
    problems.filter(({ code }) => code !== "too-short").map(({ row }) => row),
  );
  return readers
    .filter(({ rowNumber }) => rowNumbers.has(rowNumber))
    .map((reader) => ({
      row: reader.rowNumber,
      personKey: readOrNull(() => getPersonKey(readPerson(reader))),
      date: readOrNull(() => readRowDate(reader)),
    }));
}
