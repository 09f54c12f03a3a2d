import { formatHours, sumHundredths } from "@hourtide/domain";
import type { ReactElement } from "react";
import { formatQuantity } from "../../ui/formatCount";
import type { NamedTotal } from "./hoursTotals";

interface HoursBarsProps {
  label: string;
  /** Largest first. */
  totals: readonly NamedTotal[];
  /** The remaining totals share one last line. */
  maxBarCount: number;
}

export function HoursBars({ label, totals, maxBarCount }: HoursBarsProps): ReactElement {
  const largestHundredths = totals[0]?.hundredths ?? 0;
  const otherTotals = totals.slice(maxBarCount);
  return (
    <ul aria-label={label} className="flex flex-col gap-3.5">
      {totals.slice(0, maxBarCount).map(({ id, name, detail, hundredths }) => (
        <li key={id}>
          <div className="flex items-baseline justify-between gap-4">
            <p className="min-w-0 font-medium">
              {name} {detail && <span className="ml-1 text-caption text-text-muted">{detail}</span>}
            </p>
            <p className="text-body-strong whitespace-nowrap tabular-nums">
              {formatHours(hundredths)}
            </p>
          </div>
          <div className="mt-1.5 h-1.5 rounded-full bg-surface-muted">
            <div
              className="h-full min-w-1.5 rounded-full bg-chart-0"
              style={{ width: `${(hundredths / largestHundredths) * 100}%` }}
            />
          </div>
        </li>
      ))}
      {otherTotals.length > 0 && (
        <li className="flex justify-between gap-4 text-text-muted">
          <p>{formatQuantity(otherTotals.length, "other")}</p>
          <p className="tabular-nums">{formatHours(sumHundredths(otherTotals))}</p>
        </li>
      )}
    </ul>
  );
}
