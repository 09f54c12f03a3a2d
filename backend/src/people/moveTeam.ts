import { NO_VALUE, type OperationReply, type ParsedRequest } from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { getActiveSupervisor } from "./checkMembership";
import { loadTeam } from "./owners";

export function moveTeam(
  { companyId, fromSupervisorId, toSupervisorId }: ParsedRequest<"moveTeam">,
  context: MemberContext,
): Promise<OperationReply<"moveTeam">> {
  return runCompanyTransaction(companyId, async (store) => {
    const [oldSupervisor, newSupervisor, team] = await Promise.all([
      store.get("memberships", fromSupervisorId),
      getActiveSupervisor(store, toSupervisorId),
      loadTeam(store, fromSupervisorId),
    ]);
    if (team.length === 0 || fromSupervisorId === toSupervisorId) return { movedCount: 0 };

    for (const { userId } of team) {
      store.update("memberships", userId, {
        supervisorId: userId === toSupervisorId ? null : toSupervisorId,
      });
    }
    recordAuditEvent(store, context, {
      category: "people",
      summary: `Moved the team of ${oldSupervisor.displayName} to ${newSupervisor.displayName}`,
      changes: team.map(({ userId, displayName }) => ({
        label: `Supervisor of ${displayName}`,
        before: oldSupervisor.displayName,
        after: userId === toSupervisorId ? NO_VALUE : newSupervisor.displayName,
      })),
    });
    return { movedCount: team.length };
  });
}
