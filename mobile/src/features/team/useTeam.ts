import { fetchTeam } from "@hourtide/client";
import type { Membership, TeamRecords } from "@hourtide/domain";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useClient, useMembership } from "../../store";
import { useTeamQueryKey } from "./teamCache";
import { useTeamQueueKey } from "./teamQueries";

/**
 * The people whom the user supervises, by name, deactivated ones included. Idle for employees.
 * Starts from the members of the cached queue, and reads only memberships itself.
 */
export function useTeam(): UseQueryResult<Membership[]> {
  const client = useClient();
  const queryClient = useQueryClient();
  const { companyId, userId, role } = useMembership();
  const queueKey = useTeamQueueKey();
  return useQuery({
    queryKey: useTeamQueryKey("memberships"),
    queryFn: () => fetchTeam(client, companyId, userId),
    enabled: role === "supervisor",
    initialData: () => queryClient.getQueryData<TeamRecords>(queueKey)?.members,
    initialDataUpdatedAt: () => queryClient.getQueryState(queueKey)?.dataUpdatedAt,
  });
}
