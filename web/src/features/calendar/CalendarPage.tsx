import type { DateRange, Membership, ReportLeave } from "@hourtide/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { clsx } from "clsx";
import { SearchX } from "lucide-react";
import { useDeferredValue, useState, type ReactElement } from "react";
import { PreloadBoundary } from "../../layouts/PreloadBoundary";
import { EmptyState } from "../../ui/EmptyState";
import { Select } from "../../ui/forms/Select";
import { Page } from "../../ui/Page";
import { QueryView } from "../../ui/QueryView";
import { SearchInput } from "../../ui/SearchInput";
import { useSearch } from "../../ui/useSearch";
import { LeaveDialog } from "../leave/LeaveDialog";
import { useLeaveQuery } from "../leave/leaveQueries";
import type { LeaveRow } from "../leave/useLeaveRows";
import { CalendarGrid } from "./CalendarGrid";
import {
  APPROVED_CLASSES,
  DAY_OFF_CLASSES,
  HOLIDAY_CLASSES,
  PENDING_CLASSES,
} from "./calendarStyles";
import { MonthStepper } from "./MonthStepper";
import { EVERYONE_FILTER, useCalendarPeople } from "./useCalendarPeople";
import { useSelectedMonth } from "./useSelectedMonth";

const LEGEND_CLASSES = {
  Approved: APPROVED_CLASSES,
  Pending: PENDING_CLASSES,
  "Company holiday": HOLIDAY_CLASSES,
  "Not a working day": DAY_OFF_CLASSES,
};

function getSearchText({ displayName, employeeNumber }: Membership): string {
  return `${displayName} ${employeeNumber}`;
}

function Legend(): ReactElement {
  return (
    <ul
      aria-label="Legend"
      className="-mt-px flex flex-wrap gap-x-5 gap-y-2 border-t px-4 py-3 text-caption text-text-muted"
    >
      {Object.entries(LEGEND_CLASSES).map(([label, className]) => (
        <li key={label} className="flex items-center gap-2">
          <span className={clsx("h-4 w-6 rounded-[0.25rem] border", className)} />
          {label}
        </li>
      ))}
    </ul>
  );
}

interface CalendarContentProps {
  month: DateRange;
  query: UseQueryResult<ReportLeave[]>;
}

function CalendarContent({ month, query }: CalendarContentProps): ReactElement {
  const [filter, setFilter] = useState(EVERYONE_FILTER);
  const [searchText, setSearchText] = useState("");
  const [openRow, setOpenRow] = useState<LeaveRow | null>(null);
  const { people, requestsByUserId, filterOptions } = useCalendarPeople(month, query.data, filter);
  const matchingPeople = useSearch(people, getSearchText, useDeferredValue(searchText));

  return (
    <>
      <div className="flex flex-col gap-3">
        <div className="flex flex-wrap items-center gap-2 max-sm:*:grow">
          <SearchInput label="Search people" value={searchText} onChange={setSearchText} />
          <Select
            label="Show"
            hidesLabel
            options={filterOptions}
            value={filter}
            onChange={setFilter}
            className="w-60"
          />
        </div>
        <QueryView query={query}>
          {() => (
            <div className="card overflow-hidden">
              {matchingPeople.length > 0 ? (
                <CalendarGrid
                  month={month}
                  people={matchingPeople}
                  requestsByUserId={requestsByUserId}
                  onOpenLeave={setOpenRow}
                />
              ) : (
                <EmptyState
                  icon={SearchX}
                  tone="neutral"
                  title="Nobody matches"
                  message="Try another name, team or month."
                />
              )}
              <Legend />
            </div>
          )}
        </QueryView>
      </div>
      {openRow && <LeaveDialog row={openRow} onClose={() => setOpenRow(null)} />}
    </>
  );
}

export function CalendarPage(): ReactElement {
  const [month, selectMonth] = useSelectedMonth();
  const query = useLeaveQuery(month);
  return (
    <Page
      title="Calendar"
      description="Who is away, across the whole company."
      actions={<MonthStepper month={month} onChange={selectMonth} />}
    >
      <PreloadBoundary collectionNames={["memberships", "leaveTypes", "companyHolidays"]}>
        <CalendarContent month={month} query={query} />
      </PreloadBoundary>
    </Page>
  );
}
