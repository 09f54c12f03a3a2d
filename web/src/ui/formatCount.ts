const countFormat = new Intl.NumberFormat("en");
const signedCountFormat = new Intl.NumberFormat("en", { signDisplay: "exceptZero" });

/** Returns "2,500". */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Returns "+2.5", "-3" or "0". */
export function formatSignedCount(count: number): string {
  return signedCountFormat.format(count);
}

/** Returns "1 project" or "2,500 people". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
