import { addDays, groupBy } from "@hourtide/domain";
import { selectCollection } from "@hourtide/sync";
import { expect, test } from "vitest";
import { callOperation, createTestCompany } from "../support";
import { openTestPhone } from "./openTestPhone";

/** Saves an entry that the server stores while the phone never receives the reply. */
async function saveWithLostReply(company, phone) {
  // The write stream's handshake needs replies, so it is opened first.
  await phone.getEngine().actions.saveHoliday(company.id, { date: company.today, name: "Move" });
  await phone.waitForEmptyQueue();
  phone.setLinkMode("drop-replies");
  await phone.saveEntry();
  await expect.poll(() => company.readRecords("timeEntries")).toHaveLength(1);
  expect(phone.getEntryView().entries).toMatchObject([{ syncState: "pending" }]);
}

test.each(["cut", "stall"])("entries saved during a %s sync in order afterwards", async (mode) => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company);
  const notes = ["First", "Second", "Third"];
  phone.setLinkMode(mode);
  for (const note of notes) await phone.saveEntry({ note });
  expect(await company.readRecords("timeEntries")).toEqual([]);

  phone.setLinkMode("forward");
  await phone.waitForEmptyQueue();
  const entries = await company.readRecords("timeEntries");
  const creationTimes = notes.map((note) => entries.find((entry) => entry.note === note).createdAt);
  expect(entries).toHaveLength(3);
  expect(creationTimes).toEqual(creationTimes.toSorted());
});

test("a save whose reply was lost is one synced entry, even after the timesheet was submitted", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company);
  await saveWithLostReply(company, phone);
  await company.setTimesheetStatus(company.employee, company.currentPeriod, "submitted");
  phone.setLinkMode("forward");
  await phone.waitForEmptyQueue();
  expect(await company.readRecords("timeEntries")).toHaveLength(1);
  expect(phone.getEntryView().entries).toMatchObject([{ syncState: "synced" }]);
});

test("an edit after a lost reply updates the entry and keeps its createdAt", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company);
  await saveWithLostReply(company, phone);
  const [{ id, createdAt }] = await company.readRecords("timeEntries");
  await phone.saveEntry({ hundredths: 350, original: phone.getEntryView().entries[0] });
  phone.setLinkMode("forward");
  await phone.waitForEmptyQueue();
  expect(await company.readRecords("timeEntries")).toMatchObject([
    { id, createdAt, hundredths: 350 },
  ]);
});

test("an entry for a timesheet that was locked meanwhile fails, and is sent on reopen", async () => {
  const company = await createTestCompany();
  const { employee, previousPeriod } = company;
  const phone = await openTestPhone(company);
  phone.setLinkMode("cut");
  await phone.saveEntry({ date: previousPeriod.endDate });
  await phone.saveEntry();
  await company.setTimesheetStatus(employee, previousPeriod, "locked");
  phone.setLinkMode("forward");
  await expect.poll(phone.getEntryView).toMatchObject({
    entries: [{ date: company.today, syncState: "synced" }],
    failedEntries: [{ failure: { code: "timesheet-not-open", periodId: previousPeriod.id } }],
  });

  await company.setTimesheetStatus(employee, previousPeriod, "open");
  await phone.waitForEmptyQueue();
  expect(await company.readRecords("timeEntries", { date: previousPeriod.endDate })).toHaveLength(
    1,
  );
});

test("one denied entry in a batch fails alone", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company);
  phone.getEngine().setOnline(false);
  for (const projectId of [company.project.id, "unknown", company.otherProject.id]) {
    await phone.saveEntry({ projectId });
  }
  phone.getEngine().setOnline(true);
  await expect
    .poll(() => phone.getState().queue)
    .toMatchObject([{ failure: { code: "no-such-project" } }]);
  expect(await company.readRecords("timeEntries")).toHaveLength(2);
});

test("queued entries share commits that stay within 20 rule look-ups", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company);
  phone.getEngine().setOnline(false);
  for (const { startDate } of company.periods.slice(0, 12)) {
    await phone.saveEntry({ date: startDate });
  }
  phone.getEngine().setOnline(true);
  await phone.waitForEmptyQueue();
  const commits = groupBy(await company.readRecords("timeEntries"), ({ createdAt }) => createdAt);
  // 9 entries need the membership, the project, 9 periods and 9 timesheets.
  expect([...commits.values()].map(({ length }) => length).sort()).toEqual([3, 9]);
});

