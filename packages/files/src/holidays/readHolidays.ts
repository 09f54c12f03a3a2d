import { compareKeys, type HolidayFields } from "@hourtide/domain";
import { assertFileSize } from "../reading/fileLimits";
import { getProblem } from "../reading/problems";
import { readHolidayTable, type HolidayOptions, type HolidayResult } from "./readHolidayTable";

export function getHolidayKey({ date, name }: HolidayFields): string {
  return `${date}_${name}`;
}

async function readCalendar(file: File, year: number): Promise<HolidayResult> {
  const { readCalendarHolidays } = await import("./readCalendarHolidays");
  try {
    assertFileSize(file);
    return { ...(await readCalendarHolidays(file, year)), layout: null, regions: [] };
  } catch (error) {
    return { rows: [], problems: [getProblem(error)], layout: null, regions: [] };
  }
}

/** Reads one year's holidays from ICS, CSV or XLSX, by date. A date may have several names. */
export async function readHolidays(file: File, options: HolidayOptions): Promise<HolidayResult> {
  const isCalendar = /\.(?:ics|ical)$/i.test(file.name) || file.type === "text/calendar";
  const result = isCalendar
    ? await readCalendar(file, options.year)
    : await readHolidayTable(file, options);
  const distinctRows = new Map(result.rows.map((row) => [getHolidayKey(row), row]));
  const rows = [...distinctRows.values()].sort((a, b) => compareKeys(a.date, b.date));
  return { ...result, rows };
}
