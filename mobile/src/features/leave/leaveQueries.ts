import { fetchMemberLeave, fetchRecord, fetchTimesheetsInRange } from "@hourtide/client";
import {
  RefusalError,
  type IsoDate,
  type LeaveRequest,
  type TeamRecords,
  type Timesheet,
} from "@hourtide/domain";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useClient, useMembership, useRecords, useRecordsById } from "../../store";
import { useTeamQueryKey, useTeamRecordsKey, type Loadable } from "../team/teamCache";
import { useQueryRange } from "../team/teamQueries";

// Each hook reads the user's own records from the local copy, and anyone else's from the server.

export function useLeaveRequest(requestId: string): Loadable<LeaveRequest> {
  const client = useClient();
  const queryClient = useQueryClient();
  const { companyId } = useMembership();
  const collectionKey = useTeamQueryKey("leaveRequests");
  const teamRecordsKey = useTeamRecordsKey();
  const ownRequest = useRecordsById("leaveRequests").get(requestId);

  function findCachedRequest(): LeaveRequest[] | undefined {
    const personRequests = queryClient
      .getQueriesData<LeaveRequest[]>({ queryKey: collectionKey })
      .flatMap(([, requests]) => requests ?? []);
    const teamRequests = queryClient
      .getQueriesData<TeamRecords>({ queryKey: teamRecordsKey })
      .flatMap(([, teamRecords]) => teamRecords?.leaveRequests ?? []);
    const [latestVersion] = [...personRequests, ...teamRequests]
      .filter(({ id }) => id === requestId)
      .sort((first, second) => second.revision - first.revision);
    return latestVersion && [latestVersion];
  }

  const { data, error } = useQuery({
    queryKey: [...collectionKey, { requestId }],
    queryFn: async () => {
      const request = await fetchRecord(client, companyId, "leaveRequests", requestId);
      if (!request) throw new RefusalError("not-found");
      return [request];
    },
    enabled: !ownRequest,
    initialData: findCachedRequest,
    refetchOnMount: "always",
  });
  if (ownRequest) return { data: ownRequest, error: null };
  return { data: data?.find(({ id }) => id === requestId), error };
}

/** All of one person's requests. */
export function usePersonLeave(userId: string): Loadable<readonly LeaveRequest[]> {
  const client = useClient();
  const viewer = useMembership();
  const ownRequests = useRecords("leaveRequests");
  const isOwn = userId === viewer.userId;
  const { data, error } = useQuery({
    queryKey: useTeamQueryKey("leaveRequests", { userId }),
    queryFn: () => fetchMemberLeave(client, viewer.companyId, userId),
    select: (requests) => requests.filter((request) => request.userId === userId),
    enabled: !isOwn,
  });
  return { data: isOwn ? ownRequests : data, error };
}

/** One person's stored timesheets, including all that end on or after `startDate`. */
export function usePersonTimesheets(
  userId: string,
  startDate: IsoDate,
): Loadable<readonly Timesheet[]> {
  const client = useClient();
  const viewer = useMembership();
  const ownTimesheets = useRecords("timesheets");
  const range = useQueryRange(startDate);
  const isOwn = userId === viewer.userId;
  const { data, error } = useQuery({
    queryKey: useTeamQueryKey("timesheets", { userId, range }),
    queryFn: () => fetchTimesheetsInRange(client, viewer.companyId, userId, range),
    select: (timesheets) => timesheets.filter((timesheet) => timesheet.userId === userId),
    enabled: !isOwn,
  });
  return { data: isOwn ? ownTimesheets : data, error };
}
