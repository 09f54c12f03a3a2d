/** A value that applied up to and including the leave year that starts in `lastYear`. */
interface EarlierValue<T> {
  lastYear: number;
  value: T;
}

/**
 * Returns the history to store when `replacedValue` changes in leave year `currentYear`. Without
 * it, the change would alter every closed year, and so the days carried over.
 */
export function recordEarlierAllowance<T>(
  history: readonly EarlierValue<T>[] = [],
  replacedValue: T,
  currentYear: number,
): EarlierValue<T>[] {
  const lastYear = currentYear - 1;
  const isRecorded = history.some((earlier) => earlier.lastYear >= lastYear);
  return isRecorded ? [...history] : [...history, { lastYear, value: replacedValue }];
}

/** Returns undefined if the present value applies in leave year `year`. */
export function findEarlierAllowance<T>(
  history: readonly EarlierValue<T>[] = [],
  year: number,
): T | undefined {
  return history.find(({ lastYear }) => year <= lastYear)?.value;
}
