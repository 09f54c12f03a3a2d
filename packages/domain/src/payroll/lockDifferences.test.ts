import { describe, expect, test } from "vitest";
import { buildCalendar, buildLeave } from "../../test/builders";
import {
  buildEntry,
  buildLockedTimesheet,
  buildRow,
  FIRST_WEEK,
  LEAVE_TYPES,
  SECOND_WEEK,
} from "../../test/payrollBuilders";
import { formatDifference, listLockDifferences, sumLockComparisons } from "./lockDifferences";
import { listPayrollItems } from "./payrollItems";

function describeDifferences(records) {
  const { timesheets } = buildRow({
    timesheets: [buildLockedTimesheet(FIRST_WEEK, 800)],
    ...records,
  });
  return listLockDifferences(timesheets[0].lock, listPayrollItems(LEAVE_TYPES)).map(
    ({ label, first, difference }) =>
      `${label}: ${first.toFixed(2)} ${formatDifference(difference)}`,
  );
}

describe("after the first lock", () => {
  test("an untouched timesheet has no difference", () => {
    expect(describeDifferences({})).toEqual([]);
  });

  test("hours corrected in a reopened timesheet differ", () => {
    const timesheets = [buildLockedTimesheet(FIRST_WEEK, 800, { status: "open" })];
    expect(describeDifferences({ timesheets, entries: [buildEntry("2027-01-04", 1025)] })).toEqual([
      "Worked hours: 8.00 +2.25",
    ]);
  });

  test("a new holiday moves hours from expected to holiday", () => {
    expect(
      describeDifferences({ calendar: buildCalendar({ holidayDates: ["2027-01-06"] }) }),
    ).toEqual(["Expected hours: 40.00 -8.00", "Holiday hours: 0.00 +8.00"]);
  });

  test("a new schedule changes the expected hours", () => {
    expect(
      describeDifferences({ calendar: buildCalendar({ member: { dailyHundredths: 600 } }) }),
    ).toEqual(["Expected hours: 40.00 -10.00"]);
  });

  test("leave approved later shows under its type", () => {
    expect(
      describeDifferences({ leaveRequests: [buildLeave("2027-01-05", "2027-01-05")] }),
    ).toEqual([
      "Expected hours: 40.00 -8.00",
      "Vacation hours (VAC, paid): 0.00 +8.00",
      "Vacation days (VAC, paid): 0.00 +1.00",
    ]);
  });

  test("paid leave that became unpaid differs although its total does not", () => {
    const lockedFigures = buildRow({
      leaveRequests: [buildLeave("2027-01-05", "2027-01-05")],
    }).figures;
    const differences = describeDifferences({
      timesheets: [buildLockedTimesheet(FIRST_WEEK, 0, { lockedFigures })],
      leaveRequests: [buildLeave("2027-01-05", "2027-01-05", { leaveTypeId: "unpaid" })],
    });
    expect(differences).toEqual([
      "Time out hours (unpaid): 0.00 +8.00",
      "Time out days (unpaid): 0.00 +1.00",
      "Vacation hours (VAC, paid): 8.00 -8.00",
      "Vacation days (VAC, paid): 1.00 -1.00",
    ]);
  });

  test("a range that cuts an untouched timesheet invents no difference", () => {
    expect(
      describeDifferences({ range: { startDate: "2027-01-06", endDate: "2027-01-07" } }),
    ).toEqual([]);
  });
});

describe("sumLockComparisons", () => {
  test("is null when no timesheet was ever locked", () => {
    expect(sumLockComparisons(buildRow(), FIRST_WEEK)).toBeNull();
  });

  test("omits a timesheet that the range cuts", () => {
    const range = { startDate: "2027-01-04", endDate: "2027-01-12" };
    const timesheets = [
      buildLockedTimesheet(FIRST_WEEK, 800),
      buildLockedTimesheet(SECOND_WEEK, 500),
    ];
    expect(sumLockComparisons(buildRow({ range, timesheets }), range).first.workedHundredths).toBe(
      800,
    );
  });
});
