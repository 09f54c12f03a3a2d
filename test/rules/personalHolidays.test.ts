import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { dateSchema, nameSchema } from "@hourtide/domain";
import { doc, setDoc, Timestamp } from "firebase/firestore/lite";
import { randomUUID } from "node:crypto";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { COMPANY_PATH, connectAs, personalHoliday, seedCompany, seedRecords } from "./fixtures";
import { isAllowed, loadRules, omitField, toClientData } from "./rulesEnvironment";

const ownerFirestore = connectAs("owner");
const holidayData = toClientData(personalHoliday);

function writeHoliday(holidayId: string, data: object) {
  return setDoc(doc(ownerFirestore, COMPANY_PATH, "personalHolidays", holidayId), data);
}

function createHoliday(fields = {}) {
  return writeHoliday(randomUUID(), { ...holidayData, ...fields });
}

function updateHoliday(fields = {}) {
  return writeHoliday(personalHoliday.id, { ...holidayData, ...fields });
}

beforeAll(async () => {
  await loadRules();
  await seedCompany();
});

describe("creating a personal holiday", () => {
  test.each([
    ["another person's userId", { userId: "colleague" }],
    ["a forged changedAt", { changedAt: Timestamp.fromMillis(0) }],
    ["an extra field", { active: true }],
    ["a deleted flag that is not a boolean", { deleted: null }],
    ["a fractional updatedAt", { updatedAt: 0.5 }],
  ])("refuses %s", (_, fields) => assertFails(createHoliday(fields)));

  test.each(Object.keys(holidayData))("refuses one without %s", (fieldName) =>
    assertFails(writeHoliday(randomUUID(), omitField(holidayData, fieldName))),
  );

  test("refuses an id that the domain cannot parse", () =>
    assertFails(writeHoliday("invalid_id", holidayData)));

  test.each([
    "1949-12-31",
    "1950-01-01",
    "2099-12-31",
    "2100-01-01",
    "2027-02-29",
    "2028-02-29",
    "2027-04-31",
    "2027-13-01",
    "2027-01-00",
    "2027-1-1",
    "2027-01-01\n",
    20270101,
  ])("agrees with the domain on the date %j", async (date) => {
    expect(await isAllowed(createHoliday({ date }))).toBe(dateSchema.safeParse(date).success);
  });

  test.each([
    ["one letter", "é"],
    ["120 emoji", "🎂".repeat(120)],
    ["121 letters", "a".repeat(121)],
    ["no text", ""],
    ["a space", " "],
    ["a vertical tab", "\v"],
    ["a no-break space", "\u00a0"],
    ["a byte order mark", "\ufeff"],
    ["a number", 7],
  ])("agrees with the domain on a name of %s", async (_, name) => {
    expect(await isAllowed(createHoliday({ name }))).toBe(nameSchema.safeParse(name).success);
  });
});

describe("updating a personal holiday", () => {
  const { updatedAt } = personalHoliday;

  beforeEach(() => seedRecords("personalHolidays", personalHoliday));

  test.each([
    ["a newer version", { name: "Anniversary", updatedAt: updatedAt + 1 }],
    ["a replay of the stored version", {}],
    ["a soft delete", { deleted: true, updatedAt: updatedAt + 1 }],
  ])("accepts %s", (_, fields) => assertSucceeds(updateHoliday(fields)));

  test.each([
    ["an older version", { updatedAt: updatedAt - 1 }],
    ["a transfer to another person", { userId: "colleague" }],
    ["an invalid field", { date: "2027-02-30" }],
  ])("refuses %s", (_, fields) => assertFails(updateHoliday(fields)));

  test("refuses to take over another person's holiday", async () => {
    await seedRecords("personalHolidays", { ...personalHoliday, userId: "colleague" });
    await assertFails(updateHoliday());
  });
});
