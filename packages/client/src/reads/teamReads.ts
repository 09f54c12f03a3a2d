import {
  compareText,
  createOpenTimesheet,
  getTimesheetId,
  leaveRequestSchema,
  membershipSchema,
  splitIntoChunks,
  timeEntrySchema,
  timesheetEventSchema,
  timesheetSchema,
  type DateRange,
  type LeaveRequest,
  type Membership,
  type Period,
  type TimeEntry,
  type Timesheet,
  type TimesheetEvent,
} from "@hourtide/domain";
import { collection, orderBy, query, where, type Query } from "firebase/firestore";
import type { z } from "zod";
import type { Client } from "../client";
import { fetchQuery, fetchRecord, getCollection } from "./documents";

/** Rules look up one membership for each id, and production allows 10 look-ups a request. */
export const MAX_USER_IDS_PER_QUERY = 8;

async function fetchInChunks<T>(
  schema: z.ZodType<T>,
  userIds: readonly string[],
  createQuery: (chunk: string[]) => Query,
): Promise<T[]> {
  const chunks = splitIntoChunks(userIds, MAX_USER_IDS_PER_QUERY);
  return (await Promise.all(chunks.map((chunk) => fetchQuery(schema, createQuery(chunk))))).flat();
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
  return members.sort((first, second) => compareText(first.displayName, second.displayName));
}

export function fetchSubmittedTimesheets(
  client: Client,
  companyId: string,
  userIds: readonly string[],
): Promise<Timesheet[]> {
  return fetchInChunks(timesheetSchema, userIds, (chunk) =>
    query(
      getCollection(client, companyId, "timesheets"),
      where("userId", "in", chunk),
      where("status", "==", "submitted"),
    ),
  );
}

/** Returns stored timesheets only. A person without one has an open timesheet. */
export function fetchPeriodTimesheets(
  client: Client,
  companyId: string,
  userIds: readonly string[],
  periodId: string,
): Promise<Timesheet[]> {
  return fetchInChunks(timesheetSchema, userIds, (chunk) =>
    query(
      getCollection(client, companyId, "timesheets"),
      where("userId", "in", chunk),
      where("periodId", "==", periodId),
    ),
  );
}

/** Returns the stored timesheets that overlap `range`. */
export async function fetchTimesheetsInRange(
  client: Client,
  companyId: string,
  userIds: readonly string[],
  range: DateRange,
): Promise<Timesheet[]> {
  const timesheets = await fetchInChunks(timesheetSchema, userIds, (chunk) =>
    query(
      getCollection(client, companyId, "timesheets"),
      where("userId", "in", chunk),
      where("endDate", ">=", range.startDate),
    ),
  );
  return timesheets.filter(({ startDate }) => startDate <= range.endDate);
}

/** Omits deleted entries. Pass the result through `applyDailyLimit` before adding it up. */
export async function fetchEntriesInRange(
  client: Client,
  companyId: string,
  userIds: readonly string[],
  range: DateRange,
): Promise<TimeEntry[]> {
  const entries = await fetchInChunks(timeEntrySchema, userIds, (chunk) =>
    query(
      getCollection(client, companyId, "timeEntries"),
      where("userId", "in", chunk),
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
  userIds: readonly string[],
  range: DateRange,
): Promise<LeaveRequest[]> {
  const requests = await fetchInChunks(leaveRequestSchema, userIds, (chunk) =>
    query(
      getCollection(client, companyId, "leaveRequests"),
      where("userId", "in", chunk),
      where("endDate", ">=", range.startDate),
    ),
  );
  return requests.filter(({ startDate }) => startDate <= range.endDate);
}

export function fetchPendingLeave(
  client: Client,
  companyId: string,
  userIds: readonly string[],
): Promise<LeaveRequest[]> {
  return fetchInChunks(leaveRequestSchema, userIds, (chunk) =>
    query(
      getCollection(client, companyId, "leaveRequests"),
      where("userId", "in", chunk),
      where("decision", "==", "pending"),
      where("cancelled", "==", false),
    ),
  );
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
