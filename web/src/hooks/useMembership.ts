import type { Membership } from "@hourtide/domain";
import { createContext, use } from "react";

export const MembershipContext = createContext<Membership | null>(null);

/** Returns the signed-in administrator's membership of the open company. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error("useMembership must be called below MembershipContext.");
  return membership;
}
