import { expect, test } from "vitest";
import { compareText, filterBySearchText, getInitials } from "./text";

test("numbers in names sort by value", () => {
  expect(["Site 10", "Site 2"].sort(compareText)).toEqual(["Site 2", "Site 10"]);
});

test("search ignores case, accents and word order", () => {
  expect(filterBySearchText(["Zoë Müller", "Zoe Smith"], String, "muller ZOE")).toEqual([
    "Zoë Müller",
  ]);
});

test.each([
  ["Ana María López", "AL"],
  ["Ana (HR)", "A"],
  ["émile", "É"],
])("the initials of %s are %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
