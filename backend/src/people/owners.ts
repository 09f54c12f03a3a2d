import {
  getAuthority,
  hasAuthority,
  listApprovers,
  RefusalError,
  type Authority,
  type Membership,
} from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";

/**
 * Checks that `actor` may act on the records of `owner`. An unknown person gets the same refusal
 * as one outside the actor's team.
 */
export function authorizeOwner(
  actor: Membership,
  owner: Membership | undefined,
  asAdministrator: boolean,
): { owner: Membership; authority: Authority } {
  if (!owner) throw new RefusalError("not-my-team");
  const authority = getAuthority(actor, owner, asAdministrator);
  if (!hasAuthority(authority)) throw new RefusalError("not-my-team");
  return { owner, authority };
}

export async function loadAdministrators(reader: CompanyReader): Promise<Membership[]> {
  const administrators = await reader.list("memberships", (query) =>
    query.where("isAdministrator", "==", true),
  );
  return administrators.filter(({ active }) => active);
}

export function loadTeam(reader: CompanyReader, supervisorId: string): Promise<Membership[]> {
  return reader.list("memberships", (query) => query.where("supervisorId", "==", supervisorId));
}

export async function loadApprovers(
  reader: CompanyReader,
  owner: Membership,
): Promise<Membership[]> {
  const supervisor = owner.supervisorId
    ? await reader.find("memberships", owner.supervisorId)
    : undefined;
  // The administrators are read only when the supervisor cannot approve.
  const approvers = listApprovers(owner, supervisor ? [supervisor] : []);
  return approvers.length > 0 ? approvers : listApprovers(owner, await loadAdministrators(reader));
}
