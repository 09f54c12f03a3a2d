import type { Account, Project } from "../model/company";

/** Returns the projects that are offered for new hours: active ones of active accounts. */
export function listOpenProjects(
  projects: readonly Project[],
  accounts: readonly Account[],
): Project[] {
  const activeAccountIds = new Set(accounts.filter(({ active }) => active).map(({ id }) => id));
  return projects.filter(({ active, accountId }) => active && activeAccountIds.has(accountId));
}
