import { expect, test } from "vitest";
import { createCsvFile } from "../../test/createFiles";
import { readPeople } from "./readPeople";

function readColumns(headings, cells) {
  const file = createCsvFile(`Email;${headings}`, `Zoe@Example.com;${cells}`);
  return readPeople(file, { leaveTypes: [{ id: "annual", name: "Annual leave" }] });
}

test.each([
  ["First name;Last name", "Zoë;Müller", { displayName: "Zoë Müller", email: "zoe@example.com" }],
  ["Vorname;Name", "Zoë;Müller", { displayName: "Zoë Müller" }],
  ["First name;Name", "Zoë;Zoë Müller", { displayName: "Zoë Müller" }],
  ["Employee ID;Role", "007;Manager", { employeeNumber: "007", role: "supervisor" }],
  [
    "Hours per day;Hire date",
    "7:30;14/04/2023",
    { dailyHundredths: 750, employmentStart: "2023-04-14" },
  ],
  [
    "Mon;Tue;Sun",
    "8;;4,5",
    { schedule: { fromDate: null, weekdayHundredths: [450, 800, 0, 0, 0, 0, 0] } },
  ],
  ["Annual leave allowance", "30", { allowances: [{ leaveTypeId: "annual", daysPerYear: 30 }] }],
  ["Annual leave balance", "-1,5", { openingBalances: [{ leaveTypeId: "annual", days: -1.5 }] }],
  ["Annual leave balance", "0", { openingBalances: [{ leaveTypeId: "annual", days: 0 }] }],
  ["Role;Monday;Annual leave balance", ";;", { role: null, schedule: null, openingBalances: [] }],
])("reads %s from %s", async (headings, cells, person) => {
  expect(await readColumns(headings, cells)).toMatchObject({ rows: [{ person }], problems: [] });
});

test.each([
  ["Role", "Chef", "Employee or Supervisor"],
  ["Hours per day", "40", "0 to 24 hours"],
  ["Annual leave allowance", "-1", "0 or more days"],
  ["Annual leave balance", "many", "a number of days"],
])("%s cannot be %s", async (column, cell, message) => {
  expect(await readColumns(column, cell)).toMatchObject({
    rows: [],
    problems: [{ row: 2, column, message: expect.stringContaining(message) }],
  });
});

test("the second row with one address is listed", async () => {
  const file = createCsvFile("Name,Email", "Zoë,zoe@example.com", "Zed,ZOE@example.com");
  expect(await readPeople(file)).toMatchObject({
    rows: [{ row: 2 }],
    problems: [{ code: "duplicate", row: 3 }],
  });
});
