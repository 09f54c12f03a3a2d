import { resolveTimesheet, type OperationReply, type ParsedRequest } from "@hourtide/domain";
import { loadMembersLeave } from "../leave/loadMembersLeave";
import { authorizeOwner } from "../people/owners";
import { requireActivePeriod } from "../periods/readPeriods";
import { CompanyReader } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { loadTargetRecords } from "../timesheets/loadTargetRecords";
import { loadTimesheetEntries } from "../timesheets/timesheetFigures";

export async function getMemberTimesheet(
  { companyId, userId, periodId }: ParsedRequest<"getMemberTimesheet">,
  { actor }: MemberContext,
): Promise<OperationReply<"getMemberTimesheet">> {
  const reader = new CompanyReader(companyId);
  const { timesheets, memberships, periods } = await loadTargetRecords(reader, [
    { userId, periodId },
  ]);
  // As in firestore.rules, an administrator reads anyone's timesheet, on the phone too.
  const { owner } = authorizeOwner(actor, memberships.get(userId), actor.isAdministrator);
  const period = requireActivePeriod(periods.get(periodId));
  const timesheet = resolveTimesheet(timesheets, userId, period);
  const [entries, leaveRequests] = await Promise.all([
    loadTimesheetEntries(reader, timesheet),
    loadMembersLeave(reader, [userId], period),
  ]);
  return { owner, timesheet, entries: entries.filter(({ deleted }) => !deleted), leaveRequests };
}
