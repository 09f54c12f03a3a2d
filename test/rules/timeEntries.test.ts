import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  getElapsedHundredths,
  isEditableStatus,
  noteSchema,
  timesheetStatusSchema,
} from "@hourtide/domain";
import { doc, serverTimestamp, setDoc, Timestamp } from "firebase/firestore/lite";
import { randomUUID } from "node:crypto";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import {
  COMPANY_PATH,
  connectAs,
  entry,
  period,
  periods,
  project,
  seedCompany,
  seedRecords,
  timesheet,
} from "./fixtures";
import { isAllowed, loadRules, omitField, seedDocuments, toClientData } from "./rulesEnvironment";

const START_AT = Date.UTC(2027, 2, 3, 8);
const END_AT = START_AT + 90 * 60_000;

const ownerFirestore = connectAs("owner");
const entryData = toClientData(entry);
const nextPeriod = periods[2];
const nextPeriodFields = { periodId: nextPeriod.id, date: nextPeriod.startDate };

function getReference(entryId: string) {
  return doc(ownerFirestore, COMPANY_PATH, "timeEntries", entryId);
}

function createEntry(fields = {}) {
  return setDoc(getReference(randomUUID()), { ...entryData, ...fields });
}

function updateEntry(fields = {}) {
  const data = { ...omitField(entryData, "createdAt"), ...fields };
  return setDoc(getReference(entry.id), data, { merge: true });
}

function seedTimesheet({ id: periodId }, status: string) {
  return seedRecords("timesheets", { ...timesheet, id: `owner_${periodId}`, periodId, status });
}

beforeAll(async () => {
  await loadRules();
  await seedCompany();
  await seedRecords(
    "projects",
    { ...project, id: "archived", active: false },
    { ...project, id: "invalid_id" },
  );
  await seedRecords(
    "periods",
    nextPeriod,
    { ...period, id: "retired", retired: true },
    { ...period, id: "invalid_id" },
    { ...period, id: "two-months", startDate: "2027-02-22" },
  );
  await seedDocuments({ "companies/other/projects/foreign": project });
});

describe("creating an entry", () => {
  test.each([
    ["hours without clock times", {}],
    ["clock times that match the hours", { startAt: START_AT, endAt: END_AT }],
    ["0.01 h", { hundredths: 1 }],
    ["24 h", { hundredths: 2400 }],
    ["the period's first day", { date: period.startDate }],
    ["the period's last day", { date: period.endDate }],
    ["an archived project", { projectId: "archived" }],
    ["one that was deleted before it was sent", { deleted: true }],
    ["a three-part time zone", { timeZone: "America/Argentina/Buenos_Aires" }],
    ["an offset as the time zone", { timeZone: "GMT+05:30" }],
  ])("accepts %s", (_, fields) => assertSucceeds(createEntry(fields)));

  test.each([
    ["another person's userId", { userId: "colleague" }],
    ["a forged enteredBy", { enteredBy: "supervisor" }],
    ["a forged enteredByName", { enteredByName: "Simon Stone" }],
    ["a forged createdAt", { createdAt: Timestamp.fromMillis(0) }],
    ["a forged changedAt", { changedAt: Timestamp.fromMillis(0) }],
    ["an extra field", { approved: true }],
    ["0 h", { hundredths: 0 }],
    ["more than 24 h", { hundredths: 2401 }],
    ["fractional hundredths", { hundredths: 150.5 }],
    ["hundredths as text", { hundredths: "150" }],
    ["a note that is not text", { note: ["text"] }],
    ["a deleted flag that is not a boolean", { deleted: "false" }],
    ["a negative updatedAt", { updatedAt: -1 }],
    ["an updatedAt that no correction could follow", { updatedAt: Date.UTC(2100, 0, 2) }],
    ["a start without an end", { startAt: START_AT }],
    ["an end without a start", { endAt: END_AT }],
    ["an end before the start", { startAt: END_AT, endAt: START_AT }],
    ["a fractional startAt", { startAt: START_AT + 0.5, endAt: END_AT }],
    ["a fractional endAt", { startAt: START_AT, endAt: END_AT + 0.5 }],
    ["an empty time zone", { timeZone: "" }],
    ["an oversized time zone", { timeZone: "A".repeat(65) }],
    ["markup as the time zone", { timeZone: "<b>UTC</b>" }],
    ["the day before the period", { date: "2027-02-28" }],
    ["the day after the period", { date: "2027-03-08" }],
    ["a date with a suffix", { date: "2027-03-03T00:00" }],
    ["a day that the month lacks", { periodId: "two-months", date: "2027-02-29" }],
    ["an unknown period", { periodId: "unknown" }],
    ["a retired period", { periodId: "retired" }],
    ["a periodId that is not an id", { periodId: "invalid_id" }],
    ["another company's project", { projectId: "foreign" }],
    ["a projectId that is not an id", { projectId: "invalid_id" }],
    ["a projectId that is a path", { projectId: "../../other/projects/foreign" }],
  ])("refuses %s", (_, fields) => assertFails(createEntry(fields)));

  test.each(Object.keys(entryData))("refuses one without %s", (fieldName) =>
    assertFails(setDoc(getReference(randomUUID()), omitField(entryData, fieldName))),
  );

  test.each(["has_underscore", "has space", "a".repeat(65)])("refuses the id %s", (entryId) =>
    assertFails(setDoc(getReference(entryId), entryData)),
  );

  test.each([
    ["a", 500],
    ["a", 501],
    ["語", 500],
    ["語", 501],
    ["😀", 500],
    ["😀", 501],
    ["a\nb", 166],
  ])("agrees with the domain on a note of %j repeated %i times", async (text, count) => {
    const note = text.repeat(count);
    expect(await isAllowed(createEntry({ note }))).toBe(noteSchema.safeParse(note).success);
  });

  test.each([-18_001, -18_000, 17_999, 18_000])(
    "rounds an end that is %i ms off as the domain does",
    async (offset) => {
      const times = { startAt: START_AT, endAt: END_AT + offset };
      const expected = getElapsedHundredths(times.startAt, times.endAt) === entry.hundredths;
      expect(await isAllowed(createEntry(times))).toBe(expected);
    },
  );
});

