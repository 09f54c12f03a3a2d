import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setLogLevel,
  Timestamp,
  writeBatch,
} from "firebase/firestore/lite";
import { randomUUID } from "node:crypto";
import { inject } from "vitest";
import { LOOPBACK_HOST } from "../../dev/addresses";
import { toDocumentData } from "../../dev/records/writeRecords";
import { readRules } from "../../dev/stack/readRules";
import { ports } from "../support/environment";

/** The emulator lets requests with this token bypass the rules. */
const ADMIN_TOKEN = "owner";

/** `npm run test:weaken-rules` provides each weakened version in turn. */
export const rules = inject("rules") ?? (await readRules());

/** Each test file has its own module instance, and so its own project. */
export const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;

// The SDK logs every denied request.
setLogLevel("silent");

/** Loads the rules into this file's project, which also resets the emulator's coverage report. */
export async function loadRules() {
  const firestore = { host: LOOPBACK_HOST, port: ports.firestore, rules };
  await initializeTestEnvironment({ projectId, firestore });
}

/**
 * Returns a client with the claims in `token`, or a signed-out one without it. The Lite SDK sends
 * each call as one request, with no cache or write stream between a test and the rules.
 */
export function connectWithToken(token?: object | string) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, { mockUserToken: token });
  return firestore;
}

const adminFirestore = connectWithToken(ADMIN_TOKEN);

export async function seedDocuments(recordsByPath: Record<string, object>) {
  const batch = writeBatch(adminFirestore);
  for (const [path, record] of Object.entries(recordsByPath)) {
    batch.set(doc(adminFirestore, path), toDocumentData(record, Timestamp.fromMillis));
  }
  await batch.commit();
}

/** Returns what a client sends to store `record`: no id, and server timestamps. */
export function toClientData(record: object) {
  return toDocumentData(record, serverTimestamp);
}

export function omitField(data: object, fieldName: string) {
  return Object.fromEntries(Object.entries(data).filter(([key]) => key !== fieldName));
}

export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === "permission-denied") return false;
    throw error;
  }
}
