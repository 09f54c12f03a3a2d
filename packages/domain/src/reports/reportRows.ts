import { z } from "zod";
import { timeEntrySchema } from "../model/entry";
import { dateSchema, idSchema } from "../model/fields";
import { leaveRequestSchema } from "../model/leave";
import { membershipSchema } from "../model/membership";
import { payrollFiguresSchema, timesheetSchema } from "../model/timesheet";

export const reportPersonSchema = membershipSchema.pick({
  userId: true,
  displayName: true,
  email: true,
  employeeNumber: true,
  supervisorId: true,
  active: true,
  addedDate: true,
  employmentStart: true,
  employmentEnd: true,
  earlierEmployments: true,
});
export type ReportPerson = z.infer<typeof reportPersonSchema>;

export const reportTimesheetSchema = timesheetSchema.pick({
  userId: true,
  periodId: true,
  startDate: true,
  endDate: true,
  status: true,
});
export type ReportTimesheet = z.infer<typeof reportTimesheetSchema>;

/** The entry fields that a total needs. */
export const reportEntrySchema = timeEntrySchema.pick({
  id: true,
  userId: true,
  projectId: true,
  periodId: true,
  date: true,
  hundredths: true,
  deleted: true,
  createdAt: true,
});
export type ReportEntry = z.infer<typeof reportEntrySchema>;

/** A leave request without its texts and history. */
export const reportLeaveSchema = leaveRequestSchema.pick({
  id: true,
  userId: true,
  leaveTypeId: true,
  startDate: true,
  endDate: true,
  startHalf: true,
  endHalf: true,
  decision: true,
  decidedAt: true,
  cancelled: true,
  cancelledFrom: true,
});
export type ReportLeave = z.infer<typeof reportLeaveSchema>;

/** A whole timesheet's figures at its first lock and now. */
const lockComparisonSchema = z.object({
  first: payrollFiguresSchema,
  current: payrollFiguresSchema,
});
export type LockComparison = z.infer<typeof lockComparisonSchema>;

const payrollTimesheetSchema = reportTimesheetSchema.extend({
  revision: timesheetSchema.shape.revision,
  reopenRequestedAt: timesheetSchema.shape.reopenRequestedAt,
  /** Null if the timesheet was never locked. */
  lock: lockComparisonSchema.nullable(),
});
export type PayrollTimesheet = z.infer<typeof payrollTimesheetSchema>;

export const payrollRowSchema = z.object({
  person: reportPersonSchema,
  figures: payrollFiguresSchema,
  /** The part of the worked hours whose timesheets are neither approved nor locked. */
  unapprovedHundredths: z.int(),
  /** Leave that awaits a decision. It is not part of `figures`. */
  pendingLeaveHundredths: z.int(),
  /** One for each period that overlaps the range, oldest first. */
  timesheets: z.array(payrollTimesheetSchema),
});
export type PayrollRow = z.infer<typeof payrollRowSchema>;

export const hoursRowSchema = z.object({
  person: reportPersonSchema,
  projects: z.array(
    z.object({ projectId: idSchema, hundredths: z.int(), unapprovedHundredths: z.int() }),
  ),
  days: z.array(z.object({ date: dateSchema, hundredths: z.int() })),
});
export type HoursRow = z.infer<typeof hoursRowSchema>;

export const listedEntrySchema = timeEntrySchema.pick({
  userId: true,
  projectId: true,
  date: true,
  hundredths: true,
  startAt: true,
  endAt: true,
  timeZone: true,
  note: true,
  enteredByName: true,
});

export const entryRowSchema = z.object({
  person: reportPersonSchema,
  /** Counted entries only. */
  entries: z.array(listedEntrySchema),
  timesheets: z.array(reportTimesheetSchema),
});

/** The figures of a `Balance`, in days. */
const balanceFiguresSchema = z.object({
  leaveTypeId: idSchema,
  leaveTypeName: z.string(),
  entitled: z.number(),
  taken: z.number(),
  booked: z.number(),
  pending: z.number(),
  left: z.number(),
});
export type BalanceFigures = z.infer<typeof balanceFiguresSchema>;

export const balanceRowSchema = z.object({
  person: reportPersonSchema,
  balances: z.array(balanceFiguresSchema),
});
export type BalanceRow = z.infer<typeof balanceRowSchema>;
