import type { Membership } from "../model/membership";
import type { RefusalCode } from "../refusals";

/** The actor's relation to the owner of a timesheet, entry or leave request. */
export interface Authority {
  isOwner: boolean;
  isSupervisor: boolean;
  isAdministrator: boolean;
}

type Actor = Pick<Membership, "userId" | "role" | "isAdministrator">;
type Owner = Pick<Membership, "userId" | "supervisorId">;

/** Administrator powers apply only with `asAdministrator`, which the back office sets. */
export function getAuthority(actor: Actor, owner: Owner, asAdministrator = false): Authority {
  const isOwner = actor.userId === owner.userId;
  return {
    isOwner,
    isSupervisor: !isOwner && actor.role === "supervisor" && owner.supervisorId === actor.userId,
    isAdministrator: asAdministrator && actor.isAdministrator,
  };
}

export function hasAuthority({ isOwner, isSupervisor, isAdministrator }: Authority): boolean {
  return isOwner || isSupervisor || isAdministrator;
}

/** Whether the actor relies on administrator powers alone, and so must give a reason. */
export function isAdministratorOverride({
  isOwner,
  isSupervisor,
  isAdministrator,
}: Authority): boolean {
  return isAdministrator && !isOwner && !isSupervisor;
}

/** Why the actor may not approve, reject or reopen, or null if they may. */
export function getDecisionRefusal(authority: Authority): RefusalCode | null {
  if (authority.isOwner) return "own-item";
  return hasAuthority(authority) ? null : "not-my-team";
}

/** Whether `member` may have a team. */
export function isActiveSupervisor(member: Pick<Membership, "active" | "role">): boolean {
  return member.active && member.role === "supervisor";
}

/** Returns the owner's active supervisor or, without one, the other active administrators. */
export function listApprovers<T extends Actor & Pick<Membership, "active">>(
  owner: Owner,
  members: readonly T[],
): T[] {
  const otherMembers = members.filter(({ active, userId }) => active && userId !== owner.userId);
  const supervisor = otherMembers.find((member) => getAuthority(member, owner).isSupervisor);
  return supervisor ? [supervisor] : otherMembers.filter((member) => member.isAdministrator);
}
