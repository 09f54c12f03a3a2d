import { z } from "zod";
import {
  dateSchema,
  dayHundredthsSchema,
  idSchema,
  instantSchema,
  noteSchema,
  syncedRecordSchema,
} from "./fields";

/** Time worked on one date. `startAt` and `endAt` are both set or both null. */
export const workedTimeSchema = z.object({
  date: dateSchema,
  hundredths: dayHundredthsSchema.min(1),
  startAt: instantSchema.nullable(),
  endAt: instantSchema.nullable(),
  /** The IANA zone in which the time was recorded. Every reader shows clock times in it. */
  timeZone: z.string().min(1).max(64),
});
export type WorkedTime = z.infer<typeof workedTimeSchema>;

/** The entry fields that a device decides. */
export const entryInputSchema = workedTimeSchema.extend({
  id: idSchema,
  userId: idSchema,
  projectId: idSchema,
  note: noteSchema,
  deleted: z.boolean(),
  /** The last-write-wins version. */
  updatedAt: instantSchema,
});
export type EntryInput = z.infer<typeof entryInputSchema>;

export const timeEntrySchema = syncedRecordSchema.extend({
  ...entryInputSchema.shape,
  note: z.string(),
  periodId: idSchema,
  /** The author of this version. */
  enteredBy: idSchema,
  /** Null when the owner wrote this version. */
  enteredByName: z.string().nullable(),
  /** Server time of the first write, stored as a Firestore timestamp. */
  createdAt: instantSchema,
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

/** Stored on the device only. */
export const runningTimerSchema = z.object({
  companyId: idSchema,
  projectId: idSchema,
  startedAt: instantSchema,
  note: noteSchema,
});
export type RunningTimer = z.infer<typeof runningTimerSchema>;
