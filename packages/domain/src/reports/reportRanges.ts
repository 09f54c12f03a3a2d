import { z } from "zod";
import { countDates } from "../dates/calendarDates";
import { dateSchema, type DateRange } from "../model/fields";
import { REFUSAL_MESSAGES, RefusalError } from "../refusals";

const YEAR_DATE_COUNT = 366;
const MAX_REPORT_YEAR_COUNT = 10;
const MAX_PERSON_DAY_COUNT = 1_000_000;
const MAX_LISTED_ENTRY_COUNT = 250_000;

export const orderedRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: REFUSAL_MESSAGES["end-before-start"],
  });

export const reportRangeSchema = orderedRangeSchema.refine(
  (range) => countDates(range) <= MAX_REPORT_YEAR_COUNT * YEAR_DATE_COUNT,
  {
    path: ["endDate"],
    error: `A report can cover at most ${MAX_REPORT_YEAR_COUNT} years.`,
  },
);

/**
 * A range of up to a year is always allowed.
 * @throws RefusalError if a longer `range` exceeds `MAX_PERSON_DAY_COUNT` for `personCount` people.
 */
export function checkReportSize(range: DateRange, personCount: number): void {
  const maxDateCount = Math.max(YEAR_DATE_COUNT, Math.floor(MAX_PERSON_DAY_COUNT / personCount));
  if (countDates(range) <= maxDateCount) return;
  throw new RefusalError(
    "report-too-large",
    `For a company of this size, a report can cover at most ${maxDateCount} days. Choose fewer dates.`,
  );
}

/** @throws RefusalError if a detailed list of `entryCount` rows is too large to build in a browser. */
export function checkListedEntryCount(entryCount: number): void {
  if (entryCount <= MAX_LISTED_ENTRY_COUNT) return;
  throw new RefusalError(
    "report-too-large",
    `A detailed list can hold at most ${MAX_LISTED_ENTRY_COUNT.toLocaleString("en")} entries. Choose fewer dates.`,
  );
}
