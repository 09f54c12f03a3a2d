import { collectionSchemas, type CollectionRecords } from "@hourtide/domain";
import { query, Timestamp, where } from "firebase/firestore";
import type { Client } from "../client";
import { BULK_TIMEOUT_MILLISECONDS } from "../runRequest";
import { fetchCollection, type SmallCollectionName } from "./companyReads";
import { fetchQuery, getCollection } from "./documents";

/** A write can commit after another that has a later stamp, so each refresh overlaps the last. */
const OVERLAP_MILLISECONDS = 5 * 60_000;

/** Returns the whole collection, reading only the documents that are newer than `knownRecords`. */
export async function refreshCollection<Name extends SmallCollectionName>(
  client: Client,
  companyId: string,
  collectionName: Name,
  knownRecords: readonly CollectionRecords[Name][],
): Promise<CollectionRecords[Name][]> {
  if (knownRecords.length === 0) return fetchCollection(client, companyId, collectionName);
  const lastChangedAt = knownRecords.reduce((last, { changedAt }) => Math.max(last, changedAt), 0);
  const changedRecords = await fetchQuery(
    collectionSchemas[collectionName],
    query(
      getCollection(client, companyId, collectionName),
      where("changedAt", ">=", Timestamp.fromMillis(lastChangedAt - OVERLAP_MILLISECONDS)),
    ),
    BULK_TIMEOUT_MILLISECONDS,
  );
  const records = [...knownRecords, ...changedRecords];
  return [...new Map(records.map((record) => [record.id, record])).values()];
}
