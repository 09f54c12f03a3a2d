import { z } from "zod";
import { scheduleSchema } from "../model/company";
import { workedTimeSchema } from "../model/entry";
import {
  codeSchema,
  dateSchema,
  dayCountSchema,
  dayHundredthsSchema,
  emailSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timeZoneSchema,
} from "../model/fields";
import { personalAllowanceSchema, personDetailsSchema } from "../model/membership";

/** Imports create no period before the one that contains this date. */
export const EARLIEST_IMPORT_DATE = "2000-01-01";

const MAX_LEAVE_TYPE_COUNT = 50;

/** A null field is an empty cell, which leaves an existing person's value unchanged. */
export const personImportSchema = z.strictObject({
  email: emailSchema,
  displayName: nameSchema.nullable().default(null),
  employeeNumber: codeSchema.nullable().default(null),
  role: personDetailsSchema.shape.role.nullable().default(null),
  supervisorEmail: emailSchema.nullable().default(null),
  dailyHundredths: dayHundredthsSchema.nullable().default(null),
  employmentStart: dateSchema.nullable().default(null),
  employmentEnd: dateSchema.nullable().default(null),
  schedule: scheduleSchema.extend({ fromDate: dateSchema.nullable() }).nullable().default(null),
  allowances: z.array(personalAllowanceSchema).max(MAX_LEAVE_TYPE_COUNT).default([]),
  /** The days that the person has left on the day of the import. */
  openingBalances: z
    .array(z.object({ leaveTypeId: idSchema, days: dayCountSchema }))
    .max(MAX_LEAVE_TYPE_COUNT)
    .default([]),
});
export type PersonImport = z.infer<typeof personImportSchema>;

/** A null `projectName` imports the account alone. */
export const projectImportSchema = z.strictObject({
  accountName: nameSchema,
  projectName: nameSchema.nullable(),
  /** Applies to the project, or to the account if there is none. Null leaves it unchanged. */
  active: z.boolean().nullable().default(null),
});
export type ProjectImport = z.infer<typeof projectImportSchema>;

export const entryImportSchema = z.strictObject({
  ...workedTimeSchema.shape,
  timeZone: timeZoneSchema,
  userId: idSchema,
  projectId: idSchema,
  /** `getProjectKey` of the file's names. The entry's id depends on it, and so survives a rename. */
  projectKey: z.string().max(1000),
  note: noteSchema,
});
export type EntryImport = z.infer<typeof entryImportSchema>;

export const importedTimesheetSchema = z.strictObject({
  userId: idSchema,
  /** Any date of the timesheet's period. */
  date: dateSchema,
  /** The total that the file holds for this timesheet. */
  hundredths: z.int().positive(),
});
