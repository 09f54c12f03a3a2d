import type { Membership } from "@hourtide/domain";
import { Users } from "lucide-react";
import { useMemo, type ReactElement } from "react";
import { useRecordsById } from "../../hooks/companyData";
import { EmptyState } from "../../ui/EmptyState";
import { Select } from "../../ui/forms/Select";
import { StatusPill } from "../../ui/StatusPill";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { RowTitle } from "../../ui/table/RowTitle";
import { describeRole, describeStatus, describeSupervisor } from "./describePerson";
import { filterPeople, ROLE_FILTERS, STATUS_FILTERS } from "./peopleFilters";
import { usePeopleView } from "./usePeopleView";

function getSearchText({ displayName, email, employeeNumber }: Membership): string {
  return `${displayName} ${email} ${employeeNumber}`;
}

function createColumns(membersById: ReadonlyMap<string, Membership>): DataColumn<Membership>[] {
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

export function PeopleTable(): ReactElement {
  const membersById = useRecordsById("memberships");
  const { view, updateView } = usePeopleView();
  const rows = useMemo(
    () => filterPeople(membersById, view.role, view.status),
    [membersById, view.role, view.status],
  );
  return (
    <DataTable
      label="People"
      rows={rows}
      columns={createColumns(membersById)}
      getRowId={({ userId }) => userId}
      getSearchText={getSearchText}
      initialSort={{ heading: "Name" }}
      viewState={{ view, updateView }}
      toolbar={
        <>
          <Select
            label="Role"
            hidesLabel
            options={ROLE_FILTERS}
            value={view.role}
            onChange={(role) => updateView({ role })}
          />
          <Select
            label="Status"
            hidesLabel
            options={STATUS_FILTERS}
            value={view.status}
            onChange={(status) => updateView({ status })}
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
