import { expect, test } from "vitest";
import { buildEntry, buildTimesheet, FIRST_WEEK, PERSON } from "../../test/payrollBuilders";
import { buildHoursRow } from "./hoursRows";

test("a project's hours are unapproved where their period has no approved timesheet", () => {
  const entries = [
    buildEntry("2027-01-04", 800),
    buildEntry("2027-01-11", 250),
    buildEntry("2027-01-12", 100, { projectId: "audit" }),
  ];
  expect(
    buildHoursRow(PERSON, entries, [buildTimesheet(FIRST_WEEK, { status: "approved" })]).projects,
  ).toEqual([
    { projectId: "website", hundredths: 1050, unapprovedHundredths: 250 },
    { projectId: "audit", hundredths: 100, unapprovedHundredths: 100 },
  ]);
});

test("no day counts more than 24 h", () => {
  const entries = [buildEntry("2027-01-04", 1600), buildEntry("2027-01-04", 900, { createdAt: 2 })];
  expect(buildHoursRow(PERSON, entries, []).days).toEqual([
    { date: "2027-01-04", hundredths: 1600 },
  ]);
});
