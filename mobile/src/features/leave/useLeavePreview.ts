import {
  countLeaveDays,
  describeLeaveConflict,
  findLeaveConflicts,
  getLeaveRangeRefusal,
  leaveRangeSchema,
  type BalancePreview,
  type LeaveRange,
} from "@hourtide/domain";
import type Decimal from "decimal.js";
import { useMemo } from "react";
import { useToday } from "../../store";
import { listOverdraftWarnings, useBalancePreviews } from "../balances/useBalancePreviews";
import type { Loadable } from "../team/teamCache";
import type { Member } from "../team/useMember";
import { usePersonLeave, usePersonTimesheets } from "./leaveQueries";

interface LeaveDraft extends LeaveRange {
  requestId: string;
  leaveTypeId: string;
}

export interface LeavePreview {
  /** Null while the dates are invalid. */
  days: Decimal | null;
  balances: BalancePreview[];
  /** The messages that the user must confirm before sending. */
  warnings: Loadable<string[]>;
}

/** What `draft` would cost `owner`, and what it conflicts with. */
export function useLeavePreview(owner: Member, draft: LeaveDraft): LeavePreview {
  const { requestId, leaveTypeId, startDate, endDate, startHalf, endHalf } = draft;
  const { isWorkingDay } = owner.calendar;
  const today = useToday();
  const range = useMemo(() => {
    const { data } = leaveRangeSchema.safeParse({ startDate, endDate, startHalf, endHalf });
    return data && !getLeaveRangeRefusal(data, isWorkingDay) ? data : null;
  }, [startDate, endDate, startHalf, endHalf, isWorkingDay]);

  const leave = usePersonLeave(owner.userId);
  const timesheets = usePersonTimesheets(owner.userId, range?.startDate ?? today);
  // After a lost reply the draft is already stored, and must not conflict with itself.
  const leaveRequests = useMemo(
    () => leave.data?.filter(({ id }) => id !== requestId),
    [leave.data, requestId],
  );
  const balances = useBalancePreviews({ member: owner, leaveRequests, leaveTypeId, range });

  function listWarnings(): string[] | undefined {
    if (!leaveRequests || !timesheets.data) return undefined;
    const conflicts = range ? findLeaveConflicts(range, leaveRequests, timesheets.data) : [];
    return [
      ...new Set(conflicts.map((conflict) => describeLeaveConflict(conflict, today))),
      ...listOverdraftWarnings(balances),
    ];
  }

  return {
    days: range && countLeaveDays(range, isWorkingDay),
    balances,
    warnings: { data: listWarnings(), error: leave.error ?? timesheets.error },
  };
}
