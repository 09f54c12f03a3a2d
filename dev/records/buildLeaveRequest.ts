import {
  applyLeaveChange,
  createLeaveRequest,
  getAuthority,
  requiresLeaveComment,
  type IsoDate,
  type LeaveAction,
  type LeaveEvent,
  type LeaveInput,
  type LeaveRequest,
  type LeaveStatus,
  type Membership,
} from "@hourtide/domain";
import { randomUUID } from "node:crypto";
import type { Fields } from "./buildRecords";

const ACTIONS_FROM_PENDING: Record<LeaveStatus, LeaveAction[]> = {
  pending: [],
  approved: ["approve"],
  rejected: ["reject"],
  cancelled: ["cancel"],
  partially_cancelled: ["approve", "shorten"],
};

export interface LeaveFields extends Fields<LeaveInput, "leaveTypeId" | "startDate" | "endDate"> {
  status?: LeaveStatus;
  /** For "partially_cancelled": the first cancelled day. Defaults to `endDate`. */
  cancelledFrom?: IsoDate;
}

export interface LeaveContext {
  owner: Membership;
  /** The owner's supervisor, or an administrator other than the owner. */
  approver: Membership;
  isWorkingDay: (date: IsoDate) => boolean;
  /** Given with each action that requires a comment. */
  comment: string;
  getActionTime: (action: LeaveEvent["action"]) => number;
}

/** Creates the owner's request and applies the domain's transitions that lead to `status`. */
export function buildLeaveRequest(
  { status = "pending", cancelledFrom, ...input }: LeaveFields,
  { owner, approver, isWorkingDay, comment, getActionTime }: LeaveContext,
): LeaveRequest {
  let request = createLeaveRequest(
    randomUUID(),
    { userId: owner.userId, startHalf: false, endHalf: false, note: "", ...input },
    {
      actorId: owner.userId,
      actorName: owner.displayName,
      comment: null,
      at: getActionTime("request"),
    },
    isWorkingDay,
  );
  for (const action of ACTIONS_FROM_PENDING[status]) {
    const actor = action === "cancel" || action === "shorten" ? owner : approver;
    const authority = getAuthority(actor, owner, true);
    const change = {
      action,
      actorId: actor.userId,
      actorName: actor.displayName,
      comment: requiresLeaveComment(action, authority) ? comment : null,
      at: getActionTime(action),
      seenRevision: request.revision,
      fromDate: cancelledFrom ?? input.endDate,
    };
    request = applyLeaveChange(request, change, authority, isWorkingDay);
  }
  return request;
}
