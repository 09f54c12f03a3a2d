import {
  formatDays,
  formatLeaveYear,
  previewBalances,
  type BalancePreview,
  type LeaveRange,
  type LeaveRequest,
} from "@hourtide/domain";
import { useMemo } from "react";
import { useCompany, useRecordsById, useToday } from "../../store";
import type { Member } from "../team/useMember";

interface BalancePreviewOptions {
  member: Member;
  /** All of `member`'s requests, or undefined while they load. */
  leaveRequests: readonly LeaveRequest[] | undefined;
  leaveTypeId: string;
  range: LeaveRange | null;
}

/** What `range` would leave in each leave year. Empty if the type has no allowance. */
export function useBalancePreviews(options: BalancePreviewOptions): BalancePreview[] {
  const { member, leaveRequests, leaveTypeId, range } = options;
  const company = useCompany();
  const leaveType = useRecordsById("leaveTypes").get(leaveTypeId);
  const today = useToday();
  return useMemo(() => {
    if (!company || !leaveType || !leaveRequests || !range) return [];
    const { calendar } = member;
    return previewBalances({ company, member, leaveType, leaveRequests, calendar }, range, today);
  }, [company, member, leaveType, leaveRequests, range, today]);
}

export function listOverdraftWarnings(previews: readonly BalancePreview[]): string[] {
  return previews
    .filter(({ left }) => left.lessThan(0))
    .map(
      ({ left, leaveYear }) =>
        `Goes ${formatDays(left.abs())} over the balance for ${formatLeaveYear(leaveYear)}.`,
    );
}
