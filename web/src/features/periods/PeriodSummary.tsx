import type { Period } from "@hourtide/domain";
import { CircleCheck, Hourglass, Lock, PencilLine } from "lucide-react";
import type { ReactElement } from "react";
import { Banner } from "../../ui/Banner";
import { ButtonLink } from "../../ui/Button";
import { formatCount, formatQuantity } from "../../ui/formatCount";
import { StatCard, StatGrid } from "../../ui/StatCard";
import { getPeriodPath } from "./periodPaths";
import { filterPeriodRows, type PeriodRow } from "./periodRows";

const STAGES = [
  { filterName: "unsubmitted", label: "Not submitted", icon: PencilLine, tone: "brand" },
  { filterName: "submitted", label: "Awaiting decision", icon: Hourglass, tone: "info" },
  { filterName: "approved", label: "Ready to lock", icon: CircleCheck, tone: "success" },
  { filterName: "locked", label: "Locked", icon: Lock, tone: "neutral" },
] as const;

/** The number of timesheets at each stage, and what else holds up the close. */
export function PeriodSummary({
  period,
  rows,
}: {
  period: Period;
  rows: readonly PeriodRow[];
}): ReactElement {
  const reopenRequestCount = filterPeriodRows(rows, "reopen-requested").length;
  const pendingLeaveCount = rows.filter((row) => row.pendingLeaveHundredths > 0).length;
  return (
    <>
      <StatGrid>
        {STAGES.map(({ filterName, ...appearance }) => (
          <StatCard
            key={filterName}
            {...appearance}
            value={formatCount(filterPeriodRows(rows, filterName).length)}
            to={getPeriodPath(period.id, filterName)}
          />
        ))}
      </StatGrid>
      <div className="grid gap-3 empty:hidden sm:gap-4 xl:auto-cols-fr xl:grid-flow-col">
        {reopenRequestCount > 0 && (
          <Banner
            tone="info"
            action={
              <ButtonLink
                variant="secondary"
                to={getPeriodPath(period.id, "reopen-requested")}
                preventScrollReset
              >
                Show who
              </ButtonLink>
            }
          >
            {formatQuantity(reopenRequestCount, "person", "people")} asked to reopen a timesheet.
          </Banner>
        )}
        {pendingLeaveCount > 0 && (
          <Banner
            tone="info"
            action={
              <ButtonLink variant="secondary" to="/leave">
                Review leave
              </ButtonLink>
            }
          >
            Leave is undecided for {formatQuantity(pendingLeaveCount, "person", "people")}.
          </Banner>
        )}
      </div>
    </>
  );
}
