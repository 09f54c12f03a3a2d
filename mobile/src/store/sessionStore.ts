import type { Client, SessionState } from "@hourtide/client";
import { idSchema } from "@hourtide/domain";
import {
  clearLocalCopy,
  createMutex,
  openSyncEngine,
  RecordStore,
  systemClock,
  type KeyValueStorage,
  type SyncEngine,
  type Transport,
} from "@hourtide/sync";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createId } from "./createId";

const LAST_USER_KEY = "lastUserId";

export type AppSession =
  | Exclude<SessionState, { status: "signed-in" }>
  | { status: "storage-failed"; retry: () => void }
  | { status: "signed-in"; userId: string; engine: SyncEngine };

/**
 * Keeps one sync engine open for the signed-in user. Firebase Auth makes a request before it reports
 * a restored sign-in, so until it has, the last user stored on the device counts as signed in.
 */
export function createSessionStore(
  client: Client,
  storage: KeyValueStorage,
  createTransport: (userId: string) => Transport,
): StoreApi<AppSession> {
  const store = createStore<AppSession>(() => ({ status: "starting" }));
  const deviceRecords = new RecordStore(storage, "device/");
  const runExclusive = createMutex();
  let engine: SyncEngine | null = null;

  async function getLastUserId(): Promise<string | undefined> {
    return engine?.userId ?? deviceRecords.readRecord(LAST_USER_KEY, idSchema);
  }

  /** The stored user is removed last, so that a restart in between clears the copy again. */
  async function closeUser(userId: string): Promise<void> {
    const previousEngine = engine;
    engine = null;
    await previousEngine?.close();
    await clearLocalCopy(storage, userId);
    await deviceRecords.removeRecords([LAST_USER_KEY]);
  }

  async function openUser(userId: string): Promise<SyncEngine> {
    const transport = createTransport(userId);
    engine ??= await openSyncEngine({ userId, storage, transport, clock: systemClock, createId });
    return engine;
  }

  function publishEngine(userEngine: SyncEngine): void {
    if (store.getState().status === "signed-in") return;
    store.setState({ status: "signed-in", userId: userEngine.userId, engine: userEngine }, true);
  }

  async function applySession(session: SessionState): Promise<void> {
    const lastUserId = await getLastUserId();
    if (session.status === "starting") {
      if (lastUserId) publishEngine(await openUser(lastUserId));
      return;
    }
    if (session.status !== "signed-in") {
      store.setState(session, true);
      if (lastUserId) await closeUser(lastUserId);
      return;
    }
    if (lastUserId !== session.userId) {
      if (engine) store.setState({ status: "starting" }, true);
      if (lastUserId) await closeUser(lastUserId);
      // A full disk must not prevent sign-in, which is what lets the queue drain.
      await deviceRecords.writeRecords({ [LAST_USER_KEY]: session.userId }).catch(() => undefined);
    }
    const userEngine = await openUser(session.userId);
    if (session.memberships) userEngine.setMemberships(session.memberships);
    publishEngine(userEngine);
    // The first screen draws before the SDK sets up a dozen listeners.
    setTimeout(userEngine.start);
  }

  function handleSession(session: SessionState): Promise<void> {
    return runExclusive(() => applySession(session)).catch(() => {
      const retry = (): void => void handleSession(client.session.store.getState());
      store.setState({ status: "storage-failed", retry }, true);
    });
  }

  // The stored user's first screen draws before Firestore is set up.
  void handleSession(client.session.store.getState()).then(() => setTimeout(client.session.start));
  client.session.store.subscribe((session, previous) => {
    // The sign-in was revoked while the app was closed, and its user is already on screen.
    const wasRevoked = engine && previous.status === "starting" && session.status === "signed-out";
    void handleSession(wasRevoked ? { ...session, notice: "session-expired" } : session);
  });
  return store;
}
