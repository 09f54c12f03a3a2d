import {
  getDecisionRefusal,
  hasAuthority,
  isAdministratorOverride,
  type Authority,
} from "../access/authority";
import { isRepeatedRequest } from "../access/revisions";
import type { IsoDate } from "../model/fields";
import type { LeaveAction, LeaveEvent, LeaveInput, LeaveRequest } from "../model/leave";
import type { HistoryEvent } from "../model/timesheet";
import { RefusalError, type RefusalCode } from "../refusals";
import { countLeaveDays, getLeaveRangeRefusal } from "./leaveDays";
import { isActiveLeave } from "./leaveStatus";
import { canCancelFrom, getRemainingRange } from "./partialCancel";

type WorkingDayPredicate = (date: IsoDate) => boolean;

export interface LeaveChange extends HistoryEvent {
  action: LeaveAction;
  seenRevision: number;
  /** For "shorten": the first day that is cancelled. */
  fromDate: IsoDate | null;
}

function listActionsByState(request: LeaveRequest): LeaveAction[] {
  if (!isActiveLeave(request)) return [];
  const decisions: LeaveAction[] =
    request.decision === "pending" ? ["approve", "reject"] : ["reopen"];
  return request.startDate < request.endDate
    ? [...decisions, "cancel", "shorten"]
    : [...decisions, "cancel"];
}

function getActorRefusal(action: LeaveAction, authority: Authority): RefusalCode | null {
  if (action === "cancel" || action === "shorten")
    return hasAuthority(authority) ? null : "not-my-team";
  return getDecisionRefusal(authority);
}

/** Returns the actions that the server accepts, and so the buttons that a screen shows. */
export function listLeaveActions(request: LeaveRequest, authority: Authority): LeaveAction[] {
  return listActionsByState(request).filter((action) => !getActorRefusal(action, authority));
}

export function requiresLeaveComment(action: LeaveAction, authority: Authority): boolean {
  return action === "reject" || isAdministratorOverride(authority);
}

function appendEvent(
  request: LeaveRequest,
  action: LeaveEvent["action"],
  event: HistoryEvent,
): LeaveRequest {
  const { startDate, endDate, startHalf, endHalf } = request;
  const { actorId, actorName, comment, at } = event;
  const range = { startDate, endDate, startHalf, endHalf };
  const history = [...request.history, { action, actorId, actorName, comment, at, range }];
  return { ...request, revision: history.length, history };
}

/** @throws RefusalError if the range cannot be requested. */
export function createLeaveRequest(
  id: string,
  input: LeaveInput,
  event: HistoryEvent,
  isWorkingDay: WorkingDayPredicate,
): LeaveRequest {
  const refusal = getLeaveRangeRefusal(input, isWorkingDay);
  if (refusal) throw new RefusalError(refusal);
  const request: LeaveRequest = {
    ...input,
    id,
    changedAt: event.at,
    decision: "pending",
    decidedAt: null,
    decidedBy: null,
    decisionComment: null,
    cancelled: false,
    cancelledFrom: null,
    enteredBy: event.actorId,
    enteredByName: event.actorId === input.userId ? null : event.actorName,
    revision: 0,
    history: [],
  };
  return appendEvent(request, "request", event);
}

function shortenRequest(
  request: LeaveRequest,
  fromDate: IsoDate | null,
  isWorkingDay: WorkingDayPredicate,
): LeaveRequest {
  if (!fromDate || !canCancelFrom(request, fromDate)) {
    throw new RefusalError("cancel-date-outside-range");
  }
  const shortened = getRemainingRange(request, fromDate);
  const remaining = countLeaveDays(shortened, isWorkingDay).isZero()
    ? { ...request, cancelled: true }
    : shortened;
  return { ...remaining, cancelledFrom: fromDate };
}

function updateFields(
  request: LeaveRequest,
  change: LeaveChange,
  isWorkingDay: WorkingDayPredicate,
): LeaveRequest {
  const decided = {
    decidedAt: change.at,
    decidedBy: change.actorId,
    decisionComment: change.comment,
  };
  switch (change.action) {
    case "approve":
      return { ...request, ...decided, decision: "approved" };
    case "reject":
      return { ...request, ...decided, decision: "rejected" };
    case "reopen":
      return {
        ...request,
        decision: "pending",
        decidedAt: null,
        decidedBy: null,
        decisionComment: null,
      };
    case "cancel":
      return { ...request, cancelled: true };
    case "shorten":
      return shortenRequest(request, change.fromDate, isWorkingDay);
  }
}

/** A "shorten" that leaves no working day is recorded as "cancel". */
function getRecordedAction(request: LeaveRequest, action: LeaveAction): LeaveAction {
  return action === "shorten" && request.cancelled ? "cancel" : action;
}

function isAlreadyApplied(request: LeaveRequest, change: LeaveChange): boolean {
  if (change.action === "shorten" && change.fromDate !== request.cancelledFrom) return false;
  const action = getRecordedAction(request, change.action);
  return isRepeatedRequest(request.revision, request.history.at(-1), { ...change, action });
}

/**
 * Returns the next revision, or `request` itself if `change` was already applied.
 * @throws RefusalError if the change is not allowed.
 */
export function applyLeaveChange(
  request: LeaveRequest,
  change: LeaveChange,
  authority: Authority,
  isWorkingDay: WorkingDayPredicate,
): LeaveRequest {
  const actorRefusal = getActorRefusal(change.action, authority);
  if (actorRefusal) throw new RefusalError(actorRefusal);
  if (isAlreadyApplied(request, change)) return request;
  if (change.seenRevision !== request.revision) throw new RefusalError("item-changed");
  if (!listActionsByState(request).includes(change.action)) throw new RefusalError("wrong-status");
  if (!change.comment && requiresLeaveComment(change.action, authority)) {
    throw new RefusalError(change.action === "reject" ? "comment-required" : "reason-required");
  }
  const updated = updateFields(request, change, isWorkingDay);
  return appendEvent(updated, getRecordedAction(updated, change.action), change);
}
