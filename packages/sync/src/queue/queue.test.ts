import { describe, expect, test } from "vitest";
import {
  buildDraft,
  COMPANY_ID,
  createPhoneSimulation,
  HOUR,
  LAST_WEEK,
  OTHER_COMPANY_ID,
  TODAY,
} from "../../test/createSimulation";
import { LATENCY } from "../../test/FakeLink";
import { EMPLOYEE_ID, SUPERVISOR_ID } from "../../test/FakeServer";
import { selectQueueSummary } from "../views/queueSummary";

function buildDrafts(count) {
  return Array.from({ length: count }, (_, index) =>
    buildDraft({ hundredths: 1, note: `${index}` }),
  );
}

describe("sending", () => {
  test("an entry saved offline is pending, survives a restart and syncs on reconnect", async () => {
    const { phone, saveEntry, listEntries, listServerEntries, time } =
      await createPhoneSimulation();
    phone.setLinkMode("cut");
    await saveEntry({ note: "Offline" });
    await phone.restart();
    expect(listEntries()).toMatchObject([{ note: "Offline", syncState: "pending" }]);

    phone.setLinkMode("up");
    await time.advance(1000);
    expect(listEntries()).toMatchObject([{ note: "Offline", syncState: "synced" }]);
    expect(listServerEntries()).toMatchObject([{ note: "Offline" }]);
  });

  test("500 entries are sent in order, in a few round trips and state changes", async () => {
    const { phone, server, time } = await createPhoneSimulation();
    const drafts = buildDrafts(500);
    await phone.waitFor(phone.actions.saveEntries(COMPANY_ID, drafts));
    let stateChangeCount = 0;
    phone.engine.store.subscribe(() => (stateChangeCount += 1));
    await time.advance(6 * 2 * LATENCY);

    expect(phone.state.queue).toEqual([]);
    expect(server.acceptedWrites.map(({ record }) => record)).toMatchObject(drafts);
    expect(stateChangeCount).toBeLessThan(25);
  });

  test("entries sync under their own company after a switch", async () => {
    const { phone, saveEntry, listServerEntries, waitForSync } = await createPhoneSimulation();
    phone.setLinkMode("cut");
    await saveEntry();
    phone.actions.switchCompany(OTHER_COMPANY_ID);
    phone.setLinkMode("up");
    await waitForSync();
    expect(listServerEntries(COMPANY_ID)).toHaveLength(1);
    expect(listServerEntries(OTHER_COMPANY_ID)).toEqual([]);
  });

  test("an entry is still sent after a day of timeouts", async () => {
    const { phone, saveEntry, listServerEntries, time, waitForSync } =
      await createPhoneSimulation();
    phone.link.setMode("cut");
    await saveEntry();
    await time.advance(24 * HOUR);
    phone.link.setMode("up");
    await waitForSync();
    expect(listServerEntries()).toHaveLength(1);
  });

  test("sendNow sends although the device reports no connection", async () => {
    const { phone, saveEntry, listServerEntries } = await createPhoneSimulation();
    phone.engine.setOnline(false);
    await saveEntry();
    await phone.waitFor(phone.actions.sendNow());
    expect(listServerEntries()).toHaveLength(1);
  });

  test("an edit made while the entry is being sent is kept", async () => {
    const { saveEntry, listEntries, listServerEntries, waitForSync } =
      await createPhoneSimulation();
    await saveEntry({ hundredths: 100 });
    await saveEntry({ hundredths: 300, original: listEntries()[0] });
    await waitForSync();
    expect(listServerEntries()).toMatchObject([{ hundredths: 300 }]);
  });

  test("the next user of the phone neither sees nor sends the previous user's queue", async () => {
    const { phone, saveEntry, listServerEntries, waitForSync } = await createPhoneSimulation();
    phone.engine.setOnline(false);
    await saveEntry();
    await phone.signIn(SUPERVISOR_ID);
    await waitForSync();
    expect(phone.state.queue).toEqual([]);
    expect(listServerEntries()).toEqual([]);

    await phone.signIn(EMPLOYEE_ID);
    await waitForSync();
    expect(listServerEntries()).toMatchObject([{ userId: EMPLOYEE_ID }]);
  });

  test("the later edit wins although its device's clock is a day behind", async () => {
    const { phone, addDevice, saveEntry, listEntries, listServerEntries, waitForSync, time } =
      await createPhoneSimulation();
    const tablet = await addDevice();
    phone.clockSkew = -24 * HOUR;
    await phone.restart();
    await saveEntry();
    await waitForSync();
    const [original] = listEntries();

    tablet.setLinkMode("cut");
    await saveEntry({ note: "Earlier", original }, tablet);
    await time.advance(1000);
    await saveEntry({ note: "Later", original });
    await waitForSync();
    tablet.setLinkMode("up");
    await waitForSync();
    expect(listServerEntries()).toMatchObject([{ note: "Later" }]);
    expect(listEntries(tablet)).toMatchObject([{ note: "Later", syncState: "synced" }]);
  });
});

