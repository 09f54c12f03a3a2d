import { MAX_DATE, MIN_DATE } from "@hourtide/domain";
import { clearLocalCopy, openSyncEngine, selectOwnEntries } from "../src";
import { createMemoryStorage } from "./createMemoryStorage";
import { FakeLink } from "./FakeLink";
import { COMPANY_IDS } from "./FakeServer";

export const ALL_DATES = { startDate: MIN_DATE, endDate: MAX_DATE };
export const TIME_ZONE = "Europe/Berlin";
/** The result of an action whose process died before it settled. */
export const CRASHED = Symbol("crashed");

const DISK_WRITE_DURATION = 2;
const ACTION_TIMEOUT = 10 * 60_000;

/** A phone that runs the real engine, with a disk, clock and link that can all be made to fail. */
export class FakeDevice {
  disk = createMemoryStorage();
  isDiskFull = false;
  clockSkew = 0;
  /** `{ writeCount, isApplied }`: the process dies in that write, before or after it commits. */
  plannedCrash = null;
  /** The stored sign-in. It survives a restart. */
  session = null;
  engine = null;
  appProcess = { isAlive: false };
  createdIds = [];
  private stopWatchingMemberships = () => {};

  constructor(
    public name,
    private time,
    private server,
  ) {
    this.link = new FakeLink(time, server);
  }

  get actions() {
    return this.engine.actions;
  }

  get state() {
    return this.engine.store.getState();
  }

  get now() {
    return this.time.now + this.clockSkew;
  }

  /** Returns the signed-in user's entries as screens show them. */
  getEntryView(companyId, range = ALL_DATES) {
    return selectOwnEntries(this.state, { companyId, userId: this.session.userId }, range);
  }

  /** Advances time until `promise` settles. Returns CRASHED if the process dies first. */
  async waitFor(promise) {
    const { appProcess } = this;
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await this.time.advance(ACTION_TIMEOUT, () => isSettled || !appProcess.isAlive);
    if (isSettled) return promise;
    if (appProcess.isAlive) throw new Error("The action did not settle within ACTION_TIMEOUT.");
    return CRASHED;
  }

  setLinkMode(mode) {
    this.link.setMode(mode);
    this.engine?.setOnline(mode !== "cut");
  }

  async signIn(userId) {
    await this.signOut();
    const authTime = Math.ceil(this.time.now / 1000);
    this.session = { userId, authTime, twoStep: false, deviceName: this.name };
    await this.restart();
  }

  async signOut() {
    if (!this.session) return;
    this.stopWatchingMemberships();
    await this.waitFor(this.engine.close());
    await clearLocalCopy(this.disk, this.session.userId);
    this.session = this.engine = null;
  }

  /** Ends the process without any clean-up. */
  kill() {
    this.appProcess.isAlive = false;
    this.stopWatchingMemberships();
    // Only detaches the dead process's subscriptions: it can no longer write or send.
    void this.engine?.close();
  }

  async restart() {
    this.kill();
    const appProcess = (this.appProcess = { isAlive: true });
    const { userId } = this.session;
    const engine = await openSyncEngine({
      userId,
      storage: this.createStorage(appProcess),
      transport: this.link.createTransport(this.session, appProcess),
      clock: {
        now: () => this.now,
        getTimeZone: () => TIME_ZONE,
        schedule: (callback, delay) =>
          this.time.schedule(() => appProcess.isAlive && callback(), delay),
      },
      createId: () => {
        this.createdIds.push(`${this.name}-${this.createdIds.length}`);
        return this.createdIds.at(-1);
      },
    });
    this.engine = engine;
    engine.setOnline(this.link.mode !== "cut");
    engine.start();
    this.stopWatchingMemberships = this.link.watchServer(
      (_, collectionName) => collectionName === "memberships",
      () =>
        engine.setMemberships(
          COMPANY_IDS.map((companyId) => this.server.getRecord(companyId, "memberships", userId)),
        ),
    );
  }

  private createStorage(appProcess) {
    const runWrite = async (write) => {
      await new Promise((resolve) => this.time.schedule(resolve, DISK_WRITE_DURATION));
      const crash = this.plannedCrash;
      if (appProcess.isAlive && crash && --crash.writeCount === 0) {
        this.plannedCrash = null;
        this.kill();
        if (crash.isApplied) await Promise.allSettled([write()]);
      }
      return appProcess.isAlive ? write() : new Promise(() => {});
    };
    return {
      ...this.disk,
      setMany: (entries) =>
        runWrite(() =>
          this.isDiskFull ? Promise.reject(new Error("disk full")) : this.disk.setMany(entries),
        ),
      removeMany: (keys) => runWrite(() => this.disk.removeMany(keys)),
    };
  }
}
