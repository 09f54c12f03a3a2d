import { addDays, calculateBalance, createWorkCalendar, getYear } from "@hourtide/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { createTestCompany, readMails } from "../support";
import { generateEmail } from "./helpers";
import { callImport, listActions } from "./importHelpers";

const THREE_DAY_WEEK = { fromDate: null, weekdayHundredths: [0, 800, 800, 800, 0, 0, 0] };

let company;
let nina;
let omar;

beforeEach(async () => {
  company = await createTestCompany();
  nina = { email: generateEmail(), displayName: "Nina Novak" };
  omar = { email: generateEmail(), displayName: "Omar Osei", role: "supervisor" };
});

function importPeople(...people) {
  return callImport(company, "importPeople", { people });
}

async function readMember({ email }) {
  return (await company.readRecords("memberships", { email }))[0];
}

test("importing a person twice adds them once", async () => {
  const row = { ...nina, employeeNumber: "N1", schedule: THREE_DAY_WEEK };

  expect(listActions([...(await importPeople(row)), ...(await importPeople(row))])).toEqual([
    "add",
    "keep",
  ]);
  expect(await company.readRecords("memberships", { email: nina.email })).toHaveLength(1);
});

test("a new person gets no mail", async () => {
  await importPeople(nina);

  expect(await readMails(nina.email)).toEqual([]);
});

test("a member of another company keeps their user id", async () => {
  const { employee } = await createTestCompany();

  expect(await importPeople({ ...nina, email: employee.email })).toMatchObject([
    { action: "add", userId: employee.id },
  ]);
});

test("empty cells leave a member's values, and the audit log shows the rest", async () => {
  await importPeople({ email: company.employee.email, displayName: "Emma Novak" });

  expect(await readMember(company.employee)).toMatchObject({ supervisorId: company.supervisor.id });
  expect(await company.readRecords("auditEvents")).toMatchObject([
    {
      category: "imports",
      changes: [{ label: "Name", before: "Emma Ellis", after: "Emma Novak" }],
    },
  ]);
});

test.each([
  ["name", () => ({ email: nina.email })],
  [
    "employmentEnd",
    () => ({ ...nina, employmentStart: "2024-02-01", employmentEnd: "2024-01-01" }),
  ],
  ["supervisor", () => ({ ...omar, supervisorEmail: omar.email })],
  ["supervisor", () => ({ ...nina, supervisorEmail: company.employee.email })],
  ["role", () => ({ email: company.supervisor.email, role: "employee" })],
])("row %# is refused for its %s", async (field, buildRow) => {
  expect(await importPeople(buildRow())).toMatchObject([{ action: "refuse", field }]);
});

test("a deactivated person is not reactivated", async () => {
  await company.updateRecord("memberships", company.employee.id, { active: false });

  expect(listActions(await importPeople({ email: company.employee.email }))).toEqual(["refuse"]);
});

test("an employee number is refused if a member outside the file has it", async () => {
  await company.updateRecord("memberships", company.colleague.id, { employeeNumber: "N1" });

  expect(await importPeople({ ...nina, employeeNumber: "N1" })).toMatchObject([
    { action: "refuse", field: "employeeNumber" },
  ]);
});

test("a change of supervisor names the previous one, who is not in the file", async () => {
  const [outcome] = await importPeople(
    { email: company.employee.email, supervisorEmail: omar.email },
    omar,
  );

  expect(outcome.detail).toMatch(/^Supervisor: Simon Stone .* → Omar Osei/);
});

test("the first of two rows gets an employee number", async () => {
  const outcomes = await importPeople(
    { ...nina, employeeNumber: "N1" },
    { ...omar, employeeNumber: "N1" },
  );

  expect(listActions(outcomes)).toEqual(["add", "refuse"]);
});

test.each([
  ["sets the administrator flag", () => [{ ...nina, isAdministrator: true }]],
  ["lists an address twice", () => [nina, nina]],
  [
    "lists over 100 people",
    () => Array.from({ length: 101 }, () => ({ ...nina, email: generateEmail() })),
  ],
])("a request that %s is refused", async (_description, buildRows) => {
  await expect(importPeople(...buildRows())).rejects.toMatchObject({ code: "invalid-request" });
});

