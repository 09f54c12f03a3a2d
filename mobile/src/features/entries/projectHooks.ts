import { addDays, indexById, listOpenProjects, type Account, type Project } from "@hourtide/domain";
import memoizeOne from "memoize-one";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useEntries, useRecords, useRecordsById, useToday } from "../../store";

const RECENT_DAY_COUNT = 45;
const MAX_RECENT_PROJECT_COUNT = 5;

/** Shared by all components, because a company can have thousands of projects. */
const indexOpenProjects = memoizeOne((projects: readonly Project[], accounts: readonly Account[]) =>
  indexById(listOpenProjects(projects, accounts)),
);

/** The projects that are offered for new hours, by id. */
export function useOpenProjects(): ReadonlyMap<string, Project> {
  return indexOpenProjects(useRecords("projects"), useRecords("accounts"));
}

/** The open projects that the user has logged hours on lately, the last one first. */
export function useRecentProjects(): Project[] {
  const today = useToday();
  const openProjects = useOpenProjects();
  const { entries } = useEntries({
    startDate: addDays(today, -RECENT_DAY_COUNT),
    endDate: addDays(today, RECENT_DAY_COUNT),
  });
  const recentProjects = useMemo(() => {
    const projectIds = [...entries]
      .sort((first, second) => first.updatedAt - second.updatedAt)
      .reverse()
      .map(({ projectId }) => projectId);
    return [...new Set(projectIds)]
      .flatMap((projectId) => openProjects.get(projectId) ?? [])
      .slice(0, MAX_RECENT_PROJECT_COUNT);
  }, [entries, openProjects]);
  // Most changes of the entries leave the list equal, and it then keeps its identity.
  const reuseIfEqual = useShallow((projects: Project[]) => projects);
  return reuseIfEqual(recentProjects);
}

/** Archived projects and accounts keep their names. Both are absent for another company's project. */
export function useProjectNames(projectId: string): { projectName?: string; accountName?: string } {
  const project = useRecordsById("projects").get(projectId);
  const accountsById = useRecordsById("accounts");
  return {
    projectName: project?.name,
    accountName: project && accountsById.get(project.accountId)?.name,
  };
}
