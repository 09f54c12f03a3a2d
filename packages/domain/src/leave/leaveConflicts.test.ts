import { expect, test } from "vitest";
import { buildLeave } from "../../test/builders";
import { describeLeaveConflict, findLeaveConflicts } from "./leaveConflicts";

function listWarnings(candidate, requests, timesheets = []) {
  return findLeaveConflicts(candidate, requests, timesheets).map((conflict) =>
    describeLeaveConflict(conflict, "2027-01-01"),
  );
}

function buildDay(overrides) {
  return buildLeave("2027-05-10", "2027-05-10", overrides);
}

test("an overlap warning names the shared dates", () => {
  expect(
    listWarnings(buildLeave("2027-05-11", "2027-05-14"), [buildLeave("2027-05-10", "2027-05-12")]),
  ).toEqual(["Overlaps approved time off on 11–12 May."]);
});

test("a half day overlaps a full day on the same date", () => {
  expect(listWarnings(buildDay({ startHalf: true }), [buildDay()])).toHaveLength(1);
});

test("a morning does not overlap the same date's afternoon", () => {
  expect(listWarnings(buildDay({ endHalf: true }), [buildDay({ startHalf: true })])).toEqual([]);
});

test.each([{ decision: "rejected" }, { cancelled: true }])(
  "a request with %j raises no warning",
  (overrides) => {
    expect(listWarnings(buildDay(), [buildDay(overrides)])).toEqual([]);
  },
);

test.each(["submitted", "approved", "locked"])(
  "a timesheet that is %s raises a warning",
  (status) => {
    expect(
      listWarnings(buildDay(), [], [{ startDate: "2027-05-10", endDate: "2027-05-16", status }]),
    ).toEqual([`Timesheet not open for 10 May: it is ${status}.`]);
  },
);

test.each(["open", "rejected"])("a timesheet that is %s raises no warning", (status) => {
  expect(
    listWarnings(buildDay(), [], [{ startDate: "2027-05-10", endDate: "2027-05-16", status }]),
  ).toEqual([]);
});
