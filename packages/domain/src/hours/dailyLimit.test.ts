import { expect, test } from "vitest";
import { applyDailyLimit, exceedsDailyLimit } from "./dailyLimit";

function buildEntry(id, hundredths, overrides = {}) {
  return {
    id,
    hundredths,
    userId: "ada",
    date: "2027-01-04",
    deleted: false,
    createdAt: 1,
    ...overrides,
  };
}

function listExcessIds(entries) {
  return applyDailyLimit(entries).excess.map(({ id }) => id);
}

test("the entry created last is the one that does not fit", () => {
  expect(listExcessIds([buildEntry("a", 1300, { createdAt: 2 }), buildEntry("b", 1300)])).toEqual([
    "a",
  ]);
});

test("the id decides between entries created at the same time", () => {
  expect(listExcessIds([buildEntry("b", 1300), buildEntry("a", 1300)])).toEqual(["b"]);
});

test("an unsent entry is counted after the stored ones", () => {
  expect(
    listExcessIds([buildEntry("a", 1300, { createdAt: null }), buildEntry("b", 1300)]),
  ).toEqual(["a"]);
});

test("an entry that still fits counts after an excess one", () => {
  expect(
    listExcessIds([buildEntry("a", 2000), buildEntry("b", 500), buildEntry("c", 400)]),
  ).toEqual(["b"]);
});

test.each([{ deleted: true }, { userId: "ben" }, { date: "2027-01-05" }])(
  "an entry with %j uses none of the day",
  (overrides) => {
    expect(listExcessIds([buildEntry("a", 2400, overrides), buildEntry("b", 2400)])).toEqual([]);
  },
);

test("a new entry that passes 24 h exceeds the limit", () => {
  expect(exceedsDailyLimit(buildEntry("b", 401), [buildEntry("a", 2000)])).toBe(true);
});

test("an edit is not counted on top of its stored version", () => {
  expect(exceedsDailyLimit(buildEntry("a", 2400), [buildEntry("a", 2000)])).toBe(false);
});
