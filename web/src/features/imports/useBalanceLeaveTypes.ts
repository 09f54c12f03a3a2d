import { listBalanceLeaveTypes, type LeaveType } from "@hourtide/domain";
import { useCompany, useRecords, useToday } from "../../hooks/companyData";

/** Returns the leave types that get allowance and balance columns in a people file. */
export function useBalanceLeaveTypes(): LeaveType[] {
  return listBalanceLeaveTypes({
    company: useCompany(),
    leaveTypes: useRecords("leaveTypes"),
    today: useToday(),
  });
}
