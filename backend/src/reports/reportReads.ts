import {
  groupBy,
  reportEntrySchema,
  reportLeaveSchema,
  type DateRange,
  type Period,
  type ReportEntry,
  type ReportLeave,
} from "@hourtide/domain";
import type { Query } from "firebase-admin/firestore";
import type { z } from "zod";
import { createLeaveRangeQuery } from "../leave/createLeaveRangeQuery";
import { parseSnapshot, type CompanyReader } from "../platform/companyStore";
import { getUserIdBounds } from "../platform/getUserIdBounds";
import { queryInChunks } from "../platform/queryLimits";

type ObjectSchema<T> = z.ZodType<T> & { shape: z.ZodRawShape };

interface OwnedRecord {
  userId: string;
}

/** What one page of a report reads. */
export interface PageScope {
  /** Consecutive members in the order of their user ids, so that one range filter selects them. */
  members: readonly OwnedRecord[];
  periods: readonly Period[];
}

/** Runs `query`, reading only the fields that `schema` names. */
export async function selectRecords<T>(schema: ObjectSchema<T>, query: Query): Promise<T[]> {
  const { docs } = await query.select(...Object.keys(schema.shape)).get();
  return docs.map((snapshot) => parseSnapshot(schema, snapshot));
}

async function selectByUserId<T extends OwnedRecord>(
  schema: ObjectSchema<T>,
  queries: Query[],
): Promise<Map<string, T[]>> {
  const recordLists = await Promise.all(queries.map((query) => selectRecords(schema, query)));
  return groupBy(recordLists.flat(), ({ userId }) => userId);
}

/** Returns the entries in `range` by user id, deleted and excess ones included. */
export function loadEntries<T extends OwnedRecord>(
  reader: CompanyReader,
  schema: ObjectSchema<T>,
  { members, periods }: PageScope,
  range: DateRange,
): Promise<Map<string, T[]>> {
  const [firstUserId, lastUserId] = getUserIdBounds(members);
  // The equality on `periodId` keeps each index scan out of the members' other history.
  const queries = periods.map(({ id }) =>
    reader
      .getCollection("timeEntries")
      .where("periodId", "==", id)
      .where("userId", ">=", firstUserId)
      .where("userId", "<=", lastUserId)
      .where("date", ">=", range.startDate)
      .where("date", "<=", range.endDate)
      .orderBy("userId")
      .orderBy("date"),
  );
  return selectByUserId(schema, queries);
}

/** Returns the entries of `userIds` alone in one period, deleted and excess ones included. */
export function loadMembersEntries(
  reader: CompanyReader,
  userIds: readonly string[],
  periodId: string,
): Promise<ReportEntry[]> {
  return queryInChunks(userIds, (chunk) =>
    selectRecords(
      reportEntrySchema,
      reader
        .getCollection("timeEntries")
        .where("userId", "in", chunk)
        .where("periodId", "==", periodId),
    ),
  );
}

/** Returns the stored timesheets by user id. */
export function loadTimesheets<T extends OwnedRecord>(
  reader: CompanyReader,
  schema: ObjectSchema<T>,
  { members, periods }: PageScope,
): Promise<Map<string, T[]>> {
  const [firstUserId, lastUserId] = getUserIdBounds(members);
  const queries = periods.map(({ id }) =>
    reader
      .getCollection("timesheets")
      .where("periodId", "==", id)
      .where("userId", ">=", firstUserId)
      .where("userId", "<=", lastUserId),
  );
  return selectByUserId(schema, queries);
}

/** Returns the requests that overlap `range`, by user id. */
export function loadLeave(
  reader: CompanyReader,
  members: PageScope["members"],
  range: DateRange,
): Promise<Map<string, ReportLeave[]>> {
  return selectByUserId(reportLeaveSchema, [createLeaveRangeQuery(reader, members, range)]);
}
