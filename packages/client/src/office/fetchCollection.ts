import { collectionSchemas, type CollectionRecords } from "@hourtide/domain";
import { collection, query, Timestamp, where } from "firebase/firestore/lite";
import { fetchLiteQuery } from "./liteDocuments";
import type { OfficeClient } from "./officeClient";

/** The collections that are small enough to read whole. */
export type SmallCollectionName =
  "memberships" | "accounts" | "projects" | "periods" | "leaveTypes" | "companyHolidays";

/** Reads the documents stamped at or after `minChangedAt`, which by default is all of them. */
export function fetchCollection<Name extends SmallCollectionName>(
  client: OfficeClient,
  companyId: string,
  collectionName: Name,
  minChangedAt = 0,
): Promise<CollectionRecords[Name][]> {
  const source = query(
    collection(client.liteFirestore, "companies", companyId, collectionName),
    where("changedAt", ">=", Timestamp.fromMillis(minChangedAt)),
  );
  return fetchLiteQuery(collectionSchemas[collectionName], source);
}