describe("supervisors", () => {
  test("two new people may supervise each other", async () => {
    const [{ userId: ninaId }, { userId: omarId }] = await importPeople(
      { ...nina, role: "supervisor", supervisorEmail: omar.email },
      { ...omar, supervisorEmail: nina.email },
    );

    expect([await readMember(nina), await readMember(omar)]).toMatchObject([
      { supervisorId: omarId },
      { supervisorId: ninaId },
    ]);
  });

  test("the team of a refused supervisor is refused too", async () => {
    const outcomes = await importPeople(
      { ...nina, supervisorEmail: omar.email },
      { ...omar, supervisorEmail: generateEmail() },
    );

    expect(listActions(outcomes)).toEqual(["refuse", "refuse"]);
  });
});

describe("schedules and balances", () => {
  async function readDaysLeft(person) {
    const member = await readMember(person);
    const input = {
      company: company.record,
      member,
      leaveType: company.annualLeave,
      leaveRequests: [],
      calendar: createWorkCalendar(company.record, member, []),
    };
    return calculateBalance(input, company.today).left.toNumber();
  }

  function importBalance(days, fields = {}) {
    const leaveTypeId = company.annualLeave.id;
    return importPeople({
      ...nina,
      allowances: [{ leaveTypeId, daysPerYear: 30 }],
      openingBalances: [{ leaveTypeId, days }],
      ...fields,
    });
  }

  test("a new person's schedule applies from their first day", async () => {
    const employmentStart = addDays(company.today, -400);
    await importPeople({ ...nina, employmentStart, schedule: THREE_DAY_WEEK });

    expect((await readMember(nina)).schedules).toEqual([
      { ...THREE_DAY_WEEK, fromDate: employmentStart },
    ]);
  });

  test("a member's new schedule leaves their past alone", async () => {
    await importPeople({ email: company.employee.email, schedule: THREE_DAY_WEEK });

    expect((await readMember(company.employee)).schedules).toMatchObject([
      { fromDate: company.today },
    ]);
  });

  test("the days left equal the opening balance", async () => {
    await importBalance(12.5);

    expect(await readDaysLeft(nina)).toBe(12.5);
  });

  test("an opening balance whose adjustment passes 366 days is refused", async () => {
    expect(listActions(await importBalance(-360))).toEqual(["refuse"]);
  });

  test("a second file on the day of joining corrects the hours a day", async () => {
    await importPeople({ ...nina, dailyHundredths: 800 });
    await importPeople({ ...nina, dailyHundredths: 600 });

    expect(await readMember(nina)).toMatchObject({ dailyHundredths: 600, schedules: [] });
  });

  test("a corrected opening balance replaces the first", async () => {
    await importBalance(12.5);
    await importBalance(10);

    expect(await readDaysLeft(nina)).toBe(10);
  });

  describe.each([
    [
      "allowance",
      () => ({ allowances: [{ leaveTypeId: company.annualLeave.id, daysPerYear: 35 }] }),
    ],
    ["first day", () => ({ employmentStart: `${getYear(company.today)}-07-01` })],
  ])("a second file that corrects the %s", (_description, getFields) => {
    beforeEach(async () => {
      await importBalance(10);
      await importBalance(10, getFields());
    });

    test("keeps the opening balance that it states", async () => {
      expect(await readDaysLeft(nina)).toBe(10);
    });

    test("changes nothing when it is imported again", async () => {
      expect(listActions(await importBalance(10, getFields()))).toEqual(["keep"]);
    });
  });

  test("importing the same opening balance again undoes no later change", async () => {
    await importBalance(12.5);
    const { id, adjustments } = await readMember(nina);
    const payout = { ...adjustments[0], id: "payout", days: -2, reason: "Paid out" };
    await company.updateRecord("memberships", id, { adjustments: [...adjustments, payout] });

    await importBalance(12.5);

    expect(await readDaysLeft(nina)).toBe(10.5);
  });
});
