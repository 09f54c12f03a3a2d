import type { DateRange } from "@hourtide/domain";
import type { Query } from "firebase-admin/firestore";
import type { CompanyReader } from "../platform/companyStore";
import { getUserIdBounds } from "../platform/getUserIdBounds";

/** Selects the requests that overlap `range`, of `members` and of anyone whose id lies between theirs. */
export function createLeaveRangeQuery(
  reader: CompanyReader,
  members: readonly { userId: string }[],
  range: DateRange,
): Query {
  const [firstUserId, lastUserId] = getUserIdBounds(members);
  return reader
    .getCollection("leaveRequests")
    .where("userId", ">=", firstUserId)
    .where("userId", "<=", lastUserId)
    .where("endDate", ">=", range.startDate)
    .where("startDate", "<=", range.endDate)
    .orderBy("userId")
    .orderBy("endDate")
    .orderBy("startDate");
}
