import type { LeaveRange, LeaveRequest, LeaveStatus } from "../model/leave";
import { getLeaveStatus } from "./leaveStatus";

/** Returns the status, followed by the decision if the request was shortened. */
export function listLeaveStatuses(
  request: Pick<LeaveRequest, "decision" | "cancelled" | "cancelledFrom">,
): LeaveStatus[] {
  const status = getLeaveStatus(request);
  return status === "partially_cancelled" ? [status, request.decision] : [status];
}

/** Returns null if `range` takes full days only. */
export function describeHalfDays(range: LeaveRange): string | null {
  const { startDate, endDate, startHalf, endHalf } = range;
  if (!startHalf && !endHalf) return null;
  if (startDate === endDate) return startHalf ? "Afternoon" : "Morning";
  if (startHalf && endHalf) return "Starts and ends at midday";
  return startHalf ? "Starts at midday" : "Ends at midday";
}
