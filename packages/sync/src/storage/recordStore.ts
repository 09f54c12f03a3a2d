import { RefusalError } from "@hourtide/domain";
import { z } from "zod";

const STORAGE_FORMAT = 1;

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

/** Versioned JSON records under one key prefix. Failures reject with "storage-failed". */
export class RecordStore {
  private readonly pendingRequests = new Set<Promise<unknown>>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async listKeys(): Promise<string[]> {
    const keys = await this.runRequest(() => this.storage.getAllKeys());
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Omits absent keys. */
  async readTexts(keys: readonly string[]): Promise<Map<string, string>> {
    const textsByKey = new Map<string, string>();
    if (keys.length === 0) return textsByKey;
    const texts = await this.runRequest(() =>
      this.storage.getMany(keys.map((key) => this.prefix + key)),
    );
    for (const key of keys) {
      const text = texts[this.prefix + key];
      if (typeof text === "string") textsByKey.set(key, text);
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
    if (entries.length === 0) return;
    await this.runRequest(() => this.storage.setMany(Object.fromEntries(entries)));
  }

  async removeRecords(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.runRequest(() => this.storage.removeMany(keys.map((key) => this.prefix + key)));
  }

  /** Refuses new requests and resolves once the pending ones have settled. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled(this.pendingRequests);
  }

  private async runRequest<T>(request: () => Promise<T>): Promise<T> {
    if (this.isClosed) throw new RefusalError("session-expired");
    const pendingRequest = request();
    this.pendingRequests.add(pendingRequest);
    try {
      return await pendingRequest;
    } catch (cause) {
      throw Object.assign(new RefusalError("storage-failed"), { cause });
    } finally {
      this.pendingRequests.delete(pendingRequest);
    }
  }
}
