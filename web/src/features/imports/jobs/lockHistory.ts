import {
  findPeriod,
  formatDateRange,
  getBatchRange,
  groupBy,
  IMPORT_ROW_LIMITS,
  intersectRanges,
  splitIntoImportBatches,
  sumHundredths,
  type Period,
  type Unstamped,
} from "@hourtide/domain";
import { formatCount } from "../../../ui/formatCount";
import type { AssignedEntry, EntryResult } from "./assignEntries";
import type { ImportTarget, ProgressListener } from "./importJob";
import { createLine, type ImportReport, type ReportLine } from "./importReport";
import type { MissingHours } from "./listMissingHours";
import { sendBatches } from "./sendBatches";

interface ImportedHistory {
  entryResults: readonly EntryResult[];
  missingHours: readonly MissingHours[];
  /** Includes those that the import created. */
  periods: readonly Unstamped<Period>[];
}

interface ImportedTimesheet extends Pick<AssignedEntry, "userId" | "ownerName" | "date"> {
  entries: AssignedEntry[];
  /** A row of the file that was not imported and may belong to this timesheet. */
  skippedRow: number | null;
}

function listTimesheets({
  entryResults,
  missingHours,
  periods,
}: ImportedHistory): ImportedTimesheet[] {
  const missingByUserId = groupBy(missingHours, ({ userId }) => userId);
  const resultsByTimesheet = groupBy(
    entryResults.filter(({ outcome }) => outcome.action !== "refuse"),
    ({ item, outcome }) => `${item.userId} ${outcome.periodId}`,
  );
  return [...resultsByTimesheet.values()].flatMap((results) => {
    const entries = results.map(({ item }) => item);
    if (!entries[0]) return [];
    const { userId, ownerName, date } = entries[0];
    const range = findPeriod(periods, date) ?? getBatchRange(entries);
    const missing = [userId, null]
      .flatMap((key) => missingByUserId.get(key) ?? [])
      .find((hours) => intersectRanges(hours, range));
    return { userId, ownerName, date, entries, skippedRow: missing?.row ?? null };
  });
}

function createNotice({ ownerName, entries }: ImportedTimesheet, detail: string): ReportLine {
  const subtitle = formatDateRange(getBatchRange(entries));
  return createLine({ action: "notice", title: ownerName, subtitle, detail });
}

/**
 * Locks the timesheets that hold the file's entries, whichever run of the import added them. One
 * that may lack a skipped row is left as it is, so that the corrected file can still be imported.
 */
export async function lockHistory(
  { client, ...request }: ImportTarget,
  history: ImportedHistory,
  onProgress: ProgressListener,
): Promise<ImportReport> {
  const timesheets = listTimesheets(history);
  const complete = timesheets.filter(({ skippedRow }) => skippedRow === null);
  const incomplete = timesheets.filter(({ skippedRow }) => skippedRow !== null);

  const batches = splitIntoImportBatches(complete, IMPORT_ROW_LIMITS.timesheets);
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
  const refused = results.filter(({ outcome }) => outcome.action === "refuse");
  return {
    lines: [
      ...incomplete.map((timesheet) =>
        createNotice(
          timesheet,
          `Not locked by this import, because row ${timesheet.skippedRow} was skipped. Correct or remove that row, and import the file again.`,
        ),
      ),
      ...refused.map(({ item, outcome }) =>
        createNotice(item, `Timesheet not locked. ${outcome.detail}`),
      ),
    ],
    facts: [{ label: "Locked timesheets", value: formatCount(results.length - refused.length) }],
  };
}
