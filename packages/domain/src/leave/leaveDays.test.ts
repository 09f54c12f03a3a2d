import { expect, test } from "vitest";
import { buildCalendar, buildLeave, describeInDeviceZones } from "../../test/builders";
import { countLeaveDays, getLeaveRangeRefusal } from "./leaveDays";

function countDays(range, calendarOptions) {
  return countLeaveDays(range, buildCalendar(calendarOptions).isWorkingDay).toNumber();
}

describeInDeviceZones("the day count", () => {
  test("a half-day flag on a day off subtracts nothing", () => {
    const range = buildLeave("2022-12-24", "2022-12-27", { startHalf: true });
    expect(countDays(range, { holidayDates: ["2022-12-26"] })).toBe(1);
  });

  test("each half-day flag subtracts 0.5", () => {
    expect(
      countDays(buildLeave("2027-05-03", "2027-05-07", { startHalf: true, endHalf: true })),
    ).toBe(4);
  });

  test("a single day is halved at most once", () => {
    expect(
      countDays(buildLeave("2027-05-03", "2027-05-03", { startHalf: true, endHalf: true })),
    ).toBe(0.5);
  });

  test("a week off costs 3 days for someone who works Monday to Wednesday", () => {
    const schedules = [{ fromDate: "2027-01-01", weekdayHundredths: [0, 800, 800, 800, 0, 0, 0] }];
    expect(countDays(buildLeave("2027-05-03", "2027-05-09"), { member: { schedules } })).toBe(3);
  });

  test("two weeks across a change from five days to four cost 9 days", () => {
    const schedules = [
      { fromDate: "2027-05-10", weekdayHundredths: [0, 800, 800, 800, 800, 0, 0] },
    ];
    expect(countDays(buildLeave("2027-05-03", "2027-05-16"), { member: { schedules } })).toBe(9);
  });

  test("Friday to Sunday costs 1 day in a company that works Sunday to Thursday", () => {
    const companySchedules = [
      { fromDate: "2027-01-01", weekdayHundredths: [800, 800, 800, 800, 800, 0, 0] },
    ];
    expect(countDays(buildLeave("2027-05-07", "2027-05-08"), { companySchedules })).toBe(0);
    expect(countDays(buildLeave("2027-05-07", "2027-05-09"), { companySchedules })).toBe(1);
  });
});

test.each([
  ["2027-05-07", "2027-05-03", "end-before-start"],
  ["2027-05-08", "2027-05-09", "no-working-days"],
  ["2027-01-01", "2028-01-02", "leave-too-long"],
  ["2027-05-03", "2027-05-03", null],
])("the refusal for %s to %s is %s", (startDate, endDate, expected) => {
  expect(getLeaveRangeRefusal(buildLeave(startDate, endDate), buildCalendar().isWorkingDay)).toBe(
    expected,
  );
});
