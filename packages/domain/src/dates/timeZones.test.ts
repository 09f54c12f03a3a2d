import { expect, test } from "vitest";
import { MILLISECONDS_PER_MINUTE } from "./timeUnits";
import { getClockTimeInZone } from "./timeZones";

const MINUTES_IN_THREE_DAYS = 3 * 24 * 60;

test.each([
  ["Europe/Berlin", "2026-10-24"],
  ["Europe/Berlin", "2027-03-27"],
  ["Australia/Lord_Howe", "2026-10-02"],
  ["America/St_Johns", "2010-03-13"],
  ["Asia/Jerusalem", "2027-03-25"],
  ["Pacific/Apia", "2011-12-29"],
])("clock times in %s are exact in each minute of the clock change after %s", (timeZone, date) => {
  const formatter = new Intl.DateTimeFormat("en-GB", { timeZone, timeStyle: "short" });
  const instants = Array.from(
    { length: MINUTES_IN_THREE_DAYS },
    (_, index) => Date.parse(date) + index * MILLISECONDS_PER_MINUTE,
  );

  const clockTimes = instants.map((instant) => getClockTimeInZone(instant, timeZone));

  expect(clockTimes).toEqual(instants.map((instant) => formatter.format(instant)));
});
