import {
  addDays,
  countDates,
  getDayDifference,
  intersectRanges,
  listDates,
  MAX_NAME_LENGTH,
  type HolidayFields,
  type IsoDate,
} from "@hourtide/domain";
import ICAL from "ical.js";
import { z } from "zod";
import { ProblemError, quoteValue, type ImportProblem } from "../reading/problems";
import { readText } from "../reading/readText";
import { describeGarbledName } from "../reading/RowReader";
import { getYearRange } from "./getYearRange";

const MAX_RECURRENCE_COUNT = 100_000;
const DEFAULT_NAME = "Holiday";

// Not `dateSchema`, because a yearly rule may start long before 1950.
const isoDateSchema = z.iso.date();

/** Keeps the spaces before a fold, which are part of the value. */
function trimLineEnds(text: string): string {
  return text
    .trim()
    .split(/\n(?![ \t])/)
    .map((line) => line.trimEnd())
    .join("\n");
}

function parseEventComponents(text: string): ICAL.Component[] {
  // Lenient mode accepts dates without VALUE=DATE, which many published calendars have.
  ICAL.design.strict = false;
  try {
    // The wrapper makes one root of a file that holds several calendars.
    const root = ICAL.Component.fromString(`BEGIN:XROOT\n${trimLineEnds(text)}\nEND:XROOT`);
    return root
      .getAllSubcomponents("vcalendar")
      .flatMap((calendar) => calendar.getAllSubcomponents("vevent"));
  } catch {
    throw new ProblemError(
      "unreadable-file",
      "This file is not a complete iCalendar (.ics) calendar. Download or export it again.",
    );
  }
}

/** Returns the date as the file writes it, whatever its time zone. */
function getWrittenDate(time: ICAL.Time): IsoDate {
  return time.toString().slice(0, 10);
}

/** Returns the number of days after the first. An end at midnight, as of an all-day event, is exclusive. */
function countExtraDays({ startDate, endDate }: ICAL.Event): number {
  const endsAtMidnight = endDate.hour + endDate.minute + endDate.second === 0;
  const dayCount = getDayDifference(getWrittenDate(startDate), getWrittenDate(endDate));
  return Math.max(0, endsAtMidnight ? dayCount - 1 : dayCount);
}

/** ical.js searches without end for a daily or weekly rule whose filters never match. */
function isBoundedRule({ freq, parts }: ICAL.Recur): boolean {
  if (freq === "YEARLY" || freq === "MONTHLY") return true;
  return Object.keys(parts).every((part) => freq === "WEEKLY" && part === "BYDAY");
}

/** ical.js turns 30 February into 2 March, so the date is checked as the file writes it. */
function assertStartDate({ component }: ICAL.Event): void {
  const [, , , value] = component.getFirstProperty("dtstart")?.toJSON() ?? [];
  isoDateSchema.parse(String(value).slice(0, 10));
}

/** Yields the first date of each occurrence, up to the end of `year`. */
function* expandEvent(event: ICAL.Event, year: number): Generator<IsoDate> {
  const { component } = event;
  for (const property of component.getAllProperties("rrule")) {
    const rule = property.getFirstValue();
    // Some publishers write an empty RRULE on every event.
    if (!(rule instanceof ICAL.Recur) || !rule.freq) component.removeProperty(property);
    else if (!isBoundedRule(rule)) throw new Error(`Unsupported RRULE "${rule.toString()}".`);
  }
  // The iterator yields DTSTART only as part of an RRULE.
  if (event.isRecurrenceException() || !component.hasProperty("rrule")) {
    yield getWrittenDate(event.startDate);
  }
  if (event.isRecurrenceException() || !event.isRecurring()) return;
  const iterator = event.iterator();
  for (let time = iterator.next(); time && time.year <= year; time = iterator.next()) {
    yield getWrittenDate(time);
  }
}

function assertRecurrenceCount(recurrenceCount: number): void {
  if (recurrenceCount > MAX_RECURRENCE_COUNT) {
    throw new ProblemError(
      "limit-exceeded",
      "This calendar is over the limit of 100,000 recurrences. Export one that holds only holidays.",
    );
  }
}

function createEventProblem(message: string): ImportProblem {
  return { code: "invalid-value", row: null, column: null, message };
}

/** Reads the days of `year` that the events of an iCalendar file cover. */
export async function readCalendarHolidays(
  file: File,
  year: number,
): Promise<{ rows: HolidayFields[]; problems: ImportProblem[] }> {
  const events = parseEventComponents(await readText(file))
    // Without `exceptions`, each constructor call scans the whole calendar for them.
    .map((component) => new ICAL.Event(component, { exceptions: [] }))
    // Overrides come first, so that the occurrences they replace are known in time.
    .sort((a, b) => Number(b.isRecurrenceException()) - Number(a.isRecurrenceException()));
  if (events.length === 0)
    throw new ProblemError("unreadable-file", "This calendar has no events.");

  const yearRange = getYearRange(year);
  const replacedOccurrences = new Set<string>();
  const rows: HolidayFields[] = [];
  const problems: ImportProblem[] = [];
  let recurrenceCount = 0;

  function listEventDates(event: ICAL.Event): Set<IsoDate> {
    const dates = new Set<IsoDate>();
    const isOverride = event.isRecurrenceException();
    if (isOverride) replacedOccurrences.add(`${event.uid}_${getWrittenDate(event.recurrenceId)}`);
    if (event.component.getFirstPropertyValue("status") === "CANCELLED") return dates;
    assertStartDate(event);
    const extraDayCount = countExtraDays(event);
    for (const startDate of expandEvent(event, year)) {
      const endDate = addDays(startDate, extraDayCount);
      const range = intersectRanges({ startDate, endDate }, yearRange);
      recurrenceCount += range ? countDates(range) : 1;
      assertRecurrenceCount(recurrenceCount);
      if (!range || (!isOverride && replacedOccurrences.has(`${event.uid}_${startDate}`))) continue;
      for (const date of listDates(range)) dates.add(date);
    }
    return dates;
  }

  for (const event of events) {
    const summary = (event.summary ?? "").normalize().replace(/\s+/g, " ").trim();
    const name = summary.slice(0, MAX_NAME_LENGTH) || DEFAULT_NAME;
    try {
      const dates = listEventDates(event);
      const garbledMessage = dates.size > 0 && describeGarbledName(name);
      if (garbledMessage) problems.push(createEventProblem(garbledMessage));
      else for (const date of dates) rows.push({ date, name });
    } catch (error) {
      if (error instanceof ProblemError) throw error;
      problems.push(
        createEventProblem(
          `The dates or repeat rule of ${quoteValue(name)} can't be read. Add it by hand.`,
        ),
      );
    }
  }
  return { rows, problems };
}
