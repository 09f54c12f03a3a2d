import { planTimerStop, RefusalError } from "@hourtide/domain";
import { expect } from "vitest";
import { listQueuedEntries, overlayHolidays, selectCollection, selectMembership } from "../src";
import { buildDraft, createSimulation } from "./createSimulation";
import { ALL_DATES, CRASHED, TIME_ZONE } from "./FakeDevice";
import { COMPANY_IDS, EMPLOYEE_ID, PROJECT_ID, SUPERVISOR_ID } from "./FakeServer";

const MEMBER = { userId: EMPLOYEE_ID, displayName: "Employee" };

function pickItem(items, index) {
  return items[index % items.length];
}

/** Runs steps on two devices, and logs each change that a user made with its outcome. */
export class Scenario {
  /** `outcome` is "saved", "refused", "unknown" (the process died) or "discarded". */
  changes = [];
  hasClockSkew = false;
  simulation = createSimulation();
  devices = [];
  private labelCount = 0;

  async runSteps(steps) {
    const { time, addDevice } = this.simulation;
    this.devices = [await addDevice(), await addDevice()];
    for (const step of steps) {
      const device = this.devices[step.deviceIndex];
      await this.recoverDevice(device);
      await this[step.type](device, step);
      await time.advance(step.delay);
    }
  }

  /** Reopens a crashed app, and signs in again once the device can learn that its session expired. */
  async recoverDevice(device) {
    if (!device.appProcess.isAlive) await device.restart();
    const hasExpired = COMPANY_IDS.some(
      (id) => this.simulation.server.getAccessRefusal(device.session, id) === "session-expired",
    );
    if (hasExpired && device.link.mode === "up") await device.signIn(device.session.userId);
  }

  async addEntries(device, { companyId, drafts, isForMember }) {
    const owner = isForMember && device.session.userId === SUPERVISOR_ID ? MEMBER : undefined;
    const userId = owner?.userId ?? device.session.userId;
    const contents = drafts.map((fields) => ({ ...fields, userId, note: this.createLabel() }));
    const entryDrafts = contents.map((content) => buildDraft({ ...content, owner }));
    await this.logChanges(device, { companyId, contents }, () =>
      device.actions.saveEntries(companyId, entryDrafts),
    );
  }

  async editEntry(device, { companyId, index, date, hundredths }) {
    const original = await this.pickEntry(device, companyId, index);
    if (!original) return;
    const content = { date, hundredths, userId: original.userId, note: this.createLabel() };
    await this.logChanges(device, { companyId, original, contents: [content] }, () =>
      device.actions.saveEntries(companyId, [buildDraft({ ...content, original })]),
    );
  }

  async deleteEntry(device, { companyId, index }) {
    const original = await this.pickEntry(device, companyId, index);
    // Without a membership, deleting only discards the change, which is a step of its own.
    if (!original || selectMembership(device.state, companyId)?.active === false) return;
    await this.logChanges(device, { companyId, original, contents: [{ deleted: true }] }, () =>
      device.actions.deleteEntry(companyId, original),
    );
  }

  async discardChange(device, { index }) {
    const failedEntries = listQueuedEntries(device.state.queue).filter(({ failure }) => failure);
    const entry = pickItem(failedEntries, index);
    if (!entry) return;
    await device.waitFor(device.actions.discardEntryChange(entry.companyId, entry.id));
    const change = this.changes.findLast(
      (other) =>
        other.id === entry.id &&
        other.device === device &&
        other.authorId === device.session.userId &&
        other.outcome !== "refused" &&
        (entry.deleted ? other.content.deleted : other.content.note === entry.note),
    );
    change.outcome = "discarded";
  }

  async changeHoliday(device, { companyId, index, date, deleted }) {
    const { records } = selectCollection(device.state, companyId, "personalHolidays");
    const holidays = overlayHolidays(companyId, records, device.state.queue).filter(
      (holiday) => holiday.companyId === companyId,
    );
    const original = pickItem([...holidays, undefined], index);
    const content = original && deleted ? { deleted } : { date, name: this.createLabel() };
    const change = { companyId, original, contents: [content], collectionName: "personalHolidays" };
    await this.logChanges(device, change, () =>
      content.deleted
        ? device.actions.deleteHoliday(companyId, original.id)
        : device.actions.saveHoliday(companyId, { ...content, id: original?.id }),
    );
  }

