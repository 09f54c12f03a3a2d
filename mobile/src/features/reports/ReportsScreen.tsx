import { calculatePayrollFigures, type DateRange } from "@hourtide/domain";
import ChartColumn from "lucide-react-native/icons/chart-column";
import type { ReactNode } from "react";
import { useCompany } from "../../store";
import { EmptyState, Screen } from "../../ui";
import { EntriesPlaceholder } from "../entries/EntriesPlaceholder";
import { HoursSummaryCard } from "../entries/HoursSummaryCard";
import { RangeFigures } from "../entries/RangeFigures";
import { EMPTY_RANGE, useOwnDays, type OwnDays } from "../entries/useOwnDays";
import { Breakdowns } from "./Breakdowns";
import { ChartCard } from "./ChartCard";
import { RangePicker } from "./RangePicker";
import { ShareReportButton } from "./ShareReportButton";
import { useReportRange } from "./useReportRange";

export function ReportsScreen(): ReactNode {
  const weekStart = useCompany()?.weekStart ?? 0;
  const reportRange = useReportRange(weekStart);
  const { range } = reportRange;
  const report = useOwnDays(range ?? EMPTY_RANGE);
  return (
    <Screen
      title="Reports"
      headerAction={range && report && <ShareReportButton range={range} entries={report.entries} />}
    >
      <RangePicker {...reportRange} />
      {range &&
        (report ? (
          <Report {...report} range={range} weekStart={weekStart} />
        ) : (
          <EntriesPlaceholder range={range} />
        ))}
    </Screen>
  );
}

function Report({
  days,
  entries,
  failedEntries,
  range,
  weekStart,
}: OwnDays & { range: DateRange; weekStart: number }): ReactNode {
  const figures = calculatePayrollFigures(days);
  return (
    <>
      <HoursSummaryCard figures={figures}>
        <RangeFigures range={range} figures={figures} failedCount={failedEntries.length} />
      </HoursSummaryCard>
      {entries.length > 0 ? (
        <>
          <ChartCard days={days} weekStart={weekStart} />
          <Breakdowns entries={entries} />
        </>
      ) : (
        <EmptyState
          icon={ChartColumn}
          title="No hours in this range"
          message="Choose other dates, or add hours on Today."
        />
      )}
    </>
  );
}
