import { expect, test } from "vitest";
import { describeInDeviceZones } from "../../test/builders";
import { entryFormSchema, resolveWorkedTimes, toWorkedTimeFields } from "./entryForm";
import { findOverlappingEntries } from "./intervals";
import { HOURS_HINT } from "./parseHours";

function resolveTimes(date, startTime, endTime, timeZone = "Europe/Berlin") {
  return resolveWorkedTimes({ date, mode: "times", hoursText: "", startTime, endTime }, timeZone);
}

function getHundredthsByDate(parts) {
  return Object.fromEntries(parts.map(({ date, hundredths }) => [date, hundredths]));
}

describeInDeviceZones("start and end times", () => {
  test("an end before the start splits at midnight", () => {
    expect(getHundredthsByDate(resolveTimes("2027-01-04", "22:00", "02:00"))).toEqual({
      "2027-01-04": 200,
      "2027-01-05": 200,
    });
  });

  test("the night on which clocks go back is an hour longer", () => {
    expect(getHundredthsByDate(resolveTimes("2026-10-24", "22:00", "06:00"))).toEqual({
      "2026-10-24": 200,
      "2026-10-25": 700,
    });
  });

  test("the night on which clocks go forward is an hour shorter", () => {
    expect(getHundredthsByDate(resolveTimes("2027-03-27", "22:00", "06:00"))).toEqual({
      "2027-03-27": 200,
      "2027-03-28": 500,
    });
  });

  test("a night splits correctly where the clock change skips midnight", () => {
    const parts = resolveTimes("2024-09-07", "22:00", "06:00", "America/Santiago");
    expect(getHundredthsByDate(parts)).toEqual({ "2024-09-07": 200, "2024-09-08": 500 });
  });

  test("an end at midnight leaves no empty second part", () => {
    expect(getHundredthsByDate(resolveTimes("2027-01-04", "22:00", "00:00"))).toEqual({
      "2027-01-04": 200,
    });
  });

  test("an entry shows the clock times of the zone where it was recorded", () => {
    const [entry] = resolveTimes("2027-01-04", "09:00", "12:00");
    expect(toWorkedTimeFields(entry)).toMatchObject({
      date: "2027-01-04",
      startTime: "09:00",
      endTime: "12:00",
    });
  });

  test("editing an entry from another zone keeps its zone", () => {
    const [original] = resolveTimes("2027-01-04", "09:00", "12:00");
    const fields = { ...toWorkedTimeFields(original), endTime: "13:00" };
    expect(resolveWorkedTimes(fields, "America/Toronto", original)).toMatchObject([
      { startAt: original.startAt, hundredths: 400, timeZone: "Europe/Berlin" },
    ]);
  });
});

test("saving a timer entry with unchanged times keeps its seconds", () => {
  const startAt = Date.parse("2027-01-04T09:00:50Z");
  const original = {
    date: "2027-01-04",
    startAt,
    endAt: startAt + 3_555_000,
    hundredths: 99,
    timeZone: "UTC",
  };
  expect(resolveWorkedTimes(toWorkedTimeFields(original), "UTC", original)).toEqual([original]);
});

test("unreadable hours get a message that says what is allowed", () => {
  const values = {
    date: "2027-01-04",
    projectId: "p",
    mode: "hours",
    hoursText: "25",
    startTime: "",
    endTime: "",
    note: "",
  };
  expect(entryFormSchema.safeParse(values).error.issues).toMatchObject([
    { path: ["hoursText"], message: HOURS_HINT },
  ]);
});

test("times overlap only where they share more than an end point", () => {
  const [candidate] = resolveTimes("2027-01-04", "10:00", "12:00");
  const [adjacent] = resolveTimes("2027-01-04", "09:00", "10:00");
  const [overlapping] = resolveTimes("2027-01-04", "11:00", "13:00");
  expect(findOverlappingEntries(candidate, [adjacent, overlapping])).toEqual([overlapping]);
});
