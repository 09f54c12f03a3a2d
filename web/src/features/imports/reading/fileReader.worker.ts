import { splitIntoChunks } from "@hourtide/domain";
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

/** The page is blocked while it receives a message, so each message must stay small. */
const ROWS_PER_MESSAGE = 5000;

/** Drops `hours`, because a Decimal cannot be posted to the page. `hundredths` has its value. */
async function streamHours(
  file: File,
  options: HoursOptions,
  onRows: (rows: PlainHoursRow[]) => unknown,
): Promise<Omit<HoursResult, "rows">> {
  const { rows, ...result } = await readHours(file, options);
  for (const chunk of splitIntoChunks(rows, ROWS_PER_MESSAGE)) {
    await onRows(chunk.map(({ hours, ...row }) => row));
  }
  return result;
}

const fileReaders = { readPeople, readProjects, readHolidays, streamHours };
export type FileReaders = typeof fileReaders;

expose(fileReaders);
