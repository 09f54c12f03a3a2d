import { afterEach, expect, test, vi } from "vitest";
import { getSupportedTimeZone } from "./getSupportedTimeZone";

afterEach(() => vi.restoreAllMocks());

test("a zone that the device knows keeps its name", () => {
  expect(getSupportedTimeZone("Europe/Kiev")).toBe("Europe/Kiev");
});

test("a renamed zone gets the name that the device knows", () => {
  vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (_locale, { timeZone }) {
    if (timeZone !== "Asia/Calcutta") throw new RangeError("Incorrect timeZone information");
  });

  expect(getSupportedTimeZone("Asia/Kolkata")).toBe("Asia/Calcutta");
});

test("an unknown zone becomes UTC", () => {
  expect(getSupportedTimeZone("Mars/Olympus_Mons")).toBe("UTC");
});
