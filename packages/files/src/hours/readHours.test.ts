import { describe, expect, test } from "vitest";
import { createCsvFile } from "../../test/createFiles";
import { readHours } from "./readHours";

const ANA = {
  displayName: "Ana Ruiz",
  accountName: "Acme",
  projectName: "Website",
  note: "Logo",
  date: "2024-10-15",
};

function readTimes(...lines) {
  return readHours(createCsvFile("Date,From,To,Duration,End date", ...lines), {
    timeZone: "Europe/Berlin",
  });
}

function listHours({ rows }) {
  return rows.map(({ date, hours }) => `${date} ${hours.toFixed(2)}`);
}

describe("detailed exports", () => {
  test.each([
    [
      "Toggl Track",
      "User,Email,Client,Project,Task,Description,Start date,Start time,End date,End time,Duration",
      "Ana Ruiz,ANA@example.com,Acme,Website,,Logo,2024-10-15,09:00:10,2024-10-15,10:30:10,01:30:00",
      "ana@example.com",
    ],
    [
      "Clockify",
      "Project,Client,Description,User,Email,Start Date,Start Time,End Date,End Time,Duration (h),Duration (decimal)",
      "Website,Acme,Logo,Ana Ruiz,ana@example.com,10/15/2024,11:30 AM,10/15/2024,01:00:00 PM,01:30:00,0.00",
      "ana@example.com",
    ],
    [
      "Harvest",
      "Date,Client,Project,Project Code,Notes,Hours,First Name,Last Name,Employee?",
      '2024-10-15,Acme,Website,W1,Logo,"1,5",Ana,Ruiz,Yes',
      "",
    ],
    [
      "Kimai, with seconds",
      "Date,From,To,Duration,Name,User,Customer,Project,Activity,Description",
      "2024-10-15,09:00,10:30,5400,Ana Ruiz,ana@example.com,Acme,Website,Design,Logo",
      "ana@example.com",
    ],
    [
      "Kimai, in German",
      "Datum;Von;Bis;Dauer;Name;Benutzer;Kunde;Projekt;Tätigkeit;Beschreibung",
      "15.10.2024;09:00;10:30;1:30;Ana Ruiz;aruiz;Acme;Website;Design;Logo",
      "",
    ],
  ])("%s", async (_tool, header, line, email) => {
    expect(await readHours(createCsvFile(header, line))).toMatchObject({
      rows: [{ ...ANA, email, hundredths: 150 }],
      problems: [],
      warnings: [],
    });
  });
});

describe("entry rules", () => {
  test("each entry rounds half-up", async () => {
    expect(listHours(await readTimes("2024-10-15,09:00:00,09:00:18,,"))).toEqual([
      "2024-10-15 0.01",
    ]);
  });

  test("an end before the start splits at midnight", async () => {
    expect(listHours(await readTimes("2024-10-14,22:00,02:00,4:00,"))).toEqual([
      "2024-10-14 2.00",
      "2024-10-15 2.00",
    ]);
  });

  test("the night on which the clocks go back counts elapsed time", async () => {
    expect(listHours(await readTimes("2026-10-24,22:00,06:00,,"))).toEqual([
      "2026-10-24 2.00",
      "2026-10-25 7.00",
    ]);
  });

  test.each(["14400", "14400.0", '"14,400"', "4.000"])(
    "a duration of %s agrees with four hours",
    async (duration) => {
      expect(await readTimes(`2024-10-14,22:00,02:00,${duration},`)).toMatchObject({
        problems: [],
        warnings: [],
      });
    },
  );

  test("durations in seconds need no times", async () => {
    expect(listHours(await readTimes("2024-10-15,,,5400,"))).toEqual(["2024-10-15 1.50"]);
  });

  test("12 AM is midnight", async () => {
    expect(listHours(await readTimes("2024-10-15,12:00 AM,12:30 PM,,"))).toEqual([
      "2024-10-15 12.50",
    ]);
  });

  test("times beat the hours column, and the difference is reported", async () => {
    expect(await readTimes("2024-10-15,09:00,17:00,7.5,")).toMatchObject({
      rows: [{ hundredths: 800 }],
      warnings: [{ row: 2, column: "Duration" }],
    });
  });

  test.each([
    ["too-short", "2024-10-15,09:00:00,09:00:17,,"],
    ["too-short", "2024-10-15,,,0,"],
    ["over-24-hours", "2024-10-15,,,25,"],
    ["over-24-hours", "2024-10-15,09:00,10:00,,2024-10-16"],
    ["invalid-value", "2024-10-15,,,-1,"],
    ["invalid-value", "2024-10-15,25:00,26:00,,"],
    ["invalid-value", "2024-10-15,10:00,09:00,,2024-10-15"],
    ["invalid-value", "2024-10-15,9:00,5:00,8,"],
    ["invalid-value", "2024-10-15,09:00,11:00,26:00,"],
    ["invalid-value", "1999-12-31,,,1,"],
    ["missing-value", "2024-10-15,09:00,,,"],
  ])("lists %s for %s", async (code, line) => {
    expect(await readTimes(line)).toMatchObject({ rows: [], problems: [{ code, row: 2 }] });
  });

  test("the row that takes one person's day past 24 hours is listed", async () => {
    const file = createCsvFile(
      "Name,Date,Hours",
      "Ana,2024-10-15,20",
      "Ben,2024-10-15,20",
      "Ana,2024-10-15,5",
      "Ana,2024-10-15,4",
    );
    expect(await readHours(file)).toMatchObject({
      rows: [{ row: 2 }, { row: 3 }, { row: 5 }],
      problems: [{ code: "over-24-hours", row: 4 }],
    });
  });

  test("a long note is shortened and its hours are kept", async () => {
    expect(
      await readHours(createCsvFile("Date,Hours,Note", `2024-10-15,1,${"🔥".repeat(300)}`)),
    ).toMatchObject({
      rows: [{ note: `${"🔥".repeat(249)}…` }],
      warnings: [{ column: "Note" }],
    });
  });
});

test.each([
  ["unreadable hours", "Ana,2024-10-15,abc", [{ row: 3, personKey: "ana", date: "2024-10-15" }]],
  ["an impossible date", "Ana,2024-02-30,8", [{ row: 3, personKey: "ana", date: null }]],
  ["no hours to lose", "Ana,2024-10-15,0:00:05", []],
])("skippedRows has what is known of a row with %s", async (_description, line, expected) => {
  const file = createCsvFile("Name,Date,Hours", "Ana,2024-10-14,8", line);
  expect((await readHours(file)).skippedRows).toEqual(expected);
});
