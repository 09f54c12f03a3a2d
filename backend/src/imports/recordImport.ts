import type { AuditChange } from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import type { CompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

/** Writes one audit event for a request, unless it changed nothing. */
export function recordImport(
  store: CompanyTransaction,
  context: MemberContext,
  summary: string,
  results: readonly Omit<AuditChange, "before">[],
): void {
  if (results.length === 0) return;
  const changes = results.map((result) => ({ ...result, before: null }));
  recordAuditEvent(store, context, { category: "imports", summary, changes });
}
