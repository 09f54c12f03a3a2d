import type { Membership } from "../model/membership";
import type { RefusalCode } from "../refusals";

export interface SessionClaims {
  /** The ID token's `auth_time`, in seconds. */
  authTime: number;
  /** The ID token's `twoStep` custom claim. */
  twoStep: boolean;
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
