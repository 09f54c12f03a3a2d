import type { Period } from "../model/company";
import type { Timesheet, TimesheetAction, TimesheetStatus } from "../model/timesheet";

export const TIMESHEET_STATUS_LABELS: Record<TimesheetStatus, string> = {
  open: "Open",
  submitted: "Submitted",
  approved: "Approved",
  rejected: "Rejected",
  locked: "Locked",
};

export const TIMESHEET_EVENT_LABELS: Record<TimesheetAction, string> = {
  submit: "Submitted",
  withdraw: "Withdrawn",
  approve: "Approved",
  reject: "Rejected",
  reopen: "Reopened",
  lock: "Locked",
};

export function getTimesheetId(userId: string, periodId: string): string {
  return `${userId}_${periodId}`;
}

/** Returns null for an id that `getTimesheetId` cannot have produced, as a link may contain. */
export function parseTimesheetId(timesheetId: string): { userId: string; periodId: string } | null {
  const [, userId, periodId] = /^([A-Za-z0-9-]+)_([A-Za-z0-9-]+)$/.exec(timesheetId) ?? [];
  return userId && periodId ? { userId, periodId } : null;
}

/** Returns the timesheet that an absent document stands for. */
export function createOpenTimesheet(
  userId: string,
  period: Pick<Period, "id" | "startDate" | "endDate">,
): Timesheet {
  return {
    id: getTimesheetId(userId, period.id),
    changedAt: 0,
    userId,
    periodId: period.id,
    startDate: period.startDate,
    endDate: period.endDate,
    status: "open",
    totalHundredths: 0,
    revision: 0,
    lastEvent: null,
    lockedFigures: null,
    reopenRequestedAt: null,
  };
}

/** Returns the stored timesheet of `userId` for `period`, or an open one if none is stored. */
export function resolveTimesheet<Stored>(
  timesheetsById: ReadonlyMap<string, Stored>,
  userId: string,
  period: Pick<Period, "id" | "startDate" | "endDate">,
): Stored | Timesheet {
  return (
    timesheetsById.get(getTimesheetId(userId, period.id)) ?? createOpenTimesheet(userId, period)
  );
}

export function isEditableStatus(status: TimesheetStatus): boolean {
  return status === "open" || status === "rejected";
}

export function isApprovedStatus(status: TimesheetStatus): boolean {
  return status === "approved" || status === "locked";
}
