import { randomUUID } from "node:crypto";
import { addDays } from "@hourtide/domain";
import { expect } from "vitest";
import { buildLeaveInput, callAs, getRefusal, readNotificationKinds, test } from "./helpers";

async function requestLeave(actor, leave, fields = {}) {
  return (await callAs(actor, "requestLeave", { requestId: randomUUID(), leave, ...fields }))
    .leaveRequest;
}

function changeLeave(actor, { id, revision }, action, fields = {}) {
  return callAs(actor, "changeLeave", { requestId: id, seenRevision: revision, action, ...fields });
}

function addWeekOfLeave(company, status) {
  const { startDate, endDate } = buildLeaveInput(company);
  return company.addLeave(company.employee, { startDate, endDate, status });
}

test("a retried request is stored and announced once", async ({ company }) => {
  const requestId = randomUUID();
  await requestLeave(company.employee, buildLeaveInput(company), { requestId });
  await requestLeave(company.employee, buildLeaveInput(company), { requestId });
  expect(await company.readRecords("leaveRequests")).toMatchObject([
    { decision: "pending", revision: 1 },
  ]);
  expect(await readNotificationKinds(company, company.supervisor)).toEqual(["approval_needed"]);
});

test("a retry with other dates is refused and not passed off as saved", async ({ company }) => {
  const { id: requestId, startDate } = await requestLeave(
    company.employee,
    buildLeaveInput(company),
  );
  const retry = requestLeave(company.employee, buildLeaveInput(company, { endDate: startDate }), {
    requestId,
  });
  expect(await getRefusal(retry)).toBe("already-requested");
});

test("a request for a company holiday alone is refused", async ({ company }) => {
  const { startDate } = company.currentPeriod;
  await company.addHoliday({ date: startDate, name: "Founders' Day" });
  expect(
    await getRefusal(
      requestLeave(company.employee, buildLeaveInput(company, { endDate: startDate })),
    ),
  ).toBe("no-working-days");
});

test("an end before the start is refused", async ({ company }) => {
  const leave = buildLeaveInput(company, { endDate: company.previousPeriod.startDate });
  expect(await getRefusal(requestLeave(company.employee, leave))).toBe("end-before-start");
});

test("an archived leave type is refused", async ({ company }) => {
  await company.updateRecord("leaveTypes", company.annualLeave.id, { active: false });
  expect(await getRefusal(requestLeave(company.employee, buildLeaveInput(company)))).toBe(
    "no-such-leave-type",
  );
});

test("leave that a supervisor enters starts pending and notifies the member", async ({
  company,
}) => {
  expect(await requestLeave(company.supervisor, buildLeaveInput(company))).toMatchObject({
    decision: "pending",
    enteredByName: "Simon Stone",
  });
  expect(await readNotificationKinds(company, company.employee)).toEqual(["leave_entered"]);
});

test("a supervisor can enter and approve leave in one step", async ({ company }) => {
  const { history } = await requestLeave(company.supervisor, buildLeaveInput(company), {
    approve: true,
  });
  expect(history.map(({ action }) => action)).toEqual(["request", "approve"]);
});

test("an employee cannot approve their own request in the same step", async ({ company }) => {
  expect(
    await getRefusal(requestLeave(company.employee, buildLeaveInput(company), { approve: true })),
  ).toBe("own-item");
  expect(await company.readRecords("leaveRequests")).toEqual([]);
});

test.for([
  ["pending", "approve", "leave_approved"],
  ["pending", "reject", "leave_rejected"],
  ["approved", "reopen", "leave_reopened"],
])(
  "on a request that is %s, %s notifies the owner with %s",
  async ([status, action, kind], { company }) => {
    await changeLeave(company.supervisor, await addWeekOfLeave(company, status), action, {
      comment: "Discussed",
    });
    expect(await readNotificationKinds(company, company.employee)).toEqual([kind]);
  },
);

test("a partial cancel tells the supervisor which dates were cancelled", async ({ company }) => {
  const request = await addWeekOfLeave(company, "approved");
  const fromDate = addDays(request.startDate, 2);
  await changeLeave(company.employee, request, "shorten", { fromDate });
  expect(await company.readRecords("notifications")).toMatchObject([
    {
      kind: "leave_cancelled",
      userId: company.supervisor.userId,
      startDate: fromDate,
      endDate: request.endDate,
    },
  ]);
});

test("a decision on a request that has changed is refused", async ({ company }) => {
  const request = await addWeekOfLeave(company, "pending");
  await changeLeave(company.employee, request, "shorten", { fromDate: request.endDate });
  expect(await getRefusal(changeLeave(company.supervisor, request, "approve"))).toBe(
    "item-changed",
  );
});
