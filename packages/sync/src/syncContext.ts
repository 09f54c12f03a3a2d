import type { Clock } from "./clock";
import type { LocalCopy } from "./copy/localCopy";
import type { WriteQueue } from "./queue/writeQueue";
import type { RecordStore } from "./storage/recordStore";
import type { SyncStore } from "./syncState";
import type { Transport } from "./transport";

/** The dependencies that the parts of one user's engine share. */
export interface SyncContext {
  userId: string;
  transport: Transport;
  clock: Clock;
  createId: () => string;
  store: SyncStore;
  records: RecordStore;
  copy: LocalCopy;
  queue: WriteQueue;
}
