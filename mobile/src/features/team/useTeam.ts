import { fetchTeam } from "@hourtide/client";
import type { Membership } from "@hourtide/domain";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useClient, useMembership } from "../../store";
import { useTeamQueryKey, type FetchPolicy } from "./teamCache";

/** The people whom the user supervises, by name, deactivated ones included. Idle for employees. */
export function useTeam({ enabled = true }: FetchPolicy = {}): UseQueryResult<Membership[]> {
  const client = useClient();
  const { companyId, userId, role } = useMembership();
  return useQuery({
    queryKey: useTeamQueryKey("memberships"),
    queryFn: () => fetchTeam(client, companyId, userId),
    enabled: enabled && role === "supervisor",
  });
}
