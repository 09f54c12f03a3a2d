/** Orders dates and ids by code unit, so that every locale sorts them alike. */
export function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
