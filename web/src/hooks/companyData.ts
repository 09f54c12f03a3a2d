import {
  fetchCompany,
  refreshCollection,
  type CollectionSnapshot,
  type OfficeClient,
  type SmallCollectionName,
} from "@hourtide/client/office";
import {
  getDateInZone,
  indexById,
  type CollectionRecords,
  type Company,
  type IsoDate,
} from "@hourtide/domain";
import {
  queryOptions,
  usePrefetchQuery,
  useQueries,
  useQuery,
  useQueryClient,
  useSuspenseQueries,
  useSuspenseQuery,
  type UseQueryResult,
  type UseSuspenseQueryOptions,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useClient } from "./useClient";
import { useMembership } from "./useMembership";

/**
 * The second part of each query key, after the company id. "setup" is the company and its small
 * collections. "activity" is everything else, such as timesheets, leave and reports.
 */
type QueryScope = "setup" | "activity";

const SETUP_CACHE_MILLISECONDS = 60 * 60_000;

function createCompanyOptions(
  client: OfficeClient,
  companyId: string,
): UseSuspenseQueryOptions<Company> {
  return {
    queryKey: [companyId, "setup", "company"],
    queryFn: () => fetchCompany(client, companyId),
    gcTime: SETUP_CACHE_MILLISECONDS,
  };
}

function createCollectionOptions<Name extends SmallCollectionName>(
  client: OfficeClient,
  companyId: string,
  collectionName: Name,
): UseSuspenseQueryOptions<CollectionSnapshot<Name>> {
  return {
    queryKey: [companyId, "setup", collectionName],
    queryFn: ({ client: queryClient, queryKey }) =>
      refreshCollection(client, companyId, collectionName, queryClient.getQueryData(queryKey)),
    gcTime: SETUP_CACHE_MILLISECONDS,
  };
}

/** Suspends until the open company has loaded. */
export function useCompany(): Company {
  return useSuspenseQuery(createCompanyOptions(useClient(), useMembership().companyId)).data;
}

/** Returns today's date in the company's time zone. */
export function useToday(): IsoDate {
  return getDateInZone(Date.now(), useCompany().timeZone);
}

/** Suspends until the collection has loaded. Includes archived records, in no particular order. */
export function useRecords<Name extends SmallCollectionName>(
  collectionName: Name,
): readonly CollectionRecords[Name][] {
  const { companyId } = useMembership();
  return useSuspenseQuery(createCollectionOptions(useClient(), companyId, collectionName)).data
    .records;
}

export function useRecordsById<Name extends SmallCollectionName>(
  collectionName: Name,
): ReadonlyMap<string, CollectionRecords[Name]> {
  const records = useRecords(collectionName);
  return useMemo(() => indexById(records), [records]);
}

/** Loads the company and `collectionNames` in parallel. Suspending hooks alone load one by one. */
export function usePreload(...collectionNames: SmallCollectionName[]): void {
  const client = useClient();
  const { companyId } = useMembership();
  usePrefetchQuery(createCompanyOptions(client, companyId));
  useSuspenseQueries({
    queries: collectionNames.map((name) => createCollectionOptions(client, companyId, name)),
  });
}

/** Neither suspends nor starts a read. */
export function useAreCollectionsLoaded(collectionNames: readonly SmallCollectionName[]): boolean {
  const client = useClient();
  const { companyId } = useMembership();
  return useQueries({
    queries: collectionNames.map((name) => ({
      ...createCollectionOptions(client, companyId, name),
      enabled: false,
    })),
    combine: (results) => results.every(({ data }) => data !== undefined),
  });
}

/** Returns a function that begins to read a collection, unless its cached copy is fresh. */
export function useCollectionPrefetch(): (collectionName: SmallCollectionName) => void {
  const client = useClient();
  const queryClient = useQueryClient();
  const { companyId } = useMembership();
  return (collectionName) =>
    void queryClient.prefetchQuery(createCollectionOptions(client, companyId, collectionName));
}

/**
 * Reads a company and its periods before the user is known to be a member, so the reads may be
 * denied. A failed read leaves the cache, and the page that needs it repeats it.
 */
export function useSpeculativePreload(companyId: string | null): void {
  const client = useClient();
  const queryClient = useQueryClient();
  useEffect(() => {
    function preloadQuery<Data>(options: UseSuspenseQueryOptions<Data>): void {
      queryClient
        .fetchQuery(options)
        .catch(() => queryClient.removeQueries({ queryKey: options.queryKey }));
    }
    if (companyId === null) return;
    preloadQuery(createCompanyOptions(client, companyId));
    preloadQuery(createCollectionOptions(client, companyId, "periods"));
  }, [client, queryClient, companyId]);
}

/**
 * A query of the open company's activity. It does not suspend. Staff change this data from their
 * phones, so by default each visit to a page reads it again.
 */
export function useActivityQuery<Data>(
  key: readonly unknown[],
  fetchData: (client: OfficeClient, companyId: string, signal: AbortSignal) => Promise<Data>,
  { isEnabled = true, staleTime = 0 } = {},
): UseQueryResult<Data> {
  const client = useClient();
  const { companyId } = useMembership();
  const queryClient = useQueryClient();
  const options = queryOptions({
    queryKey: [companyId, "activity", ...key],
    queryFn: ({ signal }) => fetchData(client, companyId, signal),
    staleTime,
  });
  // As `usePrefetchQuery`, which cannot be disabled. `useQuery` alone waits for the page's commit.
  if (isEnabled && !queryClient.getQueryState(options.queryKey))
    void queryClient.prefetchQuery(options);
  return useQuery({ ...options, enabled: isEnabled });
}

/** Returns a function that resolves once the queries on screen have been read again. */
export function useRefresh(): (scope?: QueryScope) => Promise<void> {
  const queryClient = useQueryClient();
  const { companyId } = useMembership();
  return (scope) =>
    queryClient.invalidateQueries({ queryKey: scope ? [companyId, scope] : [companyId] });
}
