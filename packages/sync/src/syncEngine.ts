import { isActiveSupervisor, type Membership } from "@hourtide/domain";
import { applyReply, type ReplyRecords } from "./actions/applyReply";
import { createEntryActions, type EntryActions } from "./actions/entryActions";
import { createHolidayActions, type HolidayActions } from "./actions/holidayActions";
import { createNotificationActions, type NotificationActions } from "./actions/notificationActions";
import { createTimerActions, type TimerActions } from "./actions/timerActions";
import { LocalCopy } from "./copy/localCopy";
import { Subscriptions } from "./copy/subscriptions";
import { loadCompanies, loadStoredState } from "./loadStoredState";
import { requeueFailedItems, Sender } from "./queue/sender";
import { WriteQueue } from "./queue/writeQueue";
import type { KeyValueStorage } from "./storage/recordStore";
import {
  ACTIVE_COMPANY_KEY,
  createUserRecordStore,
  MEMBERSHIPS_KEY,
  TEAM_SUMMARIES_KEY,
} from "./storage/userStorage";
import type { SyncContext } from "./syncContext";
import {
  createSyncStore,
  selectActiveMembership,
  selectMembership,
  type SyncStore,
} from "./syncState";
import type { TeamSummary } from "./teamSummaries";

export interface SyncOptions extends Pick<
  SyncContext,
  "userId" | "transport" | "clock" | "createId"
> {
  storage: KeyValueStorage;
}

/** A change resolves once it is in storage. Otherwise it rejects with a RefusalError. */
export interface SyncActions
  extends EntryActions, TimerActions, HolidayActions, NotificationActions {
  switchCompany: (companyId: string) => void;
  saveTeamSummary: (companyId: string, summary: TeamSummary) => void;
  /** Tries every pending item once, even while the device reports no connection. */
  sendNow: () => Promise<void>;
  dismissDamagedRecords: () => Promise<void>;
}

export interface SyncEngine {
  userId: string;
  store: SyncStore;
  actions: SyncActions;
  /** Begins to use the transport. Call it once the sign-in is confirmed. */
  start: () => void;
  setOnline: (isOnline: boolean) => void;
  /** Resubscribes from the current cursors and retries the queue without back-off. */
  refresh: () => void;
  /** Takes a server-confirmed list of all the user's memberships. */
  setMemberships: (memberships: readonly Membership[]) => void;
  applyReply: (companyId: string, records: ReplyRecords) => Promise<void>;
  /** Stops all activity. After it resolves, the engine writes nothing more. */
  close: () => Promise<void>;
}

/** For storage writes of state that is already in memory and that a later sync repeats. */
function ignoreStorageFailure(): void {}

/** Reads one user's stored state. It makes no request until `start` is called. */
export async function openSyncEngine({ storage, ...options }: SyncOptions): Promise<SyncEngine> {
  const store = createSyncStore();
  const records = createUserRecordStore(storage, options.userId);
  const storedKeys = await records.listKeys();
  const queue = new WriteQueue(store, records);
  const copy = new LocalCopy(store, records, storedKeys, (companyId, collectionName) => {
    subscriptions.unsubscribe(companyId, [collectionName]);
  });
  const context: SyncContext = { ...options, store, records, queue, copy };
  const subscriptions = new Subscriptions(context);
  const sender = new Sender(context, startPendingWork);
  let phase: "loaded" | "started" | "closed" = "loaded";
  let isOnline = true;

  /** Starts whatever work the current state calls for. It runs after every state change. */
  function startPendingWork(): void {
    if (phase !== "started") return;
    subscriptions.update();
    requeueFailedItems(context).catch(ignoreStorageFailure);
    if (isOnline) void sender.sendReadyItems();
  }

  function refresh(): void {
    subscriptions.unsubscribeAll();
    sender.resetBackoff();
    startPendingWork();
  }

  async function sendQueue(): Promise<void> {
    if (phase !== "started") return;
    await requeueFailedItems(context).catch(ignoreStorageFailure);
    sender.resetBackoff();
    await sender.sendReadyItems();
  }

  function switchCompany(activeCompanyId: string): void {
    store.setState({ activeCompanyId });
    records.writeRecords({ [ACTIVE_COMPANY_KEY]: activeCompanyId }).catch(ignoreStorageFailure);
  }

  /** Drops the summaries of companies in which the user is no longer a supervisor. */
  function saveTeamSummaries(summaries: Record<string, TeamSummary>): void {
    const state = store.getState();
    const teamSummaries = Object.fromEntries(
      Object.entries(summaries).filter(([companyId]) => {
        const membership = selectMembership(state, companyId);
        return membership && isActiveSupervisor(membership);
      }),
    );
    if (JSON.stringify(teamSummaries) === JSON.stringify(state.teamSummaries)) return;
    store.setState({ teamSummaries });
    records.writeRecords({ [TEAM_SUMMARIES_KEY]: teamSummaries }).catch(ignoreStorageFailure);
  }

  function setMemberships(memberships: readonly Membership[]): void {
    // Joining a second company must not take the user out of the first.
    const companyId = selectActiveMembership(store.getState())?.companyId;
    if (companyId && companyId !== store.getState().activeCompanyId) switchCompany(companyId);
    if (JSON.stringify(memberships) !== JSON.stringify(store.getState().memberships)) {
      store.setState({ memberships });
    }
    saveTeamSummaries(store.getState().teamSummaries);
    const endedMemberships = memberships.filter(({ active }) => !active);
    Promise.all([
      records.writeRecords({ [MEMBERSHIPS_KEY]: memberships }),
      loadCompanies(context),
      ...endedMemberships.map((membership) => copy.clearCompany(membership.companyId)),
    ]).catch(ignoreStorageFailure);
  }

  await loadStoredState(context, storedKeys);
  store.subscribe(startPendingWork);

  return {
    userId: options.userId,
    store,
    actions: {
      ...createEntryActions(context, sendQueue),
      ...createTimerActions(context),
      ...createHolidayActions(context),
      ...createNotificationActions(context),
      switchCompany,
      saveTeamSummary: (companyId, summary) =>
        saveTeamSummaries({ ...store.getState().teamSummaries, [companyId]: summary }),
      sendNow() {
        const hasPendingItems = store.getState().queue.some(({ failure }) => !failure);
        if (phase === "started" && hasPendingItems) options.transport.reconnect();
        return sendQueue();
      },
      dismissDamagedRecords: () => queue.removeDamagedRecords(),
    },
    start() {
      if (phase === "loaded") phase = "started";
      startPendingWork();
    },
    setOnline(isNowOnline) {
      const hasReturned = isNowOnline && !isOnline;
      isOnline = isNowOnline;
      if (!hasReturned || phase !== "started") return;
      options.transport.reconnect();
      refresh();
    },
    refresh,
    setMemberships,
    applyReply: (companyId, replyRecords) =>
      applyReply(context, companyId, replyRecords).catch(ignoreStorageFailure),
    close() {
      phase = "closed";
      subscriptions.unsubscribeAll();
      sender.stop();
      // A save that is waiting for the lock still completes.
      return queue.runExclusive(() => records.close());
    },
  };
}
