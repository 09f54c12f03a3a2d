import { getRetryDelay } from "../clock";
import type { SyncContext } from "../syncContext";
import type { QueueItem } from "./queueItems";
import { sendBatch } from "./sendBatch";

interface SendLoopOptions {
  batchSize: number;
  /** Returns the items that are ready to send, in order. */
  listItems: () => QueueItem[];
  onRunningChange: () => void;
  /** Called when the back-off delay has passed. */
  onRetryDue: (wasConnected: boolean) => void;
}

/** Sends items batch by batch, one pass at a time, and backs off while any stay pending. */
export class SendLoop {
  private runningPass: Promise<void> | null = null;
  private cancelRetry: (() => void) | null = null;
  private failureCount = 0;
  /** Items that stayed pending after a send. They wait for the back-off and block no other. */
  private readonly deferredItems = new Set<QueueItem>();

  constructor(
    private readonly context: SyncContext,
    private readonly options: SendLoopOptions,
  ) {}

  get isRunning(): boolean {
    return this.runningPass !== null;
  }

  /** Resolves once every ready item has been tried. A running pass picks up new items. */
  sendReadyItems(): Promise<void> {
    if (!this.runningPass && this.listNextBatch().length > 0) {
      this.runningPass = Promise.resolve().then(() => this.runPass());
      this.options.onRunningChange();
    }
    return this.runningPass ?? Promise.resolve();
  }

  resetBackoff(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
    this.failureCount = 0;
    this.deferredItems.clear();
  }

  private listNextBatch(): QueueItem[] {
    const items = this.options.listItems().filter((item) => !this.deferredItems.has(item));
    return items.slice(0, this.options.batchSize);
  }

  private async runPass(): Promise<void> {
    for (let batch = this.listNextBatch(); batch.length > 0; batch = this.listNextBatch()) {
      const { isConnected } = await sendBatch(this.context, batch);
      const unsentItems = this.options
        .listItems()
        .filter((item) => !isConnected || batch.includes(item));
      for (const item of unsentItems) this.deferredItems.add(item);
      if (unsentItems.length > 0) this.scheduleRetry(isConnected);
    }
    if (this.options.listItems().length === 0) this.resetBackoff();
    this.runningPass = null;
    this.options.onRunningChange();
  }

  private scheduleRetry(wasConnected: boolean): void {
    if (this.cancelRetry) return;
    this.failureCount += 1;
    this.cancelRetry = this.context.clock.schedule(() => {
      this.cancelRetry = null;
      this.deferredItems.clear();
      this.options.onRetryDue(wasConnected);
    }, getRetryDelay(this.failureCount));
  }
}
