import {
  formatDateRange,
  getBatchRange,
  groupBy,
  IMPORT_ROW_LIMITS,
  splitIntoImportBatches,
  sumHundredths,
} from "@hourtide/domain";
import { formatCount } from "../../../ui/formatCount";
import type { EntryResult } from "./assignEntries";
import type { ImportTarget, ProgressListener } from "./importJob";
import { createLine, type ImportReport } from "./importReport";
import { sendBatches } from "./sendBatches";

/** Locks the timesheets that hold the file's entries, whichever run of the import added them. */
export async function lockHistory(
  { client, ...request }: ImportTarget,
  entryResults: readonly EntryResult[],
  onProgress: ProgressListener,
): Promise<ImportReport> {
  const resultsByTimesheet = groupBy(
    entryResults.filter(({ outcome }) => outcome.action !== "refuse"),
    ({ item, outcome }) => `${item.userId} ${outcome.periodId}`,
  );
  const timesheets = [...resultsByTimesheet.values()].flatMap((results) => {
    const entries = results.map(({ item }) => item);
    return entries[0] ? { ...entries[0], entries } : [];
  });

  const batches = splitIntoImportBatches(timesheets, IMPORT_ROW_LIMITS.timesheets);
  const results = await sendBatches("Locking timesheets", batches, onProgress, (batch) =>
    client.callOperation("lockImportedTimesheets", {
      ...request,
      timesheets: batch.map(({ userId, date, entries }) => ({
        userId,
        date,
        hundredths: sumHundredths(entries),
      })),
    }),
  );
  const lines = results
    .filter(({ outcome }) => outcome.action === "refuse")
    .map(({ item, outcome }) =>
      createLine({
        action: "notice",
        title: item.ownerName,
        subtitle: formatDateRange(getBatchRange(item.entries)),
        detail: `Timesheet not locked. ${outcome.detail}`,
      }),
    );
  const lockedCount = results.length - lines.length;
  return { lines, facts: [{ label: "Locked timesheets", value: formatCount(lockedCount) }] };
}
