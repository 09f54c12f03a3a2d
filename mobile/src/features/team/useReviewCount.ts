import { useEffect } from "react";
import { useActions, useLatestNotificationTime, useMembership, useTeamSummary } from "../../store";
import { usePendingLeave, useSubmittedTimesheets } from "./teamQueries";
import { useTeam } from "./useTeam";

/**
 * The number of timesheets and leave requests that await the signed-in supervisor's decision.
 * Counting costs several reads for each member, so the stored count stands until a notification
 * arrives or a team screen reads the same queries.
 */
export function useReviewCount(): number {
  const { companyId } = useMembership();
  const { saveTeamSummary } = useActions();
  const summary = useTeamSummary();
  const notifiedAt = useLatestNotificationTime(companyId);
  const policy = { enabled: summary?.notifiedAt !== notifiedAt };
  const { data: team, isFetching: isFetchingTeam } = useTeam(policy);
  const timesheets = useSubmittedTimesheets(policy);
  const requests = usePendingLeave(policy);

  const fetchedCount =
    timesheets.data && requests.data && timesheets.data.length + requests.data.length;
  const isCurrent =
    !isFetchingTeam &&
    [timesheets, requests].every(({ isFetching, error }) => !isFetching && !error);

  useEffect(() => {
    if (!team || fetchedCount === undefined || !isCurrent) return;
    const activeMembers = team
      .filter(({ active }) => active)
      .map(({ userId, displayName }) => ({ userId, displayName }));
    saveTeamSummary(companyId, { reviewCount: fetchedCount, activeMembers, notifiedAt });
  }, [team, fetchedCount, isCurrent, notifiedAt, companyId, saveTeamSummary]);

  return fetchedCount ?? summary?.reviewCount ?? 0;
}
