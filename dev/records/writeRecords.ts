import {
  splitIntoChunks,
  type CollectionName,
  type CollectionRecords,
  type Company,
  type User,
} from "@hourtide/domain";
import { Timestamp, type DocumentData, type Firestore } from "firebase-admin/firestore";
import type { AdminConnection } from "../stack/connectAdminToEmulators";
import type { TimesheetWithEvents } from "./advanceTimesheet";

const WRITE_BATCH_SIZE = 500;
const AUTH_CONCURRENCY = 25;

export interface UserWithPassword extends User {
  password: string;
}

interface DocumentWrite {
  path: string;
  data: DocumentData;
}

/** The inverse of the domain's `parseDocument`. */
export function toDocumentData<Stamp>(
  { id, ...data }: DocumentData,
  toTimestamp: (milliseconds: number) => Stamp,
): DocumentData {
  for (const fieldName of ["changedAt", "createdAt"]) {
    if (fieldName in data) data[fieldName] = toTimestamp(data[fieldName]);
  }
  return data;
}

async function writeDocuments(firestore: Firestore, writes: DocumentWrite[]): Promise<void> {
  for (const chunk of splitIntoChunks(writes, WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const { path, data } of chunk) {
      batch.set(firestore.doc(path), toDocumentData(data, Timestamp.fromMillis));
    }
    await batch.commit();
  }
}

export function writeCompany(firestore: Firestore, company: Company): Promise<void> {
  return writeDocuments(firestore, [{ path: `companies/${company.id}`, data: company }]);
}

/** Stores each record with its own `changedAt`, so a caller can make data look old to sync. */
export function writeRecords<Name extends CollectionName>(
  firestore: Firestore,
  companyId: string,
  collectionName: Name,
  records: readonly CollectionRecords[Name][],
): Promise<void> {
  const collectionPath = `companies/${companyId}/${collectionName}`;
  return writeDocuments(
    firestore,
    records.map((record) => ({ path: `${collectionPath}/${record.id}`, data: record })),
  );
}

export function writeTimesheets(
  firestore: Firestore,
  companyId: string,
  timesheets: readonly TimesheetWithEvents[],
): Promise<void> {
  const writes = timesheets.flatMap(({ timesheet, events }) => {
    const path = `companies/${companyId}/timesheets/${timesheet.id}`;
    const eventWrites = events.map((data) => ({ path: `${path}/events/${data.revision}`, data }));
    return [{ path, data: timesheet }, ...eventWrites];
  });
  return writeDocuments(firestore, writes);
}

/** Creates each user's Auth record and `users/{uid}` document. */
export async function createUsers(
  { auth, firestore }: AdminConnection,
  users: readonly UserWithPassword[],
): Promise<void> {
  for (const chunk of splitIntoChunks(users, AUTH_CONCURRENCY)) {
    await Promise.all(
      chunk.map(({ id, email, password }) => auth.createUser({ uid: id, email, password })),
    );
  }
  await writeDocuments(
    firestore,
    users.map(({ id, email, displayName }) => ({
      path: `users/${id}`,
      data: { email, displayName },
    })),
  );
}
