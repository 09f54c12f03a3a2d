import type { DateRange } from "../model/fields";
import type { Membership } from "../model/membership";
import type { TimesheetStatus } from "../model/timesheet";
import { intersectRanges } from "../dates/calendarDates";
import { getEmploymentRange } from "../schedules/workCalendar";
import { isEditableStatus } from "./timesheets";

/** Whether reminders and nudges apply. Periods that ended before the person was added raise none. */
export function isAwaitingSubmission(
  timesheet: DateRange & { status: TimesheetStatus },
  member: Pick<Membership, "active" | "addedDate" | "employmentStart" | "employmentEnd">,
): boolean {
  return (
    member.active &&
    isEditableStatus(timesheet.status) &&
    timesheet.endDate >= member.addedDate &&
    intersectRanges(timesheet, getEmploymentRange(member)) !== null
  );
}
