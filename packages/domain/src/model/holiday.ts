import { z } from "zod";
import { dateSchema, idSchema, instantSchema, nameSchema, syncedRecordSchema } from "./fields";

export const holidayFieldsSchema = z.object({ date: dateSchema, name: nameSchema });
export type HolidayFields = z.infer<typeof holidayFieldsSchema>;

export const companyHolidayInputSchema = holidayFieldsSchema.extend({
  id: idSchema,
  /** False once archived. An archived holiday changes no count. */
  active: z.boolean(),
});
export const companyHolidaySchema = syncedRecordSchema.extend(companyHolidayInputSchema.shape);
export type CompanyHoliday = z.infer<typeof companyHolidaySchema>;

export const personalHolidayInputSchema = holidayFieldsSchema.extend({
  id: idSchema,
  userId: idSchema,
  deleted: z.boolean(),
  /** The last-write-wins version. */
  updatedAt: instantSchema,
});
export type PersonalHolidayInput = z.infer<typeof personalHolidayInputSchema>;
export const personalHolidaySchema = syncedRecordSchema.extend(personalHolidayInputSchema.shape);
export type PersonalHoliday = z.infer<typeof personalHolidaySchema>;
