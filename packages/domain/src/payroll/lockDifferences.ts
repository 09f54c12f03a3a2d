import type Decimal from "decimal.js";
import { isWithinRange } from "../dates/calendarDates";
import type { DateRange } from "../model/fields";
import type { LockComparison, PayrollRow } from "../reports/reportRows";
import { sumPayrollFigures } from "./payrollFigures";
import type { PayrollItem } from "./payrollItems";

export interface LockDifference {
  label: string;
  first: Decimal;
  current: Decimal;
  /** `current` less `first`. */
  difference: Decimal;
}

export function compareWithFirstLock(
  lock: LockComparison,
  { label, getValue }: PayrollItem,
): LockDifference {
  const first = getValue(lock.first);
  const current = getValue(lock.current);
  return { label, first, current, difference: current.minus(first) };
}

/** Returns the items whose figure has changed since the first lock. */
export function listLockDifferences(
  lock: LockComparison | null,
  items: readonly PayrollItem[],
): LockDifference[] {
  if (!lock) return [];
  return items
    .map((item) => compareWithFirstLock(lock, item))
    .filter(({ difference }) => !difference.isZero());
}

/**
 * Adds up the row's once-locked timesheets that lie wholly in `range`, or returns null without any.
 * A lock records no figures by day, so a timesheet that `range` cuts cannot be apportioned.
 */
export function sumLockComparisons(
  { timesheets }: PayrollRow,
  range: DateRange,
): LockComparison | null {
  const locks = timesheets
    .filter((timesheet) => isWithinRange(timesheet, range))
    .flatMap(({ lock }) => lock ?? []);
  if (locks.length === 0) return null;
  return {
    first: sumPayrollFigures(locks.map(({ first }) => first)),
    current: sumPayrollFigures(locks.map(({ current }) => current)),
  };
}

/** Returns "+2.00" or "-8.00". */
export function formatDifference(difference: Decimal): string {
  return `${difference.greaterThan(0) ? "+" : ""}${difference.toFixed(2)}`;
}
