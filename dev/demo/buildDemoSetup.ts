import {
  getPeriodRange,
  getYear,
  type Account,
  type Company,
  type CompanyHoliday,
  type IsoDate,
  type LeaveType,
  type Membership,
  type Period,
  type Project,
  type User,
} from "@hourtide/domain";
import { randomUUID } from "node:crypto";
import * as builders from "../records/buildRecords";
import type { DemoCalendar } from "./demoCalendar";
import { ANNUAL_LEAVE_NAME, type CompanyProfile, type PersonProfile } from "./profiles";
import { getRequired } from "./selection";

const PUBLIC_HOLIDAYS = {
  "01-01": "New Year's Day",
  "05-01": "May Day",
  "12-25": "Christmas Day",
  "12-26": "Boxing Day",
};

/** The records that an administrator creates. */
export interface DemoSetup {
  company: Company;
  periods: Period[];
  accounts: Account[];
  projects: Project[];
  leaveTypes: LeaveType[];
  companyHolidays: CompanyHoliday[];
  memberships: Membership[];
}

function buildHolidays(profile: CompanyProfile, calendar: DemoCalendar): CompanyHoliday[] {
  const namesByDate = new Map(
    profile.closures.map(({ dayOffset, name }) => [calendar.getDate(dayOffset), name]),
  );
  for (let year = getYear(calendar.firstDate); year <= getYear(calendar.today) + 1; year += 1) {
    for (const [monthDay, name] of Object.entries(PUBLIC_HOLIDAYS)) {
      namesByDate.set(`${year}-${monthDay}`, name);
    }
  }
  return [...namesByDate].map(([date, name]) => builders.buildCompanyHoliday({ date, name }));
}

function buildEmployment(
  person: PersonProfile,
  companyStartDate: IsoDate,
  leaveTypeId: string,
  calendar: DemoCalendar,
): builders.Fields<Membership, "addedDate"> {
  const { startDayOffset, endDayOffset, weekdayHundredths, daysPerYear, adjustment } = person;
  const employmentStart = startDayOffset === undefined ? null : calendar.getDate(startDayOffset);
  const employmentEnd = endDayOffset === undefined ? null : calendar.getDate(endDayOffset);
  const addedDate = employmentStart ?? companyStartDate;
  return {
    addedDate,
    invitedAt: calendar.getPastInstant(addedDate, "08:00"),
    employmentStart,
    employmentEnd,
    active: employmentEnd === null,
    role: person.role ?? "employee",
    dailyHundredths: person.dailyHundredths ?? null,
    schedules: weekdayHundredths ? [{ fromDate: addedDate, weekdayHundredths }] : [],
    allowances: daysPerYear ? [{ leaveTypeId, daysPerYear }] : [],
    adjustments: adjustment
      ? [{ ...adjustment, id: randomUUID(), leaveTypeId, date: calendar.getDate(0) }]
      : [],
  };
}

export function buildDemoSetup(
  profile: CompanyProfile,
  users: User[],
  calendar: DemoCalendar,
): DemoSetup {
  const { name, periodType, requireTwoStep } = profile;
  const company = builders.buildCompany({
    name,
    periodType,
    requireTwoStep,
    timeZone: calendar.timeZone,
  });
  const { startDate } = getPeriodRange(company, calendar.firstDate);

  const accountNames = new Set(profile.projects.map(({ accountName }) => accountName));
  const accounts = [...accountNames].map((name) => builders.buildAccount({ name }));
  const projects = profile.projects.map(({ name, accountName, active = true }) => {
    const accountId = getRequired(accounts, (account) => account.name === accountName).id;
    return builders.buildProject({ name, active, accountId });
  });

  const leaveTypes = profile.leaveTypes.map(({ allowance, ...fields }) =>
    builders.buildLeaveType({
      ...fields,
      allowance: allowance ? { ...allowance, firstYear: getYear(startDate) } : null,
    }),
  );
  const annualLeave = getRequired(leaveTypes, ({ name }) => name === ANNUAL_LEAVE_NAME);

  const getUser = (name: string): User => getRequired(users, (user) => user.displayName === name);
  const memberships = profile.people.map((person, index) =>
    builders.buildMembership(company, getUser(person.displayName), {
      ...buildEmployment(person, startDate, annualLeave.id, calendar),
      employeeNumber: `${profile.employeeNumberPrefix}-${101 + index}`,
      supervisorId: getUser(person.supervisorName).id,
      isAdministrator: person.displayName === profile.administratorName,
    }),
  );

  const periods = builders.buildPeriods(company, startDate, calendar.today);
  const companyHolidays = buildHolidays(profile, calendar);
  return { company, periods, accounts, projects, leaveTypes, companyHolidays, memberships };
}
