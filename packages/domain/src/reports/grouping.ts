import { compareKeys } from "../dates/calendarDates";
import { sumHundredths } from "../hours/hours";

/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

export interface HoursTotal {
  key: string;
  hundredths: number;
}

/** Totals counted entries (see `applyDailyLimit`) by key, largest first. */
export function totalHoursBy<T extends { hundredths: number }>(
  entries: readonly T[],
  getKey: (entry: T) => string,
): HoursTotal[] {
  return [...groupBy(entries, getKey)]
    .map(([key, group]) => ({ key, hundredths: sumHundredths(group) }))
    .sort(
      (first, second) => second.hundredths - first.hundredths || compareKeys(first.key, second.key),
    );
}

export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
