import {
  auditEventSchema,
  dateSchema,
  type AuditCategory,
  type AuditEvent,
} from "@hourtide/domain";
import { ScrollText, Search } from "lucide-react";
import { useDeferredValue, useState, type ReactElement } from "react";
import { useCompany } from "../../hooks/companyData";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { formatInstant } from "../../ui/formatInstant";
import { DateInput } from "../../ui/forms/DateInput";
import { Select, type SelectOption } from "../../ui/forms/Select";
import { NoSearchResults } from "../../ui/NoSearchResults";
import { Page } from "../../ui/Page";
import { QueryView } from "../../ui/QueryView";
import { SearchInput } from "../../ui/SearchInput";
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

export function AuditLogPage(): ReactElement {
  const { timeZone } = useCompany();
  const [category, setCategory] = useState<AuditCategory | "all">("all");
  const [openEvent, setOpenEvent] = useState<AuditEvent | null>(null);
  const [endDateText, setEndDateText] = useState("");
  const [searchText, setSearchText] = useState("");
  const endDate = dateSchema.safeParse(endDateText).data ?? null;
  const { query, matchingEvents, isSearching } = useAuditEvents({
    category: category === "all" ? null : category,
    endDate,
    searchText: useDeferredValue(searchText),
  });
  const oldestEvent = query.data?.at(-1);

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

  function renderEmptyState(loadedCount: number): ReactElement {
    if (isSearching)
      return <EmptyState icon={Search} tone="neutral" title="Searching older events…" />;
    if (loadedCount > 0) return <NoSearchResults />;
    if (category !== "all" || endDate) {
      return (
        <EmptyState
          icon={ScrollText}
          tone="neutral"
          title="No events match these filters"
          message="Choose another area or date."
        />
      );
    }
    return (
      <EmptyState
        icon={ScrollText}
        title="Nothing recorded yet"
        message="Each change made in the back office will be listed here."
      />
    );
  }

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
              rows={matchingEvents}
              columns={columns}
              getRowId={({ id }) => id}
              pageSize={TABLE_PAGE_SIZE}
              toolbar={
                <>
                  <SearchInput label="Search events" value={searchText} onChange={setSearchText} />
                  <DateInput
                    label="Up to"
                    value={endDateText}
                    onChange={setEndDateText}
                    className="flex-row! items-center gap-2 *:first:shrink-0"
                  />
                  <Select
                    label="Area"
                    hidesLabel
                    options={CATEGORY_OPTIONS}
                    value={category}
                    onChange={setCategory}
                  />
                </>
              }
              empty={renderEmptyState(events.length)}
            />
            {query.hasNextPage && oldestEvent && (
              <div className="flex flex-col items-center gap-2 text-center">
                <p className="text-caption text-text-muted">
                  {searchText ? "Searched" : "Listed"} back to{" "}
                  {formatInstant(oldestEvent.at, timeZone)}.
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
