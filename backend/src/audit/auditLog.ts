import type { AuditEvent } from "@hourtide/domain";
import type { CompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

type AuditInput = Pick<AuditEvent, "category" | "summary"> &
  Partial<Pick<AuditEvent, "reason" | "changes">>;

export function recordAuditEvent(
  store: CompanyTransaction,
  { actor, clock }: Pick<MemberContext, "actor" | "clock">,
  { category, summary, reason = null, changes = [] }: AuditInput,
): void {
  const event: Omit<AuditEvent, "id"> = {
    at: clock.now(),
    actorId: actor.userId,
    actorName: actor.displayName,
    category,
    summary,
    reason,
    changes,
  };
  store.transaction.create(store.getCollection("auditEvents").doc(), event);
}
