import {
  formatDate,
  listChanges,
  MAX_ADJUSTMENT_COUNT,
  recordEarlierAllowance,
  RefusalError,
  type DisplayFields,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { loadCurrentLeaveYear } from "../company/loadCurrentLeaveYear";
import { runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

function describeAllowance(daysPerYear: number | null | undefined): DisplayFields {
  return { "Days a year": String(daysPerYear ?? "Company default") };
}

export function setPersonAllowance(
  { companyId, userId, leaveTypeId, daysPerYear }: ParsedRequest<"setPersonAllowance">,
  context: MemberContext,
): Promise<OperationReply<"setPersonAllowance">> {
  return runCompanyTransaction(companyId, async (store) => {
    const member = await store.get("memberships", userId);
    const leaveType = await store.get("leaveTypes", leaveTypeId, "no-such-leave-type");
    const previous = member.allowances.find((allowance) => allowance.leaveTypeId === leaveTypeId);
    const allowances = member.allowances.filter((allowance) => allowance !== previous);
    if (daysPerYear !== null) allowances.push({ leaveTypeId, daysPerYear });
    const currentYear = await loadCurrentLeaveYear(store, context.clock);
    const earlierAllowances = recordEarlierAllowance(
      member.earlierAllowances,
      member.allowances,
      currentYear,
    );

    store.update("memberships", userId, { allowances, earlierAllowances });
    recordAuditEvent(store, context, {
      category: "leave",
      summary: `Set the ${leaveType.name} allowance of ${member.displayName}`,
      changes: listChanges(
        describeAllowance(previous?.daysPerYear),
        describeAllowance(daysPerYear),
      ),
    });
    return {};
  });
}

export function addBalanceAdjustment(
  { companyId, userId, adjustment }: ParsedRequest<"addBalanceAdjustment">,
  context: MemberContext,
): Promise<OperationReply<"addBalanceAdjustment">> {
  return runCompanyTransaction(companyId, async (store) => {
    const member = await store.get("memberships", userId);
    if (member.adjustments.some(({ id }) => id === adjustment.id)) return {};
    if (member.adjustments.length >= MAX_ADJUSTMENT_COUNT)
      throw new RefusalError("too-many-adjustments");
    const leaveType = await store.get("leaveTypes", adjustment.leaveTypeId, "no-such-leave-type");

    store.update("memberships", userId, { adjustments: [...member.adjustments, adjustment] });
    recordAuditEvent(store, context, {
      category: "leave",
      summary: `Adjusted the ${leaveType.name} balance of ${member.displayName}`,
      reason: adjustment.reason,
      changes: listChanges(undefined, {
        Days: String(adjustment.days),
        Date: formatDate(adjustment.date),
      }),
    });
    return {};
  });
}
