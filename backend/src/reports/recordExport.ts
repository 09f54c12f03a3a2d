import {
  EXPORT_KIND_LABELS,
  formatDateRange,
  listChanges,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

export function recordExport(
  { companyId, kind, format, range, rowCount }: ParsedRequest<"recordExport">,
  context: MemberContext,
): Promise<OperationReply<"recordExport">> {
  return runCompanyTransaction(companyId, async (store) => {
    recordAuditEvent(store, context, {
      category: "exports",
      summary: `Exported the ${EXPORT_KIND_LABELS[kind].toLowerCase()} for ${formatDateRange(range)}`,
      changes: listChanges(undefined, { Format: format.toUpperCase(), Rows: String(rowCount) }),
    });
    return {};
  });
}
