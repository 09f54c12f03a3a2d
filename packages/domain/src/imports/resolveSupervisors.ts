import { groupBy } from "../utilities/arrays";
import type { ImportedPerson } from "./applyPersonRow";
import { refuseRow, type ImportOutcome } from "./importOutcomes";
import { personImportSchema, type PersonImport } from "./importRows";
import { getPersonNameKey } from "./matching";

export interface PersonFileRow {
  row: number;
  /** Its `supervisorEmail` is null. */
  person: PersonImport;
  /** An address, an employee number or a name. */
  supervisor: string | null;
}

export interface ResolvedPersonRow {
  /** Null for a member whom the file names only as a supervisor. */
  row: number | null;
  person: PersonImport;
  refusal: ImportOutcome | null;
}

/** Returns a function that lists the addresses of everyone whom a supervisor cell can mean. */
function createAddressLookup(
  people: readonly Pick<PersonImport, "email" | "displayName" | "employeeNumber">[],
): (text: string) => string[] {
  const identifiers = people.flatMap(({ email, displayName, employeeNumber }) =>
    [email, displayName, employeeNumber].flatMap((text) => (text ? { email, text } : [])),
  );
  const identifiersByKey = groupBy(identifiers, ({ text }) => getPersonNameKey(text));
  return (text) => [
    ...new Set(identifiersByKey.get(getPersonNameKey(text))?.map(({ email }) => email)),
  ];
}

/**
 * Looks each row's supervisor up in the whole file and in the company. Whoever is named as a
 * supervisor gets that role, unless their own row states one.
 */
export function resolveSupervisors(
  rows: readonly PersonFileRow[],
  members: readonly ImportedPerson[],
): ResolvedPersonRow[] {
  const findAddresses = createAddressLookup([...rows.map(({ person }) => person), ...members]);
  const resolvedRows = rows.map(({ row, person, supervisor }): ResolvedPersonRow => {
    if (!supervisor) return { row, person, refusal: null };
    const [supervisorEmail, otherEmail] = findAddresses(supervisor);
    if (supervisorEmail && !otherEmail) {
      return { row, person: { ...person, supervisorEmail }, refusal: null };
    }
    const message = supervisorEmail
      ? `Several people match “${supervisor}”. Use the supervisor's email address.`
      : `“${supervisor}” is neither in the company nor in a readable row of this file.`;
    return { row, person, refusal: refuseRow("supervisor", message) };
  });

  const supervisorEmails = new Set(resolvedRows.map(({ person }) => person.supervisorEmail));
  const listedEmails = new Set(rows.map(({ person }) => person.email));
  for (const { email, active, role } of members) {
    if (
      active &&
      role !== "supervisor" &&
      supervisorEmails.has(email) &&
      !listedEmails.has(email)
    ) {
      resolvedRows.push({ row: null, person: personImportSchema.parse({ email }), refusal: null });
    }
  }
  return resolvedRows.map(({ person, ...resolvedRow }) => {
    const role = person.role ?? (supervisorEmails.has(person.email) ? "supervisor" : null);
    return { ...resolvedRow, person: { ...person, role } };
  });
}
