import { isActiveSupervisor } from "../access/authority";
import {
  formatSchedules,
  getPersonDisplayFields,
  listChanges,
  NO_VALUE,
  type DisplayFields,
} from "../audit/displayFields";
import { getLeaveYearNumber } from "../balances/leaveYears";
import { hasValidEmploymentDates } from "../employment/employment";
import type { AuditChange } from "../model/audit";
import { schedulesSchema } from "../model/company";
import { dayCountSchema } from "../model/fields";
import type { LeaveType } from "../model/leave";
import { MAX_ADJUSTMENT_COUNT } from "../model/membership";
import { REFUSAL_MESSAGES } from "../refusals";
import { groupBy } from "../utilities/arrays";
import {
  applyPersonRow,
  findOpeningBalance,
  type ImportedPerson,
  type PeopleImportState,
} from "./applyPersonRow";
import { acceptRow, refuseRow, type ImportOutcome } from "./importOutcomes";
import { personImportSchema, type PersonImport } from "./importRows";

export interface PlannedPerson {
  outcome: ImportOutcome;
  /** The person after the import. */
  person: ImportedPerson;
  changes: AuditChange[];
}

interface Draft {
  stored: ImportedPerson | undefined;
  person: ImportedPerson;
  refusal: ImportOutcome | null;
}

/** Returns the leave types that have a balance today, and so can take imported figures. */
export function listBalanceLeaveTypes({
  company,
  leaveTypes,
  today,
}: Pick<PeopleImportState, "company" | "leaveTypes" | "today">): LeaveType[] {
  const currentYear = getLeaveYearNumber(company.leaveYearStart, today);
  return leaveTypes.filter(
    ({ active, allowance }) => active && allowance && allowance.firstYear <= currentYear,
  );
}

/** Checks what does not depend on other people. */
function findRowRefusal(
  row: PersonImport,
  person: ImportedPerson,
  balanceTypeIds: ReadonlySet<string>,
): ImportOutcome | null {
  if (!person.active)
    return refuseRow("email", "This person is deactivated. Reactivate them first.");
  if (!person.displayName) return refuseRow("name", "A new person needs a name.");
  if (!hasValidEmploymentDates(person)) {
    return refuseRow("employmentEnd", REFUSAL_MESSAGES["end-before-start"]);
  }
  if (person.supervisorId === person.userId) {
    return refuseRow("supervisor", REFUSAL_MESSAGES["own-supervisor"]);
  }
  const leaveFigures = [...row.allowances, ...row.openingBalances];
  if (leaveFigures.some(({ leaveTypeId }) => !balanceTypeIds.has(leaveTypeId))) {
    return refuseRow(null, "A leave type in this row has no allowance this year.");
  }
  if (person.adjustments.length > MAX_ADJUSTMENT_COUNT) {
    return refuseRow(null, REFUSAL_MESSAGES["too-many-adjustments"]);
  }
  if (person.adjustments.some(({ days }) => !dayCountSchema.safeParse(days).success)) {
    return refuseRow(null, "A balance in this row is more than 366 days from the present one.");
  }
  const scheduleIssue = schedulesSchema.safeParse(person.schedules).error?.issues[0];
  return scheduleIssue ? refuseRow("scheduleFrom", scheduleIssue.message) : null;
}

