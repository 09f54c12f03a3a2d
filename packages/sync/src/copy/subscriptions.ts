import { CLOCK_OFFSET_KEY } from "../storage/userStorage";
import type { SyncContext } from "../syncContext";
import { selectActiveMembership, selectActiveMemberships } from "../syncState";
import type { CopyName } from "../transport";
import { COPY_NAMES } from "./copyLayouts";
import { selectIsDownloaded } from "./localCopy";
import { subscribeToChanges } from "./subscribeToChanges";

/** Decides which collections are kept fresh. */
export class Subscriptions {
  private readonly unsubscribersByCompany = new Map<string, Map<CopyName, () => void>>();

  constructor(private readonly context: SyncContext) {}

  /** Adds the subscriptions that the state calls for, and ends those of ended memberships. */
  update(): void {
    const memberships = selectActiveMemberships(this.context.store.getState());
    const companyIds = memberships.map(({ companyId }) => companyId);
    for (const companyId of this.unsubscribersByCompany.keys()) {
      if (!companyIds.includes(companyId)) this.unsubscribe(companyId, COPY_NAMES);
    }
    for (const companyId of companyIds) this.subscribe(companyId);
  }

  unsubscribe(companyId: string, collectionNames: readonly CopyName[]): void {
    const unsubscribers = this.unsubscribersByCompany.get(companyId);
    for (const name of collectionNames) {
      unsubscribers?.get(name)?.();
      unsubscribers?.delete(name);
    }
  }

  unsubscribeAll(): void {
    for (const companyId of this.unsubscribersByCompany.keys()) {
      this.unsubscribe(companyId, COPY_NAMES);
    }
  }

  /** Each query costs a read, so an idle company gets only the one that the inbox needs. */
  private listRequiredCollections(companyId: string): readonly CopyName[] {
    const state = this.context.store.getState();
    const isIdle =
      selectActiveMembership(state)?.companyId !== companyId &&
      selectIsDownloaded(state, companyId) &&
      !state.queue.some((item) => item.companyId === companyId && item.kind === "entry");
    return isIdle ? ["notifications"] : COPY_NAMES;
  }

  private subscribe(companyId: string): void {
    const unsubscribers =
      this.unsubscribersByCompany.get(companyId) ?? new Map<CopyName, () => void>();
    this.unsubscribersByCompany.set(companyId, unsubscribers);
    let startTime: Promise<number> | undefined;
    for (const name of this.listRequiredCollections(companyId)) {
      if (unsubscribers.has(name)) continue;
      startTime ??= this.measureServerTime(companyId).catch(() => 0);
      unsubscribers.set(name, subscribeToChanges(this.context, companyId, name, startTime));
    }
  }

  /** Updates the clock offset, and returns a server time no later than this call. */
  private async measureServerTime(companyId: string): Promise<number> {
    const { clock, transport, store, records } = this.context;
    const sentAt = clock.now();
    const serverTime = await transport.fetchServerTime(companyId);
    const receivedAt = clock.now();
    // A cold start delays the request, not the reply, so `serverTime` is closest to `receivedAt`.
    const clockOffset = serverTime - receivedAt;
    store.setState({ clockOffset });
    await records.writeRecords({ [CLOCK_OFFSET_KEY]: clockOffset });
    return serverTime - Math.abs(receivedAt - sentAt);
  }
}
