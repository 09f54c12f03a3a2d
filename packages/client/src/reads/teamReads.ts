import {
  compareText,
  createOpenTimesheet,
  getTimesheetId,
  leaveRequestSchema,
  membershipSchema,
  timeEntrySchema,
  timesheetEventSchema,
  timesheetSchema,
  type DateRange,
  type LeaveRequest,
  type Membership,
  type OperationReply,
  type OperationRequest,
  type Period,
  type TimeEntry,
  type Timesheet,
  type TimesheetEvent,
} from "@hourtide/domain";
import { collection, orderBy, query, where } from "firebase/firestore";
import type { Client } from "../client";
import { fetchQuery, fetchRecord, getCollection } from "./documents";

/** Names are sorted on the device, because their order depends on its language. */
function sortByName(members: readonly Membership[]): Membership[] {
  return [...members].sort((first, second) => compareText(first.displayName, second.displayName));
}

/** Sorted by name. Includes deactivated members. */
export async function fetchTeam(
  client: Client,
  companyId: string,
  supervisorId: string,
): Promise<Membership[]> {
  const members = await fetchQuery(
    membershipSchema,
    query(
      getCollection(client, companyId, "memberships"),
      where("supervisorId", "==", supervisorId),
    ),
  );
  return sortByName(members);
}

/** Calls `getTeamQueue`, and sorts the members by name. */
export async function fetchTeamQueue(
  client: Client,
  request: OperationRequest<"getTeamQueue">,
): Promise<OperationReply<"getTeamQueue">> {
  const reply = await client.callOperation("getTeamQueue", request);
  return { ...reply, members: sortByName(reply.members) };
}

/** Calls `getTeamPeriod`, and sorts the members by name. */
export async function fetchTeamPeriod(
  client: Client,
  request: OperationRequest<"getTeamPeriod">,
): Promise<OperationReply<"getTeamPeriod">> {
  const reply = await client.callOperation("getTeamPeriod", request);
  return { ...reply, members: sortByName(reply.members) };
}

/** Returns the stored timesheets that overlap `range`. */
export async function fetchTimesheetsInRange(
  client: Client,
  companyId: string,
  userId: string,
  range: DateRange,
): Promise<Timesheet[]> {
  const timesheets = await fetchQuery(
    timesheetSchema,
    query(
      getCollection(client, companyId, "timesheets"),
      where("userId", "==", userId),
      where("endDate", ">=", range.startDate),
    ),
  );
  return timesheets.filter(({ startDate }) => startDate <= range.endDate);
}

/** Omits deleted entries. Pass the result through `applyDailyLimit` before adding it up. */
export async function fetchEntriesInRange(
  client: Client,
  companyId: string,
  userId: string,
  range: DateRange,
): Promise<TimeEntry[]> {
  const entries = await fetchQuery(
    timeEntrySchema,
    query(
      getCollection(client, companyId, "timeEntries"),
      where("userId", "==", userId),
      where("date", ">=", range.startDate),
      where("date", "<=", range.endDate),
    ),
  );
  return entries.filter(({ deleted }) => !deleted);
}

/** Returns the requests of every status that overlap `range`. */
export async function fetchLeaveInRange(
  client: Client,
  companyId: string,
  userId: string,
  range: DateRange,
): Promise<LeaveRequest[]> {
  const requests = await fetchQuery(
    leaveRequestSchema,
    query(
      getCollection(client, companyId, "leaveRequests"),
      where("userId", "==", userId),
      where("endDate", ">=", range.startDate),
    ),
  );
  return requests.filter(({ startDate }) => startDate <= range.endDate);
}

/** Returns all of one person's requests, as a balance needs them. */
export function fetchMemberLeave(
  client: Client,
  companyId: string,
  userId: string,
): Promise<LeaveRequest[]> {
  return fetchQuery(
    leaveRequestSchema,
    query(getCollection(client, companyId, "leaveRequests"), where("userId", "==", userId)),
  );
}

/** Returns an open timesheet if none is stored. */
export async function fetchTimesheet(
  client: Client,
  companyId: string,
  userId: string,
  period: Pick<Period, "id" | "startDate" | "endDate">,
): Promise<Timesheet> {
  const timesheetId = getTimesheetId(userId, period.id);
  const timesheet = await fetchRecord(client, companyId, "timesheets", timesheetId);
  return timesheet ?? createOpenTimesheet(userId, period);
}

/** Oldest first. */
export function fetchTimesheetEvents(
  client: Client,
  companyId: string,
  timesheetId: string,
): Promise<TimesheetEvent[]> {
  const timesheets = getCollection(client, companyId, "timesheets");
  return fetchQuery(
    timesheetEventSchema,
    query(collection(timesheets, timesheetId, "events"), orderBy("revision")),
  );
}
