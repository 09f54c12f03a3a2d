import { formatDateRange, type Membership, type Period } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useParams } from "react-router";
import { useAreCollectionsLoaded, usePreload, useRecordsById } from "../../../hooks/companyData";
import { NotFoundPage } from "../../../layouts/NotFoundPage";
import { PreloadBoundary } from "../../../layouts/PreloadBoundary";
import { Page } from "../../../ui/Page";
import { QueryView } from "../../../ui/QueryView";
import { StatusPill } from "../../../ui/StatusPill";
import { getPeriodPath } from "../periodPaths";
import { RemindButton } from "../RemindButton";
import { TimesheetStatusPill } from "../TimesheetStatusPill";
import { usePeriodFilter } from "../usePeriodFilter";
import { usePeriods } from "../usePeriods";
import { TimesheetActions } from "./TimesheetActions";
import { TimesheetContent } from "./TimesheetContent";
import { useTimesheetQuery } from "./useTimesheetQuery";

const CONTENT_COLLECTION_NAMES = ["projects", "accounts", "leaveTypes", "companyHolidays"] as const;

function PersonTimesheet({ person, period }: { person: Membership; period: Period }): ReactElement {
  const query = useTimesheetQuery(person.userId, period);
  const [filterName] = usePeriodFilter();
  const timesheet = query.data?.timesheet;
  // A decision must not precede the hours on screen.
  const isContentLoaded = useAreCollectionsLoaded(CONTENT_COLLECTION_NAMES);
  return (
    <Page
      title={person.displayName}
      backLink={{ to: getPeriodPath(period.id, filterName), label: "Period close" }}
      description={
        <div className="flex min-h-7 flex-wrap items-center gap-2">
          Timesheet for {formatDateRange(period)}
          {timesheet && <TimesheetStatusPill status={timesheet.status} />}
          {!person.active && <StatusPill tone="neutral" label="Deactivated" />}
        </div>
      }
      actions={
        timesheet &&
        isContentLoaded && (
          <>
            <RemindButton period={period} rows={[{ person, timesheet }]} />
            <TimesheetActions person={person} timesheet={timesheet} />
          </>
        )
      }
    >
      <PreloadBoundary collectionNames={CONTENT_COLLECTION_NAMES}>
        <QueryView query={query}>
          {(records) => <TimesheetContent {...records} person={person} period={period} />}
        </QueryView>
      </PreloadBoundary>
    </Page>
  );
}

export function TimesheetPage(): ReactElement {
  usePreload("periods", "memberships");
  const { periodId, userId = "" } = useParams();
  const person = useRecordsById("memberships").get(userId);
  const period = usePeriods().find(({ id }) => id === periodId);
  return person && period ? <PersonTimesheet person={person} period={period} /> : <NotFoundPage />;
}
