import { getClockTimeInZone, getDateInZone } from "../dates/timeZones";
import { exceedsDailyLimit, type CountableEntry } from "../hours/dailyLimit";
import { findOverlappingEntries, hasConsistentTimes } from "../hours/intervals";
import type { Period } from "../model/company";
import type { TimeEntry, WorkedTime } from "../model/entry";
import { isTimeZone, type Unstamped } from "../model/fields";
import type { Timesheet } from "../model/timesheet";
import { findPeriod } from "../periods/periods";
import { REFUSAL_MESSAGES } from "../refusals";
import { getTimesheetId, isEditableStatus } from "../timesheets/timesheets";
import { groupBy, indexById } from "../utilities/arrays";
import { acceptRow, refuseRow, type ImportOutcome } from "./importOutcomes";
import type { EntryImport } from "./importRows";

export interface IdentifiedEntry extends EntryImport {
  id: string;
  /** The number of identical entries before this one in the file. */
  occurrence: number;
}

export interface HoursImportState {
  /** The stored entries of the imported days, and those that have an imported entry's id. */
  entries: readonly TimeEntry[];
  periods: readonly Unstamped<Period>[];
  timesheets: readonly Pick<Timesheet, "id" | "status">[];
}

export interface PlannedEntry {
  entry: IdentifiedEntry;
  outcome: ImportOutcome;
  periodId: string | null;
}

type ComparableEntry = WorkedTime & Pick<TimeEntry, "userId" | "note">;

/**
 * Returns a key that is equal for the same piece of work, whatever its hours. A start time
 * identifies it without the note, and counts as an export shows it, in any time zone.
 */
function getWorkKey(entry: ComparableEntry, project: string): string {
  const { userId, date, startAt, timeZone, note } = entry;
  const detail =
    startAt === null
      ? { note: note.replace(/\s+/g, " ").trim().normalize() }
      : { start: getClockTimeInZone(Math.ceil(startAt / 1000) * 1000, timeZone) };
  return JSON.stringify([userId, date, project, detail]);
}

function getFingerprint(entry: ComparableEntry, project: string): string {
  return `${entry.hundredths}${getWorkKey(entry, project)}`;
}

function getDayKey({ userId, date }: Pick<TimeEntry, "userId" | "date">): string {
  return `${userId}_${date}`;
}

/** Gives each entry the id that every import of its file gives it. Pass whole days. */
export function identifyEntries(
  entries: readonly EntryImport[],
  hashText: (text: string) => string,
): IdentifiedEntry[] {
  const countsByFingerprint = new Map<string, number>();
  return entries.map((entry) => {
    const fingerprint = getFingerprint(entry, entry.projectKey);
    const occurrence = countsByFingerprint.get(fingerprint) ?? 0;
    countsByFingerprint.set(fingerprint, occurrence + 1);
    return { ...entry, occurrence, id: hashText(`${fingerprint}${occurrence}`) };
  });
}

/** Decides each entry, in order. Work that the company already has is kept and never doubled. */
export function planHoursImport(
  entries: readonly IdentifiedEntry[],
  state: HoursImportState,
): PlannedEntry[] {
  const storedById = indexById(state.entries);
  const liveEntries = [...storedById.values()].filter(({ deleted }) => !deleted);
  const storedByFingerprint = groupBy(
    liveEntries.filter(({ timeZone }) => isTimeZone(timeZone)),
    (entry) => getFingerprint(entry, entry.projectId),
  );
  const importedFingerprints = new Set(
    entries.map((entry) => getFingerprint(entry, entry.projectId)),
  );
  const unlistedEntries = [...storedByFingerprint].flatMap(([fingerprint, stored]) =>
    importedFingerprints.has(fingerprint) ? [] : stored,
  );
  // A row that has the key of one of these, or overlaps it, is its edited copy and not further work.
  const unlistedWorkKeys = new Set(
    unlistedEntries.map((entry) => getWorkKey(entry, entry.projectId)),
  );
  const unlistedByDay = groupBy(unlistedEntries, getDayKey);
  const entriesByDay = groupBy<CountableEntry, string>(liveEntries, getDayKey);
  const timesheetsById = indexById(state.timesheets);

  function decideEntry(entry: IdentifiedEntry, periodId: string | null): ImportOutcome {
    const stored = storedById.get(entry.id);
    if (stored?.deleted) return refuseRow(null, "This entry was imported before, then deleted.");
    const duplicates = storedByFingerprint.get(getFingerprint(entry, entry.projectId)) ?? [];
    if (stored || duplicates.length > entry.occurrence) return acceptRow("keep");
    if (unlistedWorkKeys.has(getWorkKey(entry, entry.projectId))) {
      return entry.startAt === null
        ? refuseRow(
            "duration",
            "This day already has an entry with this project and note, and different hours.",
          )
        : refuseRow(
            "startTime",
            "An entry on this project already starts at this time, with different hours.",
          );
    }
    if (findOverlappingEntries(entry, unlistedByDay.get(getDayKey(entry)) ?? []).length > 0) {
      return refuseRow(
        "startTime",
        "These times overlap an entry in Hourtide that is not in this file.",
      );
    }

    const startsOnDate =
      entry.startAt === null || getDateInZone(entry.startAt, entry.timeZone) === entry.date;
    if (!startsOnDate || !hasConsistentTimes(entry)) {
      return refuseRow("duration", REFUSAL_MESSAGES["hours-mismatch"]);
    }
    if (!periodId) return refuseRow("date", REFUSAL_MESSAGES["no-such-period"]);
    const status = timesheetsById.get(getTimesheetId(entry.userId, periodId))?.status ?? "open";
    if (!isEditableStatus(status)) {
      return refuseRow("date", `Timesheet not open: it is ${status}.`);
    }
    const dayEntries = entriesByDay.get(getDayKey(entry)) ?? [];
    if (exceedsDailyLimit(entry, dayEntries)) {
      return refuseRow("duration", REFUSAL_MESSAGES["day-full"]);
    }
    entriesByDay.set(getDayKey(entry), [
      ...dayEntries,
      { ...entry, deleted: false, createdAt: null },
    ]);
    return acceptRow("add");
  }

  return entries.map((entry) => {
    const periodId = findPeriod(state.periods, entry.date)?.id ?? null;
    return { entry, periodId, outcome: decideEntry(entry, periodId) };
  });
}
