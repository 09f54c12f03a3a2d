import { expect, test } from "vitest";
import { buildCalendar, buildLeave } from "../../test/builders";
import { findTeamOverlaps, listAbsences } from "./absences";

const ADA = { userId: "ada", calendar: buildCalendar() };
const BEN = { userId: "ben", calendar: buildCalendar() };
const MAY = { startDate: "2027-05-01", endDate: "2027-05-31" };

function listOverlappingUserIds(range, requests, owner = ADA) {
  return findTeamOverlaps(owner, range, [owner, BEN], requests).map(({ person }) => person.userId);
}

test("an absence holds only the working days inside the range", () => {
  const request = buildLeave("2027-04-29", "2027-05-04", { userId: "ada" });
  const [absence] = listAbsences([ADA], [request], MAY);
  expect(absence.portions.map(({ date }) => date)).toEqual(["2027-05-03", "2027-05-04"]);
});

test.each([{ decision: "rejected" }, { cancelled: true }])(
  "a request with %o is no absence",
  (fields) => {
    const request = buildLeave("2027-05-03", "2027-05-04", { userId: "ada", ...fields });
    expect(listAbsences([ADA], [request], MAY)).toEqual([]);
  },
);

test("absences are ordered by start date", () => {
  const requests = [
    buildLeave("2027-05-10", "2027-05-10", { userId: "ada" }),
    buildLeave("2027-05-03", "2027-05-03", { userId: "ben" }),
  ];
  expect(listAbsences([ADA, BEN], requests, MAY).map(({ person }) => person)).toEqual([BEN, ADA]);
});

test("team overlaps leave out the owner's own requests", () => {
  const request = buildLeave("2027-05-03", "2027-05-07", { userId: "ada" });
  const colleagueRequest = buildLeave("2027-05-07", "2027-05-10", { userId: "ben" });
  expect(listOverlappingUserIds(request, [request, colleagueRequest])).toEqual(["ben"]);
});

test("a morning does not overlap a colleague's afternoon", () => {
  const morning = buildLeave("2027-05-03", "2027-05-03", { endHalf: true });
  const afternoon = buildLeave("2027-05-03", "2027-05-03", { userId: "ben", startHalf: true });
  expect(listOverlappingUserIds(morning, [afternoon])).toEqual([]);
});

test("a colleague's leave on a day that the owner never works is no overlap", () => {
  const schedules = [{ fromDate: "2027-01-01", weekdayHundredths: [0, 800, 800, 800, 0, 0, 0] }];
  const partTimer = { userId: "ada", calendar: buildCalendar({ member: { schedules } }) };
  const friday = buildLeave("2027-05-07", "2027-05-07", { userId: "ben" });
  expect(
    listOverlappingUserIds(buildLeave("2027-05-03", "2027-05-07"), [friday], partTimer),
  ).toEqual([]);
});
