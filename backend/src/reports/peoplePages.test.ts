import { expect, test } from "vitest";
import { getPageSize, limitPageBytes } from "./peoplePages";

function buildPage(userIds, rowByteCount) {
  return {
    rows: userIds.map((userId) => ({ person: { userId }, note: "x".repeat(rowByteCount) })),
    nextCursor: null,
  };
}

test("a longer range puts fewer people on a page", () => {
  expect(getPageSize({ startDate: "2027-01-01", endDate: "2027-12-31" }, 3650)).toBe(10);
});

test("a page has at least one person", () => {
  expect(getPageSize({ startDate: "2027-01-01", endDate: "2027-12-31" }, 100)).toBe(1);
});

test("an oversized page ends early and resumes after its last row", () => {
  const { rows, nextCursor } = limitPageBytes(buildPage(["a", "b", "c"], 2_500_000));
  expect({ rowCount: rows.length, nextCursor }).toEqual({ rowCount: 2, nextCursor: "b" });
});
