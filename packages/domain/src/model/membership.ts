import { z } from "zod";
import { schedulesSchema } from "./company";
import {
  codeSchema,
  dateSchema,
  dayCountSchema,
  dayHundredthsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  syncedRecordSchema,
} from "./fields";

/** `users/{uid}`. Its address is the only one that Hourtide trusts. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  /** Absent until the first password is set. Each membership holds a copy. */
  minAuthTime: z.int().nonnegative().optional(),
});
export type User = z.infer<typeof userSchema>;

export const personalAllowanceSchema = z.object({
  leaveTypeId: idSchema,
  daysPerYear: dayCountSchema.nonnegative("Enter 0 or more days."),
});

export const balanceAdjustmentSchema = z.object({
  id: idSchema,
  leaveTypeId: idSchema,
  date: dateSchema,
  days: dayCountSchema,
  reason: noteSchema.min(1, "Give a reason."),
});
export type BalanceAdjustment = z.infer<typeof balanceAdjustmentSchema>;
export const MAX_ADJUSTMENT_COUNT = 500;

/** The membership fields that an administrator edits on the person form. */
export const personDetailsSchema = z.object({
  displayName: nameSchema,
  employeeNumber: codeSchema,
  role: z.enum(["employee", "supervisor"]),
  supervisorId: idSchema.nullable(),
  isAdministrator: z.boolean(),
  /** Expected hours on each of the company's working days. Null follows the company's hours. */
  dailyHundredths: dayHundredthsSchema.nullable(),
  employmentStart: dateSchema.nullable(),
  employmentEnd: dateSchema.nullable(),
});
export type PersonDetails = z.infer<typeof personDetailsSchema>;
export type Role = PersonDetails["role"];

/** The document id equals `userId`. */
export const membershipSchema = syncedRecordSchema.extend({
  ...personDetailsSchema.shape,
  userId: idSchema,
  companyId: idSchema,
  companyName: z.string(),
  requireTwoStep: z.boolean(),
  email: z.string(),
  active: z.boolean(),
  /** The day the person was added. Earlier periods raise no reminder. */
  addedDate: dateSchema,
  invitedAt: instantSchema.nullable(),
  /** Sign-ins whose `auth_time` (seconds) is earlier are refused. Setting a password raises it. */
  minAuthTime: z.int().nonnegative(),
  /** The employments of someone who left and returned, oldest first. */
  earlierEmployments: z.array(z.object({ startDate: dateSchema, endDate: dateSchema })).optional(),
  schedules: schedulesSchema,
  allowances: z.array(personalAllowanceSchema),
  /** `allowances` as they stood in earlier leave years, oldest first. */
  earlierAllowances: z
    .array(z.object({ lastYear: z.int(), value: z.array(personalAllowanceSchema) }))
    .optional(),
  adjustments: z.array(balanceAdjustmentSchema),
});
export type Membership = z.infer<typeof membershipSchema>;
