import { describe, expect, test } from "vitest";
import { buildCalendar, buildLeave } from "../../test/builders";
import {
  BOTH_WEEKS,
  buildEntry,
  buildLockedTimesheet,
  buildRow,
  buildTimesheet,
  FIRST_WEEK,
  LEAVE_TYPES,
  SECOND_WEEK,
} from "../../test/payrollBuilders";
import { splitLeaveByPay } from "./payrollItems";

describe("worked hours", () => {
  test.each(["submitted", "approved", "locked"])(
    "of a %s timesheet are its stored total",
    (status) => {
      const timesheets = [buildTimesheet(FIRST_WEEK, { status, totalHundredths: 3750 })];
      expect(buildRow({ timesheets }).figures.workedHundredths).toBe(3750);
    },
  );

  test.each(["open", "rejected"])("of a timesheet that is %s are its entries", (status) => {
    const timesheets = [buildTimesheet(FIRST_WEEK, { status, totalHundredths: 3750 })];
    expect(
      buildRow({ timesheets, entries: [buildEntry("2027-01-04", 600)] }).figures.workedHundredths,
    ).toBe(600);
  });

  test("of a timesheet that the range cuts are its entries inside the range", () => {
    const row = buildRow({
      range: { startDate: "2027-01-05", endDate: "2027-01-10" },
      timesheets: [buildLockedTimesheet(FIRST_WEEK, 1400)],
      entries: [buildEntry("2027-01-04", 800), buildEntry("2027-01-05", 600)],
    });
    expect(row.figures).toMatchObject({ workedHundredths: 600, expectedHundredths: 3200 });
  });

  test("omit deleted entries and those past 24 h a day", () => {
    const entries = [
      buildEntry("2027-01-04", 2000),
      buildEntry("2027-01-04", 500, { createdAt: 2 }),
      buildEntry("2027-01-05", 800, { deleted: true }),
    ];
    expect(buildRow({ entries }).figures.workedHundredths).toBe(2000);
  });

  test("are unapproved until their own timesheet is approved", () => {
    const timesheets = [
      buildTimesheet(FIRST_WEEK, { status: "approved", totalHundredths: 4000 }),
      buildTimesheet(SECOND_WEEK, { status: "submitted", totalHundredths: 1250 }),
    ];
    expect(buildRow({ range: BOTH_WEEKS, timesheets })).toMatchObject({
      figures: { workedHundredths: 5250 },
      unapprovedHundredths: 1250,
    });
  });
});

describe("leave", () => {
  test("adds up by type across periods", () => {
    const leaveRequests = [buildLeave("2027-01-08", "2027-01-12", { endHalf: true })];
    expect(buildRow({ range: BOTH_WEEKS, leaveRequests }).figures).toMatchObject({
      expectedHundredths: 6000,
      leave: [{ leaveTypeId: "vacation", hundredths: 2000, days: 2.5 }],
    });
  });

  test("stays outside the figures while it is pending", () => {
    const leaveRequests = [buildLeave("2027-01-04", "2027-01-04", { decision: "pending" })];
    expect(buildRow({ leaveRequests })).toMatchObject({
      figures: { expectedHundredths: 4000, leave: [] },
      pendingLeaveHundredths: 800,
    });
  });

  test("splits into paid and unpaid by its type", () => {
    const leaveRequests = [
      buildLeave("2027-01-04", "2027-01-05"),
      buildLeave("2027-01-06", "2027-01-06", { leaveTypeId: "unpaid" }),
    ];
    expect(splitLeaveByPay(buildRow({ leaveRequests }).figures, LEAVE_TYPES)).toEqual({
      paidHundredths: 1600,
      unpaidHundredths: 800,
    });
  });
});

describe("a range of several periods", () => {
  test("has no figures for a period before the person was added", () => {
    const row = buildRow({
      range: BOTH_WEEKS,
      person: { addedDate: SECOND_WEEK.startDate },
      calendar: buildCalendar({ holidayDates: ["2027-01-06"] }),
    });
    expect(row.figures).toMatchObject({ expectedHundredths: 4000, holidayHundredths: 0 });
  });

  test("has no open timesheet for a period before the first day", () => {
    const row = buildRow({
      range: BOTH_WEEKS,
      person: { employmentStart: SECOND_WEEK.startDate },
      timesheets: [buildTimesheet(FIRST_WEEK), buildLockedTimesheet(SECOND_WEEK, 4000)],
    });
    expect(row.timesheets).toMatchObject([{ status: "locked" }]);
  });
});

describe("whether a timesheet counts for payroll", () => {
  const leaver = { active: false, addedDate: "2026-01-01", employmentEnd: "2027-01-06" };
  const deactivated = { ...leaver, addedDate: leaver.employmentEnd };
  test.each([
    ["an active person without hours", true, {}],
    ["someone added later without a first day", false, { person: { addedDate: "2027-01-11" } }],
    [
      "someone added later with an earlier first day",
      true,
      { person: { addedDate: "2027-01-11", employmentStart: "2027-01-04" } },
    ],
    ["someone who starts later", false, { person: { employmentStart: "2027-02-01" } }],
    ["a leaver without hours in their last week", true, { person: leaver }],
    [
      "a leaver after their last week",
      false,
      { person: { ...leaver, employmentEnd: "2027-01-03" } },
    ],
    ["someone added and deactivated on one day", false, { person: deactivated }],
    [
      "a deactivated person with hours",
      true,
      { person: deactivated, entries: [buildEntry("2027-01-04", 1)] },
    ],
    [
      "a deactivated person with leave",
      true,
      { person: deactivated, leaveRequests: [buildLeave("2027-01-04", "2027-01-04")] },
    ],
    [
      "a deactivated person whose paid hours were deleted",
      true,
      {
        person: deactivated,
        timesheets: [buildLockedTimesheet(FIRST_WEEK, 800, { status: "open" })],
      },
    ],
  ])("for %s is %s", (_description, expected, input) => {
    expect(buildRow(input).timesheets.length > 0).toBe(expected);
  });
});
