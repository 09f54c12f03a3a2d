import type { Period } from "../model/company";
import type { DateRange, IsoDate } from "../model/fields";
import type { Membership } from "../model/membership";
import type { Timesheet, TimesheetStatus } from "../model/timesheet";
import { overlapsEmployment, type Employment } from "../employment/employment";
import { isEditableStatus, resolveTimesheet } from "./timesheets";

/** Whether reminders apply. False for a period that ended before `member.addedDate`. */
export function isAwaitingSubmission(
  timesheet: DateRange & { status: TimesheetStatus },
  member: Employment & Pick<Membership, "active" | "addedDate">,
): boolean {
  return (
    member.active &&
    isEditableStatus(timesheet.status) &&
    timesheet.endDate >= member.addedDate &&
    overlapsEmployment(member, timesheet)
  );
}

/** Returns `member`'s timesheets that ended unsubmitted or were rejected, in the order of `periods`. */
export function listOverdueTimesheets(
  member: Employment & Pick<Membership, "userId" | "active" | "addedDate">,
  periods: readonly Period[],
  timesheetsById: ReadonlyMap<string, Timesheet>,
  today: IsoDate,
): Timesheet[] {
  return periods
    .map((period) => resolveTimesheet(timesheetsById, member.userId, period))
    .filter(({ endDate, status }) => endDate < today || status === "rejected")
    .filter((timesheet) => isAwaitingSubmission(timesheet, member));
}
