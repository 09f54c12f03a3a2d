import { getErrorMessage, getRefusalCode, type RefusalCode } from "@hourtide/domain";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

const STATUS_BY_CODE: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  unexpected: "internal",
  "invalid-request": "invalid-argument",
  "session-expired": "unauthenticated",
  "two-step-required": "unauthenticated",
  "membership-ended": "permission-denied",
  "administrator-required": "permission-denied",
  "not-my-team": "permission-denied",
  "rate-limited": "resource-exhausted",
};

/** Every error gets `details`. Without them, a client cannot tell it from a failed connection. */
export function toHttpsError(error: unknown): HttpsError {
  const code = getRefusalCode(error);
  const message = getErrorMessage(error);
  if (code === "unexpected") logger.error("The operation failed.", error);
  return new HttpsError(STATUS_BY_CODE[code] ?? "failed-precondition", message, { code, message });
}
