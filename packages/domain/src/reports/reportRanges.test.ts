import { expect, test } from "vitest";
import { checkListedEntryCount, checkReportSize, reportRangeSchema } from "./reportRanges";

test.each([
  ["2027-01-05", "2027-01-04", "The end date can't be before the start date."],
  ["2010-01-01", "2027-01-04", "A report can cover at most 10 years."],
  ["", "2027-01-04", "Choose a date."],
])("the range '%s' to '%s' is refused", (startDate, endDate, expectedMessage) => {
  expect(reportRangeSchema.safeParse({ startDate, endDate }).error.issues[0].message).toBe(
    expectedMessage,
  );
});

test("a company of any size can report on a year", () => {
  expect(() =>
    checkReportSize({ startDate: "2028-01-01", endDate: "2028-12-31" }, 100_000),
  ).not.toThrow();
});

test("a longer range is refused with the number of days that the company's size allows", () => {
  expect(() => checkReportSize({ startDate: "2026-01-01", endDate: "2027-12-31" }, 2500)).toThrow(
    "at most 400 days",
  );
});

test("a detailed list past its limit is refused with that limit", () => {
  expect(() => checkListedEntryCount(250_001)).toThrow("at most 250,000 entries");
});
