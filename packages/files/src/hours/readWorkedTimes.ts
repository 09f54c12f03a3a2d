import {
  addDays,
  EARLIEST_IMPORT_DATE,
  formatHundredths,
  getElapsedHundredths,
  getInstantInZone,
  HOURS_HINT,
  MAX_DAY_HUNDREDTHS,
  parseDuration,
  planTimerStop,
  timeZoneSchema,
  toHundredths,
  type Interval,
  type IsoDate,
  type WorkedTime,
} from "@hourtide/domain";
import { isDateCell } from "../reading/dateCells";
import { parseTimeCell } from "../reading/timeCells";
import { quoteValue, type ImportProblem, type ProblemError } from "../reading/problems";
import type { RowReader } from "../reading/RowReader";

/** Two minutes: the most that dropping the seconds of both times can explain. */
const ROUNDING_TOLERANCE_HUNDREDTHS = 4;
/** An hour, for a clock change or a break, plus rounding. */
const OVERNIGHT_TOLERANCE_HUNDREDTHS = 100 + ROUNDING_TOLERANCE_HUNDREDTHS;
const MINUTES_PER_DAY = 1440;
const WHOLE_NUMBER = /^(\d+(?:[., ]\d{3})*)(?:[.,]00?)?$/;
const MIN_DATE_TIME_LENGTH = "3/4/24 9:00".length;

export interface TimeSettings {
  /** For rows that state no time zone. */
  defaultTimeZone: string;
  isDurationInSeconds: boolean;
}

/** Kimai writes durations as whole seconds. Smaller whole numbers may be hours or minutes. */
export function hasDurationsInSeconds(readers: readonly RowReader[]): boolean {
  const durations = readers.map((reader) => reader.getNumberText("duration"));
  const secondCounts = durations.filter((text) => Number(text) > MINUTES_PER_DAY);
  return (
    secondCounts.length > durations.length / 2 && durations.every((text) => /^\d*$/.test(text))
  );
}

/** Reads the hours column beside times, as hours or as seconds, whichever is nearer to `elapsed`. */
function findStatedHundredths(reader: RowReader, elapsed: number): number | undefined {
  const text = reader.getNumberText("duration");
  const seconds = Number(WHOLE_NUMBER.exec(text)?.[1]?.replace(/\D/g, ""));
  const hours = parseDuration(text);
  const candidates = [
    hours ? toHundredths(hours) : 0,
    seconds >= 60 ? getElapsedHundredths(0, seconds * 1000) : 0,
  ];
  return candidates
    .filter((hundredths) => hundredths > 0)
    .sort((first, second) => Math.abs(first - elapsed) - Math.abs(second - elapsed))[0];
}

function readInstant(reader: RowReader, fieldKey: string, date: IsoDate, timeZone: string): number {
  const text = reader.getText(fieldKey);
  const parsed = parseTimeCell(text);
  if (!parsed) {
    const message = `${quoteValue(text)} is not a time of day. Write it like 14:30 or 2:30 PM.`;
    throw reader.createError(fieldKey, "invalid-value", message);
  }
  const { time, utcOffset } = parsed;
  return utcOffset
    ? Date.parse(`${date}T${time}${utcOffset}`)
    : getInstantInZone(date, time, timeZone);
}

export function readRowDate(reader: RowReader): IsoDate {
  const date = reader.getRequiredDate("date");
  if (date < EARLIEST_IMPORT_DATE) {
    const message = `${quoteValue(reader.getText("date"))} is before 2000, the earliest year that can be imported.`;
    throw reader.createError("date", "invalid-value", message);
  }
  return date;
}

function readEndDate(reader: RowReader): IsoDate | null {
  const endText = reader.getText("endTime");
  const hasOwnDate = endText.length >= MIN_DATE_TIME_LENGTH && isDateCell(endText);
  return reader.getDate(hasOwnDate ? "endTime" : "endDate");
}

