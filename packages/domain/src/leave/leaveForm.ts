import { z } from "zod";
import { dateSchema, type DateRange, type IsoDate } from "../model/fields";
import { leaveInputSchema } from "../model/leave";
import { REFUSAL_MESSAGES } from "../refusals";
import { getLeaveRangeRefusal } from "./leaveDays";
import { canCancelFrom } from "./partialCancel";

const leaveFormSchema = leaveInputSchema.extend({
  /** Approves in the same step. Applies only to leave that is entered for a team member. */
  approve: z.boolean(),
});
export type LeaveFormValues = z.infer<typeof leaveFormSchema>;

export function createLeaveFormSchema(
  isWorkingDay: (userId: string, date: IsoDate) => boolean,
): typeof leaveFormSchema {
  return leaveFormSchema.superRefine((values, context) => {
    const refusal = getLeaveRangeRefusal(values, (date) => isWorkingDay(values.userId, date));
    if (!refusal) return;
    context.addIssue({ code: "custom", path: ["endDate"], message: REFUSAL_MESSAGES[refusal] });
  });
}

const partialCancelFormSchema = z.object({ fromDate: dateSchema });

export function createPartialCancelFormSchema(request: DateRange): typeof partialCancelFormSchema {
  return partialCancelFormSchema.refine(({ fromDate }) => canCancelFrom(request, fromDate), {
    path: ["fromDate"],
    error: REFUSAL_MESSAGES["cancel-date-outside-range"],
  });
}
