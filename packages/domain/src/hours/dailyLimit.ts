import type { TimeEntry } from "../model/entry";
import { MAX_DAY_HUNDREDTHS } from "../model/fields";
import { compareKeys } from "../utilities/compareKeys";
import { sumHundredths } from "./hours";

export interface CountableEntry extends Pick<
  TimeEntry,
  "id" | "userId" | "date" | "hundredths" | "deleted"
> {
  /** Null until the server has stored the entry. */
  createdAt: number | null;
}

function compareByCreation(first: CountableEntry, second: CountableEntry): number {
  const firstCreatedAt = first.createdAt ?? Number.MAX_SAFE_INTEGER;
  const secondCreatedAt = second.createdAt ?? Number.MAX_SAFE_INTEGER;
  return firstCreatedAt - secondCreatedAt || compareKeys(first.id, second.id);
}

/**
 * Counts each person's day by `createdAt`, then id. An entry that would take the day past 24 h is
 * excess and belongs in no total. Deleted entries are in neither list. Pass whole days.
 */
export function applyDailyLimit<T extends CountableEntry>(
  entries: readonly T[],
): { counted: T[]; excess: T[] } {
  const totalsByDay = new Map<string, number>();
  const counted: T[] = [];
  const excess: T[] = [];
  for (const entry of entries.filter(({ deleted }) => !deleted).sort(compareByCreation)) {
    const dayKey = `${entry.userId}_${entry.date}`;
    const total = (totalsByDay.get(dayKey) ?? 0) + entry.hundredths;
    if (total > MAX_DAY_HUNDREDTHS) {
      excess.push(entry);
    } else {
      totalsByDay.set(dayKey, total);
      counted.push(entry);
    }
  }
  return { counted, excess };
}

/** Whether saving `candidate` would take its day past 24 h. Its stored version is ignored. */
export function exceedsDailyLimit(
  candidate: Pick<CountableEntry, "id" | "userId" | "date" | "hundredths">,
  entries: readonly CountableEntry[],
): boolean {
  const otherEntries = entries.filter(
    ({ id, userId, date }) =>
      id !== candidate.id && userId === candidate.userId && date === candidate.date,
  );
  return sumHundredths([...applyDailyLimit(otherEntries).counted, candidate]) > MAX_DAY_HUNDREDTHS;
}
