export type { ReplyRecords } from "./actions/applyReply";
export type { EntryDraft } from "./actions/entryItems";
export { systemClock, type Clock } from "./clock";
export { copySchemas, MAX_NOTIFICATION_COUNT } from "./copy/copyLayouts";
export { selectIsDamaged, selectIsDownloaded } from "./copy/localCopy";
export { createMutex } from "./mutex";
export type { Failure, QueueItem } from "./queue/queueItems";
export { RecordStore, type KeyValueStorage } from "./storage/recordStore";
export { clearLocalCopy } from "./storage/userStorage";
export * from "./syncEngine";
export {
  selectActiveMembership,
  selectActiveMemberships,
  selectCollection,
  selectMembership,
  selectRecord,
  type SyncState,
} from "./syncState";
export type { TeamSummary } from "./teamSummaries";
export type * from "./transport";
export * from "./views/localEntries";
export * from "./views/localHolidays";
export * from "./views/localNotifications";
export * from "./views/queueSummary";
