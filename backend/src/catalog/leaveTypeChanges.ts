import { recordEarlierAllowance, RefusalError, type LeaveType } from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";

export function listEarlierAllowances(
  before: LeaveType | undefined,
  currentYear: number,
): LeaveType["earlierAllowances"] {
  const { allowance, earlierAllowances = [] } = before ?? {};
  if (!allowance || allowance.firstYear >= currentYear) return earlierAllowances;
  return recordEarlierAllowance(earlierAllowances, allowance, currentYear);
}

/** A lock records leave by type and not by pay, so a change of `paid` would show as no difference. */
export async function checkLeavePayEditable(
  reader: CompanyReader,
  leaveTypeId: string,
): Promise<void> {
  const [[lockedTimesheet], [approvedRequest]] = await Promise.all([
    reader.list("timesheets", (query) => query.where("status", "==", "locked").limit(1)),
    reader.list("leaveRequests", (query) =>
      query
        .where("leaveTypeId", "==", leaveTypeId)
        .where("decision", "==", "approved")
        .where("cancelled", "==", false)
        .limit(1),
    ),
  ]);
  if (lockedTimesheet && approvedRequest) throw new RefusalError("leave-pay-locked");
}
