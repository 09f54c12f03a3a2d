import { indexById, type CollectionName, type CollectionRecords } from "@hourtide/domain";
import { useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useCallback } from "react";
import { useMembership } from "../../store";

const TEAM_QUERY_KEY = ["team"];

/** `data` is undefined until it has loaded. Both are set when a refetch has failed. */
export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
}

export interface FetchPolicy {
  /** When false, the query only reports what its other readers have fetched. */
  enabled?: boolean;
}

/** Queries of timesheets and leave requests must hold arrays, which `useCacheReply` updates. */
export function useTeamQueryKey(collectionName: CollectionName, ...filters: unknown[]): QueryKey {
  return [...TEAM_QUERY_KEY, useMembership().companyId, collectionName, ...filters];
}

/** Returns a function that refetches the mounted team queries, or only the stale ones. */
export function useRefreshTeam(): (filter?: { stale: true }) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (filter) => queryClient.invalidateQueries({ queryKey: TEAM_QUERY_KEY, stale: filter?.stale }),
    [queryClient],
  );
}

function mergeByRevision<T extends { id: string; revision: number }>(
  cachedRecords: readonly T[],
  records: readonly T[],
): T[] {
  const recordsById = indexById(cachedRecords);
  for (const record of records) {
    const cachedRevision = recordsById.get(record.id)?.revision ?? 0;
    if (record.revision > cachedRevision) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/**
 * Returns a function that merges an operation's reply into every cached query of `collectionName`.
 * A query can then hold records outside its filter, so its readers apply that filter again.
 */
export function useCacheReply<Name extends "timesheets" | "leaveRequests">(
  collectionName: Name,
): (records: readonly CollectionRecords[Name][]) => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = useTeamQueryKey(collectionName);
  return async (records) => {
    // A read that began before the operation would overwrite the reply, so it is restarted.
    const wasFetching = queryClient.isFetching({ queryKey }) > 0;
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueriesData<CollectionRecords[Name][]>(
      { queryKey },
      (cachedRecords) => cachedRecords && mergeByRevision(cachedRecords, records),
    );
    void queryClient.invalidateQueries({ queryKey, refetchType: wasFetching ? "active" : "none" });
  };
}
