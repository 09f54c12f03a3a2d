import {
  getEarlierDate,
  indexById,
  MAX_DATE,
  type LeaveRequest,
  type OperationReply,
  type ParsedRequest,
  type Timesheet,
} from "@hourtide/domain";
import { loadMembersLeave } from "../leave/loadMembersLeave";
import { CompanyReader } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { queryInChunks } from "../platform/queryLimits";
import { loadActorTeam } from "./loadActorTeam";

function loadSubmittedTimesheets(reader: CompanyReader, userIds: string[]): Promise<Timesheet[]> {
  return queryInChunks(userIds, (chunk) =>
    reader.list("timesheets", (query) =>
      query.where("userId", "in", chunk).where("status", "==", "submitted"),
    ),
  );
}

function loadPendingLeave(reader: CompanyReader, userIds: string[]): Promise<LeaveRequest[]> {
  return queryInChunks(userIds, (chunk) =>
    reader.list("leaveRequests", (query) =>
      query
        .where("userId", "in", chunk)
        .where("decision", "==", "pending")
        .where("cancelled", "==", false),
    ),
  );
}

export async function getTeamQueue(
  { companyId, leaveStartDate }: ParsedRequest<"getTeamQueue">,
  { actor }: MemberContext,
): Promise<OperationReply<"getTeamQueue">> {
  const reader = new CompanyReader(companyId);
  const members = await loadActorTeam(reader, actor);
  const userIds = members.map(({ userId }) => userId);
  const [timesheets, pendingLeave, recentLeave] = await Promise.all([
    loadSubmittedTimesheets(reader, userIds),
    loadPendingLeave(reader, userIds),
    loadMembersLeave(reader, userIds, { startDate: leaveStartDate, endDate: MAX_DATE }),
  ]);

  // An item from before `leaveStartDate` needs the leave of its dates, for expected hours and overlaps.
  const earliestDate = [...timesheets, ...pendingLeave]
    .map(({ startDate }) => startDate)
    .reduce(getEarlierDate, leaveStartDate);
  const earlierLeave =
    earliestDate < leaveStartDate
      ? await loadMembersLeave(reader, userIds, {
          startDate: earliestDate,
          endDate: leaveStartDate,
        })
      : [];

  const leaveById = indexById([...pendingLeave, ...recentLeave, ...earlierLeave]);
  return { members, timesheets, leaveRequests: [...leaveById.values()] };
}
