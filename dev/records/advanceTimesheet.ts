import {
  applyTimesheetChange,
  getAuthority,
  requiresTimesheetComment,
  type Membership,
  type PayrollFigures,
  type Timesheet,
  type TimesheetAction,
  type TimesheetEvent,
  type TimesheetStatus,
} from "@hourtide/domain";

const ACTIONS_FROM_OPEN: Record<TimesheetStatus, TimesheetAction[]> = {
  open: [],
  submitted: ["submit"],
  approved: ["submit", "approve"],
  rejected: ["submit", "reject"],
  locked: ["submit", "approve", "lock"],
};

export interface TimesheetContext {
  owner: Membership;
  /** The owner's supervisor, or an administrator other than the owner. */
  approver: Membership;
  administrator: Membership;
  /** The owner's figures for the timesheet's period. */
  figures: PayrollFigures;
  /** Given with each action that requires a comment. */
  comment: string;
  getActionTime: (action: TimesheetAction) => number;
}

export interface TimesheetWithEvents {
  timesheet: Timesheet;
  events: TimesheetEvent[];
}

function listActions(fromStatus: TimesheetStatus, toStatus: TimesheetStatus): TimesheetAction[] {
  const doneActions = ACTIONS_FROM_OPEN[fromStatus];
  const allActions = ACTIONS_FROM_OPEN[toStatus];
  if (doneActions.every((action) => allActions.includes(action))) {
    return allActions.slice(doneActions.length);
  }
  return [fromStatus === "submitted" ? "withdraw" : "reopen", ...allActions];
}

function getActor(
  action: TimesheetAction,
  status: TimesheetStatus,
  context: TimesheetContext,
): Membership {
  if (action === "submit" || action === "withdraw") return context.owner;
  return action === "lock" || status === "locked" ? context.administrator : context.approver;
}

/** Applies the domain's transitions that lead from `initial` to `status`. Returns the new events. */
export function advanceTimesheet(
  initial: Timesheet,
  status: TimesheetStatus,
  context: TimesheetContext,
): TimesheetWithEvents {
  let timesheet = initial;
  const events: TimesheetEvent[] = [];
  for (const action of listActions(initial.status, status)) {
    const actor = getActor(action, timesheet.status, context);
    const authority = getAuthority(actor, context.owner, true);
    const change = {
      action,
      actorId: actor.userId,
      actorName: actor.displayName,
      comment: requiresTimesheetComment(action, timesheet.status, authority)
        ? context.comment
        : null,
      at: context.getActionTime(action),
      seenRevision: timesheet.revision,
    };
    timesheet = applyTimesheetChange(timesheet, change, authority);
    if (action === "submit") timesheet.totalHundredths = context.figures.workedHundredths;
    if (action === "lock") timesheet.lockedFigures ??= context.figures;
    if (timesheet.lastEvent) events.push(timesheet.lastEvent);
  }
  return { timesheet: { ...timesheet, changedAt: Date.now() }, events };
}
