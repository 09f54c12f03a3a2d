import { z } from "zod";
import { dateSchema, idSchema, instantSchema, syncedRecordSchema } from "./fields";

export const notificationSchema = syncedRecordSchema.extend({
  /** The recipient. */
  userId: idSchema,
  companyId: idSchema,
  kind: z.enum([
    "timesheet_approved",
    "timesheet_rejected",
    "timesheet_reopened",
    "timesheet_submitted",
    "hours_entered",
    "reopen_requested",
    "submit_reminder",
    "approval_needed",
    "leave_approved",
    "leave_rejected",
    "leave_reopened",
    "leave_cancelled",
    "leave_entered",
  ]),
  targetType: z.enum(["timesheet", "leave"]),
  targetId: z.string(),
  /** Null for the scheduled reminder. */
  actorName: z.string().nullable(),
  /** The owner of the target. */
  ownerName: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  comment: z.string().nullable(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type AppNotification = z.infer<typeof notificationSchema>;
export type NotificationKind = AppNotification["kind"];
