// Valid records with defaults, shared by the tests, the demo data and the benchmark.
import {
  getPeriodHorizon,
  getPeriodRange,
  getWeekRange,
  planPeriods,
  type Account,
  type AppNotification,
  type Company,
  type CompanyHoliday,
  type IsoDate,
  type LeaveRequest,
  type LeaveType,
  type Membership,
  type Period,
  type PersonalHoliday,
  type Project,
  type SyncedRecord,
  type TimeEntry,
  type Timesheet,
  type User,
} from "@hourtide/domain";
import { randomUUID } from "node:crypto";

const PERIOD_ANCHOR_WEEK_DATE = "2024-01-01";

/** Any fields of `T`, of which `RequiredKey` must be given. */
export type Fields<T, RequiredKey extends keyof T> = Partial<T> & Pick<T, RequiredKey>;

function buildSyncedRecord(): SyncedRecord {
  return { id: randomUUID(), changedAt: Date.now() };
}

export function buildCompany(fields: Fields<Company, "name" | "timeZone">): Company {
  const weekStart = fields.weekStart ?? 1;
  return {
    ...buildSyncedRecord(),
    leaveYearStart: "01-01",
    schedules: [],
    periodType: "week",
    weekStart,
    periodAnchorDate: getWeekRange(PERIOD_ANCHOR_WEEK_DATE, weekStart).startDate,
    requireTwoStep: false,
    ...fields,
  };
}

/** Returns the periods from the one that contains `firstDate` to a year after `today`. */
export function buildPeriods(company: Company, firstDate: IsoDate, today: IsoDate): Period[] {
  const { startDate } = getPeriodRange(company, firstDate);
  const periods = planPeriods(company, { startDate, endDate: getPeriodHorizon(today) });
  return periods.map((period) => ({ ...period, changedAt: company.changedAt }));
}

export function buildMembership(
  company: Company,
  user: User,
  fields: Fields<Membership, "addedDate">,
): Membership {
  return {
    ...buildSyncedRecord(),
    id: user.id,
    userId: user.id,
    email: user.email,
    displayName: user.displayName,
    companyId: company.id,
    companyName: company.name,
    requireTwoStep: company.requireTwoStep,
    employeeNumber: "",
    role: "employee",
    supervisorId: null,
    isAdministrator: false,
    dailyHundredths: null,
    employmentStart: null,
    employmentEnd: null,
    active: true,
    invitedAt: null,
    minAuthTime: 0,
    schedules: [],
    allowances: [],
    adjustments: [],
    ...fields,
  };
}

export function buildAccount(fields: Fields<Account, "name">): Account {
  return { ...buildSyncedRecord(), active: true, ...fields };
}

export function buildProject(fields: Fields<Project, "name" | "accountId">): Project {
  return { ...buildSyncedRecord(), active: true, ...fields };
}

export function buildLeaveType(fields: Fields<LeaveType, "name">): LeaveType {
  const defaults = { paid: true, payrollCode: "", active: true, allowance: null };
  return { ...buildSyncedRecord(), ...defaults, ...fields };
}

export function buildCompanyHoliday(
  fields: Fields<CompanyHoliday, "date" | "name">,
): CompanyHoliday {
  return { ...buildSyncedRecord(), active: true, ...fields };
}

export function buildPersonalHoliday(
  fields: Fields<PersonalHoliday, "userId" | "date" | "name">,
): PersonalHoliday {
  return { ...buildSyncedRecord(), deleted: false, updatedAt: Date.now(), ...fields };
}

export function buildEntry(
  fields: Fields<
    TimeEntry,
    "userId" | "projectId" | "periodId" | "date" | "hundredths" | "timeZone"
  >,
): TimeEntry {
  const createdAt = fields.createdAt ?? Date.now();
  return {
    ...buildSyncedRecord(),
    startAt: null,
    endAt: null,
    note: "",
    deleted: false,
    enteredBy: fields.userId,
    enteredByName: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Returns a notification about `owner`'s `target`. The recipient (`userId`) defaults to `owner`. */
export function buildNotification(
  owner: Membership,
  target: Timesheet | LeaveRequest,
  fields: Fields<AppNotification, "kind">,
): AppNotification {
  return {
    ...buildSyncedRecord(),
    userId: owner.userId,
    companyId: owner.companyId,
    targetType: "periodId" in target ? "timesheet" : "leave",
    targetId: target.id,
    actorName: null,
    ownerName: owner.displayName,
    startDate: target.startDate,
    endDate: target.endDate,
    comment: null,
    read: false,
    createdAt: Date.now(),
    ...fields,
  };
}
