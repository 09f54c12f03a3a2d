import {
  applyDailyLimit,
  formatDate,
  formatHundredths,
  getPersonKey,
  MAX_NOTE_LENGTH,
  toHours,
  type PersonReference,
  type WorkedTime,
} from "@hourtide/domain";
import type Decimal from "decimal.js";
import { compareByRow, type ImportProblem } from "../reading/problems";
import { readTable, type ReadResult } from "../reading/readTable";
import type { RowReader } from "../reading/RowReader";
import { DEFAULT_ACCOUNT_NAME } from "../reading/sharedFields";
import { getHeading, type TableOptions } from "../reading/tableLayout";
import { HOURS_FORMAT } from "./hoursFormat";
import { readPerson } from "./readPerson";
import { hasDurationsInSeconds, readWorkedTimes, type TimeSettings } from "./readWorkedTimes";
import { listSkippedRows, type SkippedRow } from "./skippedRows";

const DEFAULT_PROJECT_NAME = "No project";

/** One entry. A row of the file that passes midnight gives two. */
export interface HoursRow extends WorkedTime, PersonReference {
  /** The row of the file. */
  row: number;
  hours: Decimal;
  accountName: string;
  projectName: string;
  note: string;
}

export interface HoursOptions extends TableOptions {
  /** The IANA zone of clock times in rows that state none. Defaults to UTC. */
  timeZone?: string;
}

export interface HoursResult extends ReadResult<HoursRow> {
  /** About rows that are kept, but not exactly as they were written. */
  warnings: ImportProblem[];
  /** Whose hours the rows in `problems` hold, and on which date. */
  skippedRows: SkippedRow[];
}

function shortenNote(note: string): string {
  // The cut must not leave the first half of a surrogate pair.
  return `${note.slice(0, MAX_NOTE_LENGTH - 1).replace(/\p{Surrogate}$/u, "")}…`;
}

function parseRow(
  reader: RowReader,
  settings: TimeSettings,
  warnings: ImportProblem[],
): HoursRow[] {
  const { workedTimes, warning } = readWorkedTimes(reader, settings);
  const { displayName, email } = readPerson(reader);
  const accountName = reader.getName("account") ?? DEFAULT_ACCOUNT_NAME;
  const projectName = reader.getName("project") ?? DEFAULT_PROJECT_NAME;
  let note = reader.getText("note");
  if (warning) warnings.push(warning);
  if (note.length > MAX_NOTE_LENGTH) {
    note = shortenNote(note);
    const message = `The note is shortened to ${MAX_NOTE_LENGTH} characters.`;
    warnings.push(reader.createError("note", "invalid-value", message).problem);
  }
  return workedTimes.map((workedTime) => ({
    row: reader.rowNumber,
    displayName,
    email,
    accountName,
    projectName,
    note,
    hours: toHours(workedTime.hundredths),
    ...workedTime,
  }));
}

/** Returns the entries that take their person's day past 24 h, counting in the file's order. */
function findExcessRows(rows: readonly HoursRow[]): Set<HoursRow> {
  const entries = rows.map((row, index) => ({
    row,
    id: "",
    userId: getPersonKey(row),
    date: row.date,
    hundredths: row.hundredths,
    deleted: false,
    createdAt: index,
  }));
  return new Set(applyDailyLimit(entries).excess.map(({ row }) => row));
}

/** Reads a detailed list of hours from CSV or XLSX. Every row ends in `rows` or in `problems`. */
export async function readHours(file: File, options: HoursOptions = {}): Promise<HoursResult> {
  const warnings: ImportProblem[] = [];
  let rowReaders: readonly RowReader[] = [];
  const { rows, problems, layout } = await readTable(file, HOURS_FORMAT, options, (readers) => {
    rowReaders = readers;
    const settings = {
      defaultTimeZone: options.timeZone ?? "UTC",
      isDurationInSeconds: hasDurationsInSeconds(readers),
    };
    return (reader) => parseRow(reader, settings, warnings);
  });

  const excessRows = findExcessRows(rows);
  for (const { row, date, hundredths } of excessRows) {
    problems.push({
      code: "over-24-hours",
      row,
      column: layout && getHeading(layout, "duration"),
      message: `These ${formatHundredths(hundredths)} hours would take ${formatDate(date)} past 24 hours.`,
    });
  }
  return {
    rows: rows.filter((row) => !excessRows.has(row)),
    problems: problems.sort(compareByRow),
    warnings,
    skippedRows: listSkippedRows(rowReaders, problems),
    layout,
  };
}
