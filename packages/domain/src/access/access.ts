import type { Membership } from "../model/membership";
import type { RefusalCode } from "../refusals";

export interface SessionClaims {
  /** When the user proved their identity, in seconds. */
  authTime: number;
  /** The ID token's `twoStep` custom claim. */
  twoStep: boolean;
}

/**
 * Reads an ID token's claims. A custom token can start new sessions for an hour, each with a new
 * `auth_time`, so a two-step session counts from `codeTime`, when its code was accepted.
 */
export function toSessionClaims(token: Record<string, unknown>): SessionClaims {
  return { authTime: Number(token.codeTime ?? token.auth_time), twoStep: token.twoStep === true };
}

export type AccessRefusal = Extract<
  RefusalCode,
  "membership-ended" | "session-expired" | "two-step-required"
>;

/** Why this session may not use the company, or null if it may. `firestore.rules` mirrors this. */
export function getAccessRefusal(
  membership: Pick<Membership, "active" | "minAuthTime" | "requireTwoStep"> | undefined,
  claims: SessionClaims,
): AccessRefusal | null {
  if (!membership?.active) return "membership-ended";
  if (claims.authTime < membership.minAuthTime) return "session-expired";
  if (membership.requireTwoStep && !claims.twoStep) return "two-step-required";
  return null;
}
