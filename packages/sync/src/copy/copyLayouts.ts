import {
  collectionSchemas,
  companySchema,
  type IsoDate,
  type SyncedRecord,
} from "@hourtide/domain";
import type { z } from "zod";
import type { CopyName, CopyRecords } from "../transport";

/** The newest notifications that the copy keeps for each company. */
export const MAX_NOTIFICATION_COUNT = 100;

export const COPY_NAMES: readonly CopyName[] = [
  "company",
  "periods",
  "timesheets",
  "accounts",
  "projects",
  "leaveTypes",
  "companyHolidays",
  "leaveRequests",
  "personalHolidays",
  "notifications",
  "timeEntries",
];

export const copySchemas: { [Name in CopyName]: z.ZodType<CopyRecords[Name]> } = {
  ...collectionSchemas,
  company: companySchema,
};

/** How one collection is stored. A shard is the group of records under one storage key. */
export interface CopyLayout<T> {
  getShardName: (record: T) => string;
  /** Orders the versions of one record. `changedAt` breaks ties. */
  getVersion?: (record: T) => number;
  /** Whether an earlier version of `record` may be stored in another shard. */
  mayHaveMoved?: (record: T) => boolean;
  /** Returns the records that are dropped. Only for a collection with one shard. */
  listSurplus?: (records: T[]) => T[];
}

/** Returns YYYY-MM. */
export function getMonthKey(date: IsoDate): string {
  return date.slice(0, 7);
}

function shardById(shardCount: number): (record: SyncedRecord) => string {
  return ({ id }) => {
    let hash = 0;
    for (const character of id) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
    return String(hash % shardCount);
  };
}

/** Shard names are part of the storage format. */
export const copyLayouts: { [Name in CopyName]: CopyLayout<CopyRecords[Name]> } = {
  company: { getShardName: shardById(1) },
  periods: { getShardName: shardById(1) },
  accounts: { getShardName: shardById(16) },
  projects: { getShardName: shardById(16) },
  leaveTypes: { getShardName: shardById(1) },
  companyHolidays: { getShardName: shardById(4) },
  timesheets: { getShardName: shardById(8), getVersion: ({ revision }) => revision },
  leaveRequests: { getShardName: shardById(8), getVersion: ({ revision }) => revision },
  personalHolidays: { getShardName: shardById(4), getVersion: ({ updatedAt }) => updatedAt },
  notifications: {
    getShardName: shardById(1),
    getVersion: ({ createdAt, read }) => createdAt + Number(read),
    listSurplus: (notifications) =>
      notifications
        .sort((first, second) => second.createdAt - first.createdAt)
        .slice(MAX_NOTIFICATION_COUNT),
  },
  timeEntries: {
    getShardName: ({ date }) => getMonthKey(date),
    getVersion: ({ updatedAt }) => updatedAt,
    mayHaveMoved: ({ changedAt, createdAt }) => changedAt > createdAt,
  },
};
