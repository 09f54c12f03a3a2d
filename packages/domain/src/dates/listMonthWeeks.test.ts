import { expect, test } from "vitest";
import { describeInDeviceZones } from "../../test/builders";
import { getMonthRange } from "./calendarDates";
import { listMonthWeeks } from "./listMonthWeeks";

describeInDeviceZones("listMonthWeeks", () => {
  test.each([
    { weekStart: 0, expectedBounds: ["2027-01-10", "2027-01-16"] },
    { weekStart: 1, expectedBounds: ["2027-01-04", "2027-01-10"] },
  ])(
    "10 January 2027 is in $expectedBounds for weekStart $weekStart",
    ({ weekStart, expectedBounds }) => {
      const weeks = listMonthWeeks(getMonthRange("2027-01-10"), weekStart);
      const week = weeks.find((dates) => dates.includes("2027-01-10"));
      expect([week[0], week.at(-1)]).toEqual(expectedBounds);
    },
  );

  test.each([
    { date: "2027-02-01", expectedWeekCount: 4 },
    { date: "2027-05-01", expectedWeekCount: 6 },
  ])("the month of $date takes $expectedWeekCount weeks", ({ date, expectedWeekCount }) => {
    expect(listMonthWeeks(getMonthRange(date), 1)).toHaveLength(expectedWeekCount);
  });
});
