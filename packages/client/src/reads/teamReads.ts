import {
  compareText,
  getTimesheetId,
  leaveRequestSchema,
  membershipSchema,
  timesheetEventSchema,
  timesheetSchema,
  type DateRange,
  type LeaveRequest,
  type Membership,
  type OperationReply,
  type OperationRequest,
  type TimeEntry,
  type Timesheet,
  type TimesheetEvent,
} from "@hourtide/domain";
import { collection, orderBy, query, where } from "firebase/firestore";
import type { Client } from "../client";
import { fetchQuery, getCollection } from "./documents";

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

export interface TimesheetRecords {
  timesheet: Timesheet;
  events: TimesheetEvent[];
  entries: TimeEntry[];
  leaveRequests: LeaveRequest[];
}

/** None of the records is older than the timesheet's revision, which a decision names. */
export async function fetchTimesheetRecords(
  client: Client,
  request: OperationRequest<"getMemberTimesheet">,
): Promise<TimesheetRecords> {
  const { companyId, userId, periodId } = request;
  const timesheetId = getTimesheetId(userId, periodId);
  const [{ timesheet, entries, leaveRequests }, firstEvents] = await Promise.all([
    client.callOperation("getMemberTimesheet", request),
    fetchTimesheetEvents(client, companyId, timesheetId),
  ]);
  // A transition can commit between the two reads.
  const hasEveryEvent = (firstEvents.at(-1)?.revision ?? 0) >= timesheet.revision;
  const events = hasEveryEvent
    ? firstEvents
    : await fetchTimesheetEvents(client, companyId, timesheetId);
  return { timesheet, events, entries, leaveRequests };
}
