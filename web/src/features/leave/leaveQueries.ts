import { fetchAllPages, fetchMemberLeave } from "@hourtide/client";
import type { OfficeClient } from "@hourtide/client/office";
import type { DateRange, LeaveRequest, ReportLeave } from "@hourtide/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { useActivityQuery } from "../../hooks/companyData";

/** Returns everyone's requests that overlap `range`, of every status. */
export function fetchLeave(
  client: OfficeClient,
  companyId: string,
  range: DateRange,
  signal: AbortSignal,
): Promise<ReportLeave[]> {
  return fetchAllPages(
    (cursor) => client.callOperation("listLeave", { companyId, range, cursor }),
    signal,
  );
}

export function useLeaveQuery(range: DateRange): UseQueryResult<ReportLeave[]> {
  return useActivityQuery(["leave", range.startDate, range.endDate], (client, companyId, signal) =>
    fetchLeave(client, companyId, range, signal),
  );
}

export function usePendingLeaveQuery(): UseQueryResult<ReportLeave[]> {
  return useActivityQuery(["pendingLeave"], (client, companyId, signal) =>
    fetchAllPages(
      (cursor) => client.callOperation("listPendingLeave", { companyId, cursor }),
      signal,
    ),
  );
}

export function useMemberLeaveQuery(userId: string): UseQueryResult<LeaveRequest[]> {
  return useActivityQuery(["memberLeave", userId], (client, companyId) =>
    fetchMemberLeave(client, companyId, userId),
  );
}