test("an entry queued for a project that was archived meanwhile syncs", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company);
  phone.setLinkMode("stall");
  await phone.saveEntry();
  await company.updateRecord("projects", company.project.id, { active: false });
  phone.setLinkMode("forward");
  await phone.waitForEmptyQueue();
  expect(await company.readRecords("timeEntries")).toHaveLength(1);
});

test("an entry queued for a period that was retired meanwhile syncs into the new one", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company);
  phone.setLinkMode("stall");
  await phone.saveEntry({ date: addDays(company.today, 14) });
  await callOperation(company.administrator, "changePeriodSettings", {
    companyId: company.id,
    periodType: "biweek",
    weekStart: 1,
  });
  phone.setLinkMode("forward");
  await phone.waitForEmptyQueue();
  const [{ periodId }] = await company.readRecords("timeEntries");
  expect(await company.readRecord("periods", periodId)).toMatchObject({ retired: false });
});

test("after conflicting edits both devices hold the server's document, with the later edit", async () => {
  const company = await createTestCompany();
  const original = await company.addEntry(company.employee);
  const [phone, tablet] = await Promise.all([openTestPhone(company), openTestPhone(company)]);
  tablet.setLinkMode("cut");
  await tablet.saveEntry({ note: "Earlier", original });
  const updatedAt = tablet.getState().queue[0].record.updatedAt;
  await phone.saveEntry({ note: "Later", original: { ...original, updatedAt } });
  await phone.waitForEmptyQueue();
  tablet.setLinkMode("forward");
  await tablet.waitForEmptyQueue();

  const entries = await company.readRecords("timeEntries");
  expect(entries).toMatchObject([{ note: "Later" }]);
  for (const device of [phone, tablet]) {
    await expect
      .poll(() => selectCollection(device.getState(), company.id, "timeEntries").records)
      .toEqual(entries);
  }
});

test("a supervisor's entry whose reply was lost is stored and notified once", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company, company.supervisor);
  phone.setLinkMode("drop-replies");
  await phone.saveEntry({ owner: company.employee });
  await expect.poll(() => company.readRecords("timeEntries")).toHaveLength(1);
  phone.setLinkMode("forward");
  await phone.waitForEmptyQueue();
  expect(await company.readRecords("timeEntries")).toMatchObject([
    { userId: company.employee.id, enteredBy: company.supervisor.id },
  ]);
  expect(await company.readRecords("notifications")).toMatchObject([{ kind: "hours_entered" }]);
});

test("an entry for someone who left the team fails with that reason", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company, company.supervisor);
  await company.updateRecord("memberships", company.employee.id, { supervisorId: null });
  await phone.saveEntry({ owner: company.employee });
  await expect
    .poll(() => phone.getState().queue)
    .toMatchObject([{ failure: { code: "not-my-team" } }]);
});

test("a deletion, a holiday and a read mark pass the rules", async () => {
  const company = await createTestCompany();
  const { employee, previousPeriod } = company;
  const entry = await company.addEntry(employee);
  const timesheet = await company.setTimesheetStatus(employee, previousPeriod, "approved");
  const notification = await company.addNotification(employee, timesheet, {
    kind: "timesheet_approved",
  });
  const phone = await openTestPhone(company);
  const { actions } = phone.getEngine();
  await actions.deleteEntry(company.id, entry);
  await actions.saveHoliday(company.id, { date: company.today, name: "Birthday" });
  await actions.markNotificationsRead([notification]);
  await phone.waitForEmptyQueue();
  expect(await company.readRecords("timeEntries")).toMatchObject([{ deleted: true }]);
  expect(await company.readRecords("personalHolidays")).toMatchObject([{ name: "Birthday" }]);
  expect(await company.readRecords("notifications")).toMatchObject([{ read: true }]);
});

test("hours queued when the membership ends stay as failed", async () => {
  const company = await createTestCompany();
  const phone = await openTestPhone(company);
  phone.setLinkMode("cut");
  await phone.saveEntry();
  await company.updateRecord("memberships", company.employee.id, { active: false });
  phone.setLinkMode("forward");
  await expect.poll(phone.getState).toMatchObject({
    memberships: [{ active: false }],
    queue: [{ failure: { code: "membership-ended" } }],
  });
});
