import { listChanges, type OperationReply, type ParsedRequest } from "@hourtide/domain";
import { loadCurrentLeaveYear } from "../company/loadCurrentLeaveYear";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { mergeEdit } from "../platform/mergeEdit";
import { checkNameUnique } from "./checkNameUnique";
import { describeLeaveType } from "./describeRecords";
import { checkLeavePayEditable, listEarlierAllowances } from "./leaveTypeChanges";
import { recordCatalogChange } from "./recordCatalogChange";

export function saveLeaveType(
  { companyId, leaveType: edited, seen }: ParsedRequest<"saveLeaveType">,
  context: MemberContext,
): Promise<OperationReply<"saveLeaveType">> {
  return runCompanyTransaction(companyId, async (store) => {
    const before = await store.find("leaveTypes", edited.id);
    const leaveType = mergeEdit(before, edited, seen);
    checkNameUnique(leaveType, await store.list("leaveTypes"));
    if (before && before.paid !== leaveType.paid) await checkLeavePayEditable(store, before.id);
    const currentYear = await loadCurrentLeaveYear(store, context.clock);
    const earlierAllowances = listEarlierAllowances(before, currentYear);

    store.save("leaveTypes", { ...leaveType, earlierAllowances });
    const changes = listChanges(before && describeLeaveType(before), describeLeaveType(leaveType));
    recordCatalogChange(store, context, `leave type ${leaveType.name}`, changes, !before);
    return {};
  });
}
