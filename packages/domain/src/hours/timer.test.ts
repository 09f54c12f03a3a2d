import { expect, test } from "vitest";
import { planTimerStop } from "./timer";

const HOUR = 3_600_000;
const startedAt = Date.parse("2027-01-04T22:00:00-05:00");

function stopAfter(milliseconds) {
  return planTimerStop(startedAt, startedAt + milliseconds, "America/Toronto");
}

test("a timer splits at the device's midnight", () => {
  expect(stopAfter(4 * HOUR).workedTimes).toMatchObject([
    { date: "2027-01-04", hundredths: 200 },
    { date: "2027-01-05", hundredths: 200 },
  ]);
});

test("a part that rounds to nothing is left out", () => {
  expect(stopAfter(2 * HOUR + 5000).workedTimes).toMatchObject([
    { date: "2027-01-04", hundredths: 200 },
  ]);
});

test("a timer under 0.01 h is too short", () => {
  expect(stopAfter(10_000)).toEqual({ outcome: "too-short" });
});

test("a timer of exactly 24 h is saved", () => {
  expect(stopAfter(24 * HOUR).outcome).toBe("save");
});

test("a timer stopped after 340 h needs a correction", () => {
  expect(stopAfter(340 * HOUR)).toEqual({ outcome: "needs-correction", cause: "over-24-hours" });
});

test("a clock that went back needs a correction", () => {
  expect(stopAfter(-HOUR)).toEqual({ outcome: "needs-correction", cause: "clock-went-back" });
});
