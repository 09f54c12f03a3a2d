import {
  containsDate,
  MAX_DATE,
  MIN_DATE,
  type DateRange,
  type RunningTimer,
} from "@hourtide/domain";
import {
  listQueuedEntries,
  overlayEntries,
  selectCollection,
  selectMembership,
  selectMissingMonths,
  type EntryView,
  type LocalEntry,
} from "@hourtide/sync";
import { useEffect, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useIsDownloaded } from "./companyHooks";
import { useActions, useActiveMembership, useMembership } from "./sessionHooks";
import { useEngine, useSyncState } from "./storeContext";

const ALL_DATES: DateRange = { startDate: MIN_DATE, endDate: MAX_DATE };

function useQueuedEntries(owner: "self" | "team"): LocalEntry[] {
  const { userId } = useEngine();
  const companyId = useActiveMembership()?.companyId;
  const items = useSyncState(
    useShallow(({ queue }) =>
      queue.filter(
        (item) =>
          item.kind === "entry" &&
          item.companyId === companyId &&
          (item.record.userId === userId ? "self" : "team") === owner,
      ),
    ),
  );
  return useMemo(() => listQueuedEntries(items), [items]);
}

/** Loads the user's entries in `range` from storage. False while any of them is still missing. */
export function useIsRangeComplete(range: DateRange): boolean {
  const { startDate, endDate } = range;
  const { companyId } = useMembership();
  const { loadEntries } = useActions();
  const isDownloaded = useIsDownloaded();
  const isLoaded = useSyncState(
    (state) => selectMissingMonths(state, companyId, range).length === 0,
  );

  useEffect(() => {
    // If storage fails, the range stays incomplete.
    if (!isLoaded) loadEntries(companyId, { startDate, endDate }).catch(() => undefined);
  }, [isLoaded, loadEntries, companyId, startDate, endDate]);

  return isDownloaded && isLoaded;
}

/** The user's own entries. `isComplete` is false while any part of `range` is still missing. */
export function useEntries(range: DateRange): EntryView & { isComplete: boolean } {
  const { startDate, endDate } = range;
  const { companyId } = useMembership();
  const isComplete = useIsRangeComplete(range);
  const queuedEntries = useQueuedEntries("self");
  const confirmedEntries = useSyncState(
    useShallow((state) =>
      selectCollection(state, companyId, "timeEntries").records.filter(({ date }) =>
        containsDate(range, date),
      ),
    ),
  );

  return useMemo(
    () => ({
      ...overlayEntries(companyId, { startDate, endDate }, confirmedEntries, queuedEntries),
      isComplete,
    }),
    [companyId, startDate, endDate, confirmedEntries, queuedEntries, isComplete],
  );
}

/**
 * The user's own failed entries in the active company, then every entry that is queued for a
 * company whose membership has ended. It needs no active company.
 */
export function useFailedEntries(): LocalEntry[] {
  const companyId = useActiveMembership()?.companyId ?? "";
  const queuedEntries = useQueuedEntries("self");
  const confirmedEntries = useSyncState(
    (state) => selectCollection(state, companyId, "timeEntries").records,
  );
  const endedCompanyItems = useSyncState(
    useShallow((state) =>
      state.queue.filter(
        (item) => item.failure && !selectMembership(state, item.companyId)?.active,
      ),
    ),
  );
  return useMemo(
    () => [
      ...overlayEntries(companyId, ALL_DATES, confirmedEntries, queuedEntries).failedEntries,
      ...listQueuedEntries(endedCompanyItems),
    ],
    [companyId, confirmedEntries, queuedEntries, endedCompanyItems],
  );
}

/** Pending and failed changes, deletions included, that the user made for team members. */
export function useMemberEntries(): LocalEntry[] {
  return useQueuedEntries("team");
}

/** The timer may belong to a company other than the active one. */
export function useTimer(): RunningTimer | null {
  return useSyncState(({ timer }) => timer);
}
