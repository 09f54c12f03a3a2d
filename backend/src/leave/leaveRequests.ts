import {
  applyLeaveChange,
  createLeaveRequest,
  createWorkCalendar,
  isAdministratorOverride,
  listApprovers,
  RefusalError,
  type Authority,
  type DateRange,
  type HistoryEvent,
  type LeaveInput,
  type LeaveRequest,
  type Membership,
  type OperationReply,
  type ParsedRequest,
  type WorkCalendar,
} from "@hourtide/domain";
import { isDeepStrictEqual } from "node:util";
import { loadHolidays } from "../catalog/loadHolidays";
import { authorizeOwner, loadApprovers } from "../people/owners";
import { CompanyReader, runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { commitLeaveRequest } from "./commitLeaveRequest";

async function loadWorkCalendar(
  reader: CompanyReader,
  owner: Membership,
  range: DateRange,
): Promise<WorkCalendar> {
  const [company, holidays] = await Promise.all([reader.getCompany(), loadHolidays(reader, range)]);
  return createWorkCalendar(company, owner, holidays);
}

function createHistoryEvent({ actor, clock }: MemberContext, comment: string | null): HistoryEvent {
  return { actorId: actor.userId, actorName: actor.displayName, at: clock.now(), comment };
}

/** Whether `stored` was created from `leave`, so that sending it again is a retry. */
function isCreatedFrom(stored: LeaveRequest, leave: LeaveInput): boolean {
  const { userId, leaveTypeId, note, history } = stored;
  return isDeepStrictEqual({ ...history[0]?.range, userId, leaveTypeId, note }, leave);
}

/** Reuses `actor` where it is the owner or the owner's supervisor, which saves a round trip. */
async function loadRequestOwner(
  reader: CompanyReader,
  actor: Membership,
  userId: string,
  asAdministrator: boolean,
): Promise<{ owner: Membership; authority: Authority; approvers: Membership[] }> {
  const member = userId === actor.userId ? actor : await reader.find("memberships", userId);
  const { owner, authority } = authorizeOwner(actor, member, asAdministrator);
  const approvers = authority.isSupervisor
    ? listApprovers(owner, [actor])
    : await loadApprovers(reader, owner);
  return { owner, authority, approvers };
}

export function requestLeave(
  { companyId, requestId, leave, approve, comment, asAdministrator }: ParsedRequest<"requestLeave">,
  context: MemberContext,
): Promise<OperationReply<"requestLeave">> {
  const reader = new CompanyReader(companyId);
  return runCompanyTransaction(companyId, async (store) => {
    // Only the request needs a lock. The other reads run beside the one that starts the transaction.
    const [stored, { owner, authority, approvers }, leaveType, company, holidays] =
      await Promise.all([
        store.find("leaveRequests", requestId),
        loadRequestOwner(reader, context.actor, leave.userId, asAdministrator),
        reader.find("leaveTypes", leave.leaveTypeId),
        reader.getCompany(),
        loadHolidays(reader, leave),
      ]);
    if (!comment && isAdministratorOverride(authority)) throw new RefusalError("reason-required");
    if (stored && isCreatedFrom(stored, leave)) return { leaveRequest: stored };
    if (stored) throw new RefusalError("already-requested");
    if (!leaveType?.active) throw new RefusalError("no-such-leave-type");

    const { isWorkingDay } = createWorkCalendar(company, owner, holidays);
    const event = createHistoryEvent(context, comment);
    const pending = createLeaveRequest(requestId, leave, event, isWorkingDay);
    const approval = {
      ...event,
      action: "approve",
      seenRevision: pending.revision,
      fromDate: null,
    } as const;
    const leaveRequest = approve
      ? applyLeaveChange(pending, approval, authority, isWorkingDay)
      : pending;
    commitLeaveRequest(store, { leaveRequest, owner, approvers, asAdministrator }, context);
    return { leaveRequest };
  });
}

export function changeLeave(
  { companyId, requestId, comment, asAdministrator, ...change }: ParsedRequest<"changeLeave">,
  context: MemberContext,
): Promise<OperationReply<"changeLeave">> {
  return runCompanyTransaction(companyId, async (store) => {
    const stored = await store.get("leaveRequests", requestId);
    const member = await store.find("memberships", stored.userId);
    const { owner, authority } = authorizeOwner(context.actor, member, asAdministrator);
    const [{ isWorkingDay }, approvers] = await Promise.all([
      loadWorkCalendar(store, owner, stored),
      loadApprovers(store, owner),
    ]);

    const event = createHistoryEvent(context, comment);
    const leaveRequest = applyLeaveChange(stored, { ...event, ...change }, authority, isWorkingDay);
    if (leaveRequest.revision !== stored.revision) {
      commitLeaveRequest(store, { leaveRequest, owner, approvers, asAdministrator }, context);
    }
    return { leaveRequest };
  });
}
