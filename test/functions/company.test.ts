import { randomUUID } from "node:crypto";
import { addDays, findPeriod, getPeriodHorizon, listActivePeriods } from "@hourtide/domain";
import { expect } from "vitest";
import { extendPeriods } from "../../backend/src/periods/extendPeriods";
import { callAs, createFixedClock, getRefusal, test } from "./helpers";

async function readActivePeriods(company) {
  return listActivePeriods(await company.readRecords("periods"));
}

function expectContiguous(periods) {
  const expectedStartDates = periods.slice(0, -1).map(({ endDate }) => addDays(endDate, 1));
  expect(periods.slice(1).map(({ startDate }) => startDate)).toEqual(expectedStartDates);
}

test("an administrator administers the further company that they create", async ({ company }) => {
  const newCompanyId = randomUUID();
  await callAs(company.administrator, "createCompany", {
    newCompanyId,
    company: {
      name: "Branch",
      timeZone: "UTC",
      periodType: "biweek",
      weekStart: 0,
      firstDate: company.today,
    },
  });
  expect(
    await getRefusal(
      callAs(company.administrator, "updateCompany", { companyId: newCompanyId, details: {} }),
    ),
  ).toBeNull();
});

test("renaming a company of 600 people updates every membership", async ({ company }) => {
  const batch = company.reference.firestore.batch();
  const { id, password, ...membership } = company.employee;
  for (let index = 0; index < 596; index += 1) {
    batch.set(company.reference.collection("memberships").doc(`member-${index}`), membership);
  }
  await batch.commit();
  await callAs(company.administrator, "updateCompany", { details: { name: "Southwind" } });
  expect(await company.readRecords("memberships", { companyName: "Southwind" })).toHaveLength(600);
});

test.for([
  ["month", 1],
  ["biweek", 1],
  ["week", 0],
])(
  "a change to %s periods from weekday %i leaves no gap or overlap",
  async ([periodType, weekStart], { company }) => {
    const { effectiveDate } = await callAs(company.administrator, "changePeriodSettings", {
      periodType,
      weekStart,
    });
    expect(effectiveDate).toBe(addDays(company.currentPeriod.endDate, 1));
    expectContiguous(await readActivePeriods(company));
  },
);

test("a change of periods starts after the last recorded hour", async ({ company }) => {
  const { date } = await company.addEntry(company.employee, { date: addDays(company.today, 30) });
  const { effectiveDate } = await callAs(company.administrator, "changePeriodSettings", {
    periodType: "month",
    weekStart: 1,
  });
  expect(effectiveDate).toBe(addDays(company.getPeriod(date).endDate, 1));
});

test("a change of periods starts after the last timesheet that has left open", async ({
  company,
}) => {
  const period = company.getPeriod(addDays(company.today, 30));
  await company.setTimesheetStatus(company.employee, period, "submitted");
  const { effectiveDate } = await callAs(company.administrator, "changePeriodSettings", {
    periodType: "month",
    weekStart: 1,
  });
  expect(effectiveDate).toBe(addDays(period.endDate, 1));
});

test("the daily job extends the periods to a year ahead", async ({ company }) => {
  await extendPeriods(company.id, createFixedClock(Date.now() + 60 * 86_400_000));
  const periods = await readActivePeriods(company);
  expect(findPeriod(periods, getPeriodHorizon(addDays(company.today, 60)))).toBeDefined();
  expectContiguous(periods);
});

test("a project's name is unique within its account only", async ({ company }) => {
  const saveProject = ({ id: accountId }) =>
    callAs(company.administrator, "saveProject", {
      project: { id: randomUUID(), accountId, name: company.project.name, active: true },
    });
  expect(await getRefusal(saveProject(company.account))).toBe("name-taken");
  expect(await getRefusal(saveProject(company.otherAccount))).toBeNull();
});

test("a name that differs only in letter case is in use", async ({ company }) => {
  const account = { id: randomUUID(), name: company.account.name.toUpperCase(), active: true };
  expect(await getRefusal(callAs(company.administrator, "saveAccount", { account }))).toBe(
    "name-taken",
  );
});

test.for([
  ["active", "holiday-date-taken"],
  ["archived", null],
])(
  "a holiday on the date of an %s one is refused with %s",
  async ([status, expected], { company }) => {
    await company.addHoliday({
      date: company.today,
      name: "Harvest Day",
      active: status === "active",
    });
    const holiday = { id: randomUUID(), date: company.today, name: "Founding Day", active: true };
    expect(await getRefusal(callAs(company.administrator, "saveHoliday", { holiday }))).toBe(
      expected,
    );
  },
);
