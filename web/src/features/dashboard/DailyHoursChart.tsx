import {
  formatDateAs,
  formatHours,
  formatWeekdayDate,
  listDates,
  sumHoursBy,
  toHours,
  type DateRange,
  type HoursRow,
} from "@hourtide/domain";
import type { ReactElement } from "react";
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from "recharts";

const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: "var(--color-text-muted)", fontSize: "0.8125rem" },
};

export function DailyHoursChart({
  range,
  rows,
}: {
  range: DateRange;
  rows: readonly HoursRow[];
}): ReactElement {
  const totals = sumHoursBy(
    rows.flatMap(({ days }) => days),
    ({ date }) => date,
  );
  const bars = listDates(range).map((date) => {
    const hundredths = totals.find(({ key }) => key === date)?.hundredths ?? 0;
    return {
      weekday: formatDateAs(date, "ddd"),
      hours: toHours(hundredths).toNumber(),
      description: `${formatWeekdayDate(date, date)}: ${formatHours(hundredths)}`,
    };
  });
  return (
    <div
      role="img"
      aria-label={bars.map(({ description }) => description).join(", ")}
      className="relative min-h-56 flex-1"
    >
      <BarChart
        responsive
        data={bars}
        accessibilityLayer={false}
        margin={{ top: 8 }}
        style={{ position: "absolute", width: "100%", height: "100%" }}
      >
        <CartesianGrid vertical={false} stroke="var(--color-border)" />
        <XAxis dataKey="weekday" interval={0} {...AXIS_PROPS} />
        <YAxis width="auto" {...AXIS_PROPS} />
        <Tooltip
          isAnimationActive={false}
          cursor={{ fill: "var(--color-surface-muted)", stroke: "none", radius: 8 }}
          content={({ label }) => (
            <p className="rounded-sm bg-inverse-surface px-3 py-1.5 text-label text-on-inverse-surface">
              {bars.find(({ weekday }) => weekday === label)?.description}
            </p>
          )}
        />
        <Bar
          dataKey="hours"
          fill="var(--color-chart-0)"
          radius={[6, 6, 0, 0]}
          maxBarSize={36}
          isAnimationActive={false}
        />
      </BarChart>
    </div>
  );
}
