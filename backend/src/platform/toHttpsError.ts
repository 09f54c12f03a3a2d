import type { RefusalCode, RefusalError } from "@hourtide/domain";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";

const STATUS_BY_CODE: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  "invalid-request": "invalid-argument",
  "session-expired": "unauthenticated",
  "two-step-required": "unauthenticated",
  "membership-ended": "permission-denied",
  "administrator-required": "permission-denied",
  "not-my-team": "permission-denied",
  "rate-limited": "resource-exhausted",
};

export function toHttpsError({ code, message }: RefusalError): HttpsError {
  return new HttpsError(STATUS_BY_CODE[code] ?? "failed-precondition", message, { code, message });
}
