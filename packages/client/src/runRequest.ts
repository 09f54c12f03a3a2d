import { refusalDetailsSchema, RefusalError, type RefusalCode } from "@hourtide/domain";
import { z } from "zod";

const REQUEST_TIMEOUT_MILLISECONDS = 20_000;
/** For requests whose work grows with the size of the company. */
export const BULK_TIMEOUT_MILLISECONDS = 120_000;

const REFUSALS_BY_FIREBASE_CODE: Record<string, RefusalCode> = {
  "auth/network-request-failed": "no-connection",
  "auth/invalid-credential": "wrong-credentials",
  "auth/invalid-email": "wrong-credentials",
  "auth/user-disabled": "wrong-credentials",
  "auth/user-not-found": "wrong-credentials",
  "auth/wrong-password": "wrong-credentials",
  "auth/too-many-requests": "rate-limited",
  "auth/invalid-user-token": "session-expired",
  "auth/user-token-expired": "session-expired",
  // The SDK reports a failed fetch as "internal". The server's own errors carry `details`.
  "functions/internal": "no-connection",
  "functions/deadline-exceeded": "no-connection",
  "functions/unavailable": "no-connection",
  "functions/resource-exhausted": "rate-limited",
  "functions/unauthenticated": "session-expired",
  // Firestore's codes have no prefix.
  "deadline-exceeded": "no-connection",
  unavailable: "no-connection",
  unauthenticated: "session-expired",
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: refusalDetailsSchema.optional().catch(undefined),
});

export function isPermissionDenied(error: unknown): boolean {
  return firebaseErrorSchema.safeParse(error).data?.code === "permission-denied";
}

export function toRefusalError(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;
  if (isPermissionDenied(error)) {
    return new RefusalError("not-found", "That is no longer available to you.");
  }
  const { code = "", details } = firebaseErrorSchema.safeParse(error).data ?? {};
  if (details) return new RefusalError(details.code, details.message);
  const refusal = new RefusalError(REFUSALS_BY_FIREBASE_CODE[code] ?? "unexpected");
  refusal.cause = error;
  return refusal;
}

/** Rejects with a RefusalError on any failure, and with "no-connection" after the timeout. */
export async function runRequest<T>(
  request: () => Promise<T>,
  timeoutMilliseconds = REQUEST_TIMEOUT_MILLISECONDS,
): Promise<T> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timeoutId = setTimeout(() => reject(new RefusalError("no-connection")), timeoutMilliseconds);
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw toRefusalError(error);
  } finally {
    clearTimeout(timeoutId);
  }
}
