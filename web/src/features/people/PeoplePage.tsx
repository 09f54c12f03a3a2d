import type { Membership } from "@hourtide/domain";
import { Plus, Upload, Users } from "lucide-react";
import { useMemo, useState, type ReactElement } from "react";
import { useRecords, useRecordsById } from "../../hooks/companyData";
import { useMembership } from "../../hooks/useMembership";
import { Button, ButtonLink } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Select, type SelectOption } from "../../ui/forms/Select";
import { Page } from "../../ui/Page";
import { StatusPill } from "../../ui/StatusPill";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { RowTitle } from "../../ui/table/RowTitle";
import { AddPersonDialog } from "./AddPersonDialog";
import {
  describeRole,
  describeStatus,
  describeSupervisor,
  findSupervisor,
  needsInvitation,
} from "./describePerson";
import { InvitationsBanner } from "./InvitationsBanner";
import { NoApproverBanner } from "./NoApproverBanner";

type MembersById = ReadonlyMap<string, Membership>;
type FiltersByLabel = Record<string, (person: Membership, membersById: MembersById) => boolean>;

const ROLE_FILTERS: FiltersByLabel = {
  "All roles": () => true,
  Employees: ({ role }) => role === "employee",
  Supervisors: ({ role }) => role === "supervisor",
  Administrators: ({ isAdministrator }) => isAdministrator,
};

const STATUS_FILTERS: FiltersByLabel = {
  "Current staff": ({ active }) => active,
  "Not invited": needsInvitation,
  "No supervisor": (person, membersById) =>
    person.active && !findSupervisor(person, membersById)?.active,
  Deactivated: ({ active }) => !active,
  Everyone: () => true,
};

function listOptions(filters: FiltersByLabel): SelectOption[] {
  return Object.keys(filters).map((label) => ({ value: label, label }));
}

function getSearchText({ displayName, email, employeeNumber }: Membership): string {
  return `${displayName} ${email} ${employeeNumber}`;
}

function createColumns(membersById: MembersById): DataColumn<Membership>[] {
  return [
    {
      heading: "Name",
      getValue: ({ displayName }) => displayName,
      render: ({ userId, displayName, email }) => (
        <RowTitle title={displayName} detail={email} hasAvatar to={`/people/${userId}`} />
      ),
      className: "w-[38%]",
    },
    { heading: "Number", getValue: ({ employeeNumber }) => employeeNumber },
    { heading: "Role", getValue: describeRole },
    { heading: "Supervisor", getValue: (person) => describeSupervisor(person, membersById) },
    {
      heading: "Status",
      getValue: (person) => describeStatus(person).label,
      render: (person) => <StatusPill {...describeStatus(person)} />,
    },
  ];
}

function PeopleTable(): ReactElement {
  const members = useRecords("memberships");
  const membersById = useRecordsById("memberships");
  const [role, setRole] = useState("All roles");
  const [status, setStatus] = useState("Current staff");
  const rows = useMemo(
    () =>
      members.filter(
        (person) =>
          ROLE_FILTERS[role]?.(person, membersById) &&
          STATUS_FILTERS[status]?.(person, membersById),
      ),
    [members, membersById, role, status],
  );
  return (
    <DataTable
      label="People"
      rows={rows}
      columns={createColumns(membersById)}
      getRowId={({ userId }) => userId}
      getSearchText={getSearchText}
      initialSort={{ heading: "Name" }}
      toolbar={
        <>
          <Select
            label="Role"
            hidesLabel
            options={listOptions(ROLE_FILTERS)}
            value={role}
            onChange={setRole}
          />
          <Select
            label="Status"
            hidesLabel
            options={listOptions(STATUS_FILTERS)}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      empty={
        <EmptyState
          icon={Users}
          tone="neutral"
          title="Nobody matches these filters"
          message="Choose another role or status."
        />
      }
    />
  );
}

export function PeoplePage(): ReactElement {
  // Every other person can be approved by the signed-in administrator.
  const administrator = useMembership();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Page
      title="People"
      description="Everyone who logs hours, approves them or runs the back office."
      actions={
        <>
          <ButtonLink to="/imports?kind=people" variant="secondary" icon={Upload}>
            Import
          </ButtonLink>
          <Button icon={Plus} onClick={() => setIsAdding(true)}>
            Add person
          </Button>
        </>
      }
    >
      <NoApproverBanner person={administrator} />
      <InvitationsBanner />
      <PeopleTable />
      {isAdding && <AddPersonDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
