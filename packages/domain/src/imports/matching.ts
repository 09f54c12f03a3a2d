import type { Membership } from "../model/membership";
import { groupBy } from "../utilities/arrays";
import { removeAccents } from "../utilities/text";

/** Returns a key that is equal for names that differ only in letter case or spacing. */
export function getMatchKey(name: string): string {
  return name.normalize("NFKC").replace(/\s+/g, " ").replaceAll("’", "'").trim().toLowerCase();
}

export function getProjectKey(accountName: string, projectName: string): string {
  return `${getMatchKey(accountName)}\n${getMatchKey(projectName)}`;
}

/** How a file names a person. Either field may be empty. */
export interface PersonReference {
  displayName: string;
  email: string;
}

export function getPersonKey({ displayName, email }: PersonReference): string {
  return email || getMatchKey(displayName);
}

/** Ignores accents and word order, so that "Muller, Zoe" equals "Zoë Müller". */
export function getPersonNameKey(displayName: string): string {
  const letters = removeAccents(getMatchKey(displayName));
  return letters.split(/[ ,]+/).sort().join(" ");
}

/**
 * Returns user ids by `getPersonKey`. People match by address. Those without one match by a name
 * that only one of `people` and only one of `members` has.
 */
export function matchPeople(
  people: readonly PersonReference[],
  members: readonly Pick<Membership, "userId" | "displayName" | "email">[],
): Map<string, string> {
  const membersByEmail = new Map(members.map((member) => [member.email, member]));
  const membersByName = groupBy(members, ({ displayName }) => getPersonNameKey(displayName));
  const peopleByName = groupBy(people, ({ displayName }) => getPersonNameKey(displayName));

  const userIds = new Map<string, string>();
  for (const person of people) {
    const nameKey = getPersonNameKey(person.displayName);
    const candidates = membersByName.get(nameKey) ?? [];
    const isUniqueName = candidates.length === 1 && peopleByName.get(nameKey)?.length === 1;
    const nameMatch = isUniqueName ? candidates[0] : undefined;
    const member = person.email ? membersByEmail.get(person.email) : nameMatch;
    if (member) userIds.set(getPersonKey(person), member.userId);
  }
  return userIds;
}
