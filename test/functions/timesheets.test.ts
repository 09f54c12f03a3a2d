import { addDays } from "@hourtide/domain";
import { expect } from "vitest";
import { callAs, getRefusal, readNotificationKinds, readTarget, test } from "./helpers";

const OVERRIDE = { asAdministrator: true, comment: "Payroll correction" };

async function changeEmployeeTimesheet(company, actor, action, fields = {}) {
  const target = await readTarget(company, company.employee);
  return (await callAs(actor, "changeTimesheet", { ...target, action, ...fields })).timesheet;
}

function setStatus(company, status) {
  return company.setTimesheetStatus(company.employee, company.currentPeriod, status);
}

test("submit stores the total of the owner's entries in the period", async ({ company }) => {
  await company.addEntries(company.employee, [
    { hundredths: 333 },
    { hundredths: 417 },
    { date: company.previousPeriod.endDate },
  ]);
  await company.addEntry(company.colleague);
  await changeEmployeeTimesheet(company, company.employee, "submit");
  expect(await company.readTimesheet(company.employee, company.currentPeriod)).toMatchObject({
    status: "submitted",
    totalHundredths: 750,
  });
});

test("submit is refused while a day has more than 24 h", async ({ company }) => {
  await company.addEntries(company.employee, [{ hundredths: 1300 }, { hundredths: 1300 }]);
  expect(await getRefusal(changeEmployeeTimesheet(company, company.employee, "submit"))).toBe(
    "day-full",
  );
});

test("a repeated submit writes one event and one notification", async ({ company }) => {
  await changeEmployeeTimesheet(company, company.employee, "submit");
  await changeEmployeeTimesheet(company, company.employee, "submit", { seenRevision: 0 });
  expect(await company.readTimesheetEvents(company.employee, company.currentPeriod)).toHaveLength(
    1,
  );
  expect(await readNotificationKinds(company, company.supervisor)).toEqual(["approval_needed"]);
});

test("administrators are asked to approve when the supervisor is deactivated", async ({
  company,
}) => {
  await company.updateRecord("memberships", company.supervisor.id, { active: false });
  await changeEmployeeTimesheet(company, company.employee, "submit");
  expect(await readNotificationKinds(company, company.administrator)).toEqual(["approval_needed"]);
});

test("a decision on a withdrawn and resubmitted timesheet is refused", async ({ company }) => {
  for (const action of ["submit", "withdraw", "submit"])
    await changeEmployeeTimesheet(company, company.employee, action);
  expect(
    await getRefusal(
      changeEmployeeTimesheet(company, company.supervisor, "approve", { seenRevision: 1 }),
    ),
  ).toBe("item-changed");
});

test.for([
  ["submitted", "approve", "timesheet_approved"],
  ["submitted", "reject", "timesheet_rejected"],
  ["approved", "reopen", "timesheet_reopened"],
])(
  "on a timesheet that is %s, %s notifies the owner with %s",
  async ([status, action, kind], { company }) => {
    await setStatus(company, status);
    await changeEmployeeTimesheet(company, company.supervisor, action, { comment: "See Friday" });
    expect(await company.readRecords("notifications")).toMatchObject([
      { kind, userId: company.employee.userId, comment: "See Friday", actorName: "Simon Stone" },
    ]);
  },
);

test("a rejection with a blank comment is refused", async ({ company }) => {
  await setStatus(company, "submitted");
  expect(
    await getRefusal(
      changeEmployeeTimesheet(company, company.supervisor, "reject", { comment: "  " }),
    ),
  ).toBe("comment-required");
});

test("approving many gives a result for each", async ({ company }) => {
  await setStatus(company, "submitted");
  const people = [company.colleague, company.employee, company.administrator];
  const targets = await Promise.all(people.map((person) => readTarget(company, person)));
  const { results } = await callAs(company.supervisor, "changeTimesheets", {
    action: "approve",
    targets,
  });
  expect(results).toMatchObject([
    { refusal: "wrong-status" },
    { timesheet: { status: "approved" } },
    { refusal: "not-my-team" },
  ]);
});

