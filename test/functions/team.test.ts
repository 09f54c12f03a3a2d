import { addDays } from "@hourtide/domain";
import { describe, expect } from "vitest";
import { MAX_IN_FILTER_VALUES } from "../../backend/src/platform/queryLimits";
import { callAs, getRefusal, test } from "./helpers";

function getTeamQueue(company, caller = company.supervisor) {
  return callAs(caller, "getTeamQueue", { leaveStartDate: company.previousPeriod.startDate });
}

function getTeamPeriod(company, caller = company.supervisor) {
  return callAs(caller, "getTeamPeriod", { periodId: company.previousPeriod.id });
}

function getMemberTimesheet(company, userId = company.employee.id) {
  return callAs(company.supervisor, "getMemberTimesheet", {
    userId,
    periodId: company.previousPeriod.id,
  });
}

function listSortedValues(records, fieldName) {
  return records.map((record) => record[fieldName]).sort();
}

/** Returns the Monday that is `weekCount` weeks before the previous period. */
function getEarlierMonday(company, weekCount) {
  return addDays(company.previousPeriod.startDate, -7 * weekCount);
}

/** Gives each of `people` a submitted timesheet and a pending request in the previous period. */
function addReviewItems(company, people) {
  return Promise.all(
    people.map(async (person) => {
      await company.addLeave(person, { startDate: company.previousPeriod.startDate });
      await company.setTimesheetStatus(person, company.previousPeriod, "submitted");
    }),
  );
}

function expectRecordsOf(reply, people) {
  for (const records of [reply.members, reply.timesheets, reply.leaveRequests]) {
    expect(listSortedValues(records, "userId")).toEqual(listSortedValues(people, "userId"));
  }
}

describe.each([
  ["getTeamQueue", getTeamQueue],
  ["getTeamPeriod", getTeamPeriod],
])("the team of %s", (_, getRecords) => {
  test("excludes the caller and other teams", async ({ company }) => {
    const { supervisor, employee, colleague } = company;
    const otherSupervisor = await company.addPerson({ role: "supervisor", supervisorId: null });
    const outsider = await company.addPerson({ supervisorId: otherSupervisor.id });
    await addReviewItems(company, [supervisor, employee, colleague, outsider]);

    expectRecordsOf(await getRecords(company), [employee, colleague]);
  });

  test("is no larger for a supervisor who is an administrator", async ({ company }) => {
    const caller = await company.addPerson({ role: "supervisor", isAdministrator: true });
    await addReviewItems(company, [company.employee]);

    expectRecordsOf(await getRecords(company, caller), []);
  });

  test("loses a moved member at once", async ({ company }) => {
    await addReviewItems(company, [company.employee, company.colleague]);
    await getRecords(company);

    await company.updateRecord("memberships", company.employee.id, { supervisorId: null });

    expectRecordsOf(await getRecords(company), [company.colleague]);
  });

  test("includes a deactivated member", async ({ company }) => {
    await addReviewItems(company, [company.employee, company.colleague]);
    await company.updateRecord("memberships", company.employee.id, { active: false });

    expectRecordsOf(await getRecords(company), [company.employee, company.colleague]);
  });

  test("is refused to a former supervisor whom members still name", async ({ company }) => {
    await company.updateRecord("memberships", company.supervisor.id, { role: "employee" });

    expect(await getRefusal(getRecords(company))).toBe("not-my-team");
  });

  test("can be larger than one query allows", async ({ company }) => {
    const newMembers = await company.addPeople(Array(MAX_IN_FILTER_VALUES).fill({}));
    const team = [company.employee, company.colleague, ...newMembers];
    await addReviewItems(company, team);

    expectRecordsOf(await getRecords(company), team);
  });
});

