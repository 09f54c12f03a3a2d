import { RecordStore, type KeyValueStorage } from "./recordStore";

// The keys under `users/{userId}/`. They are part of the storage format.
export const QUEUE_PREFIX = "queue/";
export const TIMER_KEY = "timer";
export const CLOCK_OFFSET_KEY = "clockOffset";
export const COPY_PREFIX = "copy/";
export const MEMBERSHIPS_KEY = `${COPY_PREFIX}memberships`;
export const ACTIVE_COMPANY_KEY = `${COPY_PREFIX}activeCompanyId`;
export const TEAM_SUMMARIES_KEY = `${COPY_PREFIX}teamSummaries`;

export function createUserRecordStore(storage: KeyValueStorage, userId: string): RecordStore {
  return new RecordStore(storage, `users/${userId}/`);
}

/** Keeps the queue and the timer. Close the user's engine first. */
export async function clearLocalCopy(storage: KeyValueStorage, userId: string): Promise<void> {
  const records = createUserRecordStore(storage, userId);
  const keys = await records.listKeys();
  await records.removeRecords(keys.filter((key) => key.startsWith(COPY_PREFIX)));
}
