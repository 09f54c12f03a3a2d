import {
  collectionSchemas,
  parseDocument,
  type CollectionName,
  type CollectionRecords,
} from "@hourtide/domain";
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  waitForPendingWrites,
  type CollectionReference,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
} from "firebase/firestore";
import type { z } from "zod";
import type { Client } from "../client";
import { runRequest } from "../runRequest";

export function getCompanyReference(client: Client, companyId: string): DocumentReference {
  return doc(client.database.getFirestore(), "companies", companyId);
}

export function getCollection(
  client: Client,
  companyId: string,
  collectionName: CollectionName,
): CollectionReference {
  return collection(getCompanyReference(client, companyId), collectionName);
}

export function parseDocuments<T>(schema: z.ZodType<T>, documents: QueryDocumentSnapshot[]): T[] {
  return documents.map((document) => parseDocument(schema, document.id, document.data()));
}

/** Rejects with "no-connection" where `getDocs` would succeed with an empty cache result. */
export function fetchQuery<T>(
  schema: z.ZodType<T>,
  source: Query,
  timeoutMilliseconds?: number,
): Promise<T[]> {
  return runRequest(
    async () => parseDocuments(schema, (await getDocsFromServer(source)).docs),
    timeoutMilliseconds,
  );
}

/** Returns null if the server has no such document. */
function fetchDocument<T>(schema: z.ZodType<T>, reference: DocumentReference): Promise<T | null> {
  return runRequest(async () => {
    let snapshot = await getDocFromServer(reference);
    // The SDK overlays unacknowledged writes even on a server read.
    while (snapshot.metadata.hasPendingWrites) {
      await waitForPendingWrites(reference.firestore);
      snapshot = await getDocFromServer(reference);
    }
    return snapshot.exists() ? parseDocument(schema, snapshot.id, snapshot.data()) : null;
  });
}

export function fetchRecord<Name extends CollectionName>(
  client: Client,
  companyId: string,
  collectionName: Name,
  id: string,
): Promise<CollectionRecords[Name] | null> {
  return fetchDocument(
    collectionSchemas[collectionName],
    doc(getCollection(client, companyId, collectionName), id),
  );
}

/** Delivers added and modified documents, and only once the server has confirmed them. */
export function watchQuery<T>(
  schema: z.ZodType<T>,
  source: Query,
  onRecords: (records: T[]) => void,
  onError: (error: unknown) => void,
): () => void {
  const changedDocuments = new Map<string, QueryDocumentSnapshot>();
  let hasDelivered = false;
  const unsubscribe = onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const change of snapshot.docChanges({ includeMetadataChanges: true })) {
        if (change.type !== "removed" && !change.doc.metadata.hasPendingWrites) {
          changedDocuments.set(change.doc.id, change.doc);
        }
      }
      if (snapshot.metadata.fromCache || (hasDelivered && changedDocuments.size === 0)) return;
      try {
        onRecords(parseDocuments(schema, [...changedDocuments.values()]));
        changedDocuments.clear();
        hasDelivered = true;
      } catch (error) {
        unsubscribe();
        onError(error);
      }
    },
    onError,
  );
  return unsubscribe;
}
