import { addDays, getPersonKey, MAX_DATE, MIN_DATE, type DateRange } from "@hourtide/domain";
import type { PlainHoursResult } from "../reading/fileReader.worker";
import type { EntryResult, MatchedPerson } from "./assignEntries";

/** A row that was not imported, and the dates on which its hours may fall. */
export interface MissingHours extends DateRange {
  row: number;
  /** Null if the hours may be anyone's. */
  userId: string | null;
}

export function listMissingHours(
  { skippedRows }: PlainHoursResult,
  people: readonly MatchedPerson[],
  results: readonly EntryResult[],
): MissingHours[] {
  const unmatchedKeys = new Set<string | null>(
    people.filter(({ match }) => !match).map(({ key }) => key),
  );
  const userIdsByKey = new Map<string | null, string>(
    results.map(({ item }) => [getPersonKey(item.source), item.userId]),
  );
  const unreadable = skippedRows
    .filter(({ personKey }) => !unmatchedKeys.has(personKey))
    .map(({ row, personKey, date }) => ({
      row,
      userId: userIdsByKey.get(personKey) ?? null,
      startDate: date ?? MIN_DATE,
      // The row may run overnight.
      endDate: date ? addDays(date, 1) : MAX_DATE,
    }));
  const refused = results
    .filter(({ outcome }) => outcome.action === "refuse")
    .map(({ item: { source, userId, date } }) => ({
      row: source.row,
      userId,
      startDate: date,
      endDate: date,
    }));
  return [...unreadable, ...refused];
}
