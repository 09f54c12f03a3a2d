import { expect, test } from "vitest";
import { buildCalendar, buildLeave } from "../../../../packages/domain/test/builders";
import { listCalendarCells } from "./listCalendarCells";

/** Describes each cell from Thursday to Tuesday as its day count, followed by its parts of leave. */
function describeCells(requests) {
  const range = { startDate: "2027-01-07", endDate: "2027-01-12" };
  return listCalendarCells(range, requests, buildCalendar().isWorkingDay).map(
    ({ dayCount, portions }) => [dayCount, ...portions.map(({ part }) => part)].join(" "),
  );
}

test("a request's full days share a cell, up to a day off or a half day", () => {
  const requests = [buildLeave("2027-01-04", "2027-01-12", { endHalf: true })];
  expect(describeCells(requests)).toEqual(["2 full", "1", "1", "1 full", "1 morning"]);
});

test("consecutive days of different requests have separate cells", () => {
  const requests = [buildLeave("2027-01-07", "2027-01-07"), buildLeave("2027-01-08", "2027-01-08")];
  expect(describeCells(requests).slice(0, 2)).toEqual(["1 full", "1 full"]);
});
