import { expect, test } from "vitest";
import { formatHundredths, getElapsedHundredths } from "./hours";
import { parseHours } from "./parseHours";

test.each([
  ["8", "8.00"],
  ["1.5", "1.50"],
  ["1,5", "1.50"],
  ["1:30", "1.50"],
  ["1h 30m", "1.50"],
  ["90m", "1.50"],
  [":30", "0.50"],
  [" 1H30 ", "1.50"],
  [".5", "0.50"],
  ["7.5 hours", "7.50"],
  ["0:20", "0.33"],
  ["1.005", "1.01"],
  ["0.01", "0.01"],
  ["24", "24.00"],
])("parseHours reads %j as %s", (text, expected) => {
  expect(parseHours(text).toFixed(2)).toBe(expected);
});

test.each(["25", "24.01", "0", "0.004", "-1", "abc", "", "1:75", "1e1", "1.2.3", "Infinity"])(
  "parseHours returns null for %j",
  (text) => {
    expect(parseHours(text)).toBeNull();
  },
);

test.each([
  [17_999, 0],
  [18_000, 1],
  [3_618_000, 101],
])("%i ms round half-up to %i hundredths", (milliseconds, expected) => {
  expect(getElapsedHundredths(0, milliseconds)).toBe(expected);
});

test("a large total is printed whole", () => {
  expect(formatHundredths(141_942)).toBe("1419.42");
});
