import { groupBy } from "../utilities/arrays";
import { compareKeys } from "../utilities/compareKeys";
import { sumHundredths } from "./hours";

export interface HoursTotal {
  key: string;
  hundredths: number;
}

/** Totals counted entries (see `applyDailyLimit`) by key, largest first. */
export function sumHoursBy<T extends { hundredths: number }>(
  entries: readonly T[],
  getKey: (entry: T) => string,
): HoursTotal[] {
  return [...groupBy(entries, getKey)]
    .map(([key, group]) => ({ key, hundredths: sumHundredths(group) }))
    .sort(
      (first, second) => second.hundredths - first.hundredths || compareKeys(first.key, second.key),
    );
}