  async toggleTimer(device, { companyId, duration }) {
    if (device.state.timer) return this.stopTimer(device, device.state.timer);
    const timer = { companyId, projectId: PROJECT_ID, note: this.createLabel() };
    await this.getOutcome(device, device.actions.startTimer(timer));
    await this.simulation.time.advance(duration);
  }

  setLinkMode(device, { mode }) {
    device.setLinkMode(mode);
  }

  restartApp(device) {
    return device.restart();
  }

  planCrash(device, { writeCount, isApplied }) {
    device.plannedCrash = { writeCount, isApplied };
  }

  setDiskFull(device, { isDiskFull }) {
    device.isDiskFull = isDiskFull;
  }

  async damageCopy(device, { companyId, index }) {
    const { texts } = device.disk;
    const pattern = new RegExp(`/copy/${companyId}/(timeEntries|periods|timesheets)/`);
    const key = pickItem(
      [...texts.keys()].filter((candidate) => pattern.test(candidate)),
      index,
    );
    if (key) texts.set(key, texts.get(key).slice(0, -5));
    await device.restart();
  }

  setClockSkew(device, { clockSkew }) {
    device.clockSkew = clockSkew;
    this.hasClockSkew = true;
  }

  async switchUser(device, { userId }) {
    if (device.link.mode === "up") await device.signIn(userId);
  }

  switchCompany(device, { companyId }) {
    device.actions.switchCompany(companyId);
  }

  async expireSignIns(_, { userId }) {
    const { time, server } = this.simulation;
    await time.advance(1000);
    const minAuthTime = Math.ceil(time.now / 1000);
    for (const id of COMPANY_IDS)
      server.writeRecord(id, "memberships", { id: userId, minAuthTime });
  }

  setMembershipActive(_, { companyId, userId, active }) {
    this.simulation.server.writeRecord(companyId, "memberships", { id: userId, active });
  }

  setTimesheetStatus(_, { companyId, userId, date, status }) {
    this.simulation.server.setTimesheetStatus(companyId, userId, date, status);
  }

  setCommitDelay(_, { commitDelay }) {
    this.simulation.server.commitDelay = commitDelay;
  }

  /** A unique note or name identifies the change that a stored version came from. */
  private createLabel() {
    this.labelCount += 1;
    return `change ${this.labelCount}`;
  }

  private async pickEntry(device, companyId, index) {
    const result = await device.waitFor(device.actions.loadEntries(companyId, ALL_DATES));
    if (result === CRASHED) return undefined;
    const { entries, failedEntries } = device.getEntryView(companyId);
    const memberEntries = [
      ...this.simulation.listServerEntries(companyId),
      ...listQueuedEntries(device.state.queue).filter((entry) => entry.companyId === companyId),
    ].filter(({ userId }) => device.session.userId === SUPERVISOR_ID && userId === EMPLOYEE_ID);
    const candidates = [...entries, ...failedEntries, ...memberEntries];
    return pickItem(
      candidates.filter(({ deleted }) => !deleted),
      index,
    );
  }

  private async stopTimer(device, { companyId, startedAt, note }) {
    const { workedTimes = [] } = planTimerStop(startedAt, device.now, TIME_ZONE);
    const contents = workedTimes.map((workedTime) => ({ ...workedTime, note }));
    const changes = await this.logChanges(device, { companyId, contents }, () =>
      device.actions.stopTimer(),
    );
    if (!device.appProcess.isAlive) await device.restart();
    if (changes.length === 0) expect(device.state.timer).toMatchObject({ startedAt });
    // Even after a crash, the time must be in exactly one place: the timer or its entries.
    for (const change of changes) change.outcome = device.state.timer ? "refused" : "saved";
  }

  private async getOutcome(device, action) {
    try {
      return (await device.waitFor(action)) === CRASHED ? "unknown" : "saved";
    } catch (error) {
      if (error instanceof RefusalError) return "refused";
      throw error;
    }
  }

  private async logChanges(device, { contents, original, ...fields }, startAction) {
    const firstIdIndex = device.createdIds.length;
    const madeAt = this.simulation.time.now;
    const outcome = await this.getOutcome(device, startAction());
    const changes = contents.map((content, index) => ({
      collectionName: "timeEntries",
      ...fields,
      id: original?.id ?? device.createdIds[firstIdIndex + index],
      content: { deleted: false, ...content },
      original,
      device,
      authorId: device.session.userId,
      madeAt,
      outcome,
    }));
    this.changes.push(...changes);
    return changes;
  }
}
