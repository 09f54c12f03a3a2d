import { parseDocument } from "@hourtide/domain";
import {
  copySchemas,
  MAX_NOTIFICATION_COUNT,
  type ChangeQuery,
  type CopyName,
  type CopyRecords,
} from "@hourtide/sync";
import {
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type Query,
} from "firebase/firestore";
import type { Client } from "../client";
import { getCollection, getCompanyReference, watchQuery } from "../reads/documents";

function createChangeQuery(
  client: Client,
  userId: string,
  { companyId, collectionName, changedSince }: ChangeQuery<Exclude<CopyName, "company">>,
): Query {
  const since = Timestamp.fromMillis(changedSince);
  switch (collectionName) {
    case "timeEntries":
    case "timesheets":
    case "leaveRequests":
    case "personalHolidays":
      return query(
        getCollection(client, companyId, collectionName),
        where("userId", "==", userId),
        where("changedAt", ">=", since),
      );
    case "notifications":
      return query(
        getCollection(client, companyId, "notifications"),
        where("userId", "==", userId),
        where("changedAt", ">=", since),
        orderBy("changedAt", "desc"),
        // Covers a full inbox of new notifications plus a full inbox of read marks.
        limit(2 * MAX_NOTIFICATION_COUNT),
      );
    default:
      return query(
        getCollection(client, companyId, collectionName),
        where("changedAt", ">=", since),
      );
  }
}

export function watchChanges<Name extends CopyName>(
  client: Client,
  userId: string,
  changeQuery: ChangeQuery<Name>,
  onRecords: (records: CopyRecords[Name][]) => void,
  onError: (error: unknown) => void,
): () => void {
  const schema = copySchemas[changeQuery.collectionName];
  const collectionName: CopyName = changeQuery.collectionName;
  if (collectionName !== "company") {
    const source = createChangeQuery(client, userId, { ...changeQuery, collectionName });
    return watchQuery(schema, source, onRecords, onError);
  }
  return onSnapshot(
    getCompanyReference(client, changeQuery.companyId),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache || !snapshot.exists()) return;
      try {
        onRecords([parseDocument(schema, snapshot.id, snapshot.data())]);
      } catch (error) {
        onError(error);
      }
    },
    onError,
  );
}
