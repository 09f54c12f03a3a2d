import { auditEventSchema, type AuditCategory, type AuditEvent } from "@hourtide/domain";
import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryDocumentSnapshot,
} from "firebase/firestore";
import type { Client } from "../client";
import { runRequest } from "../runRequest";
import { getCollection, parseDocuments } from "./documents";

/** A page holds the events before this document or instant. */
export type AuditCursor = QueryDocumentSnapshot | number;

interface AuditPageRequest {
  category: AuditCategory | null;
  cursor: AuditCursor | null;
  pageSize: number;
}

export interface AuditPage {
  events: AuditEvent[];
  /** Null on the last page. */
  nextCursor: AuditCursor | null;
}

/** Newest first. A null `category` reads every category, and a null `cursor` the first page. */
export function fetchAuditPage(
  client: Client,
  companyId: string,
  { category, cursor, pageSize }: AuditPageRequest,
): Promise<AuditPage> {
  const events = category
    ? query(
        getCollection(client, companyId, "auditEvents"),
        where("category", "==", category),
        orderBy("at", "desc"),
      )
    : query(getCollection(client, companyId, "auditEvents"), orderBy("at", "desc"));
  // One extra document shows whether another page follows.
  const page = query(events, ...(cursor === null ? [] : [startAfter(cursor)]), limit(pageSize + 1));
  return runRequest(async () => {
    const { docs } = await getDocsFromServer(page);
    return {
      events: parseDocuments(auditEventSchema, docs.slice(0, pageSize)),
      nextCursor: docs.length > pageSize ? (docs[pageSize - 1] ?? null) : null,
    };
  });
}
