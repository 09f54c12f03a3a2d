import {
  calculatePayrollFigures,
  compareKeys,
  groupBy,
  summarizeDays,
  type Timesheet,
} from "@hourtide/domain";
import { useMemo } from "react";
import type { Loadable } from "./teamCache";
import { useTeamQueue } from "./teamQueries";
import { useMembers } from "./useMember";

export interface Submission {
  /** Includes the revision, so that a selection does not carry over to a resubmission. */
  key: string;
  ownerName: string;
  timesheet: Timesheet;
  expectedHundredths: number;
}

/** The team's submitted timesheets, oldest period first, then by name. */
export function useTimesheetQueue(): Loadable<Submission[]> {
  const { data: queue, error } = useTeamQueue();
  const members = useMembers(queue?.members);

  const data = useMemo(() => {
    if (!queue || !members) return undefined;
    const timesheetsByUserId = groupBy(queue.submittedTimesheets, ({ userId }) => userId);
    const leaveByUserId = groupBy(queue.leaveRequests, ({ userId }) => userId);
    const submissions = members.flatMap(({ userId, displayName, calendar }) => {
      const leaveRequests = leaveByUserId.get(userId) ?? [];
      return (timesheetsByUserId.get(userId) ?? []).map((timesheet) => {
        const days = summarizeDays(timesheet, { calendar, entries: [], leaveRequests });
        return {
          key: `${timesheet.id}/${timesheet.revision}`,
          ownerName: displayName,
          timesheet,
          expectedHundredths: calculatePayrollFigures(days).expectedHundredths,
        };
      });
    });
    return submissions.sort((first, second) =>
      compareKeys(first.timesheet.startDate, second.timesheet.startDate),
    );
  }, [queue, members]);

  return { data, error };
}
