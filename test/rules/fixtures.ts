import { createOpenTimesheet } from "@hourtide/domain";
import { buildLeaveRequest } from "../../dev/records/buildLeaveRequest";
import * as builders from "../support/buildRecords";
import { connectWithToken, seedDocuments } from "./rulesEnvironment";

export const MIN_AUTH_TIME = 1000;
export const COMPANY_ID = "standard";
export const COMPANY_PATH = `companies/${COMPANY_ID}`;

export const company = builders.buildCompany({
  id: COMPANY_ID,
  name: "Northwind",
  timeZone: "UTC",
});

/** Weekly, from Monday 22 February 2027. */
export const periods = builders.buildPeriods(company, "2027-02-22", "2027-02-22");
/** 1 to 7 March 2027. */
export const period = periods[1];

export function buildMember(userId: string, fields = {}) {
  const user = { id: userId, email: `${userId}@example.test`, displayName: userId };
  return builders.buildMembership(company, user, {
    addedDate: period.startDate,
    minAuthTime: MIN_AUTH_TIME,
    ...fields,
  });
}

export const owner = buildMember("owner", { supervisorId: "supervisor" });
export const supervisor = buildMember("supervisor", { role: "supervisor" });
const members = [
  owner,
  supervisor,
  buildMember("colleague", { supervisorId: "supervisor" }),
  buildMember("other-supervisor", { role: "supervisor" }),
  buildMember("administrator", { isAdministrator: true }),
];

export const account = builders.buildAccount({ name: "Acme" });
export const project = builders.buildProject({ name: "Website", accountId: account.id });
export const leaveType = builders.buildLeaveType({ name: "Annual leave" });
export const companyHoliday = builders.buildCompanyHoliday({ date: "2027-03-05", name: "Closed" });

// The records below belong to `owner`.
export const timesheet = createOpenTimesheet(owner.id, period);
export const notification = builders.buildNotification(owner, timesheet, {
  kind: "submit_reminder",
});
export const entry = builders.buildEntry({
  userId: owner.id,
  projectId: project.id,
  periodId: period.id,
  date: "2027-03-03",
  hundredths: 150,
  timeZone: "Europe/Berlin",
});
export const personalHoliday = builders.buildPersonalHoliday({
  userId: owner.id,
  date: "2027-03-04",
  name: "Birthday",
});
export const leaveRequest = buildLeaveRequest(
  { leaveTypeId: leaveType.id, startDate: "2027-03-01", endDate: "2027-03-02" },
  { owner, approver: supervisor, isWorkingDay: () => true, comment: "", getActionTime: Date.now },
);

/** Stores a company with its members, `project` and `period`. */
export function seedCompany(companyId = COMPANY_ID, membershipFields = {}) {
  const companyPath = `companies/${companyId}`;
  const memberships = members.map((member) => [
    `${companyPath}/memberships/${member.id}`,
    { ...member, companyId, ...membershipFields },
  ]);
  return seedDocuments({
    [companyPath]: company,
    [`${companyPath}/projects/${project.id}`]: project,
    [`${companyPath}/periods/${period.id}`]: period,
    ...Object.fromEntries(memberships),
  });
}

/** Stores records in the standard company. */
export function seedRecords(collectionName: string, ...records) {
  const getPath = ({ id }) => `${COMPANY_PATH}/${collectionName}/${id}`;
  return seedDocuments(Object.fromEntries(records.map((record) => [getPath(record), record])));
}

export function connectAs(userId: string, claims = {}) {
  return connectWithToken({ sub: userId, auth_time: MIN_AUTH_TIME, ...claims });
}
