import { isActiveSupervisor, RefusalError, type Membership } from "@hourtide/domain";
import { loadTeam } from "../people/owners";
import type { CompanyReader } from "../platform/companyStore";

/** @throws RefusalError "not-my-team" unless `actor` is a supervisor, even if members still name them. */
export async function loadActorTeam(
  reader: CompanyReader,
  actor: Membership,
): Promise<Membership[]> {
  if (!isActiveSupervisor(actor))
    throw new RefusalError("not-my-team", "Only a supervisor has a team.");
  return loadTeam(reader, actor.userId);
}
