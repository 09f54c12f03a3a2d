import {
  indexById,
  type CollectionName,
  type CollectionRecords,
  type TeamRecords,
} from "@hourtide/domain";
import { useQueryClient, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { useCallback } from "react";
import { useMembership } from "../../store";

const TEAM_QUERY_KEY = ["team"];

/** `data` is undefined until it has loaded. Both are set when a refetch has failed. */
export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
}

/** Queries of timesheets and leave requests must hold arrays, which `useCacheReply` updates. */
export function useTeamQueryKey(collectionName: CollectionName, ...filters: unknown[]): QueryKey {
  return [...TEAM_QUERY_KEY, useMembership().companyId, collectionName, ...filters];
}

/** The key of a query that holds `TeamRecords`, which `useCacheReply` also updates. */
export function useTeamRecordsKey(...filters: unknown[]): QueryKey {
  return [...TEAM_QUERY_KEY, useMembership().companyId, "teamRecords", ...filters];
}

/** Returns a function that refetches the mounted team queries, or only the stale ones. */
export function useRefreshTeam(): (filter?: { stale: true }) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (filter) =>
      queryClient.invalidateQueries(
        { queryKey: TEAM_QUERY_KEY, stale: filter?.stale },
        // A stale query that is already refetching needs no second call.
        { cancelRefetch: !filter?.stale },
      ),
    [queryClient],
  );
}

interface RevisedRecord {
  id: string;
  revision: number;
}

function mergeByRevision(
  cachedRecords: readonly RevisedRecord[],
  records: readonly RevisedRecord[],
): RevisedRecord[] {
  const recordsById = indexById(cachedRecords);
  for (const record of records) {
    const cachedRevision = recordsById.get(record.id)?.revision ?? 0;
    if (record.revision > cachedRevision) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/** Applies `update` to the loaded queries under `queryKey`, and marks them stale. */
async function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<void> {
  // A read that began before the operation would overwrite the reply, so it is restarted.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData<Data>({ queryKey }, (data) => data && update(data));
  void queryClient.invalidateQueries({ queryKey, refetchType: wasFetching ? "active" : "none" });
}

/**
 * Returns a function that merges an operation's reply into every query that holds such records.
 * A query can then hold records outside its filter, so its readers apply that filter again.
 */
export function useCacheReply<Name extends "timesheets" | "leaveRequests">(
  collectionName: Name,
): (records: readonly CollectionRecords[Name][]) => Promise<void> {
  const queryClient = useQueryClient();
  const collectionKey = useTeamQueryKey(collectionName);
  const teamRecordsKey = useTeamRecordsKey();
  return async (records) => {
    await Promise.all([
      updateQueries<RevisedRecord[]>(queryClient, collectionKey, (cachedRecords) =>
        mergeByRevision(cachedRecords, records),
      ),
      updateQueries<TeamRecords>(queryClient, teamRecordsKey, (teamRecords) => ({
        ...teamRecords,
        [collectionName]: mergeByRevision(teamRecords[collectionName], records),
      })),
    ]);
  };
}
