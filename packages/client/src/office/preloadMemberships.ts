import { membershipSchema } from "@hourtide/domain";
import type { User } from "firebase/auth";
import { collectionGroup, query, where, type Firestore } from "firebase/firestore/lite";
import { getSignInRefusal, toAccess, type Access } from "../session/memberships";
import type { Session } from "../session/session";
import { fetchLiteQuery } from "./liteDocuments";

async function fetchLiteAccess(liteFirestore: Firestore, user: User): Promise<Access> {
  const source = query(
    collectionGroup(liteFirestore, "memberships"),
    where("userId", "==", user.uid),
  );
  return toAccess(user, await fetchLiteQuery(membershipSchema, source));
}

/**
 * Supplies the memberships that `session` is waiting for in one round trip, where its listener
 * needs two to open a stream. A failed read and a refusal are both left to that listener.
 */
export async function preloadMemberships(
  session: Session,
  liteFirestore: Firestore,
  user: User | null,
): Promise<void> {
  const state = session.store.getState();
  if (state.status !== "signed-in" || state.memberships || state.userId !== user?.uid) return;
  const access = await fetchLiteAccess(liteFirestore, user).catch(() => null);
  const isSuperseded = session.store.getState() !== state;
  if (!access || isSuperseded || getSignInRefusal(access)) return;
  session.store.setState({ memberships: access.memberships });
}
