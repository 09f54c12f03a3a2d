import {
  getMatchKey,
  intersectRanges,
  listDates,
  REFUSAL_MESSAGES,
  type HolidayFields,
} from "@hourtide/domain";
import type { ColumnMapping, SourceRow } from "../reading/columns";
import { isDateCell } from "../reading/dateCells";
import { readTable, type ReadResult } from "../reading/readTable";
import type { RowReader } from "../reading/RowReader";
import type { TableFormat, TableOptions } from "../reading/tableLayout";
import { getYearRange } from "./getYearRange";

const NATIONWIDE_REGION = /^(?:|all|all regions|all states|nat|national|nationwide)$/i;

export interface HolidayOptions extends TableOptions {
  year: number;
  /** One of the result's `regions`. Without it, the rows of every region are read. */
  region?: string;
}

export interface HolidayResult extends ReadResult<HolidayFields> {
  /** The regions that the file's rows name. */
  regions: string[];
}

/** Returns the unused column with the most distinct cells that satisfy `isMatch`. */
function findColumn(
  rows: readonly SourceRow[],
  columns: ColumnMapping,
  isMatch: (cell: string) => boolean,
): number | null {
  const usedIndexes = Object.values(columns);
  const counts = (rows[0]?.cells ?? []).map((_, index) => {
    const cells = usedIndexes.includes(index) ? [] : rows.map((row) => row.cells[index] ?? "");
    return new Set(cells.filter(isMatch)).size;
  });
  const largestCount = Math.max(...counts);
  return largestCount > 0 ? counts.indexOf(largestCount) : null;
}

/** Governments publish holidays in every language, so unknown headings are matched by content. */
function inferColumns(columns: ColumnMapping, rows: readonly SourceRow[]): ColumnMapping {
  const date = columns.date ?? findColumn(rows, columns, isDateCell);
  const isName = (cell: string): boolean => /\p{L}/u.test(cell) && !isDateCell(cell);
  const name = columns.name ?? findColumn(rows, { ...columns, date }, isName);
  return { ...columns, date, name };
}

const HOLIDAY_FORMAT: TableFormat = {
  fields: [
    {
      key: "date",
      label: "Date",
      aliases: "holiday date, start date, start, from, datum, fecha, data, dato",
      isDate: true,
    },
    {
      key: "name",
      label: "Name",
      aliases:
        "holiday name, holiday, public holiday, bank holiday, title, summary, subject, feiertag, bezeichnung, nom jour férié, nom, nombre, nome, naam, description",
    },
    { key: "lastDate", label: "Last day", aliases: "end date, to, until", isDate: true },
    {
      key: "region",
      label: "Region",
      aliases:
        "regions, zone, state, states, jurisdiction, province, division, subdivision, canton, bundesland, location, country, country code",
    },
  ],
  requiredFields: [[["date"]], [["name"]]],
  inferColumns,
};

function parseRow(reader: RowReader, year: number): HolidayFields[] {
  const startDate = reader.getRequiredDate("date");
  const endDate = reader.getDate("lastDate") ?? startDate;
  if (endDate < startDate) {
    throw reader.createError("lastDate", "invalid-value", REFUSAL_MESSAGES["end-before-start"]);
  }
  const range = intersectRanges({ startDate, endDate }, getYearRange(year));
  if (!range) return [];
  const name = reader.getName("name");
  if (!name) throw reader.createError("name", "missing-value", "The holiday's name is missing.");
  return listDates(range).map((date) => ({ date, name }));
}

export async function readHolidayTable(
  file: File,
  options: HolidayOptions,
): Promise<HolidayResult> {
  const regionsByKey = new Map<string, string>();
  const chosenKey = options.region && getMatchKey(options.region);
  const result = await readTable(file, HOLIDAY_FORMAT, options, () => (reader) => {
    const regions = reader
      .getText("region")
      .split(/[,;|]/)
      .map((region) => region.trim())
      .filter((region) => !NATIONWIDE_REGION.test(region));
    for (const region of regions) regionsByKey.set(getMatchKey(region), region);
    const isInRegion =
      !chosenKey || regions.length === 0 || regions.map(getMatchKey).includes(chosenKey);
    return isInRegion ? parseRow(reader, options.year) : [];
  });
  return { ...result, regions: [...regionsByKey.values()].sort() };
}
