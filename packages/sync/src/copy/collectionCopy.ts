import { groupBy } from "@hourtide/domain";
import { z } from "zod";
import { createMutex } from "../mutex";
import { decodeRecord, type RecordStore } from "../storage/recordStore";
import type { CollectionSnapshot } from "../syncState";
import type { CopyName, CopyRecords } from "../transport";
import { copyLayouts, copySchemas, type CopyLayout } from "./copyLayouts";

const MANIFEST_NAME = "manifest";

const manifestSchema = z.object({
  /** The server time up to which every change has been merged. 0 requests everything. */
  cursor: z.number().nonnegative(),
  isDownloaded: z.boolean(),
  damagedShards: z.array(z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

const EMPTY_MANIFEST: Manifest = { cursor: 0, isDownloaded: false, damagedShards: [] };

const shardSchema = z.array(z.unknown());

/** A span of server time for which a merge supplies every change. */
export interface Coverage {
  from: number;
  until: number;
}

interface CollectionCopyOptions<Name extends CopyName> {
  collectionName: Name;
  records: RecordStore;
  keyPrefix: string;
  storedKeys: readonly string[];
  onChange: (snapshot: CollectionSnapshot<CopyRecords[Name]>) => void;
  /** Called after the cursor was reset to 0. */
  onDamage: () => void;
}

/**
 * The confirmed records of one collection of one company. The manifest is written atomically with
 * the changed shards, so the stored cursor is never ahead of the stored records.
 */
export class CollectionCopy<Name extends CopyName> {
  private readonly runExclusive = createMutex();
  private readonly layout: CopyLayout<CopyRecords[Name]>;
  private readonly recordsById = new Map<string, CopyRecords[Name]>();
  private readonly unloadedShards: Set<string>;
  private readonly unsavedShards = new Set<string>();
  private manifest = EMPTY_MANIFEST;
  /** Null until the stored manifest has been read. */
  private savedManifest: Manifest | null = null;
  private hasUnpublishedChange = false;

  constructor(private readonly options: CollectionCopyOptions<Name>) {
    const { collectionName, keyPrefix, storedKeys } = options;
    this.layout = copyLayouts[collectionName];
    this.unloadedShards = new Set(
      storedKeys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length))
        .filter((name) => name !== MANIFEST_NAME),
    );
  }

  /** Loads `shardNames`, by default every shard. */
  loadShards(shardNames: readonly string[] = [...this.unloadedShards]): Promise<void> {
    return this.runTask(async () => undefined, shardNames);
  }

  /** Loads the shards that hold `recordIds`. */
  loadRecords(recordIds: readonly string[]): Promise<void> {
    return this.runTask(() => this.readShardsContaining(recordIds));
  }

  getCursor(): Promise<number> {
    return this.runTask(async () => this.manifest.cursor);
  }

  /** Keeps the newer version of each record. If saving fails, the next merge saves it again. */
  mergeRecords(records: readonly CopyRecords[Name][], coverage?: Coverage): Promise<void> {
    return this.runTask(async () => {
      const { getShardName, mayHaveMoved } = this.layout;
      await this.readShards(records.map(getShardName));
      if (mayHaveMoved) {
        await this.readShardsContaining(records.filter(mayHaveMoved).map(({ id }) => id));
      }
      for (const record of records) this.replaceIfNewer(record);
      for (const { id } of this.layout.listSurplus?.([...this.recordsById.values()]) ?? []) {
        this.recordsById.delete(id);
      }
      if (coverage) this.advanceCursor(coverage);
      this.publishChanges();
      await this.saveChanges();
    });
  }

  clear(): Promise<void> {
    return this.runTask(async () => {
      const { records, keyPrefix } = this.options;
      const isEmpty = this.recordsById.size === 0 && this.unloadedShards.size === 0;
      if (isEmpty && this.manifest === EMPTY_MANIFEST) return;
      const keys = await records.listKeys();
      await records.removeRecords(keys.filter((key) => key.startsWith(keyPrefix)));
      this.recordsById.clear();
      this.unloadedShards.clear();
      this.unsavedShards.clear();
      this.manifest = this.savedManifest = EMPTY_MANIFEST;
      this.hasUnpublishedChange = true;
    });
  }

  /** Runs `task` once the manifest and `shardNames` are loaded. */
  private runTask<T>(task: () => Promise<T>, shardNames: readonly string[] = []): Promise<T> {
    return this.runExclusive(async () => {
      try {
        await this.readShards(shardNames);
        return await task();
      } finally {
        this.publishChanges();
      }
    });
  }

  private setManifest(text: string | undefined): void {
    if (text !== undefined) {
      // A damaged manifest leaves the shards usable while they are fetched again.
      const fallback = { ...EMPTY_MANIFEST, isDownloaded: true };
      this.manifest = decodeRecord(manifestSchema, text) ?? fallback;
      this.hasUnpublishedChange = true;
    }
    this.savedManifest = this.manifest;
  }

  /** The first call also reads the manifest, in the same storage request. */
  private async readShards(
    shardNames: readonly string[],
    isNeeded: (text: string) => boolean = () => true,
  ): Promise<void> {
    const { records, keyPrefix } = this.options;
    const names = [...new Set(shardNames)].filter((name) => this.unloadedShards.has(name));
    const keyNames = this.savedManifest ? names : [MANIFEST_NAME, ...names];
    const texts = await records.readTexts(keyNames.map((name) => keyPrefix + name));
    if (!this.savedManifest) this.setManifest(texts.get(keyPrefix + MANIFEST_NAME));
    for (const name of names) {
      const text = texts.get(keyPrefix + name) ?? "";
      if (isNeeded(text)) this.addShard(name, text);
    }
  }

  /** Searches the stored text, so that shards without a match are never parsed. */
  private async readShardsContaining(recordIds: readonly string[]): Promise<void> {
    const unknownIds = recordIds.filter((id) => !this.recordsById.has(id));
    if (unknownIds.length === 0) return;
    await this.readShards([...this.unloadedShards], (text) =>
      unknownIds.some((id) => text.includes(id)),
    );
  }

  private addShard(shardName: string, text: string): void {
    const schema = copySchemas[this.options.collectionName];
    const values = decodeRecord(shardSchema, text);
    let isDamaged = values === undefined;
    for (const value of values ?? []) {
      const { data: record } = schema.safeParse(value);
      if (record) this.recordsById.set(record.id, record);
      else isDamaged = true;
    }
    this.unloadedShards.delete(shardName);
    this.hasUnpublishedChange = true;
    if (!isDamaged) return;
    const damagedShards = [...this.manifest.damagedShards, shardName];
    this.manifest = { ...this.manifest, cursor: 0, damagedShards };
    this.unsavedShards.add(shardName);
    this.options.onDamage();
  }

  private replaceIfNewer(record: CopyRecords[Name]): void {
    const { getShardName, getVersion = () => 0 } = this.layout;
    const current = this.recordsById.get(record.id);
    if (current) {
      const order =
        getVersion(record) - getVersion(current) || record.changedAt - current.changedAt;
      if (order < 0 || JSON.stringify(record) === JSON.stringify(current)) return;
      this.unsavedShards.add(getShardName(current));
    }
    this.unsavedShards.add(getShardName(record));
    this.recordsById.set(record.id, record);
    this.hasUnpublishedChange = true;
  }

  private advanceCursor({ from, until }: Coverage): void {
    const { cursor, isDownloaded, damagedShards } = this.manifest;
    // After a reset, a subscription that began at the old cursor leaves a gap.
    if (from > cursor) return;
    const wasComplete = isDownloaded && damagedShards.length === 0;
    if (wasComplete && until <= cursor) return;
    this.manifest = { cursor: Math.max(cursor, until), isDownloaded: true, damagedShards: [] };
    if (!wasComplete) this.hasUnpublishedChange = true;
  }

  private publishChanges(): void {
    if (!this.hasUnpublishedChange) return;
    this.hasUnpublishedChange = false;
    this.options.onChange({
      records: [...this.recordsById.values()],
      recordsById: new Map(this.recordsById),
      isDownloaded: this.manifest.isDownloaded,
      isDamaged: this.manifest.damagedShards.length > 0,
      missingShards: [...this.unloadedShards, ...this.manifest.damagedShards],
    });
  }

  private async saveChanges(): Promise<void> {
    if (this.unsavedShards.size === 0 && this.manifest === this.savedManifest) return;
    const { records, keyPrefix } = this.options;
    const valuesByKey: Record<string, unknown> = { [keyPrefix + MANIFEST_NAME]: this.manifest };
    if (this.unsavedShards.size > 0) {
      const shards = groupBy([...this.recordsById.values()], this.layout.getShardName);
      for (const name of this.unsavedShards) valuesByKey[keyPrefix + name] = shards.get(name) ?? [];
    }
    await records.writeRecords(valuesByKey);
    this.unsavedShards.clear();
    this.savedManifest = this.manifest;
  }
}
