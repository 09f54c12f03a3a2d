import { getPersonDisplayFields, type DisplayFields, type PersonDetails } from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";

export async function describePersonDetails(
  reader: CompanyReader,
  details: PersonDetails,
): Promise<DisplayFields> {
  const { supervisorId } = details;
  const supervisor = supervisorId ? await reader.find("memberships", supervisorId) : undefined;
  return getPersonDisplayFields(details, supervisor);
}
