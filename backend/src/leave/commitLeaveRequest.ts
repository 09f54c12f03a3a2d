import {
  formatDateRange,
  LEAVE_EVENT_LABELS,
  type DateRange,
  type LeaveEvent,
  type LeaveRequest,
  type Membership,
  type NotificationKind,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { notifyMembers } from "../notifications/notify";
import type { CompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

const NOTIFICATION_KINDS: Record<
  LeaveEvent["action"],
  { owner: NotificationKind; approvers?: NotificationKind }
> = {
  request: { owner: "leave_entered", approvers: "approval_needed" },
  approve: { owner: "leave_approved" },
  reject: { owner: "leave_rejected" },
  reopen: { owner: "leave_reopened" },
  cancel: { owner: "leave_cancelled", approvers: "leave_cancelled" },
  shorten: { owner: "leave_cancelled", approvers: "leave_cancelled" },
};

interface LeaveCommit {
  leaveRequest: LeaveRequest;
  owner: Membership;
  approvers: readonly Membership[];
  asAdministrator: boolean;
}

/** Returns the dates that the last event concerns: for "shorten", those that were cancelled. */
function getAffectedRange(leaveRequest: LeaveRequest, event: LeaveEvent): DateRange {
  const previousEvent = leaveRequest.history.at(-2);
  if (event.action !== "shorten" || !previousEvent || !leaveRequest.cancelledFrom)
    return event.range;
  return { startDate: leaveRequest.cancelledFrom, endDate: previousEvent.range.endDate };
}

/** Saves a new revision with the notifications and audit event of its last history event. */
export function commitLeaveRequest(
  store: CompanyTransaction,
  { leaveRequest, owner, approvers, asAdministrator }: LeaveCommit,
  context: MemberContext,
): void {
  const event = leaveRequest.history.at(-1);
  if (!event) throw new Error(`Leave request ${leaveRequest.id} has an empty history.`);
  store.save("leaveRequests", leaveRequest);

  const kinds = NOTIFICATION_KINDS[event.action];
  const target = { ...getAffectedRange(leaveRequest, event), id: leaveRequest.id };
  const subject = {
    targetType: "leave",
    target,
    owner,
    actor: context.actor,
    comment: event.comment,
  } as const;
  notifyMembers(store, [owner], { ...subject, kind: kinds.owner });
  if (kinds.approvers) notifyMembers(store, approvers, { ...subject, kind: kinds.approvers });

  if (asAdministrator) {
    const summary = `${LEAVE_EVENT_LABELS[event.action]} time off for ${owner.displayName}, ${formatDateRange(target)}`;
    recordAuditEvent(store, context, { category: "leave", summary, reason: event.comment });
  }
}
