import { MILLISECONDS_PER_MINUTE, RefusalError } from "@hourtide/domain";
import { FieldValue, getFirestore, Timestamp } from "firebase-admin/firestore";
import type { Clock } from "./dependencies";
import { hashText } from "./secrets";

export const RATE_LIMITS = {
  publicCallsPerAddress: { maxCount: 1000, windowMinutes: 15 },
  passwordChecksPerEmailAndAddress: { maxCount: 10, windowMinutes: 15 },
  codeMailsPerUser: { maxCount: 10, windowMinutes: 15 },
  resetMailsPerEmail: { maxCount: 3, windowMinutes: 15 },
  invitationsPerMember: { maxCount: 3, windowMinutes: 15 },
  invitationsPerAdministrator: { maxCount: 3000, windowMinutes: 60 },
} as const;

/**
 * Counts `cost` against the limit's current fixed window for `key`.
 * @throws RefusalError "rate-limited" once the window's count passes the limit.
 */
export async function enforceRateLimit(
  limitName: keyof typeof RATE_LIMITS,
  key: string,
  clock: Clock,
  cost = 1,
): Promise<void> {
  const { maxCount, windowMinutes } = RATE_LIMITS[limitName];
  const windowMilliseconds = windowMinutes * MILLISECONDS_PER_MINUTE;
  const windowIndex = Math.floor(clock.now() / windowMilliseconds);
  const counter = getFirestore()
    .collection("rateLimits")
    .doc(hashText(`${limitName} ${windowIndex} ${key}`));
  // Incrementing before reading needs no lock, and concurrent callers can only overcount.
  await counter.set(
    {
      count: FieldValue.increment(cost),
      expiresAt: Timestamp.fromMillis((windowIndex + 1) * windowMilliseconds),
    },
    { merge: true },
  );
  if ((await counter.get()).get("count") > maxCount) throw new RefusalError("rate-limited");
}
