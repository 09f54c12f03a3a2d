import { fetchAllPages } from "@hourtide/client";
import { addDays, getYear } from "@hourtide/domain";
import { describe, expect } from "vitest";
import { callAs, test } from "./helpers";

function listRows(company, operation, request = { range: company.previousPeriod }) {
  return fetchAllPages((cursor) =>
    callAs(company.administrator, operation, { ...request, cursor }),
  );
}

function findRow(rows, { userId }) {
  return rows.find(({ person }) => person.userId === userId);
}

describe("listPayroll", () => {
  test("gives each person's status, worked, leave and expected hours", async ({ company }) => {
    const { employee, previousPeriod: period, annualLeave } = company;
    await company.addEntry(employee, { date: period.startDate, hundredths: 725 });
    await company.addLeave(employee, {
      startDate: addDays(period.startDate, 1),
      status: "approved",
    });
    await company.addHoliday({ date: addDays(period.startDate, 2), name: "Founders' Day" });
    await company.setTimesheetStatus(employee, period, "approved");

    expect(findRow(await listRows(company, "listPayroll"), employee)).toMatchObject({
      timesheets: [{ status: "approved", lock: null }],
      unapprovedHundredths: 0,
      figures: {
        workedHundredths: 725,
        expectedHundredths: 2400,
        holidayHundredths: 800,
        leave: [{ leaveTypeId: annualLeave.id, hundredths: 800, days: 1 }],
      },
    });
  });

  test("lists someone who has left only if they have hours", async ({ company }) => {
    const leaver = { active: false, employmentEnd: addDays(company.previousPeriod.startDate, -1) };
    const [withHours] = await company.addPeople([leaver, leaver]);
    await company.addEntry(withHours, { date: company.previousPeriod.startDate });

    const people = (await listRows(company, "listPayroll")).map(({ person }) => person);
    expect(people.filter(({ active }) => !active)).toMatchObject([{ userId: withHours.userId }]);
  });

  test("counts leave that starts before the range and ends after it", async ({ company }) => {
    const { employee, previousPeriod: period } = company;
    await company.addLeave(employee, {
      startDate: addDays(period.startDate, -7),
      endDate: addDays(period.endDate, 200),
      status: "approved",
    });

    expect(findRow(await listRows(company, "listPayroll"), employee).figures.leave).toMatchObject([
      { days: 5 },
    ]);
  });

  test("counts only the dates in a range that cuts two timesheets", async ({ company }) => {
    const { employee, previousPeriod, currentPeriod } = company;
    await company.addEntries(employee, [
      { date: previousPeriod.startDate, hundredths: 100 },
      { date: previousPeriod.endDate, hundredths: 200 },
      { date: currentPeriod.startDate, hundredths: 400 },
      { date: currentPeriod.endDate, hundredths: 800 },
    ]);
    await company.setTimesheetStatus(employee, previousPeriod, "locked");
    const range = { startDate: previousPeriod.endDate, endDate: currentPeriod.startDate };

    expect(findRow(await listRows(company, "listPayroll", { range }), employee)).toMatchObject({
      figures: { workedHundredths: 600 },
      unapprovedHundredths: 400,
    });
  });

  test("agrees with the figures that a lock has just recorded", async ({ company }) => {
    const { employee, previousPeriod: period } = company;
    await company.addEntry(employee, { date: period.startDate, hundredths: 333 });
    await company.addLeave(employee, {
      startDate: period.startDate,
      startHalf: true,
      status: "approved",
    });
    const { revision } = await company.setTimesheetStatus(employee, period, "approved");
    const target = { userId: employee.userId, periodId: period.id, seenRevision: revision };
    const { timesheet } = await callAs(company.administrator, "changeTimesheet", {
      ...target,
      asAdministrator: true,
      action: "lock",
    });

    const { timesheets } = findRow(await listRows(company, "listPayroll"), employee);
    expect(timesheets[0].lock).toEqual({
      first: timesheet.lockedFigures,
      current: timesheet.lockedFigures,
    });
  });
});

describe.each([
  ["listPayroll", (row) => [row.figures.workedHundredths]],
  ["listHours", (row) => row.projects.map(({ hundredths }) => hundredths)],
  ["listEntries", (row) => row.entries.map(({ hundredths }) => hundredths)],
])("%s", (operation, listHundredths) => {
  test("omits deleted entries and those past 24 h a day", async ({ company }) => {
    const date = company.previousPeriod.startDate;
    await company.addEntries(company.employee, [
      { date, hundredths: 1500 },
      { date, hundredths: 1500 },
      { date, hundredths: 100, deleted: true },
    ]);

    expect(listHundredths(findRow(await listRows(company, operation), company.employee))).toEqual([
      1500,
    ]);
  });

  test("lists each person once across pages", async ({ company }) => {
    const people = [
      company.administrator,
      company.supervisor,
      company.employee,
      company.colleague,
      ...(await company.addPeople(Array(26).fill({}))),
    ];
    await Promise.all(people.map((person) => company.addEntry(person)));
    const range = {
      startDate: company.periods[0].startDate,
      endDate: company.periods.at(-1).endDate,
    };

    expect((await callAs(company.administrator, operation, { range })).nextCursor).not.toBeNull();
    const rows = await listRows(company, operation, { range });
    expect(rows.map(({ person }) => person.userId)).toEqual(
      people.map(({ userId }) => userId).sort(),
    );
  });

  test("refuses a range past the limit and names the limit", async ({ company }) => {
    const range = { startDate: "2000-01-01", endDate: company.today };
    await expect(listRows(company, operation, { range })).rejects.toThrow("at most 10 years");
  });
});

