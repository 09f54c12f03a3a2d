import { expect, test } from "vitest";
import { indexById } from "../utilities/arrays";
import { listOverdueTimesheets } from "./overdue";
import { createOpenTimesheet } from "./timesheets";

const TODAY = "2027-05-16";
const LAST_WEEK = { id: "last-week", startDate: "2027-05-03", endDate: "2027-05-09" };
const THIS_WEEK = { id: "this-week", startDate: "2027-05-10", endDate: TODAY };
const MEMBER = {
  userId: "ana",
  active: true,
  addedDate: "2027-01-04",
  employmentStart: null,
  employmentEnd: null,
};

function buildTimesheet(period, status) {
  return { ...createOpenTimesheet(MEMBER.userId, period), status };
}

function listOverduePeriodIds(timesheets, member = MEMBER) {
  const overdue = listOverdueTimesheets(
    member,
    [LAST_WEEK, THIS_WEEK],
    indexById(timesheets),
    TODAY,
  );
  return overdue.map(({ periodId }) => periodId);
}

test("an open timesheet is overdue only after its last day", () => {
  expect(listOverduePeriodIds([])).toEqual([LAST_WEEK.id]);
});

test("a submitted timesheet is not overdue", () => {
  expect(listOverduePeriodIds([buildTimesheet(LAST_WEEK, "submitted")])).toEqual([]);
});

test("a rejected timesheet is overdue before its period ends", () => {
  expect(listOverduePeriodIds([buildTimesheet(THIS_WEEK, "rejected")])).toContain(THIS_WEEK.id);
});

test("a period that ended before the member was added is not overdue", () => {
  expect(listOverduePeriodIds([], { ...MEMBER, addedDate: THIS_WEEK.startDate })).toEqual([]);
});
