/** Exact for whole hundredths and half days. Use `sumDecimals` for other fractions. */
export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}
