import {
  calculatePayrollFigures,
  compareKeys,
  groupBy,
  summarizeDays,
  type Timesheet,
} from "@hourtide/domain";
import { useMemo } from "react";
import type { Loadable } from "./teamCache";
import { getEarliestStartDate, useSubmittedTimesheets, useTeamLeave } from "./teamQueries";
import { useTeamMembers } from "./useMember";

export interface Submission {
  /** Includes the revision, so that a selection does not carry over to a resubmission. */
  key: string;
  ownerName: string;
  timesheet: Timesheet;
  /** Undefined until the team's leave has loaded. */
  expectedHundredths: number | undefined;
}

/** The team's submitted timesheets, oldest period first, then by name. */
export function useTimesheetQueue(): Loadable<Submission[]> {
  const members = useTeamMembers().data;
  const timesheets = useSubmittedTimesheets();
  const leave = useTeamLeave(getEarliestStartDate(timesheets.data));

  const data = useMemo(() => {
    if (!members || !timesheets.data) return undefined;
    const timesheetsByUserId = groupBy(timesheets.data, ({ userId }) => userId);
    const submissions = members.flatMap(({ userId, displayName, calendar }) => {
      const leaveRequests = leave.data?.filter((request) => request.userId === userId);
      return (timesheetsByUserId.get(userId) ?? []).map((timesheet) => {
        const days =
          leaveRequests && summarizeDays(timesheet, { calendar, entries: [], leaveRequests });
        return {
          key: `${timesheet.id}/${timesheet.revision}`,
          ownerName: displayName,
          timesheet,
          expectedHundredths: days && calculatePayrollFigures(days).expectedHundredths,
        };
      });
    });
    return submissions.sort((first, second) =>
      compareKeys(first.timesheet.startDate, second.timesheet.startDate),
    );
  }, [members, timesheets.data, leave.data]);

  return { data, error: timesheets.error ?? leave.error };
}
