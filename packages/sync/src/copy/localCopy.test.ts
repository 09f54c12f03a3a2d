import { getMonthRange, listDates, MAX_NAME_LENGTH } from "@hourtide/domain";
import { expect, test } from "vitest";
import { buildEntry, buildNotification, buildProject } from "../../../../test/support/buildRecords";
import {
  buildDraft,
  COMPANY_ID,
  createPhoneSimulation,
  HOUR,
  LAST_YEAR,
  MINUTE,
  OTHER_COMPANY_ID,
  TODAY,
} from "../../test/createSimulation";
import { ALL_DATES } from "../../test/FakeDevice";
import { EMPLOYEE_ID } from "../../test/FakeServer";
import {
  MAX_NOTIFICATION_COUNT,
  overlayNotifications,
  selectCollection,
  selectIsDownloaded,
  selectMissingMonths,
} from "../index";

const FIRST_DATE = "2022-02-07";

/** Five years of daily entries and 2,000 projects, all synced, after a restart. */
async function createLargeHistory() {
  const simulation = await createPhoneSimulation({ firstDate: FIRST_DATE });
  const { phone, server, time, waitForSync } = simulation;
  phone.kill();
  for (const date of listDates({ startDate: FIRST_DATE, endDate: TODAY })) {
    const periodId = server.getPeriod(COMPANY_ID, date).id;
    const entry = buildEntry(buildDraft({ date, periodId, userId: EMPLOYEE_ID }));
    server.writeRecord(COMPANY_ID, "timeEntries", entry);
  }
  for (let index = 0; index < 2000; index += 1) {
    const project = buildProject({ name: "工".repeat(MAX_NAME_LENGTH), accountId: "acme" });
    server.writeRecord(COMPANY_ID, "projects", project);
  }
  await time.advance(HOUR);
  await phone.restart();
  await waitForSync();
  await phone.restart();
  return simulation;
}

/** One entry in a month that a start does not load. */
async function createOldEntry() {
  const simulation = await createPhoneSimulation();
  await simulation.saveEntry({ date: LAST_YEAR });
  await simulation.time.advance(HOUR);
  await simulation.phone.restart();
  await simulation.waitForSync();
  return simulation;
}

/** Restarts offline with an unreadable shard of `collectionName`. */
async function createDamagedShard(collectionName) {
  const simulation = await createPhoneSimulation();
  const { phone } = simulation;
  phone.setLinkMode("cut");
  phone.disk.texts.set(`users/${EMPLOYEE_ID}/copy/${COMPANY_ID}/${collectionName}/0`, "{");
  await phone.restart();
  return simulation;
}

function addNotification(server, companyId, createdAt) {
  const membership = server.getRecord(companyId, "memberships", EMPLOYEE_ID);
  const timesheet = server.setTimesheetStatus(companyId, EMPLOYEE_ID, TODAY, "approved");
  const fields = { kind: "timesheet_approved", createdAt };
  server.writeRecord(companyId, "notifications", buildNotification(membership, timesheet, fields));
}

function listNotifications({ state }, companyId) {
  const { records } = selectCollection(state, companyId, "notifications");
  return overlayNotifications(records, state.queue);
}

test("a start with nothing new costs one read for each subscription, whatever the history", async () => {
  const { server, waitForSync } = await createLargeHistory();
  server.readCount = 0;
  await waitForSync();
  // 11 for the active company, and 1 for the other company's notifications.
  expect(server.readCount).toBe(12);
});

test("a start loads only recent months, and others load on demand", async () => {
  const { phone, listEntries } = await createLargeHistory();
  const range = getMonthRange("2023-03-01");
  expect(listEntries()[0].date).toBe("2027-01-01");
  expect(selectMissingMonths(phone.state, COMPANY_ID, range)).toEqual(["2023-03"]);

  await phone.actions.loadEntries(COMPANY_ID, range);
  expect(selectMissingMonths(phone.state, COMPANY_ID, range)).toEqual([]);
  expect(phone.getEntryView(COMPANY_ID, range).entries).toHaveLength(31);
});

