import { z } from "zod";
import {
  dateSchema,
  dayHundredthsSchema,
  idSchema,
  monthDaySchema,
  nameSchema,
  syncedRecordSchema,
  timeZoneSchema,
} from "./fields";

export const scheduleSchema = z.object({
  fromDate: dateSchema,
  /** Scheduled hours in hundredths, indexed by weekday with Sunday at 0. */
  weekdayHundredths: z.array(dayHundredthsSchema).length(7),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const schedulesSchema = z
  .array(scheduleSchema)
  .max(100, "Keep at most 100 schedules.")
  .refine(
    (schedules) => new Set(schedules.map(({ fromDate }) => fromDate)).size === schedules.length,
    "Two schedules start on the same date.",
  );

export const periodSettingsSchema = z.object({
  periodType: z.enum(["week", "biweek", "month"]),
  /** Sunday is 0. */
  weekStart: z.int().min(0).max(6),
});
export type PeriodSettings = z.infer<typeof periodSettingsSchema>;
export type PeriodType = PeriodSettings["periodType"];

export const companyDetailsSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  leaveYearStart: monthDaySchema,
  /** The default for members who have no schedule of their own. */
  schedules: schedulesSchema,
});

export const companySchema = z.object({
  ...syncedRecordSchema.shape,
  ...companyDetailsSchema.shape,
  ...periodSettingsSchema.shape,
  timeZone: z.string(),
  requireTwoStep: z.boolean(),
  /** The first day of some two-week period. */
  periodAnchorDate: dateSchema,
});
export type Company = z.infer<typeof companySchema>;

export const periodSchema = syncedRecordSchema.extend({
  startDate: dateSchema,
  endDate: dateSchema,
  /** True once a change of period settings has replaced this period. */
  retired: z.boolean(),
});
export type Period = z.infer<typeof periodSchema>;

export const accountInputSchema = z.object({ id: idSchema, name: nameSchema, active: z.boolean() });
export const accountSchema = syncedRecordSchema.extend(accountInputSchema.shape);
export type Account = z.infer<typeof accountSchema>;

export const projectInputSchema = accountInputSchema.extend({ accountId: idSchema });
export const projectSchema = syncedRecordSchema.extend(projectInputSchema.shape);
export type Project = z.infer<typeof projectSchema>;
