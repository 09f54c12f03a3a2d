import { expect, test } from "vitest";
import { buildCalendar, buildLeave } from "../../test/builders";
import { summarizeDays } from "../timesheets/daySummaries";
import { calculatePayrollFigures } from "./payrollFigures";

const WEEK = { startDate: "2027-05-03", endDate: "2027-05-09" };
const MONDAY = { startDate: "2027-05-03", endDate: "2027-05-03" };

function calculateFigures(range, { leaveRequests = [], entries = [], ...calendarOptions }) {
  return calculatePayrollFigures(
    summarizeDays(range, { calendar: buildCalendar(calendarOptions), entries, leaveRequests }),
  );
}

function buildMondayLeave(overrides) {
  return buildLeave("2027-05-03", "2027-05-03", overrides);
}

test("half a day of leave halves an 8 h day's expected hours", () => {
  expect(
    calculateFigures(MONDAY, { leaveRequests: [buildMondayLeave({ endHalf: true })] })
      .expectedHundredths,
  ).toBe(400);
});

test("pending leave changes no figure", () => {
  const leaveRequests = [buildMondayLeave({ decision: "pending", decidedAt: null })];
  expect(calculateFigures(MONDAY, { leaveRequests })).toMatchObject({
    expectedHundredths: 800,
    leave: [],
  });
});

test("a holiday moves scheduled hours from expected to holiday", () => {
  expect(calculateFigures(WEEK, { holidayDates: ["2027-05-06", "2027-05-08"] })).toMatchObject({
    expectedHundredths: 3200,
    holidayHundredths: 800,
  });
});

test("no hours are expected outside the employment dates", () => {
  const member = {
    employmentStart: "2027-05-04",
    employmentEnd: "2027-05-05",
    dailyHundredths: 600,
  };
  expect(calculateFigures(WEEK, { member }).expectedHundredths).toBe(1200);
});

test("an overlapped half day counts once, for the request decided last", () => {
  const leaveRequests = [
    buildMondayLeave({ id: "sick", leaveTypeId: "sick", decidedAt: 2, startHalf: true }),
    buildMondayLeave(),
  ];
  expect(calculateFigures(MONDAY, { leaveRequests }).leave).toEqual([
    { leaveTypeId: "sick", hundredths: 400, days: 0.5 },
    { leaveTypeId: "vacation", hundredths: 400, days: 0.5 },
  ]);
});

test("two halves of a 7.25 h day add up to the day", () => {
  const leaveRequests = [
    buildMondayLeave({ id: "morning", endHalf: true }),
    buildMondayLeave({ startHalf: true }),
  ];
  expect(
    calculateFigures(MONDAY, { leaveRequests, member: { dailyHundredths: 725 } }).leave,
  ).toMatchObject([{ hundredths: 725 }]);
});

test("an entry past the day's 24 h is outside the worked total", () => {
  const entries = ["a", "b"].map((id) => ({
    id,
    userId: "ada",
    date: "2027-05-03",
    hundredths: 1300,
    deleted: false,
    createdAt: 1,
  }));
  expect(calculateFigures(WEEK, { entries }).workedHundredths).toBe(1300);
});
