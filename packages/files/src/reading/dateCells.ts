import { addDays, dateSchema, type IsoDate } from "@hourtide/domain";
import moment from "moment";
import { splitDateTime } from "./splitDateTime";

export type DateOrder = "day-first" | "month-first";

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\.?$/;
const SERIAL_NUMBER = /^\d{5}$/;
const SERIAL_EPOCH = "1899-12-30";
const MONTH_NAME_FORMATS = ["D MMM YYYY", "D MMM YY", "MMM D YYYY", "YYYY MMM D"].flatMap(
  (format) => [format, format.replace("D", "DD")],
);

function joinDateParts(year = "", month = "", day = ""): string {
  const fullYear = year.length === 2 ? moment.parseTwoDigitYear(year) : year;
  return `${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

function toIsoText(text: string, dateOrder: DateOrder): string {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return joinDateParts(yearFirst[1], yearFirst[2], yearFirst[3]);

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year && dateOrder === "day-first") return joinDateParts(year, second, first);
  if (year) return joinDateParts(year, first, second);

  if (SERIAL_NUMBER.test(text)) return addDays(SERIAL_EPOCH, Number(text));
  if (!/\d\d/.test(text)) return "";

  const shortened = text
    .replace(/(\d)(?:st|nd|rd|th)\b/i, "$1")
    .replace(/([a-z]{3})[a-z]+/i, "$1")
    .replace(/[-/., ]+/g, " ");
  return moment.utc(shortened, MONTH_NAME_FORMATS, true).format("YYYY-MM-DD");
}

/** Returns null unless `cell` is a real date. `dateOrder` applies to forms such as 03/04/2024. */
export function parseDateCell(cell: string, dateOrder: DateOrder): IsoDate | null {
  const text = splitDateTime(cell).dateText.replace(WEEKDAY_PREFIX, "");
  return dateSchema.safeParse(toIsoText(text, dateOrder)).data ?? null;
}

export function isDateCell(cell: string): boolean {
  return (parseDateCell(cell, "day-first") ?? parseDateCell(cell, "month-first")) !== null;
}

export interface DateOrderEvidence {
  /** Null if the cells prove neither order, or both. */
  provenOrder: DateOrder | null;
  /** The first cell whose date depends on the order. */
  dependentCell: string | null;
}

export function findDateOrder(cells: Iterable<string>): DateOrderEvidence {
  const provenOrders = new Set<DateOrder>();
  let dependentCell: string | null = null;
  for (const cell of new Set(cells)) {
    const dayFirst = parseDateCell(cell, "day-first");
    const monthFirst = parseDateCell(cell, "month-first");
    if (dayFirst === monthFirst) continue;
    dependentCell ??= cell;
    if (!monthFirst) provenOrders.add("day-first");
    if (!dayFirst) provenOrders.add("month-first");
  }
  const [provenOrder = null] = provenOrders.size === 1 ? provenOrders : [];
  return { provenOrder, dependentCell };
}
