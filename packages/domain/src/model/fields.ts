import { z } from "zod";

export const MAX_NOTE_LENGTH = 500;
export const MAX_NAME_LENGTH = 120;
export const MAX_DAY_HUNDREDTHS = 2400;
export const MIN_DATE = "1950-01-01";
export const MAX_DATE = "2099-12-31";

/** Safe as a Firestore path segment. Excludes "_", which separates the parts of a timesheet id. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/, "Choose one from the list.");

/** A calendar date as YYYY-MM-DD. It has no time zone and sorts as text. */
export type IsoDate = string;
export const dateSchema = z.iso
  .date({ error: "Choose a date.", abort: true })
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, "Choose a date from 1950 to 2099.");

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** A day that occurs in every year, as MM-DD. */
export const monthDaySchema = z
  .string()
  .refine(
    (monthDay) => dateSchema.safeParse(`2001-${monthDay}`).success,
    "Choose a day that every year has.",
  );

/** Milliseconds since the Unix epoch. */
export const instantSchema = z
  .int()
  .nonnegative()
  .max(Date.UTC(2100, 0, 2));

export const dayHundredthsSchema = z.int().min(0).max(MAX_DAY_HUNDREDTHS);

export const dayCountSchema = z
  .number("Enter a number of days.")
  .min(-366, "Enter at least -366 days.")
  .max(366, "Enter at most 366 days.")
  .multipleOf(0.01, "Use at most two decimals.");

export const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name.")
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const codeSchema = z.string().trim().max(40, "Use at most 40 characters.");

export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "Use at most 254 characters.")
  .pipe(z.email("Enter an email address such as name@company.com."));

const knownTimeZones = new Set<string>();

export function isTimeZone(timeZone: string): boolean {
  if (knownTimeZones.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    knownTimeZones.add(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().min(1).max(64).refine(isTimeZone, "Choose a time zone.");

/** Fields of every synced document. `id` is the document id and is not stored as a field. */
export const syncedRecordSchema = z.object({
  id: z.string(),
  /** Server time of the last write, stored as a Firestore timestamp. Sync queries filter on it. */
  changedAt: instantSchema,
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** A record before the server has stamped it. */
export type Unstamped<T extends SyncedRecord> = Omit<T, "changedAt">;
