import { getDateInZone, getLeaveYearNumber } from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";
import type { Clock } from "../platform/dependencies";

/** Returns the calendar year in which the company's current leave year starts. */
export async function loadCurrentLeaveYear(reader: CompanyReader, clock: Clock): Promise<number> {
  const { leaveYearStart, timeZone } = await reader.getCompany();
  return getLeaveYearNumber(leaveYearStart, getDateInZone(clock.now(), timeZone));
}
