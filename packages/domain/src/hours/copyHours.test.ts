import { describe, expect, test } from "vitest";
import { buildCalendar, buildLeave } from "../../test/builders";
import { addDays, getMonthRange, listDates } from "../dates/calendarDates";
import { summarizeDays } from "../timesheets/daySummaries";
import { findMatchingDate, planCopy } from "./copyHours";
import { toWorkedTimeFields } from "./entryForm";
import { resolveInterval, splitInterval } from "./intervals";

const TIME_ZONE = "Europe/Berlin";
// Clocks in Berlin go forward on Sunday 28 March 2027.
const SOURCE_WEEK = { startDate: "2027-03-22", endDate: "2027-03-28" };
const TARGET_WEEK = { startDate: "2027-03-29", endDate: "2027-04-04" };

function buildEntry(date, startTime = "09:00", endTime = "17:00") {
  const [part] = splitInterval(resolveInterval(date, startTime, endTime, TIME_ZONE), TIME_ZONE);
  return { ...part, id: date, userId: "emma", projectId: "website", deleted: false, createdAt: 1 };
}

function planWeekCopy({ records = {}, targetRange = TARGET_WEEK, ...request } = {}) {
  return planCopy({
    sourceEntries: listDates(SOURCE_WEEK).map((date) => buildEntry(date)),
    targetDays: summarizeDays(targetRange, {
      calendar: buildCalendar(),
      entries: [],
      leaveRequests: [],
      ...records,
    }),
    failedEntries: [],
    getSourceDate: (date) => addDays(date, -7),
    isProjectOpen: () => true,
    ...request,
  });
}

function listCopiedDates(plan) {
  return plan.days.map(({ date }) => date);
}

describe("planCopy", () => {
  test("fills the working days only", () => {
    const expectedDates = listDates({ startDate: "2027-03-29", endDate: "2027-04-02" });
    expect(listCopiedDates(planWeekCopy())).toEqual(expectedDates);
  });

  test.each([
    ["hours", { records: { entries: [buildEntry("2027-03-29")] } }],
    ["a failed entry", { failedEntries: [{ date: "2027-03-29" }] }],
    ["a holiday", { records: { calendar: buildCalendar({ holidayDates: ["2027-03-29"] }) } }],
    [
      "half a day of leave",
      { records: { leaveRequests: [buildLeave("2027-03-29", "2027-03-29", { endHalf: true })] } },
    ],
  ])("skips a day with %s", (_, options) => {
    const expectedDates = listDates({ startDate: "2027-03-30", endDate: "2027-04-02" });
    expect(listCopiedDates(planWeekCopy(options))).toEqual(expectedDates);
  });

  test("omits archived projects and reports it", () => {
    const plan = planWeekCopy({ isProjectOpen: () => false });
    expect(plan).toEqual({ days: [], omitsArchivedProjects: true });
  });

  test("keeps clock times across a clock change", () => {
    const [copy] = planWeekCopy().days[0].entries;
    expect(toWorkedTimeFields(copy)).toMatchObject({ startTime: "09:00", endTime: "17:00" });
  });

  test("keeps the hours without times when they do not fit a short day", () => {
    const everyDay = { fromDate: "2027-01-01", weekdayHundredths: Array(7).fill(800) };
    const plan = planWeekCopy({
      sourceEntries: [buildEntry("2027-03-21", "01:00", "23:30")],
      targetRange: SOURCE_WEEK,
      records: { calendar: buildCalendar({ companySchedules: [everyDay] }) },
    });
    expect(plan.days[0].entries).toMatchObject([
      { date: "2027-03-28", hundredths: 2250, startAt: null, endAt: null },
    ]);
  });
});

describe("findMatchingDate", () => {
  const [february, march] = ["2027-02-01", "2027-03-01"].map(getMonthRange);

  test("matches the second Tuesday of a month with that of the month before", () => {
    expect(findMatchingDate("2027-03-09", march, february)).toBe("2027-02-09");
  });

  test("matches a fifth Monday with the last Monday of a month that has four", () => {
    expect(findMatchingDate("2027-03-29", march, february)).toBe("2027-02-22");
  });

  test("finds nothing in a bridge period that lacks the weekday", () => {
    const bridge = { startDate: "2027-02-27", endDate: "2027-02-28" };
    expect(findMatchingDate("2027-03-01", march, bridge)).toBeUndefined();
  });
});
