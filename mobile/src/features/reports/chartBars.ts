import {
  calculatePayrollFigures,
  formatDateAs,
  formatDateRange,
  formatWeekdayDate,
  getWeekRange,
  groupBy,
  type DateRange,
  type DaySummary,
  type IsoDate,
} from "@hourtide/domain";

/** The most bars that stay distinct on the narrowest phone. A chart with more scrolls. */
export const MAX_FITTING_BAR_COUNT = 31;

const GRID_STEPS_IN_HOURS = [1, 2, 4, 6, 10, 20, 50, 100, 200];
const MAX_GRID_STEP_COUNT = 5;
const MIN_SCALE_HUNDREDTHS = 400;

export type BarUnit = "day" | "week" | "month";

export interface ChartBar extends DateRange {
  workedHundredths: number;
  expectedHundredths: number;
}

/** Returns the finest unit whose bars fit without scrolling. */
export function getFittingUnit(dayCount: number): BarUnit {
  if (dayCount <= MAX_FITTING_BAR_COUNT) return "day";
  // A range may start and end with a part of a week.
  return Math.ceil(dayCount / 7) < MAX_FITTING_BAR_COUNT ? "week" : "month";
}

export function buildBars(
  days: readonly DaySummary[],
  unit: BarUnit,
  weekStart: number,
): ChartBar[] {
  function getBarKey({ date }: DaySummary): string {
    if (unit === "month") return date.slice(0, 7);
    return unit === "week" ? getWeekRange(date, weekStart).startDate : date;
  }
  return [...groupBy(days, getBarKey).values()].flatMap((barDays) => {
    const [first, last] = [barDays[0], barDays.at(-1)];
    if (!first || !last) return [];
    return { startDate: first.date, endDate: last.date, ...calculatePayrollFigures(barDays) };
  });
}

/** Returns the grid lines in hundredths, from 0 to the first one at or above the tallest bar. */
export function listGridValues(bars: readonly ChartBar[]): number[] {
  const maxHundredths = Math.max(
    MIN_SCALE_HUNDREDTHS,
    ...bars.flatMap((bar) => [bar.workedHundredths, bar.expectedHundredths]),
  );
  const step =
    GRID_STEPS_IN_HOURS.map((hours) => hours * 100).find(
      (hundredths) => hundredths * MAX_GRID_STEP_COUNT >= maxHundredths,
    ) ?? maxHundredths;
  return Array.from({ length: Math.ceil(maxHundredths / step) + 1 }, (_, index) => index * step);
}

export function formatBarDates(bar: ChartBar, unit: BarUnit, today: IsoDate): string {
  return unit === "day" ? formatWeekdayDate(bar.startDate, today) : formatDateRange(bar, today);
}

function getAxisFormat(
  barCount: number,
  unit: BarUnit,
): { pattern: string; maxLabelCount: number } {
  if (unit === "month") return { pattern: "MMM", maxLabelCount: 7 };
  if (unit === "day" && barCount <= 7) return { pattern: "ddd", maxLabelCount: 7 };
  return { pattern: "D MMM", maxLabelCount: 5 };
}

/** Labels every bar of a week. Of more bars, it labels as many as fit without touching. */
export function listAxisLabels(
  bars: readonly ChartBar[],
  unit: BarUnit,
): { barIndex: number; text: string }[] {
  const { pattern, maxLabelCount } = getAxisFormat(bars.length, unit);
  const interval = Math.ceil(Math.min(bars.length, MAX_FITTING_BAR_COUNT) / maxLabelCount);
  return bars.flatMap(({ startDate }, barIndex) =>
    barIndex % interval === 0 ? { barIndex, text: formatDateAs(startDate, pattern) } : [],
  );
}
