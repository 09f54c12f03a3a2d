import { fetchAuditPage, type AuditCursor, type AuditPage } from "@hourtide/client";
import type { AuditCategory, AuditEvent } from "@hourtide/domain";
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useClient } from "../../hooks/useClient";
import { useMembership } from "../../hooks/useMembership";

function listEvents({ pages }: InfiniteData<AuditPage>): AuditEvent[] {
  return pages.flatMap(({ events }) => events);
}

/** Reads the newest events first, a page at a time. A null `category` reads every category. */
export function useAuditEvents(
  category: AuditCategory | null,
): UseInfiniteQueryResult<AuditEvent[]> {
  const client = useClient();
  const { companyId } = useMembership();
  return useInfiniteQuery<AuditPage, Error, AuditEvent[], QueryKey, AuditCursor | null>({
    queryKey: [companyId, "activity", "auditEvents", category],
    queryFn: ({ pageParam }) => fetchAuditPage(client, companyId, { category, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listEvents,
    placeholderData: keepPreviousData,
    // A later visit starts from the first page instead of reading every loaded page again.
    gcTime: 0,
  });
}
