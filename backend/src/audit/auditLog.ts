import type { AuditChange, AuditEvent } from "@hourtide/domain";
import type { CompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

/** A record's fields as display text, by label. */
export type DisplayFields = Record<string, string>;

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

/** Returns the fields that differ. `before` is undefined for a new record. */
export function listChanges(
  before: DisplayFields | undefined,
  after: DisplayFields,
): AuditChange[] {
  return Object.entries(after)
    .map(([label, value]) => ({ label, before: before?.[label] ?? null, after: value }))
    .filter((change) => change.before !== change.after);
}
