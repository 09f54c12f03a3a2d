import { formatDateRange } from "../dates/formatDates";
import type { IsoDate } from "../model/fields";
import type { AppNotification, NotificationKind } from "../model/notification";

const TITLES: Record<NotificationKind, string> = {
  timesheet_approved: "Timesheet approved",
  timesheet_rejected: "Timesheet rejected",
  timesheet_reopened: "Timesheet reopened",
  timesheet_submitted: "Timesheet submitted for you",
  hours_entered: "Hours changed for you",
  reopen_requested: "Asked to reopen",
  submit_reminder: "Time to submit",
  approval_needed: "Approval needed",
  leave_approved: "Time off approved",
  leave_rejected: "Time off rejected",
  leave_reopened: "Time off reopened",
  leave_cancelled: "Time off cancelled",
  leave_entered: "Time off entered for you",
};

function describeBody(
  { kind, targetType, actorName, ownerName }: AppNotification,
  dates: string,
): string {
  switch (kind) {
    case "timesheet_approved":
      return `${actorName} approved your timesheet for ${dates}.`;
    case "timesheet_rejected":
      return `${actorName} rejected your timesheet for ${dates}.`;
    case "timesheet_reopened":
      return `${actorName} reopened your timesheet for ${dates}.`;
    case "timesheet_submitted":
      return `${actorName} submitted your timesheet for ${dates}.`;
    case "hours_entered":
      return `${actorName} changed your hours on ${dates}.`;
    case "reopen_requested":
      return `${ownerName} has late hours for ${dates}.`;
    case "submit_reminder":
      return `Your timesheet for ${dates} has not been submitted.`;
    case "approval_needed":
      return targetType === "timesheet"
        ? `${ownerName} submitted a timesheet for ${dates}.`
        : `${ownerName} asked for time off on ${dates}.`;
    case "leave_approved":
      return `${actorName} approved your time off on ${dates}.`;
    case "leave_rejected":
      return `${actorName} rejected your time off on ${dates}.`;
    case "leave_reopened":
      return `${actorName} reopened your time off on ${dates}. It awaits a new decision.`;
    case "leave_cancelled":
      return actorName === ownerName
        ? `${ownerName} cancelled time off on ${dates}.`
        : `${actorName} cancelled time off for ${ownerName} on ${dates}.`;
    case "leave_entered":
      return `${actorName} entered time off for you on ${dates}.`;
  }
}

export function describeNotification(
  notification: AppNotification,
  today: IsoDate,
): { title: string; body: string } {
  return {
    title: TITLES[notification.kind],
    body: describeBody(notification, formatDateRange(notification, today)),
  };
}

/** Returns the path that follows `hourtide://` in a link to the notification's target. */
export function getNotificationPath({
  companyId,
  targetType,
  targetId,
}: Pick<AppNotification, "companyId" | "targetType" | "targetId">): string {
  return `company/${companyId}/${targetType}/${targetId}`;
}
