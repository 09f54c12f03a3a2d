import { indexById, splitIntoChunks, type Membership, type PersonImport } from "@hourtide/domain";
import { loadTeam } from "../people/owners";
import type { CompanyReader } from "../platform/companyStore";
import { MAX_IN_FILTER_VALUES } from "../platform/queryLimits";

function splitFilterValues(values: readonly (string | null)[]): string[][] {
  const filledValues = values.flatMap((value) => value || []);
  return splitIntoChunks([...new Set(filledValues)], MAX_IN_FILTER_VALUES);
}

/**
 * Returns the members on whom `planPeopleImport` depends for `rows`: those whose address or
 * employee number a row names, their supervisors, and the team of each supervisor who is demoted.
 */
export async function loadRelatedMembers(
  reader: CompanyReader,
  rows: readonly PersonImport[],
): Promise<Membership[]> {
  const emailChunks = splitFilterValues(rows.flatMap((row) => [row.email, row.supervisorEmail]));
  const numberChunks = splitFilterValues(rows.map(({ employeeNumber }) => employeeNumber));
  const namedMemberLists = await Promise.all([
    ...emailChunks.map((emails) =>
      reader.list("memberships", (query) => query.where("email", "in", emails)),
    ),
    ...numberChunks.map((numbers) =>
      reader.list("memberships", (query) => query.where("employeeNumber", "in", numbers)),
    ),
  ]);
  const namedMembers = [...indexById(namedMemberLists.flat()).values()];

  const employeeEmails = rows.filter(({ role }) => role === "employee").map(({ email }) => email);
  const demotedSupervisors = namedMembers.filter(
    ({ role, email }) => role === "supervisor" && employeeEmails.includes(email),
  );
  const [supervisorsById, ...teams] = await Promise.all([
    reader.findMany(
      "memberships",
      namedMembers.flatMap(({ supervisorId }) => supervisorId ?? []),
    ),
    ...demotedSupervisors.map(({ userId }) => loadTeam(reader, userId)),
  ]);
  return [...indexById([...namedMembers, ...supervisorsById.values(), ...teams.flat()]).values()];
}
