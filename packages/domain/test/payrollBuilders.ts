import { buildPayrollRow, createOpenTimesheet } from "../src";
import { buildCalendar } from "./builders";

export const FIRST_WEEK = { id: "week-1", startDate: "2027-01-04", endDate: "2027-01-10" };
export const SECOND_WEEK = { id: "week-2", startDate: "2027-01-11", endDate: "2027-01-17" };
export const BOTH_WEEKS = { startDate: FIRST_WEEK.startDate, endDate: SECOND_WEEK.endDate };

export const LEAVE_TYPES = [
  { id: "vacation", name: "Vacation", paid: true, payrollCode: "VAC", active: true },
  { id: "unpaid", name: "Time out", paid: false, payrollCode: "", active: true },
];

export const PERSON = {
  userId: "ada",
  displayName: "Ada",
  email: "ada@example.com",
  employeeNumber: "007",
  active: true,
  employmentStart: null,
  employmentEnd: null,
};

export function buildEntry(date, hundredths, overrides = {}) {
  const periodId = date <= FIRST_WEEK.endDate ? FIRST_WEEK.id : SECOND_WEEK.id;
  return {
    id: `${date}-${hundredths}`,
    userId: "ada",
    projectId: "website",
    periodId,
    date,
    hundredths,
    deleted: false,
    createdAt: 1,
    ...overrides,
  };
}

export function buildTimesheet(period, overrides = {}) {
  return { ...createOpenTimesheet(PERSON.userId, period), ...overrides };
}

/** A full-time week without leave or holidays, locked at `workedHundredths`. */
export function buildLockedTimesheet(period, workedHundredths, overrides = {}) {
  const lockedFigures = {
    workedHundredths,
    expectedHundredths: 4000,
    holidayHundredths: 0,
    leave: [],
  };
  return buildTimesheet(period, {
    status: "locked",
    totalHundredths: workedHundredths,
    lockedFigures,
    ...overrides,
  });
}

export function buildRow({ person = {}, range = FIRST_WEEK, ...records } = {}) {
  return buildPayrollRow({ ...PERSON, ...person }, range, {
    calendar: buildCalendar(),
    timesheets: [buildTimesheet(FIRST_WEEK), buildTimesheet(SECOND_WEEK)],
    entries: [],
    leaveRequests: [],
    ...records,
  });
}
