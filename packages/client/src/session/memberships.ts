import {
  compareText,
  getAccessRefusal,
  membershipSchema,
  toSessionClaims,
  type AccessRefusal,
  type Membership,
  type SessionClaims,
} from "@hourtide/domain";
import type { User } from "firebase/auth";
import { collectionGroup, onSnapshot, query, where, type Query } from "firebase/firestore";
import type { Database } from "../database";
import { fetchQuery, parseDocuments } from "../reads/documents";
import { runRequest } from "../runRequest";

const RESUBSCRIBE_DELAY_MILLISECONDS = 10_000;

export type SignInRefusal = Exclude<AccessRefusal, "membership-ended">;

export interface Access {
  claims: SessionClaims;
  /** Sorted by company name. Includes ended memberships. */
  memberships: Membership[];
}

function createMembershipQuery(database: Database, userId: string): Query {
  return query(
    collectionGroup(database.getFirestore(), "memberships"),
    where("userId", "==", userId),
  );
}

export async function readClaims(user: User): Promise<SessionClaims> {
  const { claims } = await runRequest(() => user.getIdTokenResult());
  return toSessionClaims(claims);
}

export async function toAccess(user: User, memberships: Membership[]): Promise<Access> {
  memberships.sort((first, second) => compareText(first.companyName, second.companyName));
  return { memberships, claims: await readClaims(user) };
}

/** Why the user must sign in again, or null if every active membership accepts the session. */
export function getSignInRefusal({ memberships, claims }: Access): SignInRefusal | null {
  for (const membership of memberships) {
    const refusal = getAccessRefusal(membership, claims);
    if (refusal && refusal !== "membership-ended") return refusal;
  }
  return null;
}

export async function fetchAccess(database: Database, user: User): Promise<Access> {
  return toAccess(
    user,
    await fetchQuery(membershipSchema, createMembershipQuery(database, user.uid)),
  );
}

/** Calls `onAccess` for each server-confirmed snapshot, and resubscribes after an error. */
export function watchAccess(
  database: Database,
  user: User,
  onAccess: (access: Access) => void,
): () => void {
  let isStopped = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribeToMemberships();

  function subscribeToMemberships(): () => void {
    return onSnapshot(
      createMembershipQuery(database, user.uid),
      { includeMetadataChanges: true },
      async (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        try {
          const access = await toAccess(user, parseDocuments(membershipSchema, snapshot.docs));
          if (!isStopped) onAccess(access);
        } catch {
          scheduleResubscribe();
        }
      },
      scheduleResubscribe,
    );
  }

  function scheduleResubscribe(): void {
    unsubscribe();
    clearTimeout(timeoutId);
    if (isStopped) return;
    timeoutId = setTimeout(
      () => (unsubscribe = subscribeToMemberships()),
      RESUBSCRIBE_DELAY_MILLISECONDS,
    );
  }

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
