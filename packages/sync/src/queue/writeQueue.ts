import { runningTimerSchema, splitIntoChunks, type RunningTimer } from "@hourtide/domain";
import { createMutex } from "../mutex";
import { decodeRecord, MAX_KEYS_PER_REQUEST, type RecordStore } from "../storage/recordStore";
import { QUEUE_PREFIX, TIMER_KEY } from "../storage/userStorage";
import type { SyncStore } from "../syncState";
import { findItem, getItemKey, queueItemSchema, type QueueItem } from "./queueItems";

function compareBySequence(first: QueueItem, second: QueueItem): number {
  return first.sequence - second.sequence;
}

/**
 * Persists the data that exists only on this device: queue items, one storage record each, and the
 * running timer. Every change reaches storage before it reaches `store`.
 */
export class WriteQueue {
  /** Hold this lock from reading the queue or the timer until the change is saved. */
  readonly runExclusive = createMutex();
  private lastSequence = 0;

  constructor(
    private readonly store: SyncStore,
    private readonly records: RecordStore,
  ) {}

  async load(storedKeys: readonly string[]): Promise<void> {
    const keys = storedKeys.filter((key) => key.startsWith(QUEUE_PREFIX) || key === TIMER_KEY);
    const queue: QueueItem[] = [];
    const damagedKeys: string[] = [];
    let timer: RunningTimer | null = null;
    for (const [key, text] of await this.records.readTexts(keys)) {
      if (key === TIMER_KEY) {
        const storedTimer = decodeRecord(runningTimerSchema.nullable(), text);
        if (storedTimer === undefined) damagedKeys.push(key);
        else timer = storedTimer;
      } else {
        const item = decodeRecord(queueItemSchema, text);
        if (item && getItemKey(item) === key) queue.push(item);
        else damagedKeys.push(key);
      }
    }
    queue.sort(compareBySequence);
    this.lastSequence = queue.at(-1)?.sequence ?? 0;
    this.store.setState({ queue, timer, damagedKeys });
  }

  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  /** Adds or replaces `items` and, if given, replaces the timer, all in one atomic write. */
  async saveItems(items: readonly QueueItem[], timer?: RunningTimer | null): Promise<void> {
    const itemsByKey = Object.fromEntries(items.map((item) => [getItemKey(item), item]));
    const valuesByKey = timer === undefined ? itemsByKey : { ...itemsByKey, [TIMER_KEY]: timer };
    if (Object.keys(valuesByKey).length === 0) return;
    await this.records.writeRecords(valuesByKey);
    this.store.setState((state) => ({
      queue: state.queue
        .filter((item) => !(getItemKey(item) in itemsByKey))
        .concat(Object.values(itemsByKey))
        .sort(compareBySequence),
      timer: timer === undefined ? state.timer : timer,
      damagedKeys: state.damagedKeys.filter((key) => !(key in valuesByKey)),
    }));
  }

  /** Saves any number of items, but not atomically. */
  async saveIndependentItems(items: readonly QueueItem[]): Promise<void> {
    for (const chunk of splitIntoChunks(items, MAX_KEYS_PER_REQUEST)) await this.saveItems(chunk);
  }

  async removeItems(items: readonly QueueItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.records.removeRecords(items.map(getItemKey));
    this.store.setState(({ queue }) => ({ queue: queue.filter((item) => !items.includes(item)) }));
  }

  /** Removes a failed item. A pending one stays, because the server may already hold it. */
  discardFailedItem(companyId: string, kind: QueueItem["kind"], recordId: string): Promise<void> {
    return this.runExclusive(async () => {
      const item = findItem(this.store.getState().queue, companyId, kind, recordId);
      if (item?.failure) await this.removeItems([item]);
    });
  }

  removeDamagedRecords(): Promise<void> {
    return this.runExclusive(async () => {
      await this.records.removeRecords(this.store.getState().damagedKeys);
      this.store.setState({ damagedKeys: [] });
    });
  }
}
