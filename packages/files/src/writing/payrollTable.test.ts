import { expect, test } from "vitest";
import { buildLeave } from "../../../domain/test/builders";
import {
  buildEntry,
  buildLockedTimesheet,
  buildRow,
  FIRST_WEEK,
  LEAVE_TYPES,
} from "../../../domain/test/payrollBuilders";
import { buildPayrollTable } from "./payrollTable";

/** Returns the body rows and then the total row, each as text by heading. */
function buildRecords(rows, { range = FIRST_WEEK, leaveTypes = LEAVE_TYPES } = {}) {
  const table = buildPayrollTable({ rows, range, leaveTypes });
  return [...table.rows, table.totalRow].map((cells) =>
    Object.fromEntries(
      table.columns.map(({ heading }, index) => [heading, String(cells[index] ?? "")]),
    ),
  );
}

test("rows are sorted by name and add up to the total", () => {
  const records = buildRecords([
    buildRow({ person: { displayName: "Zoë" }, entries: [buildEntry("2027-01-04", 10)] }),
    buildRow({ person: { displayName: "Émile" }, entries: [buildEntry("2027-01-04", 20)] }),
  ]);
  expect(records).toMatchObject([
    { Person: "Émile", "Worked hours": "0.2" },
    { Person: "Zoë", "Worked hours": "0.1" },
    { Person: "Total", "Worked hours": "0.3" },
  ]);
});

test("the first locked figure is blank for a timesheet that was never locked", () => {
  expect(buildRecords([buildRow()])[0]).toMatchObject({
    "Worked hours: first locked": "",
    "Worked hours: difference": "",
  });
});

test("an archived leave type has columns only where it was taken", () => {
  const leaveTypes = LEAVE_TYPES.map((leaveType) => ({ ...leaveType, active: false }));
  const [record] = buildRecords(
    [buildRow({ leaveRequests: [buildLeave("2027-01-04", "2027-01-04")] })],
    { leaveTypes },
  );
  expect(Object.keys(record).filter((heading) => heading.endsWith("paid)"))).toEqual([
    "Vacation hours (VAC, paid)",
    "Vacation days (VAC, paid)",
  ]);
});

test("a changed timesheet that the dates cut is named, and stays out of the difference columns", () => {
  const range = { startDate: "2027-01-06", endDate: "2027-01-10" };
  const timesheets = [buildLockedTimesheet(FIRST_WEEK, 800, { totalHundredths: 1000 })];
  expect(buildRecords([buildRow({ range, timesheets })], { range })[0]).toMatchObject({
    "Worked hours: difference": "",
    "Changes since first lock":
      "4–10 Jan 2027 (partly outside these dates, so not in the difference columns): Worked hours now 10.00, first locked 8.00, all corrections together +2.00.",
  });
});
