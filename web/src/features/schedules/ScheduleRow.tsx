import { formatHours, formatHundredths, getWeekdayName } from "@hourtide/domain";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { useCompany } from "../../hooks/companyData";
import { StatusPill } from "../../ui/StatusPill";
import { TONE_CLASSES } from "../../ui/toneClasses";
import { listWeekdays } from "../company/companyOptions";

interface ScheduleRowProps {
  label: string;
  weekdayHundredths: readonly number[];
  isCurrent: boolean;
  /** The row's buttons. */
  children?: ReactNode;
}

export function ScheduleRow({
  label,
  weekdayHundredths,
  isCurrent,
  children,
}: ScheduleRowProps): ReactElement {
  const { weekStart } = useCompany();
  const weeklyHundredths = weekdayHundredths.reduce((total, hundredths) => total + hundredths, 0);
  return (
    <li className="grid grid-cols-[1fr_auto] items-center gap-3 py-4 @2xl:grid-cols-[1fr_24rem_5.5rem]">
      <div>
        <p className="flex flex-wrap items-center gap-x-2 text-body-strong">
          {label}
          {isCurrent && <StatusPill tone="success" label="Current" />}
        </p>
        <p className="text-caption text-text-muted">{formatHours(weeklyHundredths)} a week</p>
      </div>
      <dl className="grid grid-cols-[repeat(auto-fit,minmax(2.5rem,1fr))] gap-1 text-center @max-2xl:order-last @max-2xl:col-span-2">
        {listWeekdays(weekStart).map((weekday) => {
          const hundredths = weekdayHundredths[weekday];
          return (
            <div
              key={weekday}
              className={clsx(
                "rounded-sm py-1.5",
                hundredths ? TONE_CLASSES.brand : "bg-page text-text-muted",
              )}
            >
              <dt className="text-micro">{getWeekdayName(weekday).slice(0, 3)}</dt>
              <dd className="text-label tabular-nums">
                {hundredths ? formatHundredths(hundredths) : "Off"}
              </dd>
            </div>
          );
        })}
      </dl>
      <div className="flex">{children}</div>
    </li>
  );
}
