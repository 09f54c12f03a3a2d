import type { SyncContext } from "../syncContext";
import { getMembershipFailure, isFailureResolved, selectHasAllPeriods } from "./failures";
import type { QueueItem } from "./queueItems";
import { SendLoop } from "./sendLoop";

/** Small enough for the last write of a batch to be acknowledged within the transport's timeout. */
const OWN_BATCH_SIZE = 100;

/**
 * Sends the queue of every company. The user's own documents go in batches on one ordered stream.
 * Entries for team members are separate function calls, so they go one at a time to keep their
 * order, and in a loop of their own so that they delay nothing else.
 */
export class Sender {
  private readonly loops: readonly SendLoop[];
  private isStopped = false;

  constructor(
    private readonly context: SyncContext,
    onRetryDue: () => void,
  ) {
    const onRunningChange = (): void =>
      context.store.setState({ isSending: this.loops.some(({ isRunning }) => isRunning) });
    const ownLoop = new SendLoop(context, {
      batchSize: OWN_BATCH_SIZE,
      listItems: () => this.listReadyItems().filter((item) => !this.isMemberEntry(item)),
      onRunningChange,
      onRetryDue: (wasConnected) => {
        // A stream on a link that drops packets would never recover by itself.
        if (!wasConnected) context.transport.reconnect();
        onRetryDue();
      },
    });
    const memberLoop = new SendLoop(context, {
      batchSize: 1,
      listItems: () => this.listReadyItems().filter((item) => this.isMemberEntry(item)),
      onRunningChange,
      onRetryDue,
    });
    this.loops = [ownLoop, memberLoop];
  }

  async sendReadyItems(): Promise<void> {
    await Promise.all(this.loops.map((loop) => loop.sendReadyItems()));
  }

  resetBackoff(): void {
    for (const loop of this.loops) loop.resetBackoff();
  }

  stop(): void {
    this.isStopped = true;
    this.resetBackoff();
  }

  private isMemberEntry(item: QueueItem): boolean {
    return item.kind === "entry" && item.record.userId !== this.context.userId;
  }

  private listReadyItems(): QueueItem[] {
    if (this.isStopped) return [];
    const state = this.context.store.getState();
    return state.queue.filter((item) => {
      if (item.failure) return false;
      if (item.kind !== "entry" || getMembershipFailure(state, item.companyId)) return true;
      return selectHasAllPeriods(state, item.companyId);
    });
  }
}

/** Returns failed items to pending, by default those whose cause the local copy shows as gone. */
export function requeueFailedItems(
  { store, queue, userId }: SyncContext,
  isResolved = (item: QueueItem): boolean => isFailureResolved(store.getState(), userId, item),
): Promise<void> {
  return queue.runExclusive(() => {
    const resolvedItems = store.getState().queue.filter(isResolved);
    return queue.saveIndependentItems(resolvedItems.map((item) => ({ ...item, failure: null })));
  });
}
