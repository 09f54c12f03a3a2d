import type { LeaveEvent, LeaveRequest, LeaveStatus } from "../model/leave";

export const LEAVE_STATUS_LABELS: Record<LeaveStatus, string> = {
  pending: "Pending",
  approved: "Approved",
  rejected: "Rejected",
  cancelled: "Cancelled",
  partially_cancelled: "Partially cancelled",
};

export const LEAVE_EVENT_LABELS: Record<LeaveEvent["action"], string> = {
  request: "Requested",
  approve: "Approved",
  reject: "Rejected",
  reopen: "Reopened",
  cancel: "Cancelled",
  shorten: "Shortened",
};

export function getLeaveStatus(
  request: Pick<LeaveRequest, "decision" | "cancelled" | "cancelledFrom">,
): LeaveStatus {
  if (request.cancelled) return "cancelled";
  if (request.decision === "rejected") return "rejected";
  return request.cancelledFrom ? "partially_cancelled" : request.decision;
}

/** Whether the request is pending or approved, in whole or in part. */
export function isActiveLeave(request: Pick<LeaveRequest, "decision" | "cancelled">): boolean {
  return !request.cancelled && request.decision !== "rejected";
}

export function isAwaitingDecision(request: Pick<LeaveRequest, "decision" | "cancelled">): boolean {
  return !request.cancelled && request.decision === "pending";
}