/** Checks the accepted drafts against the company as it would be. Returns whether all passed. */
function checkRelations(drafts: readonly Draft[], members: readonly ImportedPerson[]): boolean {
  const accepted = drafts.filter(({ refusal }) => !refusal);
  const peopleById = indexPeople([...members, ...accepted.map(({ person }) => person)]);
  const activePeople = [...peopleById.values()].filter(({ active }) => active);
  const teams = groupBy(activePeople, ({ supervisorId }) => supervisorId);
  const takenNumbers = new Set(
    members
      .filter(
        ({ userId, employeeNumber }) => peopleById.get(userId)?.employeeNumber === employeeNumber,
      )
      .map(({ employeeNumber }) => employeeNumber),
  );

  function findRefusal({ stored, person }: Draft): ImportOutcome | null {
    if (person.supervisorId && person.supervisorId !== stored?.supervisorId) {
      const supervisor = peopleById.get(person.supervisorId);
      if (!supervisor) {
        return refuseRow(
          "supervisor",
          "The supervisor is not in the company, and no row that can be imported adds them.",
        );
      }
      if (!isActiveSupervisor(supervisor)) {
        return refuseRow("supervisor", REFUSAL_MESSAGES["invalid-supervisor"]);
      }
    }
    if (stored?.role === "supervisor" && person.role !== "supervisor" && teams.has(person.userId)) {
      return refuseRow("role", REFUSAL_MESSAGES["supervisor-has-team"]);
    }
    if (person.employeeNumber && person.employeeNumber !== stored?.employeeNumber) {
      if (takenNumbers.has(person.employeeNumber)) {
        return refuseRow("employeeNumber", REFUSAL_MESSAGES["employee-number-taken"]);
      }
      takenNumbers.add(person.employeeNumber);
    }
    return null;
  }

  for (const draft of accepted) draft.refusal = findRefusal(draft);
  return accepted.every(({ refusal }) => !refusal);
}

function indexPeople(people: readonly ImportedPerson[]): Map<string, ImportedPerson> {
  return new Map(people.map((person) => [person.userId, person]));
}

function describePerson(
  person: ImportedPerson,
  peopleById: ReadonlyMap<string, ImportedPerson>,
  leaveTypes: readonly LeaveType[],
): DisplayFields {
  const fields = getPersonDisplayFields(person, peopleById.get(person.supervisorId ?? ""));
  fields.Schedule = formatSchedules(person.schedules);
  for (const { id, name } of leaveTypes) {
    const allowance = person.allowances.find(({ leaveTypeId }) => leaveTypeId === id);
    fields[`${name} allowance`] = allowance ? `${allowance.daysPerYear} a year` : "Company default";
    fields[`${name} left`] = findOpeningBalance(person, id)?.reason ?? NO_VALUE;
  }
  return fields;
}

function formatChange({ label, before, after }: AuditChange): string {
  return before === null ? `${label}: ${after}` : `${label}: ${before} → ${after}`;
}

/** Matches people by address, and decides each row. A supervisor may be in any of `rows`. */
export function planPeopleImport(
  rows: readonly PersonImport[],
  state: PeopleImportState,
): PlannedPerson[] {
  const membersByEmail = new Map(state.members.map((member) => [member.email, member]));
  const balanceTypes = listBalanceLeaveTypes(state);
  const balanceTypeIds = new Set(balanceTypes.map(({ id }) => id));
  const drafts = rows.map((row): Draft => {
    const { email, supervisorEmail } = row;
    const stored = membersByEmail.get(email);
    const supervisorId = membersByEmail.get(supervisorEmail ?? "")?.userId ?? supervisorEmail;
    const person = applyPersonRow(stored, row, supervisorId, state);
    return { stored, person, refusal: findRowRefusal(row, person, balanceTypeIds) };
  });
  // Refusing one row can invalidate others, such as those of the refused supervisor's team.
  let areRelationsValid = false;
  while (!areRelationsValid) areRelationsValid = checkRelations(drafts, state.members);

  const peopleById = indexPeople([...drafts.map(({ person }) => person), ...state.members]);
  return drafts.map(({ stored, person, refusal }) => {
    if (refusal) return { outcome: refusal, person, changes: [] };
    // A new person is compared with one who has only a name, so that defaults are not listed.
    const nameOnlyRow = personImportSchema.parse({
      email: person.email,
      displayName: person.displayName,
    });
    const baseline = stored ?? applyPersonRow(undefined, nameOnlyRow, null, state);
    const changes = listChanges(
      describePerson(baseline, peopleById, balanceTypes),
      describePerson(person, peopleById, balanceTypes),
    ).map((change) => (stored ? change : { ...change, before: null }));
    const detail = changes.map(formatChange).join("\n");
    const storedAction = changes.length > 0 ? "change" : "keep";
    return { outcome: acceptRow(stored ? storedAction : "add", detail), person, changes };
  });
}
