import {
  fetchEntriesInRange,
  fetchLeaveInRange,
  fetchTimesheet,
  fetchTimesheetEvents,
} from "@hourtide/client";
import type { LeaveRequest, Period, TimeEntry, Timesheet, TimesheetEvent } from "@hourtide/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { useActivityQuery } from "../../../hooks/companyData";

export interface TimesheetRecords {
  timesheet: Timesheet;
  events: TimesheetEvent[];
  entries: TimeEntry[];
  leaveRequests: LeaveRequest[];
}

export function useTimesheetQuery(
  userId: string,
  period: Period,
): UseQueryResult<TimesheetRecords> {
  return useActivityQuery(["timesheet", userId, period.id], async (client, companyId) => {
    // A decision names this revision, so the entries on screen must not be older than it.
    const timesheet = await fetchTimesheet(client, companyId, userId, period);
    const [events, entries, leaveRequests] = await Promise.all([
      fetchTimesheetEvents(client, companyId, timesheet.id),
      fetchEntriesInRange(client, companyId, userId, period),
      fetchLeaveInRange(client, companyId, userId, period),
    ]);
    return { timesheet, events, entries, leaveRequests };
  });
}
