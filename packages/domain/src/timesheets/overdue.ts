import type { DateRange } from "../model/fields";
import type { Membership } from "../model/membership";
import type { TimesheetStatus } from "../model/timesheet";
import { overlapsEmployment, type Employment } from "../schedules/workCalendar";
import { isEditableStatus } from "./timesheets";

/** Whether reminders and nudges apply. Periods that ended before the person was added raise none. */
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