describe("getTeamQueue", () => {
  test("omits decided timesheets", async ({ company }) => {
    await company.setTimesheetStatus(company.employee, company.previousPeriod, "approved");
    await company.setTimesheetStatus(company.colleague, company.previousPeriod, "rejected");

    expect((await getTeamQueue(company)).timesheets).toEqual([]);
  });

  test("omits decided leave that ended before leaveStartDate", async ({ company }) => {
    const addApprovedLeave = (startDate) =>
      company.addLeave(company.employee, { startDate, status: "approved" });
    await addApprovedLeave(getEarlierMonday(company, 1));
    const { id } = await addApprovedLeave(company.previousPeriod.startDate);

    expect((await getTeamQueue(company)).leaveRequests).toMatchObject([{ id }]);
  });

  test("includes the leave in a submission from before leaveStartDate", async ({ company }) => {
    const startDate = getEarlierMonday(company, 8);
    const { id } = await company.addLeave(company.employee, { startDate, status: "approved" });
    await company.setTimesheetStatus(company.employee, company.getPeriod(startDate), "submitted");

    expect((await getTeamQueue(company)).leaveRequests).toMatchObject([{ id }]);
  });

  test("includes a pending request from before leaveStartDate, with its overlaps", async ({
    company,
  }) => {
    const startDate = getEarlierMonday(company, 8);
    const requests = [
      await company.addLeave(company.employee, { startDate }),
      await company.addLeave(company.colleague, { startDate, status: "approved" }),
    ];

    const { leaveRequests } = await getTeamQueue(company);

    expect(listSortedValues(leaveRequests, "id")).toEqual(listSortedValues(requests, "id"));
  });
});

describe("getTeamPeriod", () => {
  test("totals the team's entries of the period, without deleted and excess ones", async ({
    company,
  }) => {
    const { administrator, employee, colleague, previousPeriod } = company;
    const date = previousPeriod.startDate;
    await company.addEntry(administrator, { date });
    await company.addEntries(employee, [
      { date, hundredths: 1300 },
      { date, hundredths: 1300 },
      { date, hundredths: 100, deleted: true },
      { date: previousPeriod.endDate, hundredths: 25 },
      { date: company.today },
    ]);

    expect((await getTeamPeriod(company)).entryHundredthsByUserId).toEqual({
      [employee.id]: 1325,
      [colleague.id]: 0,
    });
  });

  test("totals the entries of editable timesheets only", async ({ company }) => {
    const { employee, colleague, previousPeriod } = company;
    await company.setTimesheetStatus(colleague, previousPeriod, "submitted");
    await company.setTimesheetStatus(employee, previousPeriod, "rejected");
    await company.addEntry(employee, { date: previousPeriod.startDate, hundredths: 150 });

    expect((await getTeamPeriod(company)).entryHundredthsByUserId).toEqual({ [employee.id]: 150 });
  });

  test("totals more members than one query allows", async ({ company }) => {
    const newMembers = await company.addPeople(Array(MAX_IN_FILTER_VALUES).fill({}));
    const team = [company.employee, company.colleague, ...newMembers];
    const entry = { date: company.previousPeriod.startDate, hundredths: 800 };
    await Promise.all(team.map((member) => company.addEntry(member, entry)));

    expect((await getTeamPeriod(company)).entryHundredthsByUserId).toEqual(
      Object.fromEntries(team.map(({ id }) => [id, 800])),
    );
  });

  test("omits leave outside the period", async ({ company }) => {
    await company.addLeave(company.employee, { startDate: getEarlierMonday(company, 1) });
    await company.addLeave(company.employee, { startDate: company.currentPeriod.startDate });

    expect((await getTeamPeriod(company)).leaveRequests).toEqual([]);
  });
});

describe("getMemberTimesheet", () => {
  test("replies with that member's records of that period alone", async ({ company }) => {
    const { employee, colleague, previousPeriod, currentPeriod } = company;
    const date = previousPeriod.startDate;
    const [entry] = await company.addEntries(employee, [
      { date },
      { date, deleted: true },
      { date: company.today },
    ]);
    await company.addEntry(colleague, { date });
    await company.addLeave(employee, { startDate: currentPeriod.startDate });
    await addReviewItems(company, [employee, colleague]);

    expect(await getMemberTimesheet(company)).toMatchObject({
      owner: { userId: employee.id },
      timesheet: { userId: employee.id, status: "submitted" },
      entries: [{ id: entry.id }],
      leaveRequests: [{ userId: employee.id, startDate: date }],
    });
  });

  test("replies with an open timesheet if none is stored", async ({ company }) => {
    expect((await getMemberTimesheet(company)).timesheet).toMatchObject({
      status: "open",
      revision: 0,
    });
  });

  test("refuses an unknown person like one outside the team", async ({ company }) => {
    expect(await getRefusal(getMemberTimesheet(company, "unknown"))).toBe("not-my-team");
  });
});

test.for([
  ["getTeamPeriod", getTeamPeriod],
  ["getMemberTimesheet", getMemberTimesheet],
])("%s refuses a retired period", async ([, getRecords], { company }) => {
  await company.updateRecord("periods", company.previousPeriod.id, { retired: true });

  expect(await getRefusal(getRecords(company))).toBe("no-such-period");
});
