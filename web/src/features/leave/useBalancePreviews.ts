import { previewBalances, type BalancePreview } from "@hourtide/domain";
import { useMemo } from "react";
import { useCompany, useToday } from "../../hooks/companyData";
import { useMemberLeaveQuery } from "./leaveQueries";
import type { LeaveRow } from "./useLeaveRows";

/** Returns what the request leaves of each leave year once approved, or null until that is known. */
export function useBalancePreviews({
  request,
  person,
  leaveType,
  calendar,
}: LeaveRow): BalancePreview[] | null {
  const company = useCompany();
  const today = useToday();
  const leaveRequests = useMemberLeaveQuery(person.userId).data;
  return useMemo(() => {
    if (!leaveRequests) return null;
    return previewBalances(
      { company, member: person, leaveType, leaveRequests, calendar },
      request,
      today,
    );
  }, [company, person, leaveType, leaveRequests, calendar, request, today]);
}
