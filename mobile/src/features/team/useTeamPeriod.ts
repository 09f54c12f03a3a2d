import { fetchTeamPeriod } from "@hourtide/client";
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
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useClient, useMembership } from "../../store";
import { useTeamRecordsKey, type Loadable } from "./teamCache";
import { useMembers, type Member } from "./useMember";

export interface MemberPeriod {
  member: Member;
  timesheet: Timesheet;
  workedHundredths: number;
  leaveHundredths: number;
  expectedHundredths: number;
}

/** The figures of each team member who owes a timesheet for `period`, has one, or has hours in it. */
export function useTeamPeriod(period: Period): Loadable<MemberPeriod[]> {
  const client = useClient();
  const { companyId } = useMembership();
  const { data: records, error } = useQuery({
    queryKey: useTeamRecordsKey("period", period.id),
    queryFn: () => fetchTeamPeriod(client, { companyId, periodId: period.id }),
  });
  const members = useMembers(records?.members);

  const data = useMemo(() => {
    if (!records || !members) return undefined;
    const timesheetsById = indexById(records.timesheets);
    const leaveByUserId = groupBy(records.leaveRequests, ({ userId }) => userId);
    return members
      .map((member) => {
        const { userId, calendar } = member;
        const timesheet = resolveTimesheet(timesheetsById, userId, period);
        const leaveRequests = leaveByUserId.get(userId) ?? [];
        const days = summarizeDays(period, { calendar, entries: [], leaveRequests });
        const figures = calculatePayrollFigures(days);
        // A timesheet that was rejected or reopened after the call still has its stored total.
        const entryHundredths =
          records.entryHundredthsByUserId[userId] ?? timesheet.totalHundredths;
        return {
          member,
          timesheet,
          workedHundredths: isEditableStatus(timesheet.status)
            ? entryHundredths
            : timesheet.totalHundredths,
          leaveHundredths: sumHundredths(figures.leave),
          expectedHundredths: figures.expectedHundredths,
        };
      })
      .filter(
        ({ member, timesheet, workedHundredths }) =>
          isAwaitingSubmission(timesheet, member) || timesheet.revision > 0 || workedHundredths > 0,
      );
  }, [records, members, period]);

  return { data, error };
}
