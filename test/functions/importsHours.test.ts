import { addDays, addMonths, isAwaitingSubmission, listActivePeriods } from "@hourtide/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { callOperation, createTestCompany } from "../support";
import { buildEntryImport, callImport, listActions } from "./importHelpers";

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

function importEntries(...fieldsList) {
  const entries = fieldsList.map((fields) => buildEntryImport(company, fields));
  return callImport(company, "importHours", { entries });
}

function buildTimes(startTime, endTime) {
  const date = company.previousPeriod.startDate;
  return { startAt: Date.parse(`${date}T${startTime}Z`), endAt: Date.parse(`${date}T${endTime}Z`) };
}

describe("importHours", () => {
  test("stores an entry in its period, entered by the administrator", async () => {
    await importEntries({ note: "Logo" });

    expect(await company.readRecords("timeEntries")).toMatchObject([
      {
        userId: company.employee.id,
        periodId: company.previousPeriod.id,
        hundredths: 800,
        note: "Logo",
        enteredByName: "Alice Archer",
      },
    ]);
  });

  test("two identical rows both count, and importing them again adds nothing", async () => {
    expect(listActions(await importEntries({}, {}))).toEqual(["add", "add"]);
    expect(listActions(await importEntries({}, {}))).toEqual(["keep", "keep"]);
    expect(await company.readRecords("timeEntries")).toHaveLength(2);
  });

  test("two imports at once add each entry once", async () => {
    await Promise.all([importEntries({}), importEntries({})]);

    expect(await company.readRecords("timeEntries")).toHaveLength(1);
  });

  test("an entry that its owner logged is not doubled by its export", async () => {
    const { date, hundredths, startAt, endAt, timeZone } = await company.addEntry(
      company.employee,
      { startTime: "09:00", endTime: "10:00" },
    );

    expect(
      listActions(await importEntries({ date, hundredths, startAt, endAt, timeZone })),
    ).toEqual(["keep"]);
  });

  test.each([
    ["moved", () => ({ date: company.today, periodId: company.currentPeriod.id })],
    ["deleted", () => ({ deleted: true })],
  ])("an imported entry that was %s does not come back", async (_description, getFields) => {
    await importEntries({});
    const [entry] = await company.readRecords("timeEntries");
    await company.updateRecord("timeEntries", entry.id, getFields());

    await importEntries({});

    expect(await company.readRecords("timeEntries")).toMatchObject([getFields()]);
  });

  test("a row whose end time has changed since its import is not added beside it", async () => {
    await importEntries(buildTimes("09:00", "17:00"));

    expect(await importEntries({ ...buildTimes("09:00", "16:00"), hundredths: 700 })).toMatchObject(
      [{ action: "refuse", field: "startTime" }],
    );
  });

  test.each([
    ["project", () => ({ projectId: company.otherProject.id, projectKey: "other" })],
    ["start time", () => ({ ...buildTimes("09:15", "17:00"), hundredths: 775 })],
  ])(
    "a row whose %s has changed since its import is not added beside it",
    async (_description, getFields) => {
      const times = buildTimes("09:00", "17:00");
      await importEntries(times);

      expect(await importEntries({ ...times, ...getFields() })).toMatchObject([
        { action: "refuse", field: "startTime" },
      ]);
    },
  );

  test("an overlapping row is added when the file lists both", async () => {
    await importEntries(buildTimes("09:00", "17:00"));

    const outcomes = await importEntries(
      buildTimes("09:00", "17:00"),
      buildTimes("10:00", "18:00"),
    );

    expect(listActions(outcomes)).toEqual(["keep", "add"]);
  });

  test("a row that starts when a stored entry ends is added", async () => {
    await importEntries(buildTimes("01:00", "09:00"));

    expect(listActions(await importEntries(buildTimes("09:00", "17:00")))).toEqual(["add"]);
  });

  test("a row without times whose hours have changed is not added beside it", async () => {
    await importEntries({ note: "Logo" });

    expect(await importEntries({ note: "Logo", hundredths: 700 })).toMatchObject([
      { action: "refuse", field: "duration" },
    ]);
  });

  test("a further row with the same note is added when the file lists both", async () => {
    await importEntries({});

    expect(listActions(await importEntries({}, { hundredths: 100 }))).toEqual(["keep", "add"]);
  });

  test("stored hours count towards the 24 hours of a day", async () => {
    await company.addEntry(company.employee, {
      date: company.previousPeriod.startDate,
      hundredths: 1000,
      projectId: company.otherProject.id,
    });

    const outcomes = await importEntries({}, { hundredths: 601 }, { hundredths: 600 });

    expect(listActions(outcomes)).toEqual(["add", "refuse", "add"]);
  });

  test.each(["submitted", "approved", "locked"])(
    "a %s timesheet refuses only its own rows",
    async (status) => {
      await company.setTimesheetStatus(company.employee, company.previousPeriod, status);

      expect(await importEntries({}, { date: company.today })).toMatchObject([
        { action: "refuse", field: "date", detail: expect.stringContaining("not open") },
        { action: "add" },
      ]);
    },
  );

  test.each([
    ["hours that differ from its times", () => buildTimes("09:00", "10:00")],
    ["times on another date", () => ({ ...buildTimes("09:00", "17:00"), date: company.today })],
    ["a date beyond the last period", () => ({ date: addMonths(company.today, 24) })],
    ["a date before 2000", () => ({ date: "1990-01-01" })],
  ])("an entry with %s is refused", async (_description, getFields) => {
    expect(listActions(await importEntries(getFields()))).toEqual(["refuse"]);
    expect(await company.readRecords("periods")).toHaveLength(company.periods.length);
  });

  test.each([
    ["not-found", [{ userId: "outsider" }]],
    ["no-such-project", [{ projectId: "elsewhere" }]],
    ["invalid-request", [{ date: "2020-01-01" }, { date: "2020-12-31" }]],
    ["invalid-request", Array.from({ length: 31 }, (_, index) => ({ userId: `user-${index}` }))],
    ["invalid-request", Array.from({ length: 2401 }, () => ({}))],
  ])("request %# is refused with %s", async (code, fieldsList) => {
    await expect(importEntries(...fieldsList)).rejects.toMatchObject({ code });
  });

  test("earlier periods are created without a gap or an overlap", async () => {
    const date = addMonths(company.today, -9);
    await importEntries({ date });

    const periods = listActivePeriods(await company.readRecords("periods"));
    expect(periods[0].startDate <= date && date <= periods[0].endDate).toBe(true);
    expect(periods.slice(1).map(({ startDate }) => startDate)).toEqual(
      periods.slice(0, -1).map(({ endDate }) => addDays(endDate, 1)),
    );
  });

  test("a row before the first period is kept when it is imported again", async () => {
    const date = addMonths(company.today, -9);
    await importEntries({ date });

    expect(listActions(await importEntries({ date }))).toEqual(["keep"]);
  });

  test("a request that starts before the first period finds the entries of its first day", async () => {
    const [{ startDate }] = listActivePeriods(company.periods);
    await importEntries({ date: startDate });

    const outcomes = await importEntries({ date: addDays(startDate, -1) }, { date: startDate });

    expect(listActions(outcomes)).toEqual(["add", "keep"]);
  });

  test("an earlier period awaits no submission", async () => {
    const [{ periodId }] = await importEntries({ date: addMonths(company.today, -9) });

    const period = await company.readRecord("periods", periodId);
    expect(isAwaitingSubmission({ ...period, status: "open" }, company.employee)).toBe(false);
  });

  test("the audit log gets one event, and none for a repeat", async () => {
    await importEntries({});
    await importEntries({});

    expect(await company.readRecords("auditEvents")).toMatchObject([
      {
        category: "imports",
        summary: "Imported hours from file.csv",
        changes: [{ label: "Emma Ellis" }],
      },
    ]);
  });
});

