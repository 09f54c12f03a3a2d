import {
  collectionSchemas,
  getLeaveStatus,
  hasConsistentTimes,
  LEAVE_STATUS_LABELS,
  sumHundredths,
} from "@hourtide/domain";
import { describe, expect, test } from "vitest";
import logins from "../logins.json";
import { buildDemoData } from "./buildDemoData";

describe.each([
  ["just after midnight on a Monday", "2027-02-28T23:01Z", "Europe/Berlin"],
  ["on New Year's Day", "2028-01-01T02:00Z", "Pacific/Auckland"],
  ["in the week before Christmas", "2026-12-16T20:00Z", "America/Toronto"],
  ["late on a Sunday when clocks change", "2027-10-31T22:59Z", "Europe/Berlin"],
])("demo data that is seeded %s", (_, moment, timeZone) => {
  const now = Date.parse(moment);
  const { users, companies } = buildDemoData(now, timeZone);

  function listRecords(collectionName) {
    const records = companies.flatMap((company) => company[collectionName]);
    return collectionName === "timesheets" ? records.map(({ timesheet }) => timesheet) : records;
  }

  test.each(Object.entries(collectionSchemas))("has valid %s", (collectionName, schema) => {
    const records = listRecords(collectionName);
    expect(schema.array().nonempty().parse(records)).toEqual(records);
  });

  test("has a user for each login", () => {
    for (const { email, password } of logins) {
      expect(users).toContainEqual(expect.objectContaining({ email, password }));
    }
  });

  test("makes the first login a plain employee of one company without two-step", () => {
    const memberships = listRecords("memberships").filter(({ email }) => email === logins[0].email);
    expect(memberships).toMatchObject([
      { role: "employee", isAdministrator: false, requireTwoStep: false },
    ]);
  });

  test("has timesheets in every stored status", () => {
    const statuses = listRecords("timesheets").map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set(["submitted", "approved", "rejected", "locked"]));
  });

  test("has leave in every status", () => {
    const statuses = listRecords("leaveRequests").map(getLeaveStatus);
    expect(new Set(statuses)).toEqual(new Set(Object.keys(LEAVE_STATUS_LABELS)));
  });

  test("has entries whose hours match their clock times", () => {
    expect(listRecords("timeEntries").filter((entry) => !hasConsistentTimes(entry))).toEqual([]);
  });

  test("has timesheet totals that equal their entries", () => {
    const entries = listRecords("timeEntries");
    for (const { userId, periodId, totalHundredths } of listRecords("timesheets")) {
      const ownEntries = entries.filter(
        (entry) => entry.userId === userId && entry.periodId === periodId,
      );
      expect(totalHundredths).toBe(sumHundredths(ownEntries));
    }
  });

  test("has no event in the future", () => {
    const instants = [
      ...listRecords("timeEntries").map(({ endAt }) => endAt),
      ...listRecords("timesheets").map(({ lastEvent }) => lastEvent.at),
      ...listRecords("notifications").map(({ createdAt }) => createdAt),
      ...listRecords("auditEvents").map(({ at }) => at),
    ];
    expect(Math.max(...instants)).toBeLessThanOrEqual(now);
  });
});