test("every stored value stays under 100 kB", async () => {
  const { phone } = await createLargeHistory();
  const byteCounts = [...phone.disk.texts.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(100_000);
});

test("an empty copy is not reported as downloaded until the server has answered", async () => {
  const { phone, waitForSync } = await createPhoneSimulation();
  phone.setLinkMode("stalled");
  await phone.signIn(EMPLOYEE_ID);
  await waitForSync();
  expect(selectIsDownloaded(phone.state, COMPANY_ID)).toBe(false);

  phone.setLinkMode("up");
  await waitForSync();
  expect(selectIsDownloaded(phone.state, COMPANY_ID)).toBe(true);
});

test("a write that was stamped before the last sync but committed after it is fetched", async () => {
  const { phone, server, waitForSync } = await createPhoneSimulation();
  phone.kill();
  server.commitDelay = MINUTE;
  const timesheet = server.setTimesheetStatus(COMPANY_ID, EMPLOYEE_ID, TODAY, "approved");
  await phone.restart();
  await waitForSync();
  expect(selectCollection(phone.state, COMPANY_ID, "timesheets").records).toEqual([timesheet]);
});

test("an entry that another device moves out of an unloaded month appears once", async () => {
  const { phone, addDevice, saveEntry, listEntries, waitForSync } = await createOldEntry();
  await phone.restart();
  const tablet = await addDevice();
  await saveEntry({ date: TODAY, original: listEntries(tablet)[0] }, tablet);
  await waitForSync();
  await phone.actions.loadEntries(COMPANY_ID, ALL_DATES);
  expect(listEntries()).toMatchObject([{ date: TODAY }]);
});

test("a damaged month counts as missing until it has been fetched again", async () => {
  const { phone, listEntries, waitForSync } = await createOldEntry();
  phone.disk.texts.set(`users/${EMPLOYEE_ID}/copy/${COMPANY_ID}/timeEntries/2026-12`, "{");
  await phone.restart();
  await waitForSync();
  await phone.actions.loadEntries(COMPANY_ID, ALL_DATES);
  expect(selectMissingMonths(phone.state, COMPANY_ID, ALL_DATES)).toEqual(["2026-12"]);

  await waitForSync();
  expect(selectMissingMonths(phone.state, COMPANY_ID, ALL_DATES)).toEqual([]);
  expect(listEntries()).toMatchObject([{ date: LAST_YEAR }]);
});

test("a copy with a damaged shard is not reported as downloaded until it has been fetched again", async () => {
  const { phone, waitForSync } = await createDamagedShard("leaveRequests");
  expect(selectIsDownloaded(phone.state, COMPANY_ID)).toBe(false);

  phone.setLinkMode("up");
  await waitForSync();
  expect(selectIsDownloaded(phone.state, COMPANY_ID)).toBe(true);
});

test("hours saved while the periods are damaged are sent once those are fetched again", async () => {
  const { phone, saveEntry, listServerEntries, waitForSync } = await createDamagedShard("periods");
  await saveEntry();

  phone.setLinkMode("up");
  await waitForSync();
  expect(listServerEntries()).toMatchObject([{ date: TODAY }]);
});

test("a reply's timesheet is applied by revision, not by changedAt", async () => {
  const { phone, server } = await createPhoneSimulation();
  phone.setLinkMode("stalled");
  const submitted = server.setTimesheetStatus(COMPANY_ID, EMPLOYEE_ID, TODAY, "submitted");
  const withdrawn = { ...submitted, status: "open", revision: 2, changedAt: 0 };
  for (const timesheet of [submitted, withdrawn, submitted]) {
    await phone.waitFor(phone.engine.applyReply(COMPANY_ID, { timesheet }));
  }
  expect(selectCollection(phone.state, COMPANY_ID, "timesheets").records).toEqual([withdrawn]);
});

test("a company's copy is removed when the membership ends", async () => {
  const { phone, server, waitForSync } = await createOldEntry();
  server.writeRecord(COMPANY_ID, "memberships", { id: EMPLOYEE_ID, active: false });
  await waitForSync();
  expect([...phone.disk.texts.keys()].filter((key) => key.includes(COMPANY_ID))).toEqual([]);
});

test("the newest notifications of an inactive company are kept", async () => {
  const { phone, server, waitForSync } = await createPhoneSimulation();
  await phone.restart();
  for (let createdAt = 1; createdAt <= MAX_NOTIFICATION_COUNT + 5; createdAt += 1) {
    addNotification(server, OTHER_COMPANY_ID, createdAt);
  }
  await waitForSync();
  const notifications = listNotifications(phone, OTHER_COMPANY_ID);
  expect(notifications).toHaveLength(MAX_NOTIFICATION_COUNT);
  expect(notifications.at(-1).createdAt).toBe(6);
});

test("a read mark made offline shows at once and reaches the server later", async () => {
  const { phone, server, waitForSync } = await createPhoneSimulation();
  addNotification(server, COMPANY_ID, 1);
  await waitForSync();
  phone.setLinkMode("cut");
  await phone.waitFor(phone.actions.markNotificationsRead(listNotifications(phone, COMPANY_ID)));
  expect(listNotifications(phone, COMPANY_ID)).toMatchObject([{ read: true }]);

  phone.setLinkMode("up");
  await waitForSync();
  expect(server.listRecords(COMPANY_ID, "notifications")).toMatchObject([{ read: true }]);
});
