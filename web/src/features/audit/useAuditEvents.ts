import { fetchAuditPage, type AuditCursor, type AuditPage } from "@hourtide/client";
import {
  addDays,
  getInstantInZone,
  type AuditCategory,
  type AuditEvent,
  type IsoDate,
} from "@hourtide/domain";
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useCompany } from "../../hooks/companyData";
import { useClient } from "../../hooks/useClient";
import { useSearch } from "../../ui/useSearch";

const PAGE_SIZE = 50;
const SEARCH_PAGE_SIZE = 500;

interface AuditFilter {
  /** Null for every category. */
  category: AuditCategory | null;
  /** The last date to list, in the company's time zone. Null starts from the newest event. */
  endDate: IsoDate | null;
  searchText: string;
}

interface AuditEvents {
  /** Its data is every event read so far, newest first. */
  query: UseInfiniteQueryResult<AuditEvent[]>;
  matchingEvents: AuditEvent[];
  /** The search is still reading older events. */
  isSearching: boolean;
}

function listEvents({ pages }: InfiniteData<AuditPage>): AuditEvent[] {
  return pages.flatMap(({ events }) => events);
}

function getEventText({ summary, actorName, reason, changes }: AuditEvent): string {
  return [summary, actorName, reason, ...changes.flatMap(Object.values)].join(" ");
}

/**
 * Firestore has no text search, so a search reads older pages until it has `PAGE_SIZE` matches or
 * the log ends. Changing `searchText` reuses the pages already read.
 */
export function useAuditEvents({ category, endDate, searchText }: AuditFilter): AuditEvents {
  const client = useClient();
  const { id: companyId, timeZone } = useCompany();
  const hasSearchText = searchText.trim() !== "";
  const pageSize = hasSearchText ? SEARCH_PAGE_SIZE : PAGE_SIZE;
  const query = useInfiniteQuery<AuditPage, Error, AuditEvent[], QueryKey, AuditCursor | null>({
    queryKey: [companyId, "activity", "auditEvents", category, endDate],
    queryFn: ({ pageParam: cursor }) =>
      fetchAuditPage(client, companyId, { category, cursor, pageSize }),
    initialPageParam: endDate ? getInstantInZone(addDays(endDate, 1), "00:00", timeZone) : null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listEvents,
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: !hasSearchText,
    // A later visit starts from the first page instead of reading every loaded page again.
    gcTime: 0,
  });
  const { data: events, hasNextPage, isError, isFetching, fetchNextPage } = query;
  const matchingEvents = useSearch(events ?? [], getEventText, searchText);
  const isSearching = hasSearchText && hasNextPage && !isError && matchingEvents.length < PAGE_SIZE;

  useEffect(() => {
    if (isSearching && !isFetching) void fetchNextPage();
  }, [isSearching, isFetching, fetchNextPage, events]);

  return { query, matchingEvents, isSearching };
}
