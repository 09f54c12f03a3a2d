import { createMutex, type WriteResult } from "@hourtide/sync";
import {
  serverTimestamp,
  setDoc,
  writeBatch,
  type DocumentData,
  type DocumentReference,
} from "firebase/firestore";
import { isPermissionDenied } from "../runRequest";

/** Production's limit on the distinct documents that rules may read for one batch. */
const MAX_LOOKUPS_PER_BATCH = 20;

/** Lets the screen draw a save before the SDK takes the JavaScript thread to send it. */
const BATCH_WINDOW_MILLISECONDS = 100;

/** Merging leaves an entry's `createdAt` as the server set it. */
const SET_OPTIONS = { merge: true };

export interface DocumentWrite {
  reference: DocumentReference;
  fields: DocumentData;
  /** One key for each document that the rules read to check this write. */
  lookupKeys: readonly string[];
}

interface WriteGroup {
  writes: DocumentWrite[];
  lookupKeys: Set<string>;
  deniedWrites: Promise<DocumentWrite[]>;
}

async function isDenied(commit: Promise<void>): Promise<boolean> {
  try {
    await commit;
    return false;
  } catch (error) {
    if (isPermissionDenied(error)) return true;
    throw error;
  }
}

/** Returns the denied writes. One of them denies its whole batch, which is then sent singly. */
async function commitWrites(writes: readonly DocumentWrite[]): Promise<DocumentWrite[]> {
  const [firstWrite] = writes;
  if (firstWrite && writes.length > 1) {
    const batch = writeBatch(firstWrite.reference.firestore);
    for (const { reference, fields } of writes) batch.set(reference, fields, SET_OPTIONS);
    if (!(await isDenied(batch.commit()))) return [];
  }
  const denials = await Promise.all(
    writes.map(({ reference, fields }) => isDenied(setDoc(reference, fields, SET_OPTIONS))),
  );
  return writes.filter((_, index) => denials[index]);
}

/**
 * Returns a function that writes documents in call order. Writes that wait together share a batch:
 * the SDK keeps only 10 commits in flight, and updates every listener for each one.
 */
export function createDocumentWriter(): (write: DocumentWrite) => Promise<WriteResult> {
  const runExclusive = createMutex();
  // The SDK keeps a write after our timeout. A retry awaits that write instead of adding a copy.
  const pendingResults = new Map<string, Promise<WriteResult>>();
  let openGroup: WriteGroup | null = null;

  function createGroup(): WriteGroup {
    const windowEnd = new Promise<void>((resolve) =>
      setTimeout(resolve, BATCH_WINDOW_MILLISECONDS),
    );
    const group: WriteGroup = {
      writes: [],
      lookupKeys: new Set(),
      deniedWrites: runExclusive(async () => {
        await windowEnd;
        if (openGroup === group) openGroup = null;
        return commitWrites(group.writes);
      }),
    };
    return group;
  }

  async function addToGroup(write: DocumentWrite): Promise<WriteResult> {
    const lookupCount = new Set([...(openGroup?.lookupKeys ?? []), ...write.lookupKeys]).size;
    if (!openGroup || lookupCount > MAX_LOOKUPS_PER_BATCH) openGroup = createGroup();
    openGroup.writes.push(write);
    for (const key of write.lookupKeys) openGroup.lookupKeys.add(key);
    return (await openGroup.deniedWrites).includes(write) ? "denied" : "accepted";
  }

  return (write) => {
    const key = JSON.stringify([write.reference.path, write.fields]);
    const stampedWrite = { ...write, fields: { ...write.fields, changedAt: serverTimestamp() } };
    const result =
      pendingResults.get(key) ?? addToGroup(stampedWrite).finally(() => pendingResults.delete(key));
    pendingResults.set(key, result);
    return result;
  };
}
