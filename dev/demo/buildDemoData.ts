import type {
  AppNotification,
  AuditEvent,
  LeaveRequest,
  PersonalHoliday,
  TimeEntry,
  User,
} from "@hourtide/domain";
import { randomUUID } from "node:crypto";
import logins from "../logins.json" with { type: "json" };
import type { TimesheetWithEvents } from "../records/advanceTimesheet";
import { buildPersonalHoliday } from "../records/buildRecords";
import type { UserWithPassword } from "../records/writeRecords";
import { buildDemoAuditEvents } from "./buildDemoAuditEvents";
import { buildDemoEntries } from "./buildDemoEntries";
import { buildDemoLeave } from "./buildDemoLeave";
import { buildDemoNotifications } from "./buildDemoNotifications";
import { buildDemoSetup, type DemoSetup } from "./buildDemoSetup";
import { buildDemoTimesheets } from "./buildDemoTimesheets";
import { createDemoCalendar, type DemoCalendar } from "./demoCalendar";
import { harborAndPine } from "./harborAndPine";
import { kestrelSurveying } from "./kestrelSurveying";
import { createPersonContext, type PersonContext } from "./personContext";
import type { CompanyProfile } from "./profiles";
import { pickItem } from "./selection";

export const COMPANY_PROFILES = [harborAndPine, kestrelSurveying];

const BIRTHDAY_DAY_OFFSETS = [8, 13, 17, 33, 46];

interface PersonRecords {
  timeEntries: TimeEntry[];
  timesheets: TimesheetWithEvents[];
  leaveRequests: LeaveRequest[];
  personalHolidays: PersonalHoliday[];
  notifications: AppNotification[];
}

export interface DemoCompany extends DemoSetup, PersonRecords {
  auditEvents: AuditEvent[];
}

function buildPersonRecords(profile: CompanyProfile, context: PersonContext): PersonRecords {
  const { person, owner, calendar } = context;
  const leaveRequests = person.leave.map((leave) => buildDemoLeave(leave, context));
  const timeEntries = buildDemoEntries(context, profile.projects, leaveRequests);
  const timesheets = buildDemoTimesheets(context, timeEntries, leaveRequests);
  const birthday = calendar.getDate(pickItem(BIRTHDAY_DAY_OFFSETS, person.email));
  return {
    timeEntries,
    timesheets,
    leaveRequests,
    personalHolidays: [
      buildPersonalHoliday({ userId: owner.userId, date: birthday, name: "My birthday" }),
    ],
    notifications: buildDemoNotifications(context, timesheets, leaveRequests),
  };
}

function buildDemoCompany(
  profile: CompanyProfile,
  users: User[],
  calendar: DemoCalendar,
): DemoCompany {
  const setup = buildDemoSetup(profile, users, calendar);
  const people = profile.people.map((person) =>
    buildPersonRecords(profile, createPersonContext(person, setup, calendar)),
  );
  // A timesheet that was never submitted has no document.
  const timesheets = people
    .flatMap((records) => records.timesheets)
    .filter(({ events }) => events.length > 0);
  return {
    ...setup,
    timesheets,
    timeEntries: people.flatMap((records) => records.timeEntries),
    leaveRequests: people.flatMap((records) => records.leaveRequests),
    personalHolidays: people.flatMap((records) => records.personalHolidays),
    notifications: people.flatMap((records) => records.notifications),
    auditEvents: buildDemoAuditEvents(
      setup,
      timesheets.map(({ timesheet }) => timesheet),
      calendar,
    ),
  };
}

/** People who are not in logins.json get a random password. */
function buildUsers(): UserWithPassword[] {
  const people = COMPANY_PROFILES.flatMap((profile) => profile.people);
  const namesByEmail = new Map(people.map(({ email, displayName }) => [email, displayName]));
  return [...namesByEmail].map(([email, displayName]) => ({
    id: randomUUID(),
    email,
    displayName,
    password: logins.find((login) => login.email === email)?.password ?? randomUUID(),
  }));
}

/** Builds three months of history that ends at `now`. */
export function buildDemoData(
  now: number,
  timeZone: string,
): { users: UserWithPassword[]; companies: DemoCompany[] } {
  const calendar = createDemoCalendar(now, timeZone);
  const users = buildUsers();
  return {
    users,
    companies: COMPANY_PROFILES.map((profile) => buildDemoCompany(profile, users, calendar)),
  };
}
