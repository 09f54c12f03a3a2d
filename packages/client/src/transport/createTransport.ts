import {
  getAccessRefusal,
  getTimesheetId,
  RefusalError,
  type CollectionName,
} from "@hourtide/domain";
import type { EntryWrite, Transport, WriteResult } from "@hourtide/sync";
import { doc, serverTimestamp, type DocumentData } from "firebase/firestore";
import type { Client } from "../client";
import { fetchRecord, getCollection } from "../reads/documents";
import { runRequest } from "../runRequest";
import { createDocumentWriter } from "./documentWriter";
import { watchChanges } from "./watchChanges";

/** Create one for each sign-in. It refuses requests unless `userId` is the signed-in user. */
export function createTransport(client: Client, userId: string): Transport {
  const writeDocument = createDocumentWriter();

  function runAsUser<T>(request: () => Promise<T>): Promise<T> {
    const state = client.session.store.getState();
    return state.status === "signed-in" && state.userId === userId
      ? runRequest(request)
      : Promise.reject(new RefusalError("session-expired"));
  }

  function writeRecord(
    companyId: string,
    collectionName: CollectionName,
    { id, ...fields }: DocumentData & { id: string },
    lookupPaths: readonly string[] = [],
  ): Promise<WriteResult> {
    return runAsUser(() =>
      writeDocument({
        reference: doc(getCollection(client, companyId, collectionName), id),
        fields,
        lookupKeys: [`memberships/${userId}`, ...lookupPaths].map((path) => `${companyId}/${path}`),
      }),
    );
  }

  function writeEntry(
    companyId: string,
    { entry, periodId, storedPeriodId }: EntryWrite,
  ): Promise<WriteResult> {
    const record = {
      ...entry,
      periodId,
      enteredBy: userId,
      enteredByName: null,
      ...(storedPeriodId === null && { createdAt: serverTimestamp() }),
    };
    return writeRecord(companyId, "timeEntries", record, [
      `projects/${entry.projectId}`,
      `periods/${periodId}`,
      `timesheets/${getTimesheetId(userId, periodId)}`,
      `timesheets/${getTimesheetId(userId, storedPeriodId ?? periodId)}`,
    ]);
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
    writeEntry,
    writeHoliday: (companyId, holiday) => writeRecord(companyId, "personalHolidays", holiday),
    writeReadMark: (companyId, id) => writeRecord(companyId, "notifications", { id, read: true }),
    saveMemberEntry: (companyId, entry) =>
      runAsUser(async () => {
        await client.callOperation("saveMemberEntry", { companyId, entry });
      }),
    reconnect: client.database.reconnect,
  };
}
