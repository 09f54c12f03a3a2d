import { randomUUID } from "node:crypto";
import { userSchema, type User } from "@hourtide/domain";
import { getFirestore, type DocumentReference, type Transaction } from "firebase-admin/firestore";
import { parseSnapshot } from "../platform/companyStore";

export function getUserReference(userId: string): DocumentReference {
  return getFirestore().collection("users").doc(userId);
}

export async function findUser(userId: string): Promise<User | undefined> {
  const snapshot = await getUserReference(userId).get();
  return snapshot.exists ? parseSnapshot(userSchema, snapshot) : undefined;
}

/** Searches `users` only. An Auth record's address proves nothing, because anyone can set it. */
export async function findUserByEmail(
  email: string,
  transaction?: Transaction,
): Promise<User | undefined> {
  const query = getFirestore().collection("users").where("email", "==", email).limit(1);
  const [snapshot] = (await (transaction ? transaction.get(query) : query.get())).docs;
  return snapshot && parseSnapshot(userSchema, snapshot);
}

/** The user gets an Auth record when they first set a password. */
export function createUser(transaction: Transaction, email: string, displayName: string): User {
  const id = randomUUID();
  transaction.create(getUserReference(id), { email, displayName });
  return { id, email, displayName };
}
