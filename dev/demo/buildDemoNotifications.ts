import {
  addDays,
  type AppNotification,
  type HistoryEvent,
  type LeaveRequest,
  type NotificationKind,
  type Timesheet,
} from "@hourtide/domain";
import type { TimesheetWithEvents } from "../records/advanceTimesheet";
import { buildNotification } from "../records/buildRecords";
import type { PersonContext } from "./personContext";

type KindsByAction = Partial<Record<string, NotificationKind>>;

const TIMESHEET_KINDS: KindsByAction = {
  submit: "approval_needed",
  approve: "timesheet_approved",
  reject: "timesheet_rejected",
};

const LEAVE_KINDS: KindsByAction = {
  request: "approval_needed",
  approve: "leave_approved",
  reject: "leave_rejected",
  cancel: "leave_cancelled",
  shorten: "leave_cancelled",
};

/** Returns the notifications of this week's and last week's events. This week's are unread. */
export function buildDemoNotifications(
  { calendar, owner, approver }: PersonContext,
  timesheets: TimesheetWithEvents[],
  leaveRequests: LeaveRequest[],
): AppNotification[] {
  const keptSince = calendar.getPastInstant(calendar.getDate(-7), "00:00");
  const unreadSince = calendar.getPastInstant(calendar.getDate(-1), "00:00");

  function buildForEvents(
    target: Timesheet | LeaveRequest,
    events: (HistoryEvent & { action: string })[],
    kinds: KindsByAction,
  ): AppNotification[] {
    return events.flatMap(({ action, actorId, actorName, comment, at }) => {
      const kind = kinds[action];
      if (!kind || at < keptSince) return [];
      const { userId } = actorId === owner.userId ? approver : owner;
      const read = at < unreadSince;
      return buildNotification(owner, target, {
        kind,
        userId,
        actorName,
        comment,
        read,
        createdAt: at,
      });
    });
  }

  function buildForTimesheet({ timesheet, events }: TimesheetWithEvents): AppNotification[] {
    if (timesheet.status !== "open") return buildForEvents(timesheet, events, TIMESHEET_KINDS);
    const createdAt = calendar.getPastInstant(addDays(timesheet.endDate, 1), "08:00");
    return [buildNotification(owner, timesheet, { kind: "submit_reminder", createdAt })];
  }

  return [
    ...timesheets.flatMap(buildForTimesheet),
    ...leaveRequests.flatMap((request) => buildForEvents(request, request.history, LEAVE_KINDS)),
  ];
}
