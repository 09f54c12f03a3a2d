import { randomUUID } from "node:crypto";
import {
  buildEntryInput,
  buildLeaveInput,
  buildPersonDetails,
  generateEmail,
  readTarget,
} from "./helpers";
import { buildEntryImport } from "./importHelpers";

const UNKNOWN_TOKEN = "x".repeat(43);

export const ANYONE = "anyone";
const MEMBERS = ["owner", "colleague", "supervisor", "other supervisor", "administrator"];
const SUPERVISORS = ["supervisor", "other supervisor"];
const REVIEWERS = ["supervisor", "administrator"];
const ADMINISTRATORS = ["administrator"];

/** An administrator acts through the back office, with a reason. */
function getActorFields(callerKind) {
  return callerKind === "administrator"
    ? { asAdministrator: true, comment: "On their behalf" }
    : {};
}

function buildRangeRequest({ today }) {
  return { range: { startDate: today, endDate: today } };
}

async function submitTimesheet(company) {
  await company.setTimesheetStatus(company.employee, company.previousPeriod, "submitted");
  return readTarget(company, company.employee, company.previousPeriod);
}

/**
 * For each operation: the kinds of caller that it accepts, and a valid request without
 * `companyId`. A request concerns the records of `company.employee`, the "owner".
 * `acceptedRefusal` is how the sample ends for a caller who passed the access check.
 */
