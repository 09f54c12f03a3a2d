import { RefusalError, splitIntoChunks } from "@hourtide/domain";
import { z } from "zod";
import { createMutex } from "../mutex";

const STORAGE_FORMAT = 1;

/** AsyncStorage binds one SQL variable for each key, and SQLite before Android 12 allows 999. */
export const MAX_KEYS_PER_REQUEST = 900;

const envelopeSchema = z.object({ format: z.literal(STORAGE_FORMAT), value: z.unknown() });

/** The part of AsyncStorage that is used. `setMany` and `removeMany` must be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Returns undefined if `text` is absent, damaged or of another format. */
export function decodeRecord<T>(schema: z.ZodType<T>, text: string | undefined): T | undefined {
  if (text === undefined) return undefined;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}

async function runStorageRequest<T>(request: () => Promise<T>): Promise<T> {
  try {
    return await request();
  } catch (cause) {
    throw Object.assign(new RefusalError("storage-failed"), { cause });
  }
}

/** Versioned JSON records under one key prefix. Failures reject with "storage-failed". */
export class RecordStore {
  /** The native module runs calls concurrently, so writes to one key could land out of order. */
  private readonly runExclusive = createMutex();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async listKeys(): Promise<string[]> {
    const keys = await runStorageRequest(() => this.storage.getAllKeys());
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Omits absent keys. */
  async readTexts(keys: readonly string[]): Promise<Map<string, string>> {
    const textsByKey = new Map<string, string>();
    for (const chunk of this.toStorageKeyChunks(keys)) {
      const texts = await runStorageRequest(() => this.storage.getMany(chunk));
      for (const [key, text] of Object.entries(texts)) {
        if (text !== null) textsByKey.set(key.slice(this.prefix.length), text);
      }
    }
    return textsByKey;
  }

  async readRecord<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    return decodeRecord(schema, (await this.readTexts([key])).get(key));
  }

  /** Writes all of `valuesByKey` or none. */
  async writeRecords(valuesByKey: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(valuesByKey).map(([key, value]) => [
      this.prefix + key,
      JSON.stringify({ format: STORAGE_FORMAT, value }),
    ]);
    if (entries.length > MAX_KEYS_PER_REQUEST) {
      const message = `Save at most ${MAX_KEYS_PER_REQUEST} changes at once.`;
      throw new RefusalError("invalid-request", message);
    }
    await this.runWrite(() => this.storage.setMany(Object.fromEntries(entries)));
  }

  /** Atomic for up to MAX_KEYS_PER_REQUEST keys. */
  async removeRecords(keys: readonly string[]): Promise<void> {
    for (const chunk of this.toStorageKeyChunks(keys)) {
      await this.runWrite(() => this.storage.removeMany(chunk));
    }
  }

  /** Completes the pending writes and refuses later ones. */
  close(): Promise<void> {
    return this.runExclusive(async () => {
      this.isClosed = true;
    });
  }

  private toStorageKeyChunks(keys: readonly string[]): string[][] {
    return splitIntoChunks(
      keys.map((key) => this.prefix + key),
      MAX_KEYS_PER_REQUEST,
    );
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.runExclusive(() => {
      if (this.isClosed) throw new RefusalError("session-expired");
      return runStorageRequest(write);
    });
  }
}
