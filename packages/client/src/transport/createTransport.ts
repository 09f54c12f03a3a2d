import { getAccessRefusal, RefusalError, type CollectionName } from "@hourtide/domain";
import type { Transport, WriteResult } from "@hourtide/sync";
import { doc, serverTimestamp, setDoc, type DocumentData } from "firebase/firestore";
import type { Client } from "../client";
import { fetchRecord, getCollection } from "../reads/documents";
import { isPermissionDenied, runRequest } from "../runRequest";
import { watchChanges } from "./watchChanges";

/** Create one for each sign-in. It refuses requests unless `userId` is the signed-in user. */
export function createTransport(client: Client, userId: string): Transport {
  // The SDK keeps a write after our timeout. A retry awaits that write instead of adding a copy.
  const pendingWrites = new Map<string, Promise<WriteResult>>();

  function runAsUser<T>(request: () => Promise<T>): Promise<T> {
    const state = client.session.store.getState();
    return state.status === "signed-in" && state.userId === userId
      ? runRequest(request)
      : Promise.reject(new RefusalError("session-expired"));
  }

  function writeDocument(
    companyId: string,
    collectionName: CollectionName,
    { id, ...fields }: DocumentData & { id: string },
  ): Promise<WriteResult> {
    const writeKey = JSON.stringify([companyId, collectionName, id, fields]);

    async function sendWrite(): Promise<WriteResult> {
      const reference = doc(getCollection(client, companyId, collectionName), id);
      try {
        // Merging leaves an entry's `createdAt` as the server set it.
        await setDoc(reference, { ...fields, changedAt: serverTimestamp() }, { merge: true });
        return "accepted";
      } catch (error) {
        if (isPermissionDenied(error)) return "denied";
        throw error;
      }
    }

    return runAsUser(() => {
      const write =
        pendingWrites.get(writeKey) ?? sendWrite().finally(() => pendingWrites.delete(writeKey));
      pendingWrites.set(writeKey, write);
      return write;
    });
  }

  return {
    watchChanges: (query, onRecords, onError) =>
      watchChanges(client, userId, query, onRecords, onError),
    fetchRecord: (companyId, collectionName, id) =>
      runAsUser(() => fetchRecord(client, companyId, collectionName, id)),
    fetchAccessRefusal: (companyId) =>
      runAsUser(async () => {
        const membership = await fetchRecord(client, companyId, "memberships", userId);
        return getAccessRefusal(membership ?? undefined, await client.session.getClaims());
      }),
    fetchServerTime: (companyId) =>
      runAsUser(async () => (await client.callOperation("getServerTime", { companyId })).now),
    writeEntry: (companyId, { entry, periodId, isCreate }) =>
      writeDocument(companyId, "timeEntries", {
        ...entry,
        periodId,
        enteredBy: userId,
        enteredByName: null,
        ...(isCreate && { createdAt: serverTimestamp() }),
      }),
    writeHoliday: (companyId, holiday) => writeDocument(companyId, "personalHolidays", holiday),
    writeReadMark: (companyId, id) => writeDocument(companyId, "notifications", { id, read: true }),
    saveMemberEntry: (companyId, entry) =>
      runAsUser(async () => {
        await client.callOperation("saveMemberEntry", { companyId, entry });
      }),
    reconnect: client.database.reconnect,
  };
}
