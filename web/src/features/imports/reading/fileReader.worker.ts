import {
  readHolidays,
  readHours,
  readPeople,
  readProjects,
  type HoursOptions,
  type HoursResult,
  type HoursRow,
} from "@hourtide/files";
import { expose } from "comlink";

export type PlainHoursRow = Omit<HoursRow, "hours">;
export type PlainHoursResult = Omit<HoursResult, "rows"> & { rows: PlainHoursRow[] };

/** Drops `hours`, because a Decimal cannot be posted to the page. `hundredths` has its value. */
async function readPlainHours(file: File, options: HoursOptions): Promise<PlainHoursResult> {
  const result = await readHours(file, options);
  return { ...result, rows: result.rows.map(({ hours, ...row }) => row) };
}

const fileReaders = { readPeople, readProjects, readHolidays, readPlainHours };
export type FileReaders = typeof fileReaders;

expose(fileReaders);
