import { describe, expect, test } from "vitest";
import { createCsvFile, createIcsFile } from "../../test/createFiles";
import { listHolidayRegions, listPublicHolidays } from "./publicHolidays";
import { readHolidays } from "./readHolidays";

const YEAR = { year: 2027 };

async function readMonthDays(file, options = {}) {
  const { rows, problems } = await readHolidays(file, { ...YEAR, ...options });
  expect(problems).toEqual([]);
  return rows.map(({ date }) => date.slice(5));
}

describe("ICS", () => {
  test.each([
    ["has no end", ["DTSTART;VALUE=DATE:20270101"], ["01-01"]],
    [
      "has an exclusive end",
      ["DTSTART;VALUE=DATE:20271224", "DTEND;VALUE=DATE:20271227"],
      ["12-24", "12-25", "12-26"],
    ],
    ["starts in the year before", ["DTSTART;VALUE=DATE:20261231", "DURATION:P2D"], ["01-01"]],
    [
      "has bare dates and an empty rule",
      ["DTSTART:20270106", "DTEND:20270106", "RRULE:"],
      ["01-06"],
    ],
    [
      "has a time zone",
      [
        "DTSTART;TZID=Pacific/Auckland:20270206T000000",
        "DTEND;TZID=Pacific/Auckland:20270206T235900",
      ],
      ["02-06"],
    ],
    [
      "repeats on a last Monday",
      ["DTSTART;VALUE=DATE:19710531", "RRULE:FREQ=YEARLY;BYMONTH=5;BYDAY=-1MO"],
      ["05-31"],
    ],
    ["has stopped repeating", ["DTSTART;VALUE=DATE:20200501", "RRULE:FREQ=YEARLY;COUNT=7"], []],
    [
      "excludes the year",
      ["DTSTART;VALUE=DATE:20200501", "RRULE:FREQ=YEARLY", "EXDATE;VALUE=DATE:20270501"],
      [],
    ],
    [
      "lists further dates",
      ["DTSTART;VALUE=DATE:20270301", "RDATE;VALUE=DATE:20270901,20280301"],
      ["03-01", "09-01"],
    ],
    ["has spaces after its lines", ["DTSTART:20200501 ", "RRULE:FREQ=YEARLY "], ["05-01"]],
    ["is cancelled", ["DTSTART;VALUE=DATE:20270101", "STATUS:CANCELLED"], []],
  ])("an event that %s", async (_description, properties, expected) => {
    expect(await readMonthDays(createIcsFile(["SUMMARY:Day", ...properties]))).toEqual(expected);
  });

  test("an override moves only its own event's occurrence", async () => {
    const yearly = ["DTSTART;VALUE=DATE:20200412", "RRULE:FREQ=YEARLY"];
    const file = createIcsFile(
      ["UID:easter", "SUMMARY:Easter", ...yearly],
      ["UID:founding", "SUMMARY:Founding Day", ...yearly],
      [
        "UID:easter",
        "SUMMARY:Easter",
        "RECURRENCE-ID;VALUE=DATE:20270412",
        "DTSTART;VALUE=DATE:20270328",
      ],
    );
    expect((await readHolidays(file, YEAR)).rows).toEqual([
      { date: "2027-03-28", name: "Easter" },
      { date: "2027-04-12", name: "Founding Day" },
    ]);
  });

  test("a folded name is joined", async () => {
    const file = createIcsFile([
      "DTSTART;VALUE=DATE:20271225",
      "SUMMARY:Jour de ",
      " Noël\\, férié",
    ]);
    expect((await readHolidays(file, YEAR)).rows).toEqual([
      { date: "2027-12-25", name: "Jour de Noël, férié" },
    ]);
  });

  test.each([
    ["no start", ["SUMMARY:Broken"]],
    ["an impossible date", ["SUMMARY:Broken", "DTSTART;VALUE=DATE:20270230"]],
    [
      "a rule that never matches",
      ["SUMMARY:Broken", "DTSTART:20270101", "RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"],
    ],
    ["a garbled name", ["SUMMARY:Broken \uFFFD", "DTSTART:20270101"]],
  ])("an event with %s is listed, and the others are kept", async (_description, properties) => {
    const file = createIcsFile(properties, ["SUMMARY:May Day", "DTSTART:20270501"]);
    expect(await readHolidays(file, YEAR)).toMatchObject({
      rows: [{ name: "May Day" }],
      problems: [{ message: expect.stringContaining("Broken") }],
    });
  });

  test("a calendar with over 100,000 recurrences is refused", async () => {
    const file = createIcsFile(["DTSTART:20200101T000000", "RRULE:FREQ=SECONDLY"]);
    expect(await readHolidays(file, YEAR)).toMatchObject({
      rows: [],
      problems: [{ message: expect.stringContaining("100,000 recurrences") }],
    });
  }, 60_000);

  test("a truncated calendar is refused", async () => {
    const file = new File(
      ["BEGIN:VCALENDAR\nBEGIN:VEVENT\nDTSTART:20270101\nEND:VEVENT"],
      "file.ics",
    );
    expect(await readHolidays(file, YEAR)).toMatchObject({
      rows: [],
      problems: [{ code: "unreadable-file" }],
    });
  });
});

describe("tables", () => {
  test.each([
    ["the name first", ["Holiday,Date", "元日,20270101", "元日,20260101"]],
    ["unknown headings", ["月日,名称", "2027/1/1,元日", "2026/1/1,元日"]],
    ["no headings", ["2027-01-01,元日", "2026-01-01,元日"]],
  ])("a table with %s gives the chosen year", async (_description, lines) => {
    expect((await readHolidays(createCsvFile(...lines), YEAR)).rows).toEqual([
      { date: "2027-01-01", name: "元日" },
    ]);
  });

  test("a region gets its own and the nationwide days", async () => {
    const file = createCsvFile(
      "Date,Name,State",
      "2027-01-01,New Year,",
      "2027-03-08,Labour Day,vic|tas",
      "2027-10-04,Labour Day,nsw",
    );
    expect(await readMonthDays(file, { region: "VIC" })).toEqual(["01-01", "03-08"]);
  });

  test("a holiday that several regions list is read once", async () => {
    const file = createCsvFile(
      "Date,Name,State",
      "2027-01-01,New Year,vic",
      "2027-01-01,New Year,nsw",
    );
    expect(await readHolidays(file, YEAR)).toMatchObject({
      rows: [{ name: "New Year" }],
      regions: ["nsw", "vic"],
    });
  });
});

describe("public holidays", { timeout: 60_000 }, () => {
  async function listDaysOff(areaCode) {
    const holidays = await listPublicHolidays(areaCode, 2027);
    return holidays.filter(({ isDayOff }) => isDayOff).map(({ date }) => date.slice(5));
  }

  test("observances and half days are not days off", async () => {
    expect((await listDaysOff("DE")).join(" ")).toBe(
      "01-01 03-26 03-29 05-01 05-06 05-17 10-03 12-25 12-26",
    );
  });

  test("a region adds its own days", async () => {
    const bavaria = (await listHolidayRegions("DE")).find(({ name }) =>
      /Bavaria|Bayern/.test(name),
    );
    expect(await listDaysOff(bavaria.code)).toContain("01-06");
  });

  test("a holiday of several days gives each of them", async () => {
    expect(await listDaysOff("RO")).toEqual(expect.arrayContaining(["01-01", "01-02"]));
  });
});
