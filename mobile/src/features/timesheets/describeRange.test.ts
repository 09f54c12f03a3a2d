import { describeRelativeRange } from "./describeRange";

test.each([
  ["2027-01-04", "2027-01-10", "2027-01-08", "This week"],
  ["2026-12-28", "2027-01-03", "2027-01-08", "Last week"],
  ["2026-12-21", "2026-12-27", "2027-01-04", "2 weeks ago"],
  ["2026-12-21", "2026-12-27", "2027-01-10", "2 weeks ago"],
  ["2027-01-18", "2027-01-24", "2027-01-04", "In 2 weeks"],
  ["2027-01-18", "2027-01-24", "2027-01-10", "In 2 weeks"],
  ["2026-10-01", "2026-10-31", "2027-01-31", "3 months ago"],
  ["2027-03-01", "2027-03-31", "2027-01-31", "In 2 months"],
  ["2026-11-30", "2026-12-13", "2027-01-08", "Earlier period"],
])("%s to %s, seen on %s, is %s", (startDate, endDate, today, expected) => {
  expect(describeRelativeRange({ startDate, endDate }, today)).toBe(expected);
});
