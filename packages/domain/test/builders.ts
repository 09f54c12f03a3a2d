import { afterAll, beforeAll, describe, vi } from "vitest";
import { createWorkCalendar } from "../src";

export const OWNER = { isOwner: true, isSupervisor: false, isAdministrator: false };
export const SUPERVISOR = { isOwner: false, isSupervisor: true, isAdministrator: false };
export const ADMINISTRATOR = { isOwner: false, isSupervisor: false, isAdministrator: true };
export const COLLEAGUE = { isOwner: false, isSupervisor: false, isAdministrator: false };

export function buildMember(overrides = {}) {
  return {
    addedDate: "2020-01-01",
    schedules: [],
    dailyHundredths: null,
    employmentStart: null,
    employmentEnd: null,
    allowances: [],
    adjustments: [],
    ...overrides,
  };
}

export function buildCalendar({ member = {}, companySchedules = [], holidayDates = [] } = {}) {
  const holidays = holidayDates.map((date) => ({ date, name: "Holiday", active: true }));
  return createWorkCalendar({ schedules: companySchedules }, buildMember(member), holidays);
}

export function buildLeave(startDate, endDate, overrides = {}) {
  return {
    id: `leave-${startDate}`,
    leaveTypeId: "vacation",
    startDate,
    endDate,
    startHalf: false,
    endHalf: false,
    decision: "approved",
    decidedAt: 1,
    cancelled: false,
    ...overrides,
  };
}

export function getThrownCode(run) {
  try {
    run();
  } catch (error) {
    return error.code;
  }
  return null;
}

/** Runs the suite once for each device time zone. */
export function describeInDeviceZones(title, defineTests) {
  describe.each(["America/Toronto", "Europe/Berlin", "Pacific/Auckland"])(
    `${title} on a device in %s`,
    (timeZone) => {
      beforeAll(() => {
        vi.stubEnv("TZ", timeZone);
        const actualZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
        if (actualZone !== timeZone) throw new Error(`TZ is ${actualZone}, expected ${timeZone}.`);
      });
      afterAll(() => {
        vi.unstubAllEnvs();
      });
      defineTests();
    },
  );
}
