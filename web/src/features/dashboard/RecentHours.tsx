import { addDays, formatHours, sumHundredths, type HoursRow } from "@hourtide/domain";
import { Clock } from "lucide-react";
import { lazy, Suspense, type ReactElement } from "react";
import { useToday } from "../../hooks/companyData";
import { EmptyState } from "../../ui/EmptyState";
import { LoadingState } from "../../ui/LoadingState";
import { QueryView } from "../../ui/QueryView";
import { Section } from "../../ui/Section";
import { HoursBars } from "../reports/HoursBars";
import { sumByDimension, useHoursCells } from "../reports/hoursTotals";
import { useHoursQuery } from "../reports/reportQueries";

// The chart library is large, and the rest of the dashboard does not wait for it.
const DailyHoursChart = lazy(async () => ({
  default: (await import("./DailyHoursChart")).DailyHoursChart,
}));

const NO_HOURS = (
  <EmptyState
    icon={Clock}
    tone="neutral"
    title="No hours yet"
    message="They appear here as people log them on their phones."
  />
);

function ProjectBars({ rows }: { rows: readonly HoursRow[] }): ReactElement {
  return (
    <HoursBars
      label="Projects"
      totals={sumByDimension(useHoursCells(rows), "project")}
      maxBarCount={5}
    />
  );
}

export function RecentHours(): ReactElement {
  const today = useToday();
  const range = { startDate: addDays(today, -6), endDate: today };
  const query = useHoursQuery(range);
  const totalHundredths = sumHundredths(query.data?.flatMap(({ days }) => days) ?? []);
  return (
    <>
      <Section
        title="Hours by day"
        description={
          totalHundredths > 0
            ? `${formatHours(totalHundredths)} in the last 7 days`
            : "The last 7 days"
        }
      >
        <Suspense fallback={<LoadingState rowCount={3} />}>
          <QueryView query={query}>
            {(rows) => (rows.length > 0 ? <DailyHoursChart range={range} rows={rows} /> : NO_HOURS)}
          </QueryView>
        </Suspense>
      </Section>
      <Section title="Hours by project" description="The last 7 days">
        <QueryView query={query}>
          {(rows) => (rows.length > 0 ? <ProjectBars rows={rows} /> : NO_HOURS)}
        </QueryView>
      </Section>
    </>
  );
}
