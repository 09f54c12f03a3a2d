import {
  collectionSchemas,
  parseDocument,
  RefusalError,
  type CollectionRecords,
} from "@hourtide/domain";
import {
  collection,
  getDocs,
  query,
  Timestamp,
  where,
  type FirestoreError,
} from "firebase/firestore/lite";
import { BULK_TIMEOUT_MILLISECONDS, runRequest } from "../runRequest";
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
  return runRequest(async () => {
    const { docs } = await getDocs(source).catch((error: FirestoreError) => {
      // Firestore Lite reports a failed fetch as "unknown".
      throw error.code === "unknown" ? new RefusalError("no-connection") : error;
    });
    return docs.map((document) =>
      parseDocument(collectionSchemas[collectionName], document.id, document.data()),
    );
  }, BULK_TIMEOUT_MILLISECONDS);
}
