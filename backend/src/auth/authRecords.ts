import { randomUUID } from "node:crypto";
import type { User } from "@hourtide/domain";
import { getAuth } from "firebase-admin/auth";

export async function hasAuthRecord(userId: string): Promise<boolean> {
  const { users } = await getAuth().getUsers([{ uid: userId }]);
  return users.length > 0;
}

/**
 * Gives `user` an Auth record with their address and `password`, and revokes their refresh tokens.
 * Call it only with proof that the user reads that mailbox: another record that holds the address
 * loses it.
 */
export async function saveAuthRecord({ id, email }: User, password: string): Promise<void> {
  const auth = getAuth();
  const { users: records } = await auth.getUsers([{ uid: id }, { email }]);
  const conflictingRecord = records.find(({ uid }) => uid !== id);
  if (conflictingRecord) {
    await auth.updateUser(conflictingRecord.uid, { email: `${randomUUID()}@released.invalid` });
  }
  const credentials = { email, password, emailVerified: true };
  if (records.some(({ uid }) => uid === id)) {
    await auth.updateUser(id, credentials);
    await auth.revokeRefreshTokens(id);
  } else {
    await auth.createUser({ uid: id, ...credentials });
  }
}
