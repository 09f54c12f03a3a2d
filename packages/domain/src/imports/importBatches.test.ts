import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../dates/calendarDates";
import { isWithinBatchLimits, splitIntoImportBatches } from "./importBatches";

const personDays = fc.array(
  fc.record({
    userId: fc.nat(60).map(String),
    date: fc.nat(8).map((index) => addDays("2026-09-30", index * 23)),
  }),
  { maxLength: 400, size: "max" },
);

function assertForAllBatches(checkBatches) {
  fc.assert(
    fc.property(personDays, fc.integer({ min: 1, max: 200 }), (items, targetSize) => {
      checkBatches(splitIntoImportBatches(items, targetSize), items);
    }),
  );
}

function countDays(items) {
  return new Set(items.map(({ userId, date }) => `${userId} ${date}`)).size;
}

test("every item is in exactly one batch", () => {
  assertForAllBatches((batches, items) => {
    expect(batches.flat()).toHaveLength(items.length);
    expect(new Set(batches.flat()).size).toBe(items.length);
  });
});

test("every batch is within the server's limits", () => {
  assertForAllBatches((batches) => expect(batches.every(isWithinBatchLimits)).toBe(true));
});

test("no person's day is split", () => {
  assertForAllBatches((batches, items) => {
    expect(batches.reduce((total, batch) => total + countDays(batch), 0)).toBe(countDays(items));
  });
});
