import type { Project } from "@hourtide/domain";
import Search from "lucide-react-native/icons/search";
import { memo, useMemo, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useRecords } from "../../store";
import { Button, SelectField, Stack } from "../../ui";
import type { EditorForm } from "./editorForm";
import { useOpenProjects } from "./projectHooks";
import { ProjectPickerSheet } from "./ProjectPickerSheet";
import { toSortedOptions } from "./toSortedOptions";

interface ProjectFieldsProps {
  form: EditorForm;
  /** The edited entry's project, which stays selectable for that entry after it is archived. */
  savedProject?: Project;
  disabled: boolean;
}

export const ProjectFields = memo(function ProjectFields({
  form,
  savedProject,
  disabled,
}: ProjectFieldsProps): ReactNode {
  const { control, setValue } = form;
  const accounts = useRecords("accounts");
  const openProjects = useOpenProjects();
  const [accountId, projectId] = useWatch({ control, name: ["accountId", "projectId"] });
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const projects = useMemo(() => {
    const isArchived = savedProject && !openProjects.has(savedProject.id);
    return [...openProjects.values(), ...(isArchived ? [savedProject] : [])];
  }, [openProjects, savedProject]);
  const accountOptions = useMemo(() => {
    const accountIds = new Set(projects.map((project) => project.accountId));
    return toSortedOptions(accounts.filter(({ id }) => accountIds.has(id)));
  }, [accounts, projects]);
  const projectOptions = useMemo(
    () => toSortedOptions(projects.filter((project) => project.accountId === accountId)),
    [projects, accountId],
  );

  function selectProject(project: Project): void {
    setValue("accountId", project.accountId, { shouldDirty: true });
    setValue("projectId", project.id, { shouldDirty: true, shouldValidate: true });
  }

  function handleAccountChange(nextAccountId: string): void {
    const [project, ...others] = projects.filter((other) => other.accountId === nextAccountId);
    if (project && others.length === 0) selectProject(project);
    else setValue("projectId", "", { shouldDirty: true });
  }

  return (
    <>
      <SelectField
        control={control}
        name="accountId"
        label="Account"
        options={accountOptions}
        disabled={disabled}
        onChange={handleAccountChange}
      />
      <Stack gap="xxs">
        <SelectField
          control={control}
          name="projectId"
          label="Project"
          options={projectOptions}
          disabled={disabled}
          onOpen={accountId ? undefined : () => setIsSearchOpen(true)}
        />
        {!disabled && (
          <Button
            compact
            variant="text"
            icon={Search}
            label="Search all projects"
            style={styles.search}
            onPress={() => setIsSearchOpen(true)}
          />
        )}
      </Stack>
      {isSearchOpen && (
        <ProjectPickerSheet
          projectId={projectId}
          onSelect={selectProject}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  search: { alignSelf: "flex-start", marginBottom: -12, paddingHorizontal: 0 },
});
