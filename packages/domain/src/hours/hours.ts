import Decimal from "decimal.js";

const MILLISECONDS_PER_HUNDREDTH = 36_000;

export function toHours(hundredths: number): Decimal {
  return new Decimal(hundredths).div(100);
}

/** Rounds half-up to 0.01 h. */
export function toHundredths(hours: Decimal): number {
  return hours.times(100).toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber();
}

/** Rounds half-up to 0.01 h. */
export function getElapsedHundredths(startAt: number, endAt: number): number {
  return new Decimal(endAt - startAt)
    .div(MILLISECONDS_PER_HUNDREDTH)
    .toDecimalPlaces(0, Decimal.ROUND_HALF_UP)
    .toNumber();
}

/** Hundredths are integers, so the sum is exact. */
export function sumHundredths(items: readonly { hundredths: number }[]): number {
  return items.reduce((total, item) => total + item.hundredths, 0);
}

export function sumDecimals(values: readonly Decimal[]): Decimal {
  return values.reduce((total, value) => total.plus(value), new Decimal(0));
}

/** Returns decimal hours such as "7.50", without a unit. */
export function formatHundredths(hundredths: number): string {
  return toHours(hundredths).toFixed(2);
}

/** Returns "7.50 h". */
export function formatHours(hundredths: number): string {
  return `${formatHundredths(hundredths)} h`;
}
