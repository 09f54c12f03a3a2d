import type { Account, Project } from "../model/company";
import type { Unstamped } from "../model/fields";
import { joinDetails } from "../utilities/joinDetails";
import { acceptRow, type ImportOutcome } from "./importOutcomes";
import type { ProjectImport } from "./importRows";
import { getMatchKey } from "./matching";

export interface Catalog {
  accounts: readonly Unstamped<Account>[];
  projects: readonly Unstamped<Project>[];
}

/** `accounts` and `projects` are the records to write. */
export interface ProjectImportPlan extends Catalog {
  /** One for each row, in order. */
  outcomes: (ImportOutcome & { projectId: string | null })[];
}

/** Where an active and an archived record share a key, the active one wins. */
function indexByKey<T extends { active: boolean }>(
  records: readonly T[],
  getKey: (record: T) => string,
): Map<string, T> {
  const activeLast = [...records].sort((a, b) => Number(a.active) - Number(b.active));
  return new Map(activeLast.map((record) => [getKey(record), record]));
}

function getKeyInAccount({ accountId, name }: Pick<Project, "accountId" | "name">): string {
  return `${accountId}_${getMatchKey(name)}`;
}

function getImportOutcome(stored: { active: boolean } | undefined, active: boolean): ImportOutcome {
  if (!stored) return acceptRow("add", active ? "" : "Archived");
  if (stored.active === active) return acceptRow("keep");
  return acceptRow("change", active ? "Restored" : "Archived");
}

/** Matches accounts by name, and projects by name within their account. */
export function planProjectImport(
  rows: readonly ProjectImport[],
  catalog: Catalog,
  createId: () => string,
): ProjectImportPlan {
  const accountsByKey = indexByKey(catalog.accounts, ({ name }) => getMatchKey(name));
  const projectsByKey = indexByKey(catalog.projects, getKeyInAccount);
  const writtenAccounts = new Map<string, Unstamped<Account>>();
  const writtenProjects = new Map<string, Unstamped<Project>>();

  const outcomes = rows.map(({ accountName, projectName, active }) => {
    const storedAccount = accountsByKey.get(getMatchKey(accountName));
    const account = {
      id: storedAccount?.id ?? createId(),
      name: storedAccount?.name ?? accountName,
      active: (projectName === null ? active : null) ?? storedAccount?.active ?? true,
    };
    const accountOutcome = getImportOutcome(storedAccount, account.active);
    accountsByKey.set(getMatchKey(accountName), account);
    if (accountOutcome.action !== "keep") writtenAccounts.set(account.id, account);
    if (projectName === null) return { ...accountOutcome, projectId: null };

    const projectKey = getKeyInAccount({ accountId: account.id, name: projectName });
    const storedProject = projectsByKey.get(projectKey);
    const project = {
      id: storedProject?.id ?? createId(),
      accountId: account.id,
      name: storedProject?.name ?? projectName,
      active: active ?? storedProject?.active ?? true,
    };
    const projectOutcome = getImportOutcome(storedProject, project.active);
    projectsByKey.set(projectKey, project);
    if (projectOutcome.action !== "keep") writtenProjects.set(project.id, project);
    const details = [storedAccount ? "" : "New account", projectOutcome.detail];
    return {
      ...projectOutcome,
      detail: joinDetails(...details),
      projectId: project.id,
    };
  });
  return {
    outcomes,
    accounts: [...writtenAccounts.values()],
    projects: [...writtenProjects.values()],
  };
}
