import {
  fetchAuditPage,
  fetchMemberLeave,
  fetchRecord,
  fetchTeam,
  fetchTeamPeriod,
  fetchTeamQueue,
  fetchTimesheetEvents,
  fetchTimesheetRecords,
  fetchTimesheetsInRange,
} from "@hourtide/client";
import { getTimesheetId } from "@hourtide/domain";
import { expect, test } from "vitest";
import { writeRecords } from "../../dev/records/writeRecords";
import { admin, createTestCompany } from "../support";
import { openOfficeClient } from "./openOfficeClient";
import { openTestClient } from "./openTestPhone";

async function openCompanyAs(role) {
  const company = await createTestCompany();
  const { client, setLinkMode } = await openTestClient();
  await client.session.signIn(company[role]);
  return { company, client, setLinkMode };
}

test.each(["cut", "stall"])(
  "during a %s, reads and operations fail as no-connection",
  async (mode) => {
    const { company, client, setLinkMode } = await openCompanyAs("supervisor");
    setLinkMode(mode);
    const results = await Promise.allSettled([
      fetchTeam(client, company.id, company.supervisor.id),
      fetchRecord(client, company.id, "memberships", company.employee.id),
      client.callOperation("getServerTime", { companyId: company.id }),
    ]);
    expect(results.map(({ reason }) => reason?.code)).toEqual(Array(3).fill("no-connection"));
  },
);

test("an operation's refusal keeps the server's code", async () => {
  const company = await createTestCompany();
  const client = await openOfficeClient(company.employee);
  await expect(
    client.callOperation("disableTwoStep", { companyId: company.id }),
  ).rejects.toMatchObject({ name: "RefusalError", code: "administrator-required" });
});

test("a colleague's timesheet is reported as not found", async () => {
  const { company, client } = await openCompanyAs("employee");
  await expect(
    fetchTimesheetsInRange(client, company.id, company.colleague.id, company.currentPeriod),
  ).rejects.toMatchObject({ code: "not-found" });
});

test("each read of a member returns only that member's records in the range", async () => {
  const { company, client } = await openCompanyAs("supervisor");
  const { id, supervisor, previousPeriod: period } = company;
  const { userId } = company.employee;
  for (const member of await fetchTeam(client, id, supervisor.id)) {
    await company.addLeave(member, { startDate: period.startDate });
    await company.setTimesheetStatus(member, period, "submitted");
  }

  expect(await fetchTimesheetsInRange(client, id, userId, period)).toMatchObject([{ userId }]);
  expect(await fetchMemberLeave(client, id, userId)).toMatchObject([{ userId }]);
});

test("the queue and the period list the team by name", async () => {
  const { company, client } = await openCompanyAs("supervisor");
  const { id: companyId, today, currentPeriod } = company;
  await company.addPeople([{ displayName: "Zoë Zane" }, { displayName: "Álvaro Alba" }]);

  for (const { members } of [
    await fetchTeamQueue(client, { companyId, leaveStartDate: today }),
    await fetchTeamPeriod(client, { companyId, periodId: currentPeriod.id }),
  ]) {
    expect(members.map(({ displayName }) => displayName)).toEqual([
      "Álvaro Alba",
      "Carlos Cruz",
      "Emma Ellis",
      "Zoë Zane",
    ]);
  }
});

test("a timesheet's events are read oldest first", async () => {
  const { company, client } = await openCompanyAs("employee");
  const { employee, previousPeriod } = company;
  const timesheet = await company.setTimesheetStatus(employee, previousPeriod, "approved");
  expect(await fetchTimesheetEvents(client, company.id, timesheet.id)).toMatchObject([
    { action: "submit" },
    { action: "approve" },
  ]);
});

test("a timesheet's records include an event that commits between their reads", async () => {
  const { company, client } = await openCompanyAs("administrator");
  const { id: companyId, employee, previousPeriod: period } = company;
  async function callAfterSubmission(name, request) {
    await fetchTimesheetEvents(client, companyId, getTimesheetId(employee.id, period.id));
    await company.setTimesheetStatus(employee, period, "submitted");
    return client.callOperation(name, request);
  }

  const records = await fetchTimesheetRecords(
    { ...client, callOperation: callAfterSubmission },
    { companyId, userId: employee.id, periodId: period.id },
  );

  expect(records).toMatchObject({
    timesheet: { status: "submitted" },
    events: [{ action: "submit" }],
  });
});

test("audit pages of one category skip no event when times are equal", async () => {
  const { company, client } = await openCompanyAs("administrator");
  const events = Array.from({ length: 60 }, (_, index) => ({
    id: `event-${index}`,
    at: index === 7 ? 2 : 1,
    actorId: company.administrator.id,
    actorName: company.administrator.displayName,
    category: index < 55 ? "people" : "leave",
    summary: "Changed a person",
    reason: null,
    changes: [],
  }));
  await writeRecords(admin.firestore, company.id, "auditEvents", events);
  const request = { category: "people", pageSize: 50 } as const;
  const first = await fetchAuditPage(client, company.id, { ...request, cursor: null });
  const cursor = first.nextCursor;
  const second = await fetchAuditPage(client, company.id, { ...request, cursor });
  expect(first.events[0].id).toBe("event-7");
  expect(new Set([...first.events, ...second.events].map(({ id }) => id)).size).toBe(55);
  expect(second.nextCursor).toBeNull();
});

test("an error on the server is not reported as no-connection", async () => {
  const company = await createTestCompany();
  const client = await openOfficeClient(company.administrator);
  await company.updateRecord("memberships", company.employee.id, { role: "unparsable" });
  const request = { companyId: company.id, date: company.today };
  await expect(client.callOperation("listBalances", request)).rejects.toMatchObject({
    code: "unexpected",
  });
});