test("previewHoursImport writes nothing", async () => {
  const entries = [
    buildEntryImport(company, { date: addMonths(company.today, -9), userId: "new" }),
  ];

  const { outcomes } = await callOperation(company.administrator, "previewHoursImport", {
    companyId: company.id,
    entries,
  });

  expect(listActions(outcomes)).toEqual(["add"]);
  expect(await company.readRecords("timeEntries")).toEqual([]);
  expect(await company.readRecords("periods")).toHaveLength(company.periods.length);
});

describe("lockImportedTimesheets", () => {
  async function importAndLock(fields = {}) {
    const { userId, date, hundredths } = buildEntryImport(company, fields);
    await importEntries(fields);
    return callImport(company, "lockImportedTimesheets", {
      timesheets: [{ userId, date, hundredths }],
    });
  }

  test("locks the timesheet with its payroll figures", async () => {
    await company.addHoliday({
      date: addDays(company.previousPeriod.startDate, 1),
      name: "Founding Day",
    });
    await importAndLock();

    expect(await company.readTimesheet(company.employee, company.previousPeriod)).toMatchObject({
      status: "locked",
      totalHundredths: 800,
      lockedFigures: { workedHundredths: 800, expectedHundredths: 3200, holidayHundredths: 800 },
    });
  });

  test("writes one event for each transition, also when repeated", async () => {
    await importAndLock();
    await importAndLock();

    const events = await company.readTimesheetEvents(company.employee, company.previousPeriod);
    expect(listActions(events)).toEqual(["submit", "approve", "lock"]);
  });

  test("notifies nobody", async () => {
    await importAndLock();

    expect(await company.readRecords("notifications")).toEqual([]);
  });

  test("leaves the current period open", async () => {
    expect(await importAndLock({ date: company.today })).toMatchObject([
      { detail: "The period has not ended yet." },
    ]);
  });

  test("leaves the administrator's own timesheet open", async () => {
    expect(listActions(await importAndLock({ userId: company.administrator.id }))).toEqual([
      "refuse",
    ]);
  });

  test("does not approve hours that are not in the file", async () => {
    await company.addEntry(company.employee, { date: company.previousPeriod.endDate });

    expect(listActions(await importAndLock())).toEqual(["refuse"]);
  });

  test("does not overrule a rejection", async () => {
    await company.setTimesheetStatus(company.employee, company.previousPeriod, "rejected");

    expect(listActions(await importAndLock())).toEqual(["refuse"]);
  });
});
