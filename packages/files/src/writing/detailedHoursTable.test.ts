import { splitInterval } from "@hourtide/domain";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readHours } from "../hours/readHours";
import { buildDetailedHoursTable } from "./detailedHoursTable";
import { writeCsv } from "./writeCsv";
import { writeXlsx } from "./writeXlsx";

const HOUR = 3_600_000;
const UNTIMED = {
  date: "2027-01-04",
  hundredths: 750,
  startAt: null,
  endAt: null,
  timeZone: "UTC",
};

function buildTable(workedTimes, timesheets = []) {
  return buildDetailedHoursTable({
    entries: workedTimes.map((fields) => ({
      userId: "zoe",
      projectId: "web",
      note: "",
      enteredByName: null,
      ...fields,
    })),
    members: [
      { userId: "zoe", displayName: "Zoë Müller", email: "zoe@example.com", employeeNumber: "7" },
    ],
    accounts: [{ id: "acme", name: "Acme" }],
    projects: [{ id: "web", accountId: "acme", name: "Website" }],
    timesheets,
  });
}

function listDayHours(entries) {
  return entries.map(({ date, hundredths }) => [date, hundredths]);
}

test.each([
  ["submitted", ["Submitted", "No"]],
  ["locked", ["Locked", "Yes"]],
])("hours on a %s timesheet are marked %j", (status, expected) => {
  const timesheet = { userId: "zoe", startDate: "2027-01-04", endDate: "2027-01-10", status };
  expect(buildTable([UNTIMED], [timesheet]).rows[0].slice(-2)).toEqual(expected);
});

test("the total row is the sum of the rows", () => {
  expect(writeCsv(buildTable([UNTIMED, { ...UNTIMED, hundredths: 1 }]))).toContain(
    "Total,,,,,,,7.51,",
  );
});

test("an entry with an unknown time zone is exported without times", () => {
  const table = buildTable([{ ...UNTIMED, startAt: 0, endAt: 7.5 * HOUR, timeZone: "Mars/Base" }]);
  expect(writeCsv(table)).toContain("2027-01-04,,,,7.50");
});

describe.each([
  ["csv", writeCsv],
  ["xlsx", writeXlsx],
])("reading a .%s export back", (extension, writeTable) => {
  async function readBack(workedTimes) {
    return readHours(new File([await writeTable(buildTable(workedTimes))], `hours.${extension}`));
  }

  test("gives the person, account and project", async () => {
    expect((await readBack([UNTIMED])).rows).toMatchObject([
      {
        ...UNTIMED,
        displayName: "Zoë Müller",
        email: "zoe@example.com",
        accountName: "Acme",
        projectName: "Website",
      },
    ]);
  });

  test("gives the same notes", async () => {
    const notes = [
      "=1+1",
      "'=quoted",
      "'tis",
      "-5",
      'a, "b"; c',
      "two\nlines",
      "007",
      "Total",
      "👩‍💻 <b>&amp;",
    ];
    const { rows } = await readBack(notes.map((note) => ({ ...UNTIMED, hundredths: 10, note })));
    expect(rows.map(({ note }) => note)).toEqual(notes);
  });

  test("gives the same hours for timers around clock changes", async () => {
    const clockChanges = fc.constantFrom(
      ["Europe/Berlin", "2026-10-25T01:00Z"],
      ["Europe/Berlin", "2027-03-28T01:00Z"],
      ["America/Santiago", "2026-04-05T03:00Z"],
      ["America/Santiago", "2026-09-06T04:00Z"],
      ["Australia/Lord_Howe", "2026-04-04T15:00Z"],
    );
    const startOffsets = fc.integer({ min: -4 * HOUR, max: 2 * HOUR });
    const durations = fc.oneof(
      fc.integer({ min: 60_000, max: 3 * HOUR }),
      fc.integer({ min: HOUR, max: 24 * HOUR }),
    );
    await fc.assert(
      fc.asyncProperty(
        clockChanges,
        startOffsets,
        durations,
        async ([timeZone, changeTime], startOffset, duration) => {
          const startAt = Date.parse(changeTime) + startOffset;
          const workedTimes = splitInterval({ startAt, endAt: startAt + duration }, timeZone);
          const { rows, problems, warnings } = await readBack(workedTimes);
          expect([...problems, ...warnings]).toEqual([]);
          expect(listDayHours(rows)).toEqual(listDayHours(workedTimes));
        },
      ),
    );
  }, 60_000);
});
