import { fetchEntriesInRange, fetchPeriodTimesheets } from "@hourtide/client";
import {
  calculatePayrollFigures,
  groupBy,
  indexById,
  isAwaitingSubmission,
  isEditableStatus,
  resolveTimesheet,
  sumHundredths,
  summarizeDays,
  type Period,
  type Timesheet,
} from "@hourtide/domain";
import { useMemo } from "react";
import type { Loadable } from "./teamCache";
import { useMemberRecords, useTeamLeave } from "./teamQueries";
import { useTeamMembers, type Member } from "./useMember";

interface MemberTimesheet {
  member: Member;
  timesheet: Timesheet;
}

export interface MemberPeriod extends MemberTimesheet {
  workedHundredths: number;
  leaveHundredths: number;
  expectedHundredths: number;
}

function useMemberTimesheets(period: Period): Loadable<MemberTimesheet[]> {
  const members = useTeamMembers();
  const { data: storedTimesheets, error } = useMemberRecords({
    members,
    collectionName: "timesheets",
    filterKey: period.id,
    fetchRecords: (...scope) => fetchPeriodTimesheets(...scope, period.id),
  });
  const data = useMemo(() => {
    if (!storedTimesheets) return undefined;
    const timesheetsById = indexById(storedTimesheets);
    return members.data?.map((member) => ({
      member,
      timesheet: resolveTimesheet(timesheetsById, member.userId, period),
    }));
  }, [members.data, storedTimesheets, period]);
  return { data, error };
}

/** The figures of each team member who owes a timesheet for `period`, has one, or has hours in it. */
export function useTeamPeriod(period: Period): Loadable<MemberPeriod[]> {
  const timesheets = useMemberTimesheets(period);
  const leave = useTeamLeave(period.startDate);
  // Timesheets that are not editable store their total, which saves reading their entries.
  const editableMembers = timesheets.data
    ?.filter(({ timesheet }) => isEditableStatus(timesheet.status))
    .map(({ member }) => member);
  const entries = useMemberRecords({
    members: { data: editableMembers, error: timesheets.error },
    collectionName: "timeEntries",
    filterKey: period.id,
    fetchRecords: (...scope) => fetchEntriesInRange(...scope, period),
  });

  const data = useMemo(() => {
    if (!timesheets.data || !entries.data || !leave.data) return undefined;
    const entriesByUserId = groupBy(entries.data, ({ userId }) => userId);
    const leaveByUserId = groupBy(leave.data, ({ userId }) => userId);
    return timesheets.data
      .map(({ member, timesheet }) => {
        const days = summarizeDays(period, {
          calendar: member.calendar,
          entries: entriesByUserId.get(member.userId) ?? [],
          leaveRequests: leaveByUserId.get(member.userId) ?? [],
        });
        const figures = calculatePayrollFigures(days);
        return {
          member,
          timesheet,
          workedHundredths: isEditableStatus(timesheet.status)
            ? figures.workedHundredths
            : timesheet.totalHundredths,
          leaveHundredths: sumHundredths(figures.leave),
          expectedHundredths: figures.expectedHundredths,
        };
      })
      .filter(
        ({ member, timesheet, workedHundredths }) =>
          isAwaitingSubmission(timesheet, member) || timesheet.revision > 0 || workedHundredths > 0,
      );
  }, [timesheets.data, entries.data, leave.data, period]);

  return { data, error: entries.error ?? leave.error };
}
