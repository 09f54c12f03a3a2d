import { randomUUID } from "node:crypto";
import { addDays, personDetailsSchema, RefusalError } from "@hourtide/domain";
import { test as baseTest } from "vitest";
import { callOperation, createTestCompany } from "../support";

/** Gives each test a company of its own. */
export const test = baseTest.extend("company", () => createTestCompany());

/** Calls an operation in the company of `person`. */
export function callAs(person, operation, request = {}) {
  return callOperation(person, operation, { companyId: person.companyId, ...request });
}

/** Resolves to the code that `promise` is refused with, or to null if it succeeds. */
export async function getRefusal(promise) {
  try {
    await promise;
    return null;
  } catch (error) {
    if (error instanceof RefusalError) return error.code;
    throw error;
  }
}

export async function readNotificationKinds(company, { userId }) {
  const notifications = await company.readRecords("notifications", { userId });
  return notifications.map(({ kind }) => kind).sort();
}

/** Returns the `changeTimesheet` target for the person's current timesheet as it is stored now. */
export async function readTarget(company, person, period = company.currentPeriod) {
  const timesheet = await company.readTimesheet(person, period);
  return { userId: person.userId, periodId: period.id, seenRevision: timesheet?.revision ?? 0 };
}

export function buildEntryInput(company, overrides = {}) {
  return {
    id: randomUUID(),
    userId: company.employee.userId,
    projectId: company.project.id,
    date: company.today,
    hundredths: 400,
    startAt: null,
    endAt: null,
    timeZone: "UTC",
    note: "",
    deleted: false,
    updatedAt: Date.now(),
    ...overrides,
  };
}

/** Returns leave from Monday to Friday of the current week. */
export function buildLeaveInput(company, overrides = {}) {
  const { startDate } = company.currentPeriod;
  return {
    userId: company.employee.userId,
    leaveTypeId: company.annualLeave.id,
    startDate,
    endDate: addDays(startDate, 4),
    startHalf: false,
    endHalf: false,
    note: "",
    ...overrides,
  };
}

export function buildPersonDetails(person, overrides = {}) {
  return { ...personDetailsSchema.parse(person), employeeNumber: "", ...overrides };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Dependencies for calling a handler in this process, where a test sets the clock or the mailer. */
export function buildDependencies(overrides = {}) {
  const mails = [];
  return {
    mails,
    mailer: { send: async (mail) => void mails.push(mail) },
    clock: Date,
    getSettings: () => ({ backOfficeUrl: "https://office.example.com/" }),
    ...overrides,
  };
}

export function createFixedClock(instant) {
  return { now: () => instant };
}

export const FAILING_MAILER = { send: () => Promise.reject(new Error("Simulated SMTP failure.")) };
