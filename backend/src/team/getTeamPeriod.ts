import {
  applyDailyLimit,
  getTimesheetId,
  groupBy,
  isEditableStatus,
  resolveTimesheet,
  sumHundredths,
  type OperationReply,
  type ParsedRequest,
  type Period,
} from "@hourtide/domain";
import { loadMembersLeave } from "../leave/loadMembersLeave";
import { getActivePeriod } from "../periods/readPeriods";
import { CompanyReader } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { loadMembersEntries } from "../reports/reportReads";
import { loadActorTeam } from "./loadActorTeam";

type TeamPeriod = OperationReply<"getTeamPeriod">;

async function loadWorkedTime(
  reader: CompanyReader,
  userIds: string[],
  period: Period,
): Promise<Pick<TeamPeriod, "timesheets" | "entryHundredthsByUserId">> {
  const timesheetsById = await reader.findMany(
    "timesheets",
    userIds.map((userId) => getTimesheetId(userId, period.id)),
  );
  const editableUserIds = userIds.filter((userId) =>
    isEditableStatus(resolveTimesheet(timesheetsById, userId, period).status),
  );
  const { counted } = applyDailyLimit(await loadMembersEntries(reader, editableUserIds, period.id));
  const entriesByUserId = groupBy(counted, ({ userId }) => userId);
  return {
    timesheets: [...timesheetsById.values()],
    entryHundredthsByUserId: Object.fromEntries(
      editableUserIds.map((userId) => [userId, sumHundredths(entriesByUserId.get(userId) ?? [])]),
    ),
  };
}

export async function getTeamPeriod(
  { companyId, periodId }: ParsedRequest<"getTeamPeriod">,
  { actor }: MemberContext,
): Promise<TeamPeriod> {
  const reader = new CompanyReader(companyId);
  const [members, period] = await Promise.all([
    loadActorTeam(reader, actor),
    getActivePeriod(reader, periodId),
  ]);
  const userIds = members.map(({ userId }) => userId);
  const [workedTime, leaveRequests] = await Promise.all([
    loadWorkedTime(reader, userIds, period),
    loadMembersLeave(reader, userIds, period),
  ]);
  return { members, leaveRequests, ...workedTime };
}
