import { countDates } from "../dates/calendarDates";
import { MIN_DATE, type DateRange, type IsoDate } from "../model/fields";
import { groupBy } from "../utilities/arrays";
import { compareKeys } from "../utilities/compareKeys";

// These two bound the stored entries that one request makes the server read.
export const MAX_IMPORT_BATCH_PEOPLE = 30;
export const MAX_IMPORT_BATCH_DAYS = 92;

interface PersonDay {
  userId: string;
  date: IsoDate;
}

export function listBatchUserIds(batch: readonly PersonDay[]): string[] {
  return [...new Set(batch.map(({ userId }) => userId))];
}

export function getBatchRange(batch: readonly PersonDay[]): DateRange {
  const dates = batch.map(({ date }) => date).sort(compareKeys);
  return { startDate: dates[0] ?? MIN_DATE, endDate: dates.at(-1) ?? MIN_DATE };
}

export function isWithinBatchLimits(batch: readonly PersonDay[]): boolean {
  return (
    listBatchUserIds(batch).length <= MAX_IMPORT_BATCH_PEOPLE &&
    countDates(getBatchRange(batch)) <= MAX_IMPORT_BATCH_DAYS
  );
}

function getQuarterKey(date: IsoDate): string {
  return `${date.slice(0, 4)}-${Math.ceil(Number(date.slice(5, 7)) / 3)}`;
}

/**
 * Splits `items` into batches that satisfy `isWithinBatchLimits`. One person's day is never split,
 * so a batch exceeds `targetSize` only if that day does.
 */
export function splitIntoImportBatches<T extends PersonDay>(
  items: readonly T[],
  targetSize: number,
): T[][] {
  const batches: T[][] = [];
  for (const quarterItems of groupBy(items, ({ date }) => getQuarterKey(date)).values()) {
    let batch: T[] = [];
    let userIds = new Set<string>();
    for (const [userId, personItems] of groupBy(quarterItems, (item) => item.userId)) {
      for (const dayItems of groupBy(personItems, ({ date }) => date).values()) {
        userIds.add(userId);
        const isFull =
          userIds.size > MAX_IMPORT_BATCH_PEOPLE || batch.length + dayItems.length > targetSize;
        if (isFull && batch.length > 0) {
          batches.push(batch);
          batch = [];
          userIds = new Set([userId]);
        }
        batch.push(...dayItems);
      }
    }
    batches.push(batch);
  }
  return batches;
}