test("a batch past the limit is refused with the limit", async ({ company }) => {
  const targets = Array.from({ length: 101 }, (_, index) => ({
    userId: `user-${index}`,
    periodId: company.currentPeriod.id,
    seenRevision: 1,
  }));
  await expect(
    callAs(company.supervisor, "changeTimesheets", { action: "approve", targets }),
  ).rejects.toThrow("at most 100");
});

test("the first lock records the payroll figures", async ({ company }) => {
  const { startDate } = company.currentPeriod;
  await company.addEntry(company.employee, { hundredths: 750 });
  await company.addLeave(company.employee, { startDate, status: "approved" });
  await company.addHoliday({ date: addDays(startDate, 1), name: "Founders' Day" });
  await setStatus(company, "approved");
  const { lockedFigures } = await changeEmployeeTimesheet(company, company.administrator, "lock", {
    asAdministrator: true,
  });
  expect(lockedFigures).toEqual({
    workedHundredths: 750,
    expectedHundredths: 2400,
    holidayHundredths: 800,
    leave: [{ leaveTypeId: company.annualLeave.id, hundredths: 800, days: 1 }],
  });
});

test("locking more people than one `in` filter takes records each person's leave", async ({
  company,
}) => {
  const period = company.currentPeriod;
  const people = await company.addPeople(Array.from({ length: 31 }, () => ({})));
  const targets = await Promise.all(
    people.map(async (person) => {
      await company.addLeave(person, { startDate: period.startDate, status: "approved" });
      await company.setTimesheetStatus(person, period, "approved");
      return readTarget(company, person);
    }),
  );

  const { results } = await callAs(company.administrator, "changeTimesheets", {
    asAdministrator: true,
    action: "lock",
    targets,
  });

  expect(results.map(({ timesheet }) => timesheet.lockedFigures.leave[0]?.days)).toEqual(
    people.map(() => 1),
  );
});

test("a second lock keeps the first figures", async ({ company }) => {
  await company.addEntry(company.employee, { hundredths: 750 });
  await setStatus(company, "locked");
  await changeEmployeeTimesheet(company, company.administrator, "reopen", OVERRIDE);
  await company.addEntry(company.employee, { hundredths: 100 });
  for (const action of ["submit", "approve", "lock"])
    await changeEmployeeTimesheet(company, company.administrator, action, OVERRIDE);
  expect(await company.readTimesheet(company.employee, company.currentPeriod)).toMatchObject({
    totalHundredths: 850,
    lockedFigures: { workedHundredths: 750 },
  });
});

test("an administrator's decision enters the audit log with its reason", async ({ company }) => {
  await setStatus(company, "submitted");
  await changeEmployeeTimesheet(company, company.administrator, "approve", OVERRIDE);
  expect(await company.readRecords("auditEvents")).toMatchObject([
    {
      actorName: "Alice Archer",
      reason: OVERRIDE.comment,
      changes: [{ before: "Submitted", after: "Approved" }],
    },
  ]);
});

test.for([
  ["approved", "supervisor"],
  ["locked", "administrator"],
])(
  "asking twice to reopen a timesheet that is %s notifies the %s once",
  async ([status, recipient], { company }) => {
    await setStatus(company, status);
    await callAs(company.employee, "requestReopen", { periodId: company.currentPeriod.id });
    await callAs(company.employee, "requestReopen", { periodId: company.currentPeriod.id });
    expect(await company.readRecords("notifications")).toMatchObject([
      { kind: "reopen_requested", userId: company[recipient].userId },
    ]);
  },
);

test("asking to reopen is refused when nobody else can", async ({ company }) => {
  await setStatus(company, "locked");
  await company.updateRecord("memberships", company.employee.id, { isAdministrator: true });
  await company.updateRecord("memberships", company.administrator.id, { active: false });
  expect(
    await getRefusal(
      callAs(company.employee, "requestReopen", { periodId: company.currentPeriod.id }),
    ),
  ).toBe("no-approver");
});
