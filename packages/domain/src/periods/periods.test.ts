import fc from "fast-check";
import { expect, test } from "vitest";
import { describeInDeviceZones } from "../../test/builders";
import { addDays } from "../dates/calendarDates";
import { formatDate, formatDateRange } from "../dates/formatDates";
import {
  createPeriodRule,
  findPeriod,
  getPeriodRange,
  planEarlierPeriods,
  planPeriods,
} from "./periods";

function buildRule(periodType, weekStart = 1) {
  return createPeriodRule({ periodType, weekStart }, "2027-01-04");
}

describeInDeviceZones("periods", () => {
  test.each([
    ["week", 0, "2027-01-10", "10–16 Jan"],
    ["week", 1, "2027-01-10", "4–10 Jan"],
    ["week", 1, "2026-12-28", "28 Dec – 3 Jan"],
    ["month", 1, "2028-02-01", "1–29 Feb"],
    ["biweek", 1, "2027-01-17", "4–17 Jan"],
    ["biweek", 1, "2026-12-20", "7–20 Dec"],
  ])("the %s from weekday %i around %s is %s", (periodType, weekStart, date, expected) => {
    expect(formatDateRange(getPeriodRange(buildRule(periodType, weekStart), date), date)).toBe(
      expected,
    );
  });

  test("a date in another year is shown with its year", () => {
    expect(formatDate("2027-03-01", "2026-12-31")).toBe("1 Mar 2027");
  });
});

test("a change from weeks to months starts with one short period", () => {
  expect(
    planPeriods(buildRule("month"), { startDate: "2027-01-11", endDate: "2027-02-01" }),
  ).toMatchObject([
    { startDate: "2027-01-11", endDate: "2027-01-31" },
    { startDate: "2027-02-01", endDate: "2027-02-28" },
  ]);
});

test("a retired period covers no date", () => {
  const [period] = planPeriods(buildRule("week"), {
    startDate: "2027-01-04",
    endDate: "2027-01-04",
  });
  expect(findPeriod([{ ...period, retired: true }], "2027-01-05")).toBeUndefined();
});

test("earlier and later periods join without gap or overlap", () => {
  const periodTypes = fc.constantFrom("week", "biweek", "month");
  fc.assert(
    fc.property(periodTypes, fc.nat(6), fc.nat(800), (periodType, weekStart, dayOffset) => {
      const rule = buildRule(periodType, weekStart);
      const startDate = addDays("2026-01-01", dayOffset);
      const periods = [
        ...planEarlierPeriods(rule, addDays(startDate, -100), startDate),
        ...planPeriods(rule, { startDate, endDate: addDays(startDate, 100) }),
      ];
      const expectedStartDates = periods.slice(0, -1).map(({ endDate }) => addDays(endDate, 1));
      expect(periods.slice(1).map((period) => period.startDate)).toEqual(expectedStartDates);
    }),
  );
});
