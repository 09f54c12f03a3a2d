import {
  auditEventSchema,
  collectionSchemas,
  companySchema,
  RefusalError,
  type AuditCategory,
  type AuditEvent,
  type CollectionRecords,
  type Company,
} from "@hourtide/domain";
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
import { BULK_TIMEOUT_MILLISECONDS, runRequest } from "../runRequest";
import {
  fetchDocument,
  fetchQuery,
  getCollection,
  getCompanyReference,
  parseDocuments,
} from "./documents";

const AUDIT_PAGE_SIZE = 50;

/** The collections that are small enough to read whole. */
export type SmallCollectionName =
  "memberships" | "accounts" | "projects" | "periods" | "leaveTypes" | "companyHolidays";

export type AuditCursor = QueryDocumentSnapshot;

export interface AuditPage {
  events: AuditEvent[];
  /** Null on the last page. */
  nextCursor: AuditCursor | null;
}

export async function fetchCompany(client: Client, companyId: string): Promise<Company> {
  const company = await fetchDocument(companySchema, getCompanyReference(client, companyId));
  if (!company) throw new RefusalError("not-found");
  return company;
}

export function fetchCollection<Name extends SmallCollectionName>(
  client: Client,
  companyId: string,
  collectionName: Name,
): Promise<CollectionRecords[Name][]> {
  return fetchQuery(
    collectionSchemas[collectionName],
    getCollection(client, companyId, collectionName),
    BULK_TIMEOUT_MILLISECONDS,
  );
}

/** Newest first. A null `category` reads every category, and a null `cursor` the first page. */
export function fetchAuditPage(
  client: Client,
  companyId: string,
  { category, cursor }: { category: AuditCategory | null; cursor: AuditCursor | null },
): Promise<AuditPage> {
  const events = category
    ? query(
        getCollection(client, companyId, "auditEvents"),
        where("category", "==", category),
        orderBy("at", "desc"),
      )
    : query(getCollection(client, companyId, "auditEvents"), orderBy("at", "desc"));
  // One extra document shows whether another page follows.
  const page = query(events, ...(cursor ? [startAfter(cursor)] : []), limit(AUDIT_PAGE_SIZE + 1));
  return runRequest(async () => {
    const { docs } = await getDocsFromServer(page);
    return {
      events: parseDocuments(auditEventSchema, docs.slice(0, AUDIT_PAGE_SIZE)),
      nextCursor: docs.length > AUDIT_PAGE_SIZE ? (docs[AUDIT_PAGE_SIZE - 1] ?? null) : null,
    };
  });
}
