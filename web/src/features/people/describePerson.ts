import { ROLE_LABELS, type Membership } from "@hourtide/domain";
import type { Tone } from "@hourtide/tokens";

export function needsInvitation({ active, invitedAt }: Membership): boolean {
  return active && invitedAt === null;
}

export function describeStatus(person: Membership): { label: string; tone: Tone } {
  if (!person.active) return { label: "Deactivated", tone: "neutral" };
  if (needsInvitation(person)) return { label: "Not invited", tone: "warning" };
  return { label: "Active", tone: "success" };
}

export function describeRole({ role, isAdministrator }: Membership): string {
  return isAdministrator ? `${ROLE_LABELS[role]}, administrator` : ROLE_LABELS[role];
}

export function findSupervisor(
  { supervisorId }: Membership,
  membersById: ReadonlyMap<string, Membership>,
): Membership | undefined {
  return supervisorId ? membersById.get(supervisorId) : undefined;
}

export function describeSupervisor(
  person: Membership,
  membersById: ReadonlyMap<string, Membership>,
): string {
  const supervisor = findSupervisor(person, membersById);
  if (!supervisor) return "None";
  return supervisor.active ? supervisor.displayName : `${supervisor.displayName} (deactivated)`;
}
