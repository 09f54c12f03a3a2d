import {
  addDays,
  calculatePayrollFigures,
  collectionSchemas,
  companySchema,
  createOpenTimesheet,
  createWorkCalendar,
  findPeriod,
  getElapsedHundredths,
  getTimesheetId,
  parseDocument,
  resolveInterval,
  summarizeDays,
  timesheetEventSchema,
  type Account,
  type CollectionName,
  type CollectionRecords,
  type Company,
  type LeaveType,
  type Membership,
  type Period,
  type Project,
  type TimeEntry,
  type TimesheetStatus,
} from "@hourtide/domain";
import { FieldValue, type Query } from "firebase-admin/firestore";
import { randomBytes, randomUUID } from "node:crypto";
import { advanceTimesheet } from "../../dev/records/advanceTimesheet";
import { buildLeaveRequest, type LeaveFields } from "../../dev/records/buildLeaveRequest";
import * as builders from "../../dev/records/buildRecords";
import { createUsers, writeRecords, writeTimesheets } from "../../dev/records/writeRecords";
import { admin } from "./admin";

export type TestPerson = Membership & { password: string };

/** `startTime` and `endTime` are clock times such as "09:00". They determine `hundredths`. */
type EntryFields = Partial<TimeEntry> & { startTime?: string; endTime?: string };

const DEFAULT_COMMENT = "Please check this again.";

function buildUser(fields: Partial<Membership>) {
  const suffix = randomBytes(5).toString("hex");
  return {
    id: randomUUID(),
    email: fields.email ?? `person-${suffix}@example.test`,
    displayName: fields.displayName ?? `Person ${suffix}`,
    password: randomBytes(12).toString("base64url"),
  };
}

/** Reads and writes one company through the Admin SDK. See `createTestCompany`. */
export class TestCompany {
  readonly id: string;
  readonly name: string;
  readonly currentPeriod: Period;
  readonly previousPeriod: Period;

  administrator: TestPerson;
  supervisor: TestPerson;
  employee: TestPerson;
  colleague: TestPerson;
  account: Account;
  project: Project;
  otherAccount: Account;
  otherProject: Project;
  annualLeave: LeaveType;
  unpaidLeave: LeaveType;

  constructor(
    readonly record: Company,
    readonly periods: Period[],
    readonly today: string,
  ) {
    this.id = record.id;
    this.name = record.name;
    this.currentPeriod = this.getPeriod(today);
    this.previousPeriod = findPeriod(periods, addDays(this.currentPeriod.startDate, -1));
  }

  get reference() {
    return admin.firestore.doc(`companies/${this.id}`);
  }

  getPeriod(date: string) {
    const period = findPeriod(this.periods, date);
    if (!period) throw new Error(`No period covers ${date}. Pass firstDate to createTestCompany.`);
    return period;
  }

  async readCompany() {
    return parseDocument(companySchema, this.id, (await this.reference.get()).data());
  }

  /** Returns the records whose fields equal those of `filter`. */
  async readRecords<Name extends CollectionName>(
    collectionName: Name,
    filter: Partial<CollectionRecords[Name]> = {},
  ) {
    let query: Query = this.reference.collection(collectionName);
    for (const [fieldName, value] of Object.entries(filter))
      query = query.where(fieldName, "==", value);
    const schema = collectionSchemas[collectionName];
    const { docs } = await query.get();
    return docs.map((snapshot) => parseDocument(schema, snapshot.id, snapshot.data()));
  }

  async readRecord<Name extends CollectionName>(collectionName: Name, id: string) {
    const data = (await this.reference.collection(collectionName).doc(id).get()).data();
    return data && parseDocument(collectionSchemas[collectionName], id, data);
  }

  async readTimesheet({ userId }: Membership, period: Period) {
    const stored = await this.readRecord("timesheets", getTimesheetId(userId, period.id));
    return stored ?? createOpenTimesheet(userId, period);
  }

  async readTimesheetEvents({ userId }: Membership, period: Period) {
    const events = this.reference.collection(
      `timesheets/${getTimesheetId(userId, period.id)}/events`,
    );
    const { docs } = await events.orderBy("revision").get();
    return docs.map((snapshot) => timesheetEventSchema.parse(snapshot.data()));
  }

  async updateRecord<Name extends CollectionName>(
    collectionName: Name,
    id: string,
    fields: Partial<CollectionRecords[Name]>,
  ) {
    const changedAt = FieldValue.serverTimestamp();
    await this.reference
      .collection(collectionName)
      .doc(id)
      .update({ ...fields, changedAt });
  }

  async addRecord<Name extends CollectionName>(
    collectionName: Name,
    record: CollectionRecords[Name],
  ) {
    await writeRecords(admin.firestore, this.id, collectionName, [record]);
    return record;
  }

