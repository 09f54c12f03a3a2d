import { parseDocument, RefusalError } from "@hourtide/domain";
import {
  getDoc,
  getDocs,
  type DocumentReference,
  type FirestoreError,
  type Query,
} from "firebase/firestore/lite";
import type { z } from "zod";
import { BULK_TIMEOUT_MILLISECONDS, runRequest } from "../runRequest";

/** Firestore Lite reports a failed fetch as "unknown". */
function rethrowLiteError(error: FirestoreError): never {
  throw error.code === "unknown" ? new RefusalError("no-connection") : error;
}

export function fetchLiteQuery<T>(schema: z.ZodType<T>, source: Query): Promise<T[]> {
  return runRequest(async () => {
    const { docs } = await getDocs(source).catch(rethrowLiteError);
    return docs.map((document) => parseDocument(schema, document.id, document.data()));
  }, BULK_TIMEOUT_MILLISECONDS);
}

/** Rejects with "not-found" if the server has no such document. */
export function fetchLiteDocument<T>(
  schema: z.ZodType<T>,
  reference: DocumentReference,
): Promise<T> {
  return runRequest(async () => {
    const snapshot = await getDoc(reference).catch(rethrowLiteError);
    if (!snapshot.exists()) throw new RefusalError("not-found");
    return parseDocument(schema, snapshot.id, snapshot.data());
  });
}
