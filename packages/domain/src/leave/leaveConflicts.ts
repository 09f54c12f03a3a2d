import { intersectRanges } from "../dates/calendarDates";
import { formatDateRange } from "../dates/formatDates";
import type { DateRange, IsoDate } from "../model/fields";
import type { LeaveDecision, LeaveRange } from "../model/leave";
import type { TimesheetStatus } from "../model/timesheet";
import { isEditableStatus } from "../timesheets/timesheets";
import { compareKeys } from "../utilities/compareKeys";
import type { CountableLeave } from "./leaveAllocation";
import { getDayPart } from "./leaveDays";
import { isActiveLeave } from "./leaveStatus";

/** A warning that the user confirms. Neither kind blocks a request. */
export type LeaveConflict =
  | { kind: "overlap"; range: DateRange; decision: LeaveDecision }
  | { kind: "timesheet-not-open"; range: DateRange; status: TimesheetStatus };

/** Returns the shared dates, or null. A morning and an afternoon of one date do not overlap. */
function intersectLeave(first: LeaveRange, second: LeaveRange): DateRange | null {
  const range = intersectRanges(first, second);
  if (!range || range.startDate !== range.endDate) return range;
  const parts = [getDayPart(first, range.startDate), getDayPart(second, range.startDate)];
  return parts.includes("morning") && parts.includes("afternoon") ? null : range;
}

/** `requests` and `timesheets` are those of the person whom `candidate` is for. */
export function findLeaveConflicts(
  candidate: LeaveRange,
  requests: readonly CountableLeave[],
  timesheets: readonly (DateRange & { status: TimesheetStatus })[],
): LeaveConflict[] {
  const conflicts: LeaveConflict[] = [];
  for (const request of requests.filter(isActiveLeave)) {
    const range = intersectLeave(candidate, request);
    if (range) conflicts.push({ kind: "overlap", range, decision: request.decision });
  }
  for (const timesheet of timesheets.filter(({ status }) => !isEditableStatus(status))) {
    const range = intersectRanges(candidate, timesheet);
    if (range) conflicts.push({ kind: "timesheet-not-open", range, status: timesheet.status });
  }
  return conflicts.sort((first, second) =>
    compareKeys(first.range.startDate, second.range.startDate),
  );
}

export function describeLeaveConflict(conflict: LeaveConflict, today: IsoDate): string {
  const dates = formatDateRange(conflict.range, today);
  return conflict.kind === "overlap"
    ? `Overlaps ${conflict.decision} time off on ${dates}.`
    : `Timesheet not open for ${dates}: it is ${conflict.status}.`;
}
