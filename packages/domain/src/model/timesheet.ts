import { z } from "zod";
import { dateSchema, idSchema, instantSchema, syncedRecordSchema } from "./fields";

export const timesheetStatusSchema = z.enum([
  "open",
  "submitted",
  "approved",
  "rejected",
  "locked",
]);
export type TimesheetStatus = z.infer<typeof timesheetStatusSchema>;

export const timesheetActionSchema = z.enum([
  "submit",
  "withdraw",
  "approve",
  "reject",
  "reopen",
  "lock",
]);
export type TimesheetAction = z.infer<typeof timesheetActionSchema>;

/** The fields shared by timesheet and leave history events. */
export const historyEventSchema = z.object({
  actorId: idSchema,
  actorName: z.string(),
  comment: z.string().nullable(),
  at: instantSchema,
});
export type HistoryEvent = z.infer<typeof historyEventSchema>;

/** Stored at `timesheets/{timesheetId}/events/{revision}`. */
export const timesheetEventSchema = historyEventSchema.extend({
  action: timesheetActionSchema,
  /** The timesheet revision that this event produced. */
  revision: z.int().positive(),
});
export type TimesheetEvent = z.infer<typeof timesheetEventSchema>;

/** What one person is paid from, for one date range. */
export const payrollFiguresSchema = z.object({
  workedHundredths: z.int(),
  expectedHundredths: z.int(),
  /** Scheduled hours that fall on company holidays. */
  holidayHundredths: z.int(),
  leave: z.array(z.object({ leaveTypeId: idSchema, hundredths: z.int(), days: z.number() })),
});
export type PayrollFigures = z.infer<typeof payrollFiguresSchema>;

/** The document id is `{userId}_{periodId}`. An absent document is an open timesheet. */
export const timesheetSchema = syncedRecordSchema.extend({
  userId: idSchema,
  periodId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  status: timesheetStatusSchema,
  /** The total at the last submission. While the timesheet is editable, sum its entries instead. */
  totalHundredths: z.int().nonnegative(),
  /** The number of transitions so far. A request names the revision that its sender saw. */
  revision: z.int().nonnegative(),
  lastEvent: timesheetEventSchema.nullable(),
  /** Recorded by the first lock and never changed. */
  lockedFigures: payrollFiguresSchema.nullable(),
  /** Set when the owner asks for a reopen, and cleared when the timesheet becomes editable. */
  reopenRequestedAt: instantSchema.nullable(),
});
export type Timesheet = z.infer<typeof timesheetSchema>;
