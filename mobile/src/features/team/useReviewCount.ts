import { useEffect } from "react";
import { useActions, useLatestNotificationTime, useMembership, useTeamSummary } from "../../store";
import { useTeamQueue } from "./teamQueries";

/**
 * The number of timesheets and leave requests that await the signed-in supervisor's decision.
 * Counting costs several reads for each member, so the stored count stands until a notification
 * arrives or a team screen reads the same query.
 */
export function useReviewCount(): number {
  const { companyId } = useMembership();
  const { saveTeamSummary } = useActions();
  const summary = useTeamSummary();
  const notifiedAt = useLatestNotificationTime(companyId);
  const {
    data: queue,
    error,
    isFetching,
  } = useTeamQueue({ enabled: summary?.notifiedAt !== notifiedAt });

  const team = queue?.members;
  const fetchedCount = queue && queue.submittedTimesheets.length + queue.pendingLeave.length;
  const isCurrent = !isFetching && !error;

  useEffect(() => {
    if (!team || fetchedCount === undefined || !isCurrent) return;
    const activeMembers = team
      .filter(({ active }) => active)
      .map(({ userId, displayName }) => ({ userId, displayName }));
    saveTeamSummary(companyId, { reviewCount: fetchedCount, activeMembers, notifiedAt });
  }, [team, fetchedCount, isCurrent, notifiedAt, companyId, saveTeamSummary]);

  return fetchedCount ?? summary?.reviewCount ?? 0;
}