  private buildMembership(user, fields: Partial<Membership>) {
    const defaults = {
      addedDate: this.periods[0].startDate,
      supervisorId: this.supervisor?.id ?? null,
    };
    return builders.buildMembership(this.record, user, { ...defaults, ...fields });
  }

  /** Adds new users, by default as employees on the supervisor's team. */
  async addPeople(fieldsList: Partial<Membership>[]): Promise<TestPerson[]> {
    const users = fieldsList.map(buildUser);
    const memberships = users.map((user, index) => this.buildMembership(user, fieldsList[index]));
    await Promise.all([
      createUsers(admin, users),
      writeRecords(admin.firestore, this.id, "memberships", memberships),
    ]);
    return memberships.map((membership, index) => ({
      ...membership,
      password: users[index].password,
    }));
  }

  async addPerson(fields: Partial<Membership> = {}) {
    const [person] = await this.addPeople([fields]);
    return person;
  }

  /** Gives a person of another company a membership in this one. */
  async addMembership(person: TestPerson, fields: Partial<Membership> = {}): Promise<TestPerson> {
    const membership = await this.addRecord("memberships", this.buildMembership(person, fields));
    return { ...membership, password: person.password };
  }

  addAccount(fields: builders.Fields<Account, "name">) {
    return this.addRecord("accounts", builders.buildAccount(fields));
  }

  addProject(fields: builders.Fields<Project, "name">) {
    return this.addRecord(
      "projects",
      builders.buildProject({ accountId: this.account.id, ...fields }),
    );
  }

  addLeaveType(fields: builders.Fields<LeaveType, "name">) {
    return this.addRecord("leaveTypes", builders.buildLeaveType(fields));
  }

  addHoliday(fields) {
    return this.addRecord("companyHolidays", builders.buildCompanyHoliday(fields));
  }

  addPersonalHoliday({ userId }: Membership, fields) {
    return this.addRecord("personalHolidays", builders.buildPersonalHoliday({ userId, ...fields }));
  }

  addNotification(...parameters: Parameters<typeof builders.buildNotification>) {
    return this.addRecord("notifications", builders.buildNotification(...parameters));
  }

  private buildEntry(userId: string, { startTime, endTime, ...fields }: EntryFields) {
    const { date = this.today, timeZone = this.record.timeZone } = fields;
    const interval = startTime ? resolveInterval(date, startTime, endTime, timeZone) : null;
    const hundredths = interval ? getElapsedHundredths(interval.startAt, interval.endAt) : 800;
    const location = { userId, projectId: this.project.id, periodId: this.getPeriod(date).id };
    return builders.buildEntry({ ...location, date, timeZone, hundredths, ...interval, ...fields });
  }

  /** Each entry defaults to 8 h on `project` today. */
  async addEntries({ userId }: Membership, fieldsList: EntryFields[]) {
    const entries = fieldsList.map((fields) => this.buildEntry(userId, fields));
    await writeRecords(admin.firestore, this.id, "timeEntries", entries);
    return entries;
  }

  async addEntry(owner: Membership, fields: EntryFields = {}) {
    const [entry] = await this.addEntries(owner, [fields]);
    return entry;
  }

  private async readContext({ userId }: Membership, comment: string) {
    const owner = await this.readRecord("memberships", userId);
    const approver = await this.readRecord(
      "memberships",
      owner.supervisorId ?? this.administrator.id,
    );
    const calendar = createWorkCalendar(
      this.record,
      owner,
      await this.readRecords("companyHolidays"),
    );
    return { owner, approver, calendar, comment, getActionTime: () => Date.now() };
  }

  /** Defaults to a pending one-day request for `annualLeave`. The range needs a working day. */
  async addLeave(owner: Membership, fields: Partial<LeaveFields>, comment = DEFAULT_COMMENT) {
    const { calendar, ...context } = await this.readContext(owner, comment);
    const request = buildLeaveRequest(
      { leaveTypeId: this.annualLeave.id, endDate: fields.startDate, ...fields },
      { ...context, isWorkingDay: calendar.isWorkingDay },
    );
    return this.addRecord("leaveRequests", request);
  }

  /** Moves the timesheet from its stored status, with events and totals but no notifications. */
  async setTimesheetStatus(
    owner: Membership,
    period: Period,
    status: TimesheetStatus,
    comment = DEFAULT_COMMENT,
  ) {
    const [{ calendar, ...context }, stored, entries, leaveRequests] = await Promise.all([
      this.readContext(owner, comment),
      this.readTimesheet(owner, period),
      this.readRecords("timeEntries", { userId: owner.userId }),
      this.readRecords("leaveRequests", { userId: owner.userId }),
    ]);
    const advanced = advanceTimesheet(stored, status, {
      ...context,
      administrator: this.administrator,
      figures: calculatePayrollFigures(summarizeDays(period, { calendar, entries, leaveRequests })),
    });
    await writeTimesheets(admin.firestore, this.id, [advanced]);
    return advanced.timesheet;
  }
}
