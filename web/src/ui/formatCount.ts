const countFormat = new Intl.NumberFormat("en");

/** Returns "2,500". */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Returns "1 project" or "2,500 people". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