describe("updating an entry", () => {
  beforeEach(() => seedRecords("timeEntries", entry));

  test.each([
    ["a newer version", { hundredths: 200, updatedAt: entry.updatedAt + 1 }],
    ["a replay of the stored version", {}],
    ["a soft delete", { deleted: true, updatedAt: entry.updatedAt + 1 }],
    ["a move to another period", nextPeriodFields],
  ])("accepts %s", (_, fields) => assertSucceeds(updateEntry(fields)));

  test.each([
    ["an older version", { updatedAt: entry.updatedAt - 1 }],
    ["a new createdAt", { createdAt: serverTimestamp() }],
    ["a transfer to another person", { userId: "colleague" }],
    ["an invalid field", { hundredths: 2401 }],
  ])("refuses %s", (_, fields) => assertFails(updateEntry(fields)));

  test("accepts the owner's edit of an entry that their supervisor wrote", async () => {
    await seedRecords("timeEntries", { ...entry, enteredBy: "supervisor", enteredByName: "Simon" });
    await assertSucceeds(updateEntry());
  });

  test("refuses to take over another person's entry", async () => {
    await seedRecords("timeEntries", { ...entry, userId: "colleague" });
    await assertFails(updateEntry());
  });
});

describe.each(timesheetStatusSchema.options)("a timesheet that is %s", (status) => {
  const expected = isEditableStatus(status);
  const outcome = expected ? "accepts" : "refuses";
  const statusPeriod = { ...period, id: status };
  const inStatusPeriod = { periodId: statusPeriod.id };

  beforeAll(async () => {
    await seedRecords("periods", statusPeriod);
    await seedTimesheet(statusPeriod, status);
  });

  test(`${outcome} a new entry`, async () => {
    expect(await isAllowed(createEntry(inStatusPeriod))).toBe(expected);
  });

  test(`${outcome} a delete`, async () => {
    await seedRecords("timeEntries", { ...entry, ...inStatusPeriod });
    expect(await isAllowed(updateEntry({ ...inStatusPeriod, deleted: true }))).toBe(expected);
  });

  test(`${outcome} an entry that moves in`, async () => {
    await seedRecords("timeEntries", entry);
    expect(await isAllowed(updateEntry(inStatusPeriod))).toBe(expected);
  });

  test(`${outcome} an entry that moves out`, async () => {
    await seedRecords("timeEntries", { ...entry, ...inStatusPeriod });
    expect(await isAllowed(updateEntry(nextPeriodFields))).toBe(expected);
  });
});
