import { getDecisionRefusal, isAdministratorOverride, type Authority } from "../access/authority";
import { isRepeatedRequest } from "../access/revisions";
import {
  timesheetActionSchema,
  type HistoryEvent,
  type Timesheet,
  type TimesheetAction,
  type TimesheetStatus,
} from "../model/timesheet";
import { RefusalError, type RefusalCode } from "../refusals";
import { isEditableStatus } from "./timesheets";

const TRANSITIONS: Record<TimesheetAction, { from: TimesheetStatus[]; to: TimesheetStatus }> = {
  submit: { from: ["open", "rejected"], to: "submitted" },
  withdraw: { from: ["submitted"], to: "open" },
  approve: { from: ["submitted"], to: "approved" },
  reject: { from: ["submitted"], to: "rejected" },
  reopen: { from: ["approved", "rejected", "locked"], to: "open" },
  lock: { from: ["approved"], to: "locked" },
};

function getActorRefusal(
  action: TimesheetAction,
  status: TimesheetStatus,
  authority: Authority,
): RefusalCode | null {
  switch (action) {
    case "submit":
      return authority.isOwner || authority.isAdministrator ? null : "owner-required";
    case "withdraw":
      return authority.isOwner ? null : "owner-required";
    case "lock":
      return authority.isAdministrator ? null : "administrator-required";
    case "reopen":
      if (status === "locked" && !authority.isAdministrator) return "administrator-required";
      return getDecisionRefusal(authority);
    case "approve":
    case "reject":
      return getDecisionRefusal(authority);
  }
}

/** Returns the actions that the server accepts, and so the buttons that a screen shows. */
export function listTimesheetActions(
  status: TimesheetStatus,
  authority: Authority,
): TimesheetAction[] {
  return timesheetActionSchema.options.filter(
    (action) =>
      TRANSITIONS[action].from.includes(status) && !getActorRefusal(action, status, authority),
  );
}

export function requiresTimesheetComment(
  action: TimesheetAction,
  status: TimesheetStatus,
  authority: Authority,
): boolean {
  if (action === "lock") return false;
  if (action === "submit") return !authority.isOwner;
  return action === "reject" || status === "locked" || isAdministratorOverride(authority);
}

export interface TimesheetChange extends HistoryEvent {
  action: TimesheetAction;
  seenRevision: number;
}

/**
 * Returns the next revision, or `timesheet` itself if `change` was already applied.
 * @throws RefusalError if the change is not allowed.
 */
export function applyTimesheetChange(
  timesheet: Timesheet,
  change: TimesheetChange,
  authority: Authority,
): Timesheet {
  const { seenRevision, ...event } = change;
  const actorRefusal = getActorRefusal(change.action, timesheet.status, authority);
  if (actorRefusal) throw new RefusalError(actorRefusal);
  if (isRepeatedRequest(timesheet.revision, timesheet.lastEvent, change)) return timesheet;
  if (seenRevision !== timesheet.revision) throw new RefusalError("item-changed");

  const { from, to } = TRANSITIONS[change.action];
  if (!from.includes(timesheet.status)) throw new RefusalError("wrong-status");
  if (!change.comment && requiresTimesheetComment(change.action, timesheet.status, authority)) {
    throw new RefusalError(change.action === "reject" ? "comment-required" : "reason-required");
  }

  const revision = timesheet.revision + 1;
  return {
    ...timesheet,
    status: to,
    revision,
    lastEvent: { ...event, revision },
    reopenRequestedAt: isEditableStatus(to) ? null : timesheet.reopenRequestedAt,
  };
}
