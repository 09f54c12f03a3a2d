// A change of someone's terms must not rewrite the figures that they were already paid from.
import { addDays, getYear, leaveTypeInputSchema } from "@hourtide/domain";
import { describe, expect } from "vitest";
import { buildPersonDetails, callAs, getRefusal, test } from "./helpers";
import { callImport, listActions } from "./importHelpers";

async function findEmployeeRow(company, operation, request) {
  const { rows } = await callAs(company.administrator, operation, request);
  return rows.find(({ person }) => person.userId === company.employee.userId);
}

async function readExpectedHundredths(company, range) {
  const row = await findEmployeeRow(company, "listPayroll", { range });
  return row?.figures.expectedHundredths ?? 0;
}

function updateEmployee(company, fields) {
  const { userId } = company.employee;
  const details = buildPersonDetails(company.employee, fields);
  return callAs(company.administrator, "updatePerson", { userId, details });
}

function importEmployee(company, fields) {
  return callImport(company, "importPeople", {
    people: [{ email: company.employee.email, ...fields }],
  });
}

describe("someone who left and returns", () => {
  async function rehireEmployee(company) {
    const { userId } = company.employee;
    const lastPeriod = company.getPeriod(addDays(company.today, -30));
    await company.updateRecord("memberships", userId, {
      active: false,
      employmentEnd: lastPeriod.endDate,
    });
    await callAs(company.administrator, "setPersonActive", { userId, active: true });
    return { lastPeriod };
  }

  test("has no expected hours while they were away", async ({ company }) => {
    await rehireEmployee(company);
    expect(await readExpectedHundredths(company, company.previousPeriod)).toBe(0);
  });

  test("keeps the expected hours of their first employment", async ({ company }) => {
    const { lastPeriod } = await rehireEmployee(company);
    await updateEmployee(company, { employmentStart: company.today });
    expect(await readExpectedHundredths(company, lastPeriod)).toBe(4000);
  });

  test("was never away once their first day is moved back", async ({ company }) => {
    const { lastPeriod } = await rehireEmployee(company);
    await updateEmployee(company, { employmentStart: lastPeriod.startDate });
    expect(await readExpectedHundredths(company, company.previousPeriod)).toBe(4000);
  });
});

describe("hours a day", () => {
  test("can be corrected until a timesheet is locked", async ({ company }) => {
    await updateEmployee(company, { dailyHundredths: 600 });
    expect(await readExpectedHundredths(company, company.previousPeriod)).toBe(3000);
  });

  test("are fixed once a timesheet is locked", async ({ company }) => {
    await company.setTimesheetStatus(company.employee, company.previousPeriod, "locked");
    expect(await getRefusal(updateEmployee(company, { dailyHundredths: 600 }))).toBe(
      "daily-hours-locked",
    );
  });

  test("that an import changes apply from today", async ({ company }) => {
    await importEmployee(company, { dailyHundredths: 600 });
    const nextPeriod = company.getPeriod(addDays(company.today, 7));
    expect(await readExpectedHundredths(company, company.previousPeriod)).toBe(4000);
    expect(await readExpectedHundredths(company, nextPeriod)).toBe(3000);
  });

  test.for([
    ["hours a day", { dailyHundredths: 600 }],
    ["a schedule", { schedule: { fromDate: null, weekdayHundredths: [0, 600, 0, 0, 0, 0, 0] } }],
  ])(
    "of a locked timesheet survive an import of %s on the day of joining",
    async ([, fields], { company }) => {
      await company.updateRecord("memberships", company.employee.id, { addedDate: company.today });
      await company.setTimesheetStatus(company.employee, company.previousPeriod, "locked");
      await importEmployee(company, fields);
      expect(await readExpectedHundredths(company, company.previousPeriod)).toBe(4000);
    },
  );

  test("that are imported again change nothing", async ({ company }) => {
    await importEmployee(company, { dailyHundredths: 600 });
    expect(listActions(await importEmployee(company, { dailyHundredths: 600 }))).toEqual(["keep"]);
  });
});

