import { z } from "zod";
import {
  codeSchema,
  dateSchema,
  dayCountSchema,
  idSchema,
  instantSchema,
  monthDaySchema,
  nameSchema,
  noteSchema,
  syncedRecordSchema,
} from "./fields";
import { historyEventSchema } from "./timesheet";

export const allowanceSchema = z.object({
  daysPerYear: dayCountSchema.nonnegative("Enter 0 or more days."),
  /** The calendar year in which the first leave year with this allowance starts. */
  firstYear: z
    .int("Enter a year.")
    .min(2000, "Enter 2000 or later.")
    .max(2098, "Enter 2098 or earlier."),
  accrual: z.enum(["upfront", "monthly"]),
  carryOverCapDays: dayCountSchema.nonnegative("Enter 0 or more days."),
  /** The last day on which carried days can be used. Null if they never lapse. */
  carryOverExpiry: monthDaySchema.nullable(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

export const leaveTypeInputSchema = z.object({
  id: idSchema,
  name: nameSchema,
  paid: z.boolean(),
  payrollCode: codeSchema,
  active: z.boolean(),
  allowance: allowanceSchema.nullable(),
});
export const leaveTypeSchema = syncedRecordSchema.extend({
  ...leaveTypeInputSchema.shape,
  /** `allowance` as it stood in earlier leave years, oldest first. */
  earlierAllowances: z.array(z.object({ lastYear: z.int(), value: allowanceSchema })).optional(),
});
export type LeaveType = z.infer<typeof leaveTypeSchema>;

export const leaveRangeSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  /** Only the afternoon of the first day is taken. */
  startHalf: z.boolean(),
  /** Only the morning of the last day is taken. */
  endHalf: z.boolean(),
});
export type LeaveRange = z.infer<typeof leaveRangeSchema>;

export const leaveInputSchema = leaveRangeSchema.extend({
  userId: idSchema,
  leaveTypeId: idSchema,
  note: noteSchema,
});
export type LeaveInput = z.infer<typeof leaveInputSchema>;

export const leaveDecisionActionSchema = z.enum(["approve", "reject", "reopen"]);
export type LeaveDecisionAction = z.infer<typeof leaveDecisionActionSchema>;
export type LeaveAction = LeaveDecisionAction | "cancel" | "shorten";

const leaveEventSchema = historyEventSchema.extend({
  action: z.enum(["request", ...leaveDecisionActionSchema.options, "cancel", "shorten"]),
  /** The request's range after this event. */
  range: leaveRangeSchema,
});
export type LeaveEvent = z.infer<typeof leaveEventSchema>;

export const leaveRequestSchema = syncedRecordSchema.extend({
  ...leaveInputSchema.shape,
  decision: z.enum(["pending", "approved", "rejected"]),
  decidedAt: instantSchema.nullable(),
  decidedBy: idSchema.nullable(),
  decisionComment: z.string().nullable(),
  /** True when the whole request is cancelled. */
  cancelled: z.boolean(),
  cancelledFrom: dateSchema.nullable(),
  enteredBy: idSchema,
  /** Null when the owner entered the request. */
  enteredByName: z.string().nullable(),
  /** The number of events so far. A change names the revision that its sender saw. */
  revision: z.int().positive(),
  history: z.array(leaveEventSchema),
});
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;
export type LeaveDecision = LeaveRequest["decision"];
export type LeaveStatus = LeaveDecision | "cancelled" | "partially_cancelled";
