import { groupBy, type Account, type Project, type Unstamped } from "@hourtide/domain";
import { BriefcaseBusiness, FolderKanban, Plus } from "lucide-react";
import { useState, type ReactElement } from "react";
import { usePreload, useRecords, useRecordsById } from "../../hooks/companyData";
import { useMembership } from "../../hooks/useMembership";
import { useOperation } from "../../hooks/useOperation";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Page } from "../../ui/Page";
import { Tabs } from "../../ui/Tabs";
import { ImportLink } from "../imports/ImportLink";
import { AccountDialog } from "./AccountDialog";
import { CatalogTable } from "./CatalogTable";
import { createDraft } from "./createDraft";
import { ProjectDialog } from "./ProjectDialog";

export function ProjectsPage(): ReactElement {
  usePreload("projects", "accounts");
  const { companyId } = useMembership();
  const projects = useRecords("projects");
  const accounts = useRecords("accounts");
  const accountsById = useRecordsById("accounts");
  const projectOperation = useOperation("saveProject");
  const accountOperation = useOperation("saveAccount");
  const [tab, setTab] = useState("projects");
  const [editedProject, setEditedProject] = useState<Unstamped<Project> | null>(null);
  const [editedAccount, setEditedAccount] = useState<Unstamped<Account> | null>(null);

  const activeProjects = projects.filter(({ active }) => active);
  const activeAccountCount = accounts.filter(({ active }) => active).length;
  const projectsByAccountId = groupBy(activeProjects, ({ accountId }) => accountId);

  function saveProject(project: Unstamped<Project>, seen?: Unstamped<Project>): Promise<unknown> {
    return projectOperation.mutateAsync({ companyId, project, seen });
  }

  function saveAccount(account: Unstamped<Account>, seen?: Unstamped<Account>): Promise<unknown> {
    return accountOperation.mutateAsync({ companyId, account, seen });
  }

  function getAccountName({ accountId }: Project): string {
    const account = accountsById.get(accountId);
    if (!account) return "";
    return account.active ? account.name : `${account.name} (archived)`;
  }

  return (
    <Page
      title="Projects"
      description="People log hours on projects. Each belongs to an account, such as a client."
      actions={
        <>
          <ImportLink kind="projects" />
          <Button
            variant={activeAccountCount > 0 ? "secondary" : "primary"}
            icon={Plus}
            onClick={() => setEditedAccount(createDraft())}
          >
            Add account
          </Button>
          {activeAccountCount > 0 && (
            <Button
              icon={Plus}
              onClick={() => setEditedProject({ ...createDraft(), accountId: "" })}
            >
              Add project
            </Button>
          )}
        </>
      }
    >
      <Tabs
        label="Projects and accounts"
        tabs={[
          { value: "projects", label: "Projects", count: activeProjects.length },
          { value: "accounts", label: "Accounts", count: activeAccountCount },
        ]}
        value={tab}
        onChange={setTab}
      >
        {tab === "projects" ? (
          <CatalogTable
            label="Projects"
            items={projects}
            columns={[{ heading: "Account", getValue: getAccountName, className: "w-2/5" }]}
            getSearchText={(project) => `${project.name} ${getAccountName(project)}`}
            archiveDescription="It will no longer be offered for new hours. Its hours stay in every report."
            onEdit={setEditedProject}
            onSave={saveProject}
            empty={
              <EmptyState
                icon={FolderKanban}
                title="No projects yet"
                message={
                  activeAccountCount > 0
                    ? "Add a project so that people can log hours."
                    : "Add an account first, then a project for people to log hours on."
                }
              />
            }
          />
        ) : (
          <CatalogTable
            label="Accounts"
            items={accounts}
            columns={[
              {
                heading: "Active projects",
                getValue: ({ id }) => projectsByAccountId.get(id)?.length ?? 0,
                isNumeric: true,
              },
            ]}
            archiveDescription="None of its projects will be offered for new hours. Their hours stay in every report."
            onEdit={setEditedAccount}
            onSave={saveAccount}
            empty={
              <EmptyState
                icon={BriefcaseBusiness}
                title="No accounts yet"
                message="Add one for each client, and one for your own internal work."
              />
            }
          />
        )}
      </Tabs>
      {editedProject && (
        <ProjectDialog
          record={editedProject}
          onSave={saveProject}
          onClose={() => setEditedProject(null)}
        />
      )}
      {editedAccount && (
        <AccountDialog
          record={editedAccount}
          onSave={saveAccount}
          onClose={() => setEditedAccount(null)}
        />
      )}
    </Page>
  );
}
