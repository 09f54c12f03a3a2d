import type { Membership } from "@hourtide/domain";
import type { SelectOption } from "../../ui/forms/Select";
import { findSupervisor, needsInvitation } from "./describePerson";

interface PeopleFilter extends SelectOption {
  matches: (person: Membership, membersById: ReadonlyMap<string, Membership>) => boolean;
}

export const ROLE_FILTERS: PeopleFilter[] = [
  { value: "all", label: "All roles", matches: () => true },
  { value: "employee", label: "Employees", matches: ({ role }) => role === "employee" },
  { value: "supervisor", label: "Supervisors", matches: ({ role }) => role === "supervisor" },
  { value: "administrator", label: "Administrators", matches: (person) => person.isAdministrator },
];

export const STATUS_FILTERS: PeopleFilter[] = [
  { value: "active", label: "Current staff", matches: ({ active }) => active },
  { value: "not-invited", label: "Not invited", matches: needsInvitation },
  {
    value: "no-supervisor",
    label: "No supervisor",
    matches: (person, membersById) => person.active && !findSupervisor(person, membersById)?.active,
  },
  { value: "deactivated", label: "Deactivated", matches: ({ active }) => !active },
  { value: "all", label: "Everyone", matches: () => true },
];

/** `role` and `status` are values from `ROLE_FILTERS` and `STATUS_FILTERS`. */
export function filterPeople(
  membersById: ReadonlyMap<string, Membership>,
  role: string,
  status: string,
): Membership[] {
  const filters = [
    ...ROLE_FILTERS.filter(({ value }) => value === role),
    ...STATUS_FILTERS.filter(({ value }) => value === status),
  ];
  return [...membersById.values()].filter((person) =>
    filters.every(({ matches }) => matches(person, membersById)),
  );
}
