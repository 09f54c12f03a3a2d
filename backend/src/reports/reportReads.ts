import {
  addDays,
  groupBy,
  MAX_LEAVE_DATE_COUNT,
  reportLeaveSchema,
  type DateRange,
  type Membership,
  type ReportLeave,
} from "@hourtide/domain";
import type { Query } from "firebase-admin/firestore";
import type { z } from "zod";
import { parseSnapshot, type CompanyReader } from "../platform/companyStore";

type ObjectSchema<T> = z.ZodType<T> & { shape: z.ZodRawShape };

/** Runs `query`, reading only the fields that `schema` names. */
export async function selectRecords<T>(schema: ObjectSchema<T>, query: Query): Promise<T[]> {
  const { docs } = await query.select(...Object.keys(schema.shape)).get();
  return docs.map((snapshot) => parseSnapshot(schema, snapshot));
}

async function selectByUserId<T extends { userId: string }>(
  schema: ObjectSchema<T>,
  query: Query,
): Promise<Map<string, T[]>> {
  return groupBy(await selectRecords(schema, query), ({ userId }) => userId);
}

function listUserIds(members: readonly Membership[]): string[] {
  return members.map(({ userId }) => userId);
}

/** Returns the entries in `range` by user id, deleted and excess ones included. */
export function loadEntries<T extends { userId: string }>(
  reader: CompanyReader,
  schema: ObjectSchema<T>,
  members: readonly Membership[],
  range: DateRange,
): Promise<Map<string, T[]>> {
  const query = reader
    .getCollection("timeEntries")
    .where("userId", "in", listUserIds(members))
    .where("date", ">=", range.startDate)
    .where("date", "<=", range.endDate);
  return selectByUserId(schema, query);
}

/** Returns the stored timesheets that end in `range`, by user id. */
export function loadTimesheets<T extends { userId: string }>(
  reader: CompanyReader,
  schema: ObjectSchema<T>,
  members: readonly Membership[],
  range: DateRange,
): Promise<Map<string, T[]>> {
  const query = reader
    .getCollection("timesheets")
    .where("userId", "in", listUserIds(members))
    .where("endDate", ">=", range.startDate)
    .where("endDate", "<=", range.endDate);
  return selectByUserId(schema, query);
}

/** Returns the requests that overlap `range`, by user id. */
export function loadLeave(
  reader: CompanyReader,
  members: readonly Membership[],
  range: DateRange,
): Promise<Map<string, ReportLeave[]>> {
  const query = reader
    .getCollection("leaveRequests")
    .where("userId", "in", listUserIds(members))
    .where("endDate", ">=", range.startDate)
    .where("endDate", "<=", getLatestLeaveEndDate(range))
    .where("startDate", "<=", range.endDate);
  return selectByUserId(reportLeaveSchema, query);
}

/** No request that overlaps `range` ends later. This bounds the index scan of a leave query. */
export function getLatestLeaveEndDate(range: DateRange): string {
  return addDays(range.endDate, MAX_LEAVE_DATE_COUNT);
}
