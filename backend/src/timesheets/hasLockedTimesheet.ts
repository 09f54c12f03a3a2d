import type { CompanyReader } from "../platform/companyStore";

export async function hasLockedTimesheet(reader: CompanyReader, userId: string): Promise<boolean> {
  const lockedTimesheets = await reader.list("timesheets", (query) =>
    query.where("userId", "==", userId).where("status", "==", "locked").limit(1),
  );
  return lockedTimesheets.length > 0;
}
