import {
  getTimesheetId,
  isEditableStatus,
  isReopenRequested,
  RefusalError,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { notifyMembers } from "../notifications/notify";
import { loadAdministrators, loadApprovers } from "../people/owners";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

export function requestReopen(
  { companyId, periodId }: ParsedRequest<"requestReopen">,
  { actor, clock }: MemberContext,
): Promise<OperationReply<"requestReopen">> {
  return runCompanyTransaction(companyId, async (store) => {
    const timesheet = await store.get(
      "timesheets",
      getTimesheetId(actor.userId, periodId),
      "wrong-status",
    );
    const { status } = timesheet;
    if (isEditableStatus(status)) throw new RefusalError("wrong-status");
    if (isReopenRequested(timesheet)) return { timesheet };

    const recipients = await (status === "locked"
      ? loadAdministrators(store)
      : loadApprovers(store, actor));
    if (recipients.every(({ userId }) => userId === actor.userId))
      throw new RefusalError("no-approver");

    const fields = { reopenRequestedAt: clock.now() };
    store.update("timesheets", timesheet.id, fields);
    notifyMembers(store, recipients, {
      kind: "reopen_requested",
      targetType: "timesheet",
      target: timesheet,
      owner: actor,
      actor,
    });
    return { timesheet: { ...timesheet, ...fields } };
  });
}
