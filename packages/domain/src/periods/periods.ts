import {
  addDays,
  addMonths,
  containsDate,
  getDayDifference,
  getMonthRange,
  getWeekRange,
} from "../dates/calendarDates";
import type { Company, Period, PeriodSettings } from "../model/company";
import type { DateRange, IsoDate, Unstamped } from "../model/fields";
import { compareKeys } from "../utilities/compareKeys";

const BIWEEK_DAY_COUNT = 14;

export type PeriodRule = Pick<Company, "periodType" | "weekStart" | "periodAnchorDate">;

/** Returns the full period that `rule` puts around `date`. Stored bridge periods are shorter. */
export function getPeriodRange(rule: PeriodRule, date: IsoDate): DateRange {
  if (rule.periodType === "month") return getMonthRange(date);
  if (rule.periodType === "week") return getWeekRange(date, rule.weekStart);
  const periodIndex = Math.floor(getDayDifference(rule.periodAnchorDate, date) / BIWEEK_DAY_COUNT);
  const startDate = addDays(rule.periodAnchorDate, periodIndex * BIWEEK_DAY_COUNT);
  return { startDate, endDate: addDays(startDate, BIWEEK_DAY_COUNT - 1) };
}

function createPeriod(startDate: IsoDate, endDate: IsoDate): Unstamped<Period> {
  const id = [startDate, endDate].map((date) => date.replaceAll("-", "")).join("-");
  return { id, startDate, endDate, retired: false };
}

/** The date that stored periods must reach. */
export function getPeriodHorizon(today: IsoDate): IsoDate {
  return addMonths(today, 12);
}

/** Covers `range` with consecutive periods. The first is short if it starts off a boundary. */
export function planPeriods(rule: PeriodRule, range: DateRange): Unstamped<Period>[] {
  const periods: Unstamped<Period>[] = [];
  let startDate = range.startDate;
  while (startDate <= range.endDate) {
    const { endDate } = getPeriodRange(rule, startDate);
    periods.push(createPeriod(startDate, endDate));
    startDate = addDays(endDate, 1);
  }
  return periods;
}

/** Covers `earliestDate` up to the day before `firstStartDate`, where the stored periods begin. */
export function planEarlierPeriods(
  rule: PeriodRule,
  earliestDate: IsoDate,
  firstStartDate: IsoDate,
): Unstamped<Period>[] {
  if (earliestDate >= firstStartDate) return [];
  const { startDate } = getPeriodRange(rule, earliestDate);
  const endDate = addDays(firstStartDate, -1);
  return planPeriods(rule, { startDate, endDate }).map((period) =>
    period.endDate > endDate ? createPeriod(period.startDate, endDate) : period,
  );
}

/** Returns the periods that are not retired, oldest first. */
export function listActivePeriods<T extends Unstamped<Period>>(periods: readonly T[]): T[] {
  return periods
    .filter(({ retired }) => !retired)
    .sort((first, second) => compareKeys(first.startDate, second.startDate));
}

export function findPeriod<T extends Unstamped<Period>>(
  periods: readonly T[],
  date: IsoDate,
): T | undefined {
  return periods.find((period) => !period.retired && containsDate(period, date));
}

/** Returns a rule whose first full period starts on the first `weekStart` day from `date` on. */
export function createPeriodRule(
  { periodType, weekStart }: PeriodSettings,
  date: IsoDate,
): PeriodRule {
  const periodAnchorDate = getWeekRange(addDays(date, 6), weekStart).startDate;
  return { periodType, weekStart, periodAnchorDate };
}
