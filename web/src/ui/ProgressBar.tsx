import type { ReactElement } from "react";
import { formatCount } from "./formatCount";

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactElement {
  const fraction = max > 0 ? Math.min(value / max, 1) : 0;
  return (
    <div className="flex flex-col gap-2">
      <div className="flex justify-between gap-4">
        <span className="text-label">{label}</span>
        <span className="text-caption whitespace-nowrap text-text-muted tabular-nums">
          {formatCount(value)} of {formatCount(max)}
        </span>
      </div>
      <div
        role="progressbar"
        aria-label={label}
        aria-valuenow={value}
        aria-valuemax={max}
        className="h-2 overflow-hidden rounded-full bg-surface-muted"
      >
        <div
          className="h-full rounded-full bg-primary motion-safe:transition-[width]"
          style={{ width: `${fraction * 100}%` }}
        />
      </div>
    </div>
  );
}
