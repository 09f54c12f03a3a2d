import { formatDate, formatHundredths, type PersonDetails } from "@hourtide/domain";
import type { DisplayFields } from "../audit/auditLog";
import { formatBoolean, NO_VALUE } from "../audit/displayValues";
import type { CompanyReader } from "../platform/companyStore";

export async function describePersonDetails(
  reader: CompanyReader,
  details: PersonDetails,
): Promise<DisplayFields> {
  const { supervisorId, dailyHundredths, employmentStart, employmentEnd } = details;
  const supervisor = supervisorId ? await reader.find("memberships", supervisorId) : undefined;
  return {
    Name: details.displayName,
    "Employee number": details.employeeNumber || NO_VALUE,
    Role: details.role === "supervisor" ? "Supervisor" : "Employee",
    Supervisor: supervisor ? `${supervisor.displayName} (${supervisor.email})` : NO_VALUE,
    Administrator: formatBoolean(details.isAdministrator),
    "Hours a day": dailyHundredths === null ? "Company default" : formatHundredths(dailyHundredths),
    "First day": employmentStart ? formatDate(employmentStart) : NO_VALUE,
    "Last day": employmentEnd ? formatDate(employmentEnd) : NO_VALUE,
  };
}
