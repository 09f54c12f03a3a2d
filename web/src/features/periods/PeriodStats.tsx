import type { Period } from "@hourtide/domain";
import { CircleCheck, Hourglass, Lock, PencilLine } from "lucide-react";
import type { ReactElement } from "react";
import { formatCount } from "../../ui/formatCount";
import { StatCard, StatGrid } from "../../ui/StatCard";
import { getPeriodPath } from "./periodPaths";
import { filterPeriodRows, type PeriodRow } from "./periodRows";

const STAGES = [
  { filterName: "unsubmitted", label: "Not submitted", icon: PencilLine, tone: "brand" },
  { filterName: "submitted", label: "Awaiting decision", icon: Hourglass, tone: "info" },
  { filterName: "approved", label: "Ready to lock", icon: CircleCheck, tone: "success" },
  { filterName: "locked", label: "Locked", icon: Lock, tone: "neutral" },
] as const;

export function PeriodStats({
  period,
  rows,
}: {
  period: Period;
  rows: readonly PeriodRow[];
}): ReactElement {
  return (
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
  );
}
