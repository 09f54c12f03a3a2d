import { RefusalError } from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";

async function hasActiveRequest(reader: CompanyReader, leaveTypeId: string): Promise<boolean> {
  const requests = await reader.list("leaveRequests", (query) =>
    query
      .where("leaveTypeId", "==", leaveTypeId)
      .where("decision", "in", ["pending", "approved"])
      .where("cancelled", "==", false)
      .limit(1),
  );
  return requests.length > 0;
}

/** A new `leaveYearStart` would move recorded leave and adjustments to another year, or to none. */
export async function checkLeaveYearEditable(reader: CompanyReader): Promise<void> {
  const [leaveTypes, members] = await Promise.all([
    reader.list("leaveTypes"),
    reader.list("memberships"),
  ]);
  const adjustedTypeIds = new Set(
    members.flatMap(({ adjustments }) => adjustments).map(({ leaveTypeId }) => leaveTypeId),
  );
  for (const { id } of leaveTypes.filter(({ allowance }) => allowance)) {
    if (adjustedTypeIds.has(id) || (await hasActiveRequest(reader, id))) {
      throw new RefusalError("leave-year-in-use");
    }
  }
}
