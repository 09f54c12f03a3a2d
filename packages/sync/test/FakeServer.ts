import {
  createOpenTimesheet,
  exceedsDailyLimit,
  findPeriod,
  getAccessRefusal,
  getTimesheetId,
  isEditableStatus,
  planPeriods,
  RefusalError,
} from "@hourtide/domain";
import { buildCompany, buildMembership, buildProject } from "../../../test/support/buildRecords";

export const COMPANY_IDS = ["north", "south"];
export const EMPLOYEE_ID = "employee";
export const SUPERVISOR_ID = "supervisor";
export const USER_IDS = [EMPLOYEE_ID, SUPERVISOR_ID];
export const PROJECT_ID = "website";

/** A model of Firestore, its rules and `saveMemberEntry`. test/sync covers the real ones. */
export class FakeServer {
  /** Every accepted write of an entry or holiday, oldest first. */
  acceptedWrites = [];
  listeners = new Set();
  /** Billed document reads. A query without results costs one. */
  readCount = 0;
  /** How long before its commit a write is stamped. */
  commitDelay = 0;
  private collections = new Map();

  constructor(
    private time,
    periodRange,
  ) {
    for (const id of COMPANY_IDS) {
      const company = buildCompany({ id, name: id, timeZone: "UTC" });
      this.writeRecord(id, "company", company);
      const project = buildProject({ id: PROJECT_ID, name: "Website", accountId: "acme" });
      this.writeRecord(id, "projects", project);
      for (const period of planPeriods(company, periodRange)) {
        this.writeRecord(id, "periods", period);
      }
      for (const userId of USER_IDS) {
        const user = { id: userId, email: `${userId}@example.test`, displayName: userId };
        const membership = buildMembership(company, user, { addedDate: periodRange.startDate });
        this.writeRecord(id, "memberships", membership);
      }
    }
  }

  listRecords(companyId, collectionName) {
    return [...this.getCollection(companyId, collectionName).values()];
  }

  /** Returns the records that belong to `userId` or to the whole company. */
  listVisibleRecords(userId, companyId, collectionName) {
    const records = this.listRecords(companyId, collectionName);
    return records.filter((record) => (record.userId ?? userId) === userId);
  }

  getRecord(companyId, collectionName, id) {
    return this.getCollection(companyId, collectionName).get(id) ?? null;
  }

  /** Merges `fields` into the stored record, as a function would. */
  writeRecord(companyId, collectionName, fields) {
    const stored = this.getRecord(companyId, collectionName, fields.id);
    const changedAt = Math.max(this.time.now - this.commitDelay, (stored?.changedAt ?? 0) + 1);
    const stamps = collectionName === "timeEntries" && !stored ? { createdAt: changedAt } : {};
    const record = { ...stored, ...fields, ...stamps, changedAt };
    this.getCollection(companyId, collectionName).set(record.id, record);
    for (const listener of this.listeners) listener(companyId, collectionName);
    return record;
  }

  getPeriod(companyId, date) {
    return findPeriod(this.listRecords(companyId, "periods"), date);
  }

  setTimesheetStatus(companyId, userId, date, status) {
    const open = createOpenTimesheet(userId, this.getPeriod(companyId, date));
    const stored = this.getRecord(companyId, "timesheets", open.id) ?? open;
    const revision = stored.revision + 1;
    return this.writeRecord(companyId, "timesheets", { ...stored, status, revision });
  }

  getAccessRefusal(session, companyId) {
    return getAccessRefusal(this.getRecord(companyId, "memberships", session.userId), session);
  }

  writeEntry(session, companyId, { entry, periodId, storedPeriodId }) {
    const stored = this.getRecord(companyId, "timeEntries", entry.id);
    const isAllowed =
      this.canReplace(session, companyId, stored, entry) &&
      (storedPeriodId === null) === (stored === null) &&
      periodId === this.getPeriod(companyId, entry.date)?.id &&
      !this.getEntryRefusal(companyId, stored, entry);
    if (!isAllowed) return "denied";
    const fields = { ...entry, periodId, enteredBy: session.userId, enteredByName: null };
    return this.acceptWrite(session, companyId, "timeEntries", fields);
  }

  writeHoliday(session, companyId, holiday) {
    const stored = this.getRecord(companyId, "personalHolidays", holiday.id);
    if (!this.canReplace(session, companyId, stored, holiday)) return "denied";
    return this.acceptWrite(session, companyId, "personalHolidays", holiday);
  }

  writeReadMark(session, companyId, id) {
    if (this.getAccessRefusal(session, companyId)) return "denied";
    this.writeRecord(companyId, "notifications", { id, read: true });
    return "accepted";
  }

  saveMemberEntry(session, companyId, entry) {
    const accessRefusal = this.getAccessRefusal(session, companyId);
    if (accessRefusal) throw new RefusalError(accessRefusal);
    if (session.userId !== SUPERVISOR_ID) throw new RefusalError("not-my-team");
    const stored = this.getRecord(companyId, "timeEntries", entry.id);
    if (stored?.updatedAt >= entry.updatedAt) return;
    const refusal = this.getEntryRefusal(companyId, stored, entry);
    if (refusal) throw new RefusalError(refusal);
    if (!entry.deleted && exceedsDailyLimit(entry, this.listRecords(companyId, "timeEntries"))) {
      throw new RefusalError("day-full");
    }
    this.acceptWrite(session, companyId, "timeEntries", {
      ...entry,
      periodId: this.getPeriod(companyId, entry.date).id,
      enteredBy: session.userId,
      enteredByName: session.userId,
    });
  }

  private getCollection(companyId, collectionName) {
    const path = `${companyId}/${collectionName}`;
    if (!this.collections.has(path)) this.collections.set(path, new Map());
    return this.collections.get(path);
  }

  private canReplace(session, companyId, stored, record) {
    return (
      !this.getAccessRefusal(session, companyId) &&
      record.userId === session.userId &&
      record.updatedAt >= (stored?.updatedAt ?? 0)
    );
  }

  private getEntryRefusal(companyId, stored, entry) {
    const period = this.getPeriod(companyId, entry.date);
    if (!period) return "no-such-period";
    if (!this.getRecord(companyId, "projects", entry.projectId)) return "no-such-project";
    const isEditable = [period.id, stored?.periodId ?? period.id].every((periodId) => {
      const id = getTimesheetId(entry.userId, periodId);
      return isEditableStatus(this.getRecord(companyId, "timesheets", id)?.status ?? "open");
    });
    return isEditable ? null : "timesheet-not-open";
  }

  private acceptWrite(session, companyId, collectionName, fields) {
    const record = this.writeRecord(companyId, collectionName, fields);
    this.acceptedWrites.push({ deviceName: session.deviceName, companyId, record });
    return "accepted";
  }
}
