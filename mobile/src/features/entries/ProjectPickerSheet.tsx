import { groupBy, type Project } from "@hourtide/domain";
import { useMemo, type ReactNode } from "react";
import { useRecords } from "../../store";
import { SelectSheet } from "../../ui";
import { useOpenProjects, useRecentProjects } from "./projectHooks";
import { ProjectMarker } from "./ProjectMarker";
import { toSortedOptions } from "./toSortedOptions";

interface ProjectPickerSheetProps {
  projectId?: string;
  onSelect: (project: Project) => void;
  onClose: () => void;
}

/** Searches across accounts and projects. Recent projects come first, then the rest by account. */
export function ProjectPickerSheet({
  projectId,
  onSelect,
  onClose,
}: ProjectPickerSheetProps): ReactNode {
  const accounts = useRecords("accounts");
  const openProjects = useOpenProjects();
  const recentProjects = useRecentProjects();

  const options = useMemo(() => {
    const projectsByAccountId = groupBy([...openProjects.values()], ({ accountId }) => accountId);
    const recentRanks = new Map(recentProjects.map(({ id }, index) => [id, index]));
    const getRank = (id: string): number => recentRanks.get(id) ?? recentRanks.size;
    return toSortedOptions(accounts)
      .flatMap((account) =>
        toSortedOptions(projectsByAccountId.get(account.value) ?? []).map((project) => ({
          ...project,
          description: account.label,
        })),
      )
      .sort((first, second) => getRank(first.value) - getRank(second.value));
  }, [accounts, openProjects, recentProjects]);

  return (
    <SelectSheet
      searchable
      title="Account and project"
      options={options}
      value={projectId}
      renderLeading={(id) => <ProjectMarker projectId={id} />}
      onClose={onClose}
      onSelect={(selectedId) => {
        const project = openProjects.get(selectedId);
        if (project) onSelect(project);
      }}
    />
  );
}
