import { createUsers, writeCompany, writeRecords, writeTimesheets } from "../records/writeRecords";
import type { AdminConnection } from "../stack/connectAdminToEmulators";
import { buildDemoData } from "./buildDemoData";

const FLAT_COLLECTION_NAMES = [
  "periods",
  "accounts",
  "projects",
  "leaveTypes",
  "companyHolidays",
  "memberships",
  "timeEntries",
  "leaveRequests",
  "personalHolidays",
  "notifications",
  "auditEvents",
] as const;

/** Writes the demo companies, in this computer's time zone, to empty emulators. */
export async function seedDemoData(admin: AdminConnection): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { users, companies } = buildDemoData(Date.now(), timeZone);
  await createUsers(admin, users);
  for (const { company, timesheets, ...records } of companies) {
    await Promise.all([
      writeCompany(admin.firestore, company),
      writeTimesheets(admin.firestore, company.id, timesheets),
      ...FLAT_COLLECTION_NAMES.map((name) =>
        writeRecords(admin.firestore, company.id, name, records[name]),
      ),
    ]);
  }
}
