import { RefusalError } from "@hourtide/domain";

export const LATENCY = 75;
const REQUEST_TIMEOUT = 20_000;

/** "stalled" holds requests and delivers them when the link is up, even after their timeout. */
export const LINK_MODES = ["up", "cut", "stalled", "dropping-replies"];

/** The network between one device and the server. */
export class FakeLink {
  mode = "up";
  private stalledRequests = [];
  private deliverers = new Set();

  constructor(
    private time,
    private server,
  ) {}

  setMode(mode) {
    this.mode = mode;
    if (mode !== "up") return;
    for (const processRequest of this.stalledRequests.splice(0)) processRequest();
    for (const deliver of this.deliverers) deliver();
  }

  /** Calls `onChange` at first, after each matching write and on recovery, while the link is up. */
  watchServer(isMatch, onChange) {
    const deliver = () =>
      this.time.schedule(() => {
        if (this.mode === "up" && this.deliverers.has(deliver)) onChange();
      }, LATENCY);
    const listener = (companyId, collectionName) => isMatch(companyId, collectionName) && deliver();
    this.deliverers.add(deliver);
    this.server.listeners.add(listener);
    deliver();
    return () => {
      this.deliverers.delete(deliver);
      this.server.listeners.delete(listener);
    };
  }

  /** A process that is no longer alive sends nothing. */
  createTransport(session, appProcess) {
    const { server } = this;
    const toRequest =
      (handle) =>
      (...parameters) =>
        appProcess.isAlive ? this.sendRequest(() => handle(...parameters)) : new Promise(() => {});
    return {
      watchChanges: (...parameters) => this.watchChanges(session, ...parameters),
      fetchRecord: toRequest((companyId, collectionName, id) => {
        if (server.getAccessRefusal(session, companyId)) throw new RefusalError("not-found");
        server.readCount += 1;
        return server.getRecord(companyId, collectionName, id);
      }),
      fetchServerTime: toRequest(() => this.time.now),
      fetchAccessRefusal: toRequest(server.getAccessRefusal.bind(server, session)),
      writeEntry: toRequest(server.writeEntry.bind(server, session)),
      writeHoliday: toRequest(server.writeHoliday.bind(server, session)),
      writeReadMark: toRequest(server.writeReadMark.bind(server, session)),
      saveMemberEntry: toRequest(server.saveMemberEntry.bind(server, session)),
      reconnect() {},
    };
  }

  private sendRequest(handle) {
    return new Promise((resolve, reject) => {
      const cancelTimeout = this.time.schedule(
        () => reject(new RefusalError("no-connection")),
        REQUEST_TIMEOUT,
      );
      const sendReply = (settle, value) =>
        this.time.schedule(() => {
          if (this.mode !== "up") return;
          cancelTimeout();
          settle(value);
        }, LATENCY);
      const processRequest = () => {
        try {
          sendReply(resolve, handle());
        } catch (error) {
          sendReply(reject, error);
        }
      };
      this.time.schedule(() => {
        if (this.mode === "stalled") this.stalledRequests.push(processRequest);
        else if (this.mode !== "cut") processRequest();
      }, LATENCY);
    });
  }

  private watchChanges(session, query, onRecords, onError) {
    const { companyId, collectionName, changedSince } = query;
    let deliveredRecords = null;
    const unsubscribe = this.watchServer(
      (changedCompanyId, name) => changedCompanyId === companyId && name === collectionName,
      () => {
        if (this.server.getAccessRefusal(session, companyId)) {
          unsubscribe();
          onError(new Error("permission-denied"));
          return;
        }
        const matches = this.server
          .listVisibleRecords(session.userId, companyId, collectionName)
          .filter(({ changedAt }) => changedAt >= changedSince);
        const changes = matches.filter((record) => !deliveredRecords?.has(record));
        if (deliveredRecords && changes.length === 0) return;
        deliveredRecords = new Set(matches);
        this.server.readCount += Math.max(1, changes.length);
        onRecords(changes);
      },
    );
    return unsubscribe;
  }
}
