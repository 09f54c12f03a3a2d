import { calculateBalance, compareText, type Balance, type LeaveType } from "@hourtide/domain";
import type Decimal from "decimal.js";
import { useMemo } from "react";
import {
  useCompany,
  useIsDownloaded,
  useMembership,
  useRecords,
  useToday,
  useWorkCalendar,
} from "../../store";

export interface LeaveTypeBalance extends Balance {
  leaveType: LeaveType;
  /** For a monthly allowance: `left` once all of the year's days are earned. */
  leftAtYearEnd: Decimal | undefined;
}

/** The user's balances for the current leave year, largest entitlement first, from the local copy. */
export function useBalances(): LeaveTypeBalance[] {
  const company = useCompany();
  const isDownloaded = useIsDownloaded();
  const member = useMembership();
  const leaveTypes = useRecords("leaveTypes");
  const leaveRequests = useRecords("leaveRequests");
  const calendar = useWorkCalendar();
  const today = useToday();

  return useMemo(() => {
    if (!company || !isDownloaded) return [];
    return leaveTypes
      .filter(({ active }) => active)
      .flatMap((leaveType) => {
        const input = { company, member, leaveType, leaveRequests, calendar };
        const balance = calculateBalance(input, today);
        if (!balance) return [];
        const isMonthly = leaveType.allowance?.accrual === "monthly";
        const closingBalance = isMonthly
          ? calculateBalance(input, balance.leaveYear.endDate)
          : null;
        return [{ ...balance, leaveType, leftAtYearEnd: closingBalance?.left }];
      })
      .sort(
        (first, second) =>
          second.entitled.comparedTo(first.entitled) ||
          compareText(first.leaveType.name, second.leaveType.name),
      );
  }, [company, isDownloaded, member, leaveTypes, leaveRequests, calendar, today]);
}