describe("leave", () => {
  test("listLeave lists the requests that overlap the range", async ({ company }) => {
    const { startDate } = company.previousPeriod;
    const [, overlapping] = await Promise.all(
      [-7, 0, 7].map((dayOffset) =>
        company.addLeave(company.employee, { startDate: addDays(startDate, dayOffset) }),
      ),
    );

    expect(await listRows(company, "listLeave")).toMatchObject([{ id: overlapping.id }]);
  });

  test("listLeave resumes after its cursor", async ({ company }) => {
    const range = company.previousPeriod;
    const [first, second] = await Promise.all(
      [0, 1].map((dayOffset) =>
        company.addLeave(company.employee, { startDate: addDays(range.startDate, dayOffset) }),
      ),
    );

    const { rows } = await callAs(company.administrator, "listLeave", { range, cursor: first.id });
    expect(rows).toMatchObject([{ id: second.id }]);
  });

  test("listPendingLeave omits decided and cancelled requests", async ({ company }) => {
    const { startDate } = company.currentPeriod;
    const [pending] = await Promise.all(
      ["pending", "approved", "rejected", "cancelled"].map((status) =>
        company.addLeave(company.employee, { startDate, status }),
      ),
    );

    expect(await listRows(company, "listPendingLeave", {})).toMatchObject([{ id: pending.id }]);
  });

  test("listBalances lists a leaver up to the leave year of their last day", async ({
    company,
  }) => {
    const employmentEnd = `${getYear(company.today) - 1}-06-30`;
    const leaver = await company.addPerson({ active: false, employmentEnd });
    const findBalanceRow = async (date) =>
      findRow(await listRows(company, "listBalances", { date }), leaver);

    expect(await findBalanceRow(addDays(employmentEnd, 1))).toBeDefined();
    expect(await findBalanceRow(company.today)).toBeUndefined();
  });

  test("listBalances carries over what earlier years left", async ({ company }) => {
    const { annualLeave, employee } = company;
    const firstYear = getYear(company.today) - 1;
    await company.updateRecord("memberships", employee.id, { addedDate: "2020-01-01" });
    await company.updateRecord("leaveTypes", annualLeave.id, {
      allowance: { ...annualLeave.allowance, firstYear, carryOverCapDays: 25 },
    });
    await company.addLeave(employee, {
      startDate: `${firstYear}-03-01`,
      endDate: `${firstYear}-03-07`,
      status: "approved",
    });

    const { balances } = findRow(
      await listRows(company, "listBalances", { date: company.today }),
      employee,
    );
    expect(balances).toMatchObject([
      { leaveTypeName: "Annual leave", entitled: 45, taken: 0, left: 45 },
    ]);
  });
});

describe("getOverview", () => {
  function getOverview(company) {
    return callAs(company.administrator, "getOverview", { periodId: company.previousPeriod.id });
  }

  test("lists the submitted timesheets of every period, oldest first", async ({ company }) => {
    await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
    await company.setTimesheetStatus(company.colleague, company.periods[0], "submitted");
    await company.setTimesheetStatus(company.supervisor, company.previousPeriod, "approved");

    expect(await getOverview(company)).toMatchObject({
      submittedCount: 2,
      oldestSubmitted: [{ userId: company.colleague.userId }, { userId: company.employee.userId }],
    });
  });

  test("lists a request to reopen an old timesheet", async ({ company }) => {
    const [period] = company.periods;
    await company.setTimesheetStatus(company.employee, period, "locked");
    await callAs(company.employee, "requestReopen", { periodId: period.id });

    expect((await getOverview(company)).reopenRequests).toMatchObject([
      { userId: company.employee.userId, periodId: period.id },
    ]);
  });
});

test("recordExport enters the export in the audit log", async ({ company }) => {
  const range = { startDate: "2027-01-04", endDate: "2027-01-10" };
  await callAs(company.administrator, "recordExport", {
    kind: "detailed-list",
    format: "xlsx",
    range,
    rowCount: 12,
  });

  expect(await company.readRecords("auditEvents", { category: "exports" })).toMatchObject([
    {
      actorName: "Alice Archer",
      summary: "Exported the detailed list for 4–10 Jan 2027",
      changes: [{ after: "XLSX" }, { after: "12" }],
    },
  ]);
});