export const OPERATION_SAMPLES = {
  startTwoStep: {
    callers: ANYONE,
    acceptedRefusal: "wrong-credentials",
    buildRequest: () => ({ email: generateEmail(), password: randomUUID() }),
  },
  resendTwoStepCode: {
    callers: ANYONE,
    acceptedRefusal: "challenge-expired",
    buildRequest: () => ({ challengeId: UNKNOWN_TOKEN }),
  },
  verifyTwoStepCode: {
    callers: ANYONE,
    acceptedRefusal: "challenge-expired",
    buildRequest: () => ({ challengeId: UNKNOWN_TOKEN, code: "000000" }),
  },
  requestPasswordReset: { callers: ANYONE, buildRequest: () => ({ email: generateEmail() }) },
  setPassword: {
    callers: ANYONE,
    acceptedRefusal: "link-expired",
    buildRequest: () => ({ token: UNKNOWN_TOKEN, password: randomUUID() }),
  },

  getServerTime: { callers: MEMBERS, buildRequest: () => ({}) },
  getTeamQueue: {
    callers: SUPERVISORS,
    buildRequest: ({ today }) => ({ leaveStartDate: today }),
  },
  getTeamPeriod: {
    callers: SUPERVISORS,
    buildRequest: ({ currentPeriod }) => ({ periodId: currentPeriod.id }),
  },
  getMemberTimesheet: {
    callers: ["owner", ...REVIEWERS],
    buildRequest: ({ employee, currentPeriod }) => ({
      userId: employee.userId,
      periodId: currentPeriod.id,
    }),
  },
  saveMemberEntry: {
    callers: ["owner", ...REVIEWERS],
    buildRequest: (company, callerKind) => ({
      ...getActorFields(callerKind),
      entry: buildEntryInput(company),
    }),
  },
  changeTimesheet: {
    callers: REVIEWERS,
    buildRequest: async (company, callerKind) => ({
      ...getActorFields(callerKind),
      ...(await submitTimesheet(company)),
      action: "approve",
    }),
  },
  changeTimesheets: {
    callers: REVIEWERS,
    buildRequest: async (company, callerKind) => ({
      ...getActorFields(callerKind),
      targets: [await submitTimesheet(company)],
      action: "approve",
    }),
    getReplyRefusal: ({ results }) => results[0].refusal,
  },
  requestReopen: {
    callers: MEMBERS,
    acceptedRefusal: "wrong-status",
    buildRequest: ({ currentPeriod }) => ({ periodId: currentPeriod.id }),
  },
  remindMembers: {
    callers: ["owner", ...REVIEWERS],
    buildRequest: ({ currentPeriod, employee }, callerKind) => ({
      asAdministrator: callerKind === "administrator",
      periodId: currentPeriod.id,
      userIds: [employee.userId],
    }),
  },
  requestLeave: {
    callers: ["owner", ...REVIEWERS],
    buildRequest: (company, callerKind) => ({
      ...getActorFields(callerKind),
      requestId: randomUUID(),
      leave: buildLeaveInput(company),
    }),
  },
  changeLeave: {
    callers: REVIEWERS,
    buildRequest: async (company, callerKind) => {
      const { id, revision } = await company.addLeave(company.employee, {
        startDate: company.currentPeriod.startDate,
        status: "pending",
      });
      return {
        ...getActorFields(callerKind),
        requestId: id,
        seenRevision: revision,
        action: "approve",
      };
    },
  },

  createCompany: {
    callers: ADMINISTRATORS,
    buildRequest: ({ today }) => ({
      newCompanyId: randomUUID(),
      company: {
        name: "Branch",
        timeZone: "UTC",
        periodType: "month",
        weekStart: 1,
        firstDate: today,
      },
    }),
  },
  updateCompany: {
    callers: ADMINISTRATORS,
    buildRequest: () => ({ details: { name: "Renamed" } }),
  },
  previewPeriodChange: { callers: ADMINISTRATORS, buildRequest: () => ({}) },
  changePeriodSettings: {
    callers: ADMINISTRATORS,
    buildRequest: () => ({ periodType: "month", weekStart: 1 }),
  },
  sendTwoStepTestCode: { callers: ADMINISTRATORS, buildRequest: () => ({}) },
  enableTwoStep: {
    callers: ADMINISTRATORS,
    acceptedRefusal: "challenge-expired",
    buildRequest: () => ({ challengeId: UNKNOWN_TOKEN, code: "000000" }),
  },
  disableTwoStep: { callers: ADMINISTRATORS, buildRequest: () => ({}) },
  addPerson: {
    callers: ADMINISTRATORS,
    buildRequest: ({ employee }) => ({
      email: generateEmail(),
      details: buildPersonDetails(employee),
    }),
  },
  updatePerson: {
    callers: ADMINISTRATORS,
    buildRequest: ({ employee }) => ({
      userId: employee.userId,
      details: buildPersonDetails(employee),
    }),
  },
  setPersonActive: {
    callers: ADMINISTRATORS,
    buildRequest: ({ employee }) => ({ userId: employee.userId, active: true }),
  },
  sendInvitations: {
    callers: ADMINISTRATORS,
    buildRequest: ({ employee }) => ({ userIds: [employee.userId] }),
  },
  moveTeam: {
    callers: ADMINISTRATORS,
    buildRequest: ({ colleague, supervisor }) => ({
      fromSupervisorId: colleague.userId,
      toSupervisorId: supervisor.userId,
    }),
  },
  setPersonSchedules: {
    callers: ADMINISTRATORS,
    buildRequest: ({ employee }) => ({ userId: employee.userId, schedules: [] }),
  },
  setPersonAllowance: {
    callers: ADMINISTRATORS,
    buildRequest: ({ employee, annualLeave }) => ({
      userId: employee.userId,
      leaveTypeId: annualLeave.id,
      daysPerYear: 30,
    }),
  },
  addBalanceAdjustment: {
    callers: ADMINISTRATORS,
    buildRequest: ({ employee, annualLeave, today }) => ({
      userId: employee.userId,
      adjustment: {
        id: randomUUID(),
        leaveTypeId: annualLeave.id,
        date: today,
        days: 1,
        reason: "Overtime",
      },
    }),
  },
  saveAccount: {
    callers: ADMINISTRATORS,
    buildRequest: () => ({ account: { id: randomUUID(), name: "Initech", active: true } }),
  },
  saveProject: {
    callers: ADMINISTRATORS,
    buildRequest: ({ account }) => ({
      project: { id: randomUUID(), accountId: account.id, name: "Audit", active: true },
    }),
  },
  saveLeaveType: {
    callers: ADMINISTRATORS,
    buildRequest: () => ({
      leaveType: {
        id: randomUUID(),
        name: "Study leave",
        paid: true,
        payrollCode: "",
        active: true,
        allowance: null,
      },
    }),
  },
  saveHoliday: {
    callers: ADMINISTRATORS,
    buildRequest: ({ today }) => ({
      holiday: { id: randomUUID(), date: today, name: "Founders' Day", active: false },
    }),
  },

  getOverview: {
    callers: ADMINISTRATORS,
    buildRequest: ({ currentPeriod }) => ({ periodId: currentPeriod.id }),
  },
  listPayroll: { callers: ADMINISTRATORS, buildRequest: buildRangeRequest },
  listLockChanges: { callers: ADMINISTRATORS, buildRequest: buildRangeRequest },
  listHours: { callers: ADMINISTRATORS, buildRequest: buildRangeRequest },
  listEntries: { callers: ADMINISTRATORS, buildRequest: buildRangeRequest },
  listLeave: { callers: ADMINISTRATORS, buildRequest: buildRangeRequest },
  listPendingLeave: { callers: ADMINISTRATORS, buildRequest: () => ({}) },
  listBalances: { callers: ADMINISTRATORS, buildRequest: ({ today }) => ({ date: today }) },
  recordExport: {
    callers: ADMINISTRATORS,
    buildRequest: (company) => ({
      ...buildRangeRequest(company),
      kind: "payroll-summary",
      format: "csv",
      rowCount: 4,
    }),
  },

  importPeople: {
    callers: ADMINISTRATORS,
    buildRequest: () => ({
      sourceName: "people.csv",
      people: [{ email: generateEmail(), displayName: "Nina Novak" }],
    }),
  },
  importProjects: {
    callers: ADMINISTRATORS,
    buildRequest: () => ({
      sourceName: "projects.csv",
      projects: [{ accountName: "Acme", projectName: "Imported" }],
    }),
  },
  importHolidays: {
    callers: ADMINISTRATORS,
    buildRequest: () => ({
      sourceName: "holidays.ics",
      holidays: [{ date: "2020-01-01", name: "New Year" }],
    }),
  },
  previewHoursImport: {
    callers: ADMINISTRATORS,
    buildRequest: (company) => ({ entries: [buildEntryImport(company)] }),
  },
  importHours: {
    callers: ADMINISTRATORS,
    buildRequest: (company) => ({ sourceName: "hours.csv", entries: [buildEntryImport(company)] }),
  },
  lockImportedTimesheets: {
    callers: ADMINISTRATORS,
    buildRequest: ({ employee, today }) => ({
      sourceName: "hours.csv",
      timesheets: [{ userId: employee.userId, date: today, hundredths: 100 }],
    }),
  },
};
