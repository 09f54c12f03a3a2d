import { expect, test } from "vitest";
import { buildCalendar, getThrownCode, OWNER, SUPERVISOR } from "../../test/builders";
import { countLeaveDays } from "./leaveDays";
import { getLeaveStatus, isAwaitingDecision } from "./leaveStatus";
import { applyLeaveChange, createLeaveRequest } from "./leaveTransitions";

const { isWorkingDay } = buildCalendar();
const EVENT = { actorId: "ada", actorName: "Ada", comment: null, at: 1 };

function buildRequest(overrides = {}) {
  const range = { startDate: "2027-05-03", endDate: "2027-05-07", startHalf: false, endHalf: true };
  return createLeaveRequest(
    "id",
    { ...range, userId: "ada", leaveTypeId: "vacation", note: "", ...overrides },
    EVENT,
    isWorkingDay,
  );
}

function applyAction(request, action, authority, overrides = {}) {
  const change = { ...EVENT, action, seenRevision: request.revision, fromDate: null, ...overrides };
  return applyLeaveChange(request, change, authority, isWorkingDay);
}

function cancelFrom(request, fromDate, overrides = {}) {
  return applyAction(request, "shorten", OWNER, { fromDate, ...overrides });
}

test("cancelling from the 5th leaves two full days", () => {
  const request = cancelFrom(buildRequest(), "2027-05-05");
  expect(request).toMatchObject({ startDate: "2027-05-03", endDate: "2027-05-04", endHalf: false });
  expect(countLeaveDays(request, isWorkingDay).toNumber()).toBe(2);
});

test("the rest of a shortened pending request still awaits a decision", () => {
  const request = cancelFrom(buildRequest(), "2027-05-05");
  expect(getLeaveStatus(request)).toBe("partially_cancelled");
  expect(isAwaitingDecision(request)).toBe(true);
});

test("the history keeps the original range", () => {
  expect(cancelFrom(buildRequest(), "2027-05-05").history[0].range.endDate).toBe("2027-05-07");
});

test("a shortened request can be shortened again", () => {
  expect(cancelFrom(cancelFrom(buildRequest(), "2027-05-06"), "2027-05-04").endDate).toBe(
    "2027-05-03",
  );
});

test("a shortened request that is then rejected has the status rejected", () => {
  const request = applyAction(cancelFrom(buildRequest(), "2027-05-05"), "reject", SUPERVISOR, {
    comment: "Busy",
  });
  expect(getLeaveStatus(request)).toBe("rejected");
});

test("a partial cancel that leaves no working day cancels all", () => {
  expect(getLeaveStatus(cancelFrom(buildRequest({ startDate: "2027-05-01" }), "2027-05-03"))).toBe(
    "cancelled",
  );
});

test.each(["2027-05-02", "2027-05-03", "2027-05-08"])(
  "the cancel date %s is refused",
  (fromDate) => {
    expect(getThrownCode(() => cancelFrom(buildRequest(), fromDate))).toBe(
      "cancel-date-outside-range",
    );
  },
);

test("a repeated partial cancel changes nothing", () => {
  const request = cancelFrom(buildRequest(), "2027-05-06");
  expect(cancelFrom(request, "2027-05-06", { seenRevision: 1 })).toBe(request);
});

test("a stale partial cancel with another date is refused", () => {
  const request = cancelFrom(buildRequest(), "2027-05-06");
  expect(getThrownCode(() => cancelFrom(request, "2027-05-05", { seenRevision: 1 }))).toBe(
    "item-changed",
  );
});

test("reopening takes approved leave back to pending", () => {
  const approved = applyAction(buildRequest(), "approve", SUPERVISOR);
  expect(applyAction(approved, "reopen", SUPERVISOR)).toMatchObject({
    decision: "pending",
    decidedAt: null,
  });
});

test("a rejection needs a comment", () => {
  expect(getThrownCode(() => applyAction(buildRequest(), "reject", SUPERVISOR))).toBe(
    "comment-required",
  );
});

test("nobody approves their own request", () => {
  expect(
    getThrownCode(() =>
      applyAction(buildRequest(), "approve", { ...OWNER, isAdministrator: true }),
    ),
  ).toBe("own-item");
});
