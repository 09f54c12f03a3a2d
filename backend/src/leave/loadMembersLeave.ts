import type { DateRange, LeaveRequest } from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";
import { queryInChunks } from "../platform/queryLimits";

/** Returns the requests of `userIds` that overlap `range`, of every status. */
export function loadMembersLeave(
  reader: CompanyReader,
  userIds: readonly string[],
  range: DateRange,
): Promise<LeaveRequest[]> {
  return queryInChunks(userIds, (chunk) =>
    reader.list("leaveRequests", (query) =>
      query
        .where("userId", "in", chunk)
        .where("endDate", ">=", range.startDate)
        .where("startDate", "<=", range.endDate),
    ),
  );
}
