import type { AuditChange } from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import type { CompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

export function recordCatalogChange(
  store: CompanyTransaction,
  context: MemberContext,
  subject: string,
  changes: AuditChange[],
  isNew: boolean,
): void {
  if (changes.length === 0) return;
  const summary = `${isNew ? "Added" : "Changed"} the ${subject}`;
  recordAuditEvent(store, context, { category: "catalog", summary, changes });
}