/** Without an end date, an end before the start means overnight. */
function readInterval(
  reader: RowReader,
  date: IsoDate,
  timeZone: string,
): Interval & { hasEndDate: boolean; isOvernight: boolean } {
  const endDate = readEndDate(reader);
  const startAt = readInstant(reader, "startTime", date, timeZone);
  const endAt = readInstant(reader, "endTime", endDate ?? date, timeZone);
  if (endDate || endAt >= startAt) {
    return { startAt, endAt, hasEndDate: endDate !== null, isOvernight: false };
  }
  const nextDayEndAt = readInstant(reader, "endTime", addDays(date, 1), timeZone);
  return { startAt, endAt: nextDayEndAt, hasEndDate: false, isOvernight: true };
}

function createLengthError(reader: RowReader, code: "too-short" | "over-24-hours"): ProblemError {
  const message =
    code === "too-short"
      ? "Too short to keep: it rounds to 0.00 hours."
      : "This entry is longer than 24 hours. Split it into one row for each day.";
  return reader.createError(reader.getText("duration") ? "duration" : "endTime", code, message);
}

function readStatedHundredths(reader: RowReader, settings: TimeSettings): number {
  const text = reader.getText("duration");
  if (!text) {
    const message = "This row has neither hours nor both a start and an end time.";
    throw reader.createError("duration", "missing-value", message);
  }
  const duration = parseDuration(reader.getNumberText("duration"));
  if (!duration) {
    const message = `${quoteValue(text)} is not a number of hours. ${HOURS_HINT}`;
    throw reader.createError("duration", "invalid-value", message);
  }
  const hundredths = toHundredths(settings.isDurationInSeconds ? duration.div(3600) : duration);
  if (hundredths === 0) throw createLengthError(reader, "too-short");
  if (hundredths > MAX_DAY_HUNDREDTHS) throw createLengthError(reader, "over-24-hours");
  return hundredths;
}

/**
 * Returns one part for each date that the row covers. Start and end times take precedence over
 * the hours column, and `warning` says where the two differ.
 */
export function readWorkedTimes(
  reader: RowReader,
  settings: TimeSettings,
): { workedTimes: WorkedTime[]; warning: ImportProblem | null } {
  const date = readRowDate(reader);
  const statedTimeZone = reader.getText("timeZone");
  const timeZone = statedTimeZone
    ? reader.validateValue("timeZone", timeZoneSchema, statedTimeZone)
    : settings.defaultTimeZone;
  if (!reader.getText("startTime") || !reader.getText("endTime")) {
    const hundredths = readStatedHundredths(reader, settings);
    const workedTimes = [{ date, hundredths, startAt: null, endAt: null, timeZone }];
    return { workedTimes, warning: null };
  }

  const { startAt, endAt, hasEndDate, isOvernight } = readInterval(reader, date, timeZone);
  const elapsed = getElapsedHundredths(startAt, endAt);
  const stated = findStatedHundredths(reader, elapsed) ?? elapsed;
  const difference = Math.abs(stated - elapsed);
  const createMismatchError = (advice: string): ProblemError =>
    reader.createError(
      "duration",
      "invalid-value",
      `The times come to ${formatHundredths(elapsed)} hours, but the file says ${formatHundredths(stated)}. ${advice}`,
    );
  // The end date was assumed, and the hours column contradicts that assumption.
  const isEndDateAmbiguous = isOvernight || (!hasEndDate && stated >= MAX_DAY_HUNDREDTHS);
  if (isEndDateAmbiguous && difference > OVERNIGHT_TOLERANCE_HUNDREDTHS) {
    throw createMismatchError("Correct one of them, or add an end date.");
  }

  const plan = planTimerStop(startAt, endAt, timeZone);
  if (plan.outcome === "too-short") throw createLengthError(reader, "too-short");
  if (plan.outcome === "needs-correction") {
    throw plan.cause === "over-24-hours"
      ? createLengthError(reader, "over-24-hours")
      : reader.createError("endTime", "invalid-value", "This entry ends before it starts.");
  }
  const isMismatch = difference > ROUNDING_TOLERANCE_HUNDREDTHS;
  return {
    workedTimes: plan.workedTimes,
    warning: isMismatch ? createMismatchError("The times are used.").problem : null,
  };
}
