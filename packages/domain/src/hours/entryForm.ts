import { z } from "zod";
import { getClockTimeInZone } from "../dates/timeZones";
import type { WorkedTime } from "../model/entry";
import { dateSchema, noteSchema } from "../model/fields";
import { RefusalError } from "../refusals";
import { formatHundredths, toHundredths } from "./hours";
import { resolveInterval, splitInterval } from "./intervals";
import { HOURS_HINT, parseHours } from "./parseHours";

const CLOCK_TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

/** The entry editor's fields, on the phone and in the back office. */
export const entryFormSchema = z
  .object({
    date: dateSchema,
    projectId: z.string().min(1, "Choose a project."),
    mode: z.enum(["hours", "times"]),
    hoursText: z.string(),
    startTime: z.string(),
    endTime: z.string(),
    note: noteSchema,
  })
  .refine(({ mode, hoursText }) => mode !== "hours" || parseHours(hoursText) !== null, {
    path: ["hoursText"],
    error: HOURS_HINT,
  })
  .refine(({ mode, startTime }) => mode !== "times" || CLOCK_TIME.test(startTime), {
    path: ["startTime"],
    error: "Choose a start time.",
  })
  .refine(
    ({ mode, startTime, endTime }) =>
      mode !== "times" || (CLOCK_TIME.test(endTime) && endTime !== startTime),
    {
      path: ["endTime"],
      error: "Choose an end time that differs from the start.",
    },
  );
export type EntryFormValues = z.infer<typeof entryFormSchema>;
export type WorkedTimeFields = Omit<EntryFormValues, "projectId" | "note">;

export function toWorkedTimeFields({
  date,
  hundredths,
  startAt,
  endAt,
  timeZone,
}: WorkedTime): WorkedTimeFields {
  const startTime = startAt === null ? "" : getClockTimeInZone(startAt, timeZone);
  const endTime = endAt === null ? "" : getClockTimeInZone(endAt, timeZone);
  // Also true of a timer that ran within one minute, which clock times cannot express.
  const mode = startTime === endTime ? "hours" : "times";
  return { date, mode, hoursText: formatHundredths(hundredths), startTime, endTime };
}

function hasSameClockTimes(fields: WorkedTimeFields, original: WorkedTime): boolean {
  const { date, startTime, endTime } = toWorkedTimeFields(original);
  return fields.date === date && fields.startTime === startTime && fields.endTime === endTime;
}

/**
 * Returns one part for each date that the fields cover, or none while they are incomplete.
 * Clock times that still equal `original`'s keep its exact instants, seconds included.
 */
export function resolveWorkedTimes(
  fields: WorkedTimeFields,
  timeZone: string,
  original?: WorkedTime,
): WorkedTime[] {
  const { date, mode, hoursText, startTime, endTime } = fields;
  if (!dateSchema.safeParse(date).success) return [];
  if (mode === "hours") {
    const hours = parseHours(hoursText);
    return hours
      ? [{ date, hundredths: toHundredths(hours), startAt: null, endAt: null, timeZone }]
      : [];
  }
  if (!CLOCK_TIME.test(startTime) || !CLOCK_TIME.test(endTime)) return [];
  if (original && hasSameClockTimes(fields, original)) {
    const { hundredths, startAt, endAt } = original;
    return [{ date, hundredths, startAt, endAt, timeZone: original.timeZone }];
  }
  const recordedZone = original?.timeZone ?? timeZone;
  return splitInterval(resolveInterval(date, startTime, endTime, recordedZone), recordedZone);
}

/** @throws RefusalError if valid `fields` cover no time, as in an hour that a clock change skips. */
export function requireWorkedTimes(
  fields: WorkedTimeFields,
  timeZone: string,
  original?: WorkedTime,
): [WorkedTime, ...WorkedTime[]] {
  const [firstPart, ...laterParts] = resolveWorkedTimes(fields, timeZone, original);
  if (firstPart) return [firstPart, ...laterParts];
  throw new RefusalError(
    "hours-mismatch",
    "The clocks went forward, so no time passed between this start and end.",
  );
}
