import { auditEventSchema, type AuditCategory, type AuditEvent } from "@hourtide/domain";
import { ScrollText } from "lucide-react";
import { useState, type ReactElement } from "react";
import { useCompany } from "../../hooks/companyData";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { formatCount } from "../../ui/formatCount";
import { formatInstant } from "../../ui/formatInstant";
import { Select, type SelectOption } from "../../ui/forms/Select";
import { Page } from "../../ui/Page";
import { QueryView } from "../../ui/QueryView";
import type { DataColumn } from "../../ui/table/DataColumn";
import { DataTable } from "../../ui/table/DataTable";
import { RowTitle } from "../../ui/table/RowTitle";
import { AuditEventDialog } from "./AuditEventDialog";
import { useAuditEvents } from "./useAuditEvents";

const CATEGORY_LABELS: Record<AuditCategory, string> = {
  company: "Company",
  people: "People",
  catalog: "Set-up",
  timesheets: "Timesheets",
  leave: "Leave",
  imports: "Imports",
  exports: "Exports",
};

const CATEGORY_OPTIONS: SelectOption<AuditCategory | "all">[] = [
  { value: "all", label: "All areas" },
  ...auditEventSchema.shape.category.options.map((value) => ({
    value,
    label: CATEGORY_LABELS[value],
  })),
];

// Several server pages fit on one table page, so that older events appear below the current ones.
const TABLE_PAGE_SIZE = 500;

function getEventText({ summary, actorName, reason, changes }: AuditEvent): string {
  return [summary, actorName, reason, ...changes.flatMap(Object.values)].join(" ");
}

export function AuditLogPage(): ReactElement {
  const { timeZone } = useCompany();
  const [category, setCategory] = useState<AuditCategory | "all">("all");
  const [openEvent, setOpenEvent] = useState<AuditEvent | null>(null);
  const query = useAuditEvents(category === "all" ? null : category);

  const columns: DataColumn<AuditEvent>[] = [
    {
      heading: "What",
      render: (event) => (
        <RowTitle
          title={event.summary}
          detail={event.reason ?? undefined}
          onClick={() => setOpenEvent(event)}
        />
      ),
      className: "w-1/2",
    },
    { heading: "Who", render: ({ actorName }) => actorName },
    {
      heading: "When",
      render: ({ at }) => formatInstant(at, timeZone),
      className: "whitespace-nowrap tabular-nums",
    },
    { heading: "Area", render: (event) => CATEGORY_LABELS[event.category] },
  ];

  return (
    <Page
      title="Audit log"
      description="Who changed what in the back office, in the company's time zone."
    >
      <QueryView query={query}>
        {(events) => (
          <>
            <DataTable
              label="Events"
              rows={events}
              columns={columns}
              getRowId={({ id }) => id}
              getSearchText={getEventText}
              pageSize={TABLE_PAGE_SIZE}
              toolbar={
                <Select
                  label="Area"
                  hidesLabel
                  options={CATEGORY_OPTIONS}
                  value={category}
                  onChange={setCategory}
                />
              }
              empty={
                <EmptyState
                  icon={ScrollText}
                  title="Nothing recorded yet"
                  message="Each change made in the back office will be listed here."
                />
              }
            />
            {query.hasNextPage && (
              <div className="flex flex-col items-center gap-2 text-center">
                <p className="text-caption text-text-muted">
                  The list and its search cover the latest {formatCount(events.length)} events.
                </p>
                <Button
                  variant="secondary"
                  isLoading={query.isFetching}
                  onClick={() => query.fetchNextPage()}
                >
                  Load older events
                </Button>
              </div>
            )}
          </>
        )}
      </QueryView>
      {openEvent && <AuditEventDialog event={openEvent} onClose={() => setOpenEvent(null)} />}
    </Page>
  );
}
