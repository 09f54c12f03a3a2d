import { expect, test } from "vitest";
import { ADMINISTRATOR, COLLEAGUE, getThrownCode, OWNER, SUPERVISOR } from "../../test/builders";
import { createOpenTimesheet } from "./timesheets";
import { applyTimesheetChange, listTimesheetActions } from "./timesheetTransitions";

const AUTHORITIES = {
  owner: OWNER,
  supervisor: SUPERVISOR,
  administrator: ADMINISTRATOR,
  colleague: COLLEAGUE,
  "owner who is an administrator": { ...OWNER, isAdministrator: true },
};

function buildTimesheet(status) {
  return {
    ...createOpenTimesheet("ada", { id: "p", startDate: "2027-01-04", endDate: "2027-01-10" }),
    status,
  };
}

function buildChange(action, overrides = {}) {
  return {
    action,
    seenRevision: 0,
    actorId: "actor",
    actorName: "Actor",
    comment: null,
    at: 1,
    ...overrides,
  };
}

test.each([
  ["owner", "open", ["submit"]],
  ["owner", "rejected", ["submit"]],
  ["owner", "submitted", ["withdraw"]],
  ["owner", "approved", []],
  ["owner", "locked", []],
  ["supervisor", "open", []],
  ["supervisor", "submitted", ["approve", "reject"]],
  ["supervisor", "approved", ["reopen"]],
  ["supervisor", "rejected", ["reopen"]],
  ["supervisor", "locked", []],
  ["administrator", "open", ["submit"]],
  ["administrator", "approved", ["reopen", "lock"]],
  ["administrator", "locked", ["reopen"]],
  ["owner who is an administrator", "submitted", ["withdraw"]],
  ["owner who is an administrator", "approved", ["lock"]],
  ["owner who is an administrator", "locked", []],
  ["colleague", "submitted", []],
])("the %s of a timesheet that is %s may %j", (actor, status, expected) => {
  expect(listTimesheetActions(status, AUTHORITIES[actor])).toEqual(expected);
});

test.each([
  ["supervisor", "reject", "submitted", "comment-required"],
  ["administrator", "approve", "submitted", "reason-required"],
  ["administrator", "submit", "open", "reason-required"],
  ["administrator", "reopen", "locked", "reason-required"],
])("the %s needs a comment to %s a timesheet that is %s", (actor, action, status, expected) => {
  expect(
    getThrownCode(() =>
      applyTimesheetChange(buildTimesheet(status), buildChange(action), AUTHORITIES[actor]),
    ),
  ).toBe(expected);
});

test("a decision on an earlier submission is refused", () => {
  const resubmitted = { ...buildTimesheet("submitted"), revision: 3 };
  const change = buildChange("approve", { seenRevision: 1 });
  expect(getThrownCode(() => applyTimesheetChange(resubmitted, change, SUPERVISOR))).toBe(
    "item-changed",
  );
});

test("a repeated change returns the same revision", () => {
  const submitted = applyTimesheetChange(buildTimesheet("open"), buildChange("submit"), OWNER);
  expect(applyTimesheetChange(submitted, buildChange("submit"), OWNER)).toBe(submitted);
});
