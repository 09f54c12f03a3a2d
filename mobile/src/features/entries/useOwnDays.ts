import {
  MAX_DATE,
  MIN_DATE,
  summarizeDays,
  type DateRange,
  type DaySummary,
} from "@hourtide/domain";
import type { EntryView } from "@hourtide/sync";
import { useMemo } from "react";
import { useEntries, useRecords, useWorkCalendar } from "../../store";

/** Contains no date, for a hook that has no range to read yet. */
export const EMPTY_RANGE: DateRange = { startDate: MAX_DATE, endDate: MIN_DATE };

export interface OwnDays extends EntryView {
  days: DaySummary[];
}

/** The user's entries and day summaries. Null until the whole of `range` is loaded. */
export function useOwnDays(range: DateRange): OwnDays | null {
  const { startDate, endDate } = range;
  const calendar = useWorkCalendar();
  const leaveRequests = useRecords("leaveRequests");
  const { entries, failedEntries, isComplete } = useEntries(range);
  return useMemo(() => {
    if (!isComplete) return null;
    const days = summarizeDays({ startDate, endDate }, { calendar, entries, leaveRequests });
    return { entries, failedEntries, days };
  }, [isComplete, startDate, endDate, calendar, entries, failedEntries, leaveRequests]);
}