describe("refusals", () => {
  async function createLateEntry() {
    const simulation = await createPhoneSimulation();
    const { phone, server, saveEntry, waitForSync } = simulation;
    phone.setLinkMode("cut");
    await saveEntry({ date: LAST_WEEK });
    await saveEntry({ date: TODAY });
    server.setTimesheetStatus(COMPANY_ID, EMPLOYEE_ID, LAST_WEEK, "locked");
    phone.setLinkMode("up");
    await waitForSync();
    return simulation;
  }

  test("an entry whose timesheet closed meanwhile fails and blocks no other", async () => {
    const { server, listEntries, listFailedEntries } = await createLateEntry();
    const periodId = server.getPeriod(COMPANY_ID, LAST_WEEK).id;
    expect(listFailedEntries()).toMatchObject([
      { date: LAST_WEEK, failure: { code: "timesheet-not-open", periodId } },
    ]);
    expect(listEntries()).toMatchObject([{ date: TODAY, syncState: "synced" }]);
  });

  test("a failed entry is sent with its true date when its timesheet reopens", async () => {
    const { server, waitForSync, listServerEntries, listFailedEntries } = await createLateEntry();
    server.setTimesheetStatus(COMPANY_ID, EMPLOYEE_ID, LAST_WEEK, "open");
    await waitForSync();
    expect(listFailedEntries()).toEqual([]);
    expect(listServerEntries()).toMatchObject([{ date: TODAY }, { date: LAST_WEEK }]);
  });

  test("a failed entry can be moved to an open date", async () => {
    const { saveEntry, waitForSync, listServerEntries, listFailedEntries } =
      await createLateEntry();
    await saveEntry({ date: TODAY, original: listFailedEntries()[0] });
    await waitForSync();
    expect(listServerEntries()).toMatchObject([{ date: TODAY }, { date: TODAY }]);
  });

  test("a failed entry can be deleted offline", async () => {
    const { phone, listFailedEntries, waitForSync } = await createLateEntry();
    phone.setLinkMode("cut");
    await phone.waitFor(phone.actions.deleteEntry(COMPANY_ID, listFailedEntries()[0]));
    expect(listFailedEntries()).toEqual([]);

    phone.setLinkMode("up");
    await waitForSync();
    expect(phone.state.queue).toEqual([]);
  });

  test("the server's version keeps counting while an edit is refused, and after its discard", async () => {
    const { phone, server, saveEntry, listEntries, listFailedEntries, waitForSync } =
      await createPhoneSimulation();
    await saveEntry({ hundredths: 200 });
    await waitForSync();
    server.setTimesheetStatus(COMPANY_ID, EMPLOYEE_ID, TODAY, "submitted");
    await saveEntry({ hundredths: 500, original: listEntries()[0] });
    await waitForSync();
    expect(listEntries()).toMatchObject([{ hundredths: 200 }]);
    expect(listFailedEntries()).toMatchObject([{ hundredths: 500, canDiscard: true }]);

    await phone.waitFor(phone.actions.discardEntryChange(COMPANY_ID, listEntries()[0].id));
    expect(listEntries()).toMatchObject([{ hundredths: 200, syncState: "synced" }]);
    expect(listFailedEntries()).toEqual([]);
  });

  test("hours for a company whose membership ended stay failed, with their project's name", async () => {
    const { server, saveEntry, listFailedEntries, waitForSync } = await createPhoneSimulation();
    server.writeRecord(COMPANY_ID, "memberships", { id: EMPLOYEE_ID, active: false });
    await saveEntry();
    await waitForSync();
    expect(listFailedEntries()).toMatchObject([
      { projectName: "Website", failure: { code: "membership-ended" } },
    ]);
  });

  test("a member's refused entry is sent when the supervisor reopens the timesheet", async () => {
    const { server, addDevice, saveEntry, listServerEntries, waitForSync } =
      await createPhoneSimulation();
    const supervisorPhone = await addDevice(SUPERVISOR_ID);
    server.setTimesheetStatus(COMPANY_ID, EMPLOYEE_ID, TODAY, "approved");
    await saveEntry({ owner: { userId: EMPLOYEE_ID, displayName: "Emma" } }, supervisorPhone);
    await waitForSync();
    expect(supervisorPhone.state.queue).toMatchObject([
      { ownerName: "Emma", failure: { code: "timesheet-not-open" } },
    ]);

    const timesheet = server.setTimesheetStatus(COMPANY_ID, EMPLOYEE_ID, TODAY, "open");
    await supervisorPhone.waitFor(supervisorPhone.engine.applyReply(COMPANY_ID, { timesheet }));
    await waitForSync();
    expect(listServerEntries()).toMatchObject([{ userId: EMPLOYEE_ID, enteredBy: SUPERVISOR_ID }]);
  });
});

describe("storage", () => {
  test("a save that storage refuses rejects and shows nothing", async () => {
    const { phone, saveEntry, listEntries } = await createPhoneSimulation();
    phone.isDiskFull = true;
    await expect(saveEntry()).rejects.toMatchObject({ code: "storage-failed" });
    expect(listEntries()).toEqual([]);
  });

  test("a queue longer than SQLite's variable limit opens", async () => {
    const { phone } = await createPhoneSimulation();
    phone.setLinkMode("cut");
    await phone.waitFor(phone.actions.saveEntries(COMPANY_ID, buildDrafts(501)));
    await phone.waitFor(phone.actions.saveEntries(OTHER_COMPANY_ID, buildDrafts(501)));
    await phone.restart();
    expect(selectQueueSummary(phone.state).pendingCount).toBe(1002);
  });
});
