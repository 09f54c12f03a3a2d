import {
  groupBy,
  hasAuthority,
  isEditableStatus,
  type Authority,
  type DaySummary,
  type IsoDate,
} from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useHasBeenFocused } from "../../navigation/useHasBeenFocused";
import { Stack } from "../../ui";
import type { EditorTarget } from "../entries/editorForm";
import { EntryEditor } from "../entries/EntryEditor";
import { NoProjectsBanner } from "../entries/NoProjectsBanner";
import { useOpenProjects } from "../entries/projectHooks";
import { DayCard } from "./DayCard";
import type { TimesheetRecords } from "./useTimesheetRecords";

const NO_ENTRIES: readonly LocalEntry[] = [];

/** Day headings and entries that fill the screen under the summary. */
const FIRST_SCREEN_ROW_COUNT = 8;

function listFirstScreenDays(
  days: readonly DaySummary[],
  entriesByDate: ReadonlyMap<IsoDate, readonly LocalEntry[]>,
): DaySummary[] {
  const firstDays: DaySummary[] = [];
  let rowCount = 0;
  for (const day of days) {
    if (rowCount >= FIRST_SCREEN_ROW_COUNT) break;
    firstDays.push(day);
    rowCount += 1 + (entriesByDate.get(day.date)?.length ?? 0);
  }
  return firstDays;
}

interface TimesheetDaysProps {
  records: TimesheetRecords;
  days: readonly DaySummary[];
  authority: Authority;
}

/** The per-day list, with the editor that its rows open. */
export function TimesheetDays({ records, days, authority }: TimesheetDaysProps): ReactNode {
  const { owner, timesheet, entries, failedEntries } = records;
  const hasProjects = useOpenProjects().size > 0;
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);
  const entriesByDate = useMemo(
    () => groupBy([...entries, ...failedEntries], ({ date }) => date),
    [entries, failedEntries],
  );
  const addEntry = useCallback((date: IsoDate) => setEditorTarget({ date }), []);
  const openEntry = useCallback(
    (entry: LocalEntry) => setEditorTarget({ date: entry.date, entry }),
    [],
  );
  const isEditable = hasAuthority(authority) && isEditableStatus(timesheet.status);
  // The days below the first screen follow in a background render, once the screen is open.
  const hasBeenFocused = useHasBeenFocused();
  const isFirstRender = useDeferredValue(timesheet.id, "") !== timesheet.id;
  const renderedDays =
    hasBeenFocused && !isFirstRender ? days : listFirstScreenDays(days, entriesByDate);

  return (
    <Stack>
      {isEditable && !hasProjects && <NoProjectsBanner />}
      {renderedDays.map((day) => (
        <DayCard
          key={day.date}
          day={day}
          entries={entriesByDate.get(day.date) ?? NO_ENTRIES}
          onAdd={isEditable && hasProjects ? addEntry : undefined}
          onOpenEntry={hasAuthority(authority) ? openEntry : undefined}
        />
      ))}
      {editorTarget && (
        <EntryEditor
          target={{ ...editorTarget, member: authority.isOwner ? undefined : owner }}
          onClose={() => setEditorTarget(null)}
        />
      )}
    </Stack>
  );
}
