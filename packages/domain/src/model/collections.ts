import type { z } from "zod";
import { auditEventSchema } from "./audit";
import { accountSchema, periodSchema, projectSchema } from "./company";
import { timeEntrySchema } from "./entry";
import { companyHolidaySchema, personalHolidaySchema } from "./holiday";
import { leaveRequestSchema, leaveTypeSchema } from "./leave";
import { membershipSchema } from "./membership";
import { notificationSchema } from "./notification";
import { timesheetSchema } from "./timesheet";

const schemas = {
  memberships: membershipSchema,
  accounts: accountSchema,
  projects: projectSchema,
  periods: periodSchema,
  leaveTypes: leaveTypeSchema,
  companyHolidays: companyHolidaySchema,
  timeEntries: timeEntrySchema,
  timesheets: timesheetSchema,
  leaveRequests: leaveRequestSchema,
  personalHolidays: personalHolidaySchema,
  notifications: notificationSchema,
  auditEvents: auditEventSchema,
};

export type CollectionName = keyof typeof schemas;
export type CollectionRecords = { [Name in CollectionName]: z.infer<(typeof schemas)[Name]> };

/** The collections under `companies/{companyId}`, with the schema of their documents. */
export const collectionSchemas: { [Name in CollectionName]: z.ZodType<CollectionRecords[Name]> } =
  schemas;

interface TimestampLike {
  toMillis(): number;
}

function isTimestamp(value: unknown): value is TimestampLike {
  return typeof value === "object" && value !== null && "toMillis" in value;
}

/** Parses a document from either Firestore SDK. Timestamps become whole milliseconds. */
export function parseDocument<T>(
  schema: z.ZodType<T>,
  id: string,
  data: Record<string, unknown>,
): T {
  const fields: Record<string, unknown> = { ...data, id };
  for (const fieldName of ["changedAt", "createdAt"]) {
    const value = fields[fieldName];
    if (isTimestamp(value)) fields[fieldName] = Math.floor(value.toMillis());
  }
  return schema.parse(fields);
}
