import { indexById, type CollectionRecords, type SyncedRecord } from "@hourtide/domain";
import { fetchCollection, type SmallCollectionName } from "./fetchCollection";
import type { OfficeClient } from "./officeClient";

/** A write can commit after another that has a later stamp, so each refresh overlaps the last. */
const OVERLAP_MILLISECONDS = 5 * 60_000;

/** Reading this many documents again costs less than asking the server for its time. */
const MAX_REPEATED_READ_COUNT = 100;

export interface CollectionSnapshot<Name extends SmallCollectionName> {
  records: CollectionRecords[Name][];
  /** A server time no later than the read. Only the next refresh waits for it. Never rejects. */
  readTime: Promise<number>;
}

/** After a bulk change, the newest stamp alone would make every refresh read that change again. */
async function fetchReadTime(
  client: OfficeClient,
  companyId: string,
  records: readonly SyncedRecord[],
  deviceStartTime: number,
): Promise<number> {
  const lastChangedAt = records.reduce((last, { changedAt }) => Math.max(last, changedAt), 0);
  const overlap = records.filter(
    ({ changedAt }) => changedAt >= lastChangedAt - OVERLAP_MILLISECONDS,
  );
  if (overlap.length <= MAX_REPEATED_READ_COUNT) return lastChangedAt;
  return client.callOperation("getServerTime", { companyId }).then(
    ({ now }) => now - Math.abs(Date.now() - deviceStartTime),
    () => lastChangedAt,
  );
}

/** Returns the whole collection, reading only the documents that changed since `previous`. */
export async function refreshCollection<Name extends SmallCollectionName>(
  client: OfficeClient,
  companyId: string,
  collectionName: Name,
  previous?: CollectionSnapshot<Name>,
): Promise<CollectionSnapshot<Name>> {
  const previousReadTime = (await previous?.readTime) ?? 0;
  const minChangedAt = previousReadTime - OVERLAP_MILLISECONDS;
  const deviceStartTime = Date.now();
  const changedRecords = await fetchCollection(client, companyId, collectionName, minChangedAt);
  return {
    records: [...indexById([...(previous?.records ?? []), ...changedRecords]).values()],
    readTime: fetchReadTime(client, companyId, changedRecords, deviceStartTime).then((readTime) =>
      Math.max(readTime, previousReadTime),
    ),
  };
}
