import type { Membership, RunningTimer } from "@hourtide/domain";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { QueueItem } from "./queue/queueItems";
import type { TeamSummary } from "./teamSummaries";
import type { CopyName, CopyRecords } from "./transport";

export interface CollectionSnapshot<T> {
  /** Server-confirmed records of the loaded shards, in no order. */
  records: readonly T[];
  recordsById: ReadonlyMap<string, T>;
  /** Whether the first download has completed. */
  isDownloaded: boolean;
  /** Whether a shard could not be read and has not been fetched again yet. */
  isDamaged: boolean;
  /** Shards that are stored but not loaded, or damaged and not yet fetched again. */
  missingShards: readonly string[];
}

type CompanySnapshot = { [Name in CopyName]?: CollectionSnapshot<CopyRecords[Name]> };

export interface SyncState {
  /** Includes ended memberships. Null until first received. */
  memberships: readonly Membership[] | null;
  /** The user's last choice. Read it through `selectActiveMembership`. */
  activeCompanyId: string | null;
  copies: Record<string, CompanySnapshot>;
  /** By company id. */
  teamSummaries: Record<string, TeamSummary>;
  /** In send order. */
  queue: readonly QueueItem[];
  timer: RunningTimer | null;
  /** Keys of queue items and timers that could not be read. */
  damagedKeys: readonly string[];
  /** Server time minus device time, in milliseconds. */
  clockOffset: number;
  isSending: boolean;
}

export type SyncStore = StoreApi<SyncState>;

const EMPTY_COLLECTION: CollectionSnapshot<never> = {
  records: [],
  recordsById: new Map<string, never>(),
  isDownloaded: false,
  isDamaged: false,
  missingShards: [],
};

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    memberships: null,
    activeCompanyId: null,
    copies: {},
    teamSummaries: {},
    queue: [],
    timer: null,
    damagedKeys: [],
    clockOffset: 0,
    isSending: false,
  }));
}

export function selectCollection<Name extends CopyName>(
  state: SyncState,
  companyId: string,
  collectionName: Name,
): CollectionSnapshot<CopyRecords[Name]> {
  return state.copies[companyId]?.[collectionName] ?? EMPTY_COLLECTION;
}

export function selectRecord<Name extends CopyName>(
  state: SyncState,
  companyId: string,
  collectionName: Name,
  recordId: string,
): CopyRecords[Name] | undefined {
  return selectCollection(state, companyId, collectionName).recordsById.get(recordId);
}

export function selectMembership(state: SyncState, companyId: string): Membership | undefined {
  return state.memberships?.find((membership) => membership.companyId === companyId);
}

export function selectActiveMemberships(state: SyncState): Membership[] {
  return state.memberships?.filter(({ active }) => active) ?? [];
}

/** Returns the chosen company's membership, else the only one, else null. */
export function selectActiveMembership(state: SyncState): Membership | null {
  const memberships = selectActiveMemberships(state);
  const isOnlyChoice = memberships.length === 1;
  return (
    memberships.find(({ companyId }) => isOnlyChoice || companyId === state.activeCompanyId) ?? null
  );
}