describe("an allowance that drops from 25 to 15 days keeps the 25 carried from last year", () => {
  async function addLeaveTypeSinceLastYear(company) {
    await company.updateRecord("memberships", company.employee.id, { addedDate: "2020-01-01" });
    return company.addLeaveType({
      name: "Vacation",
      allowance: {
        daysPerYear: 25,
        firstYear: getYear(company.today) - 1,
        accrual: "upfront",
        carryOverCapDays: 100,
        carryOverExpiry: null,
      },
    });
  }

  async function readDaysLeft(company, { id }) {
    const { balances } = await findEmployeeRow(company, "listBalances", { date: company.today });
    return balances.find(({ leaveTypeId }) => leaveTypeId === id).left;
  }

  test("for the leave type", async ({ company }) => {
    const leaveType = leaveTypeInputSchema.parse(await addLeaveTypeSinceLastYear(company));
    await callAs(company.administrator, "saveLeaveType", {
      leaveType: { ...leaveType, allowance: { ...leaveType.allowance, daysPerYear: 15 } },
    });
    expect(await readDaysLeft(company, leaveType)).toBe(40);
  });

  test("for one person, in two steps", async ({ company }) => {
    const leaveType = await addLeaveTypeSinceLastYear(company);
    const request = { userId: company.employee.userId, leaveTypeId: leaveType.id };
    await callAs(company.administrator, "setPersonAllowance", { ...request, daysPerYear: 20 });
    await callAs(company.administrator, "setPersonAllowance", { ...request, daysPerYear: 15 });
    expect(await readDaysLeft(company, leaveType)).toBe(40);
  });

  test("by an import", async ({ company }) => {
    const leaveType = await addLeaveTypeSinceLastYear(company);
    await importEmployee(company, { allowances: [{ leaveTypeId: leaveType.id, daysPerYear: 15 }] });
    expect(await readDaysLeft(company, leaveType)).toBe(40);
  });
});

test.for([
  ["approved", "leave-pay-locked"],
  ["pending", null],
])(
  "after a lock, making a type with %s leave unpaid is refused with %s",
  async ([status, expected], { company }) => {
    const { administrator, employee, previousPeriod, annualLeave } = company;
    await company.addLeave(employee, { startDate: previousPeriod.startDate, status });
    await company.setTimesheetStatus(employee, previousPeriod, "locked");
    const leaveType = { ...leaveTypeInputSchema.parse(annualLeave), paid: false };
    expect(await getRefusal(callAs(administrator, "saveLeaveType", { leaveType }))).toBe(expected);
  },
);

describe("the start of the leave year", () => {
  function changeLeaveYearStart(company) {
    const details = { leaveYearStart: "04-01" };
    return getRefusal(callAs(company.administrator, "updateCompany", { details }));
  }

  test.for(["pending", "approved"])("is fixed by %s leave", async (status, { company }) => {
    await company.addLeave(company.employee, {
      startDate: company.previousPeriod.startDate,
      status,
    });
    expect(await changeLeaveYearStart(company)).toBe("leave-year-in-use");
  });

  test("is fixed by an opening balance", async ({ company }) => {
    await importEmployee(company, {
      openingBalances: [{ leaveTypeId: company.annualLeave.id, days: 10 }],
    });
    expect(await changeLeaveYearStart(company)).toBe("leave-year-in-use");
  });

  test.for(["rejected", "cancelled"])("is not fixed by %s leave", async (status, { company }) => {
    await company.addLeave(company.employee, {
      startDate: company.previousPeriod.startDate,
      status,
    });
    expect(await changeLeaveYearStart(company)).toBeNull();
  });

  test("is not fixed by leave without an allowance", async ({ company }) => {
    await company.addLeave(company.employee, {
      startDate: company.previousPeriod.startDate,
      leaveTypeId: company.unpaidLeave.id,
    });
    expect(await changeLeaveYearStart(company)).toBeNull();
  });
});
