import {
  createWorkCalendar,
  listActivePeriods,
  type Company,
  type Period,
  type Project,
  type WorkCalendar,
} from "@hourtide/domain";
import {
  overlayHolidays,
  selectCollection,
  selectIsDamaged,
  selectIsDownloaded,
  selectRecord,
  type CopyName,
  type CopyRecords,
  type LocalHoliday,
  type TeamSummary,
} from "@hourtide/sync";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useMembership } from "./sessionHooks";
import { useSyncState } from "./storeContext";

/** The active company's confirmed records, in no order, archived ones included. */
export function useRecords<Name extends CopyName>(name: Name): readonly CopyRecords[Name][] {
  const { companyId } = useMembership();
  return useSyncState((state) => selectCollection(state, companyId, name).records);
}

export function useRecordsById<Name extends CopyName>(
  name: Name,
): ReadonlyMap<string, CopyRecords[Name]> {
  const { companyId } = useMembership();
  return useSyncState((state) => selectCollection(state, companyId, name).recordsById);
}

/** False before the active company's first download, and while damaged records are fetched again. */
export function useIsDownloaded(): boolean {
  const { companyId } = useMembership();
  return useSyncState((state) => selectIsDownloaded(state, companyId));
}

/** Whether some of the active company's stored records could not be read. */
export function useIsDamaged(): boolean {
  const { companyId } = useMembership();
  return useSyncState((state) => selectIsDamaged(state, companyId));
}

/** Null before the first download. */
export function useCompany(): Company | null {
  return useRecords("company")[0] ?? null;
}

export function useTeamSummary(): TeamSummary | undefined {
  const { companyId } = useMembership();
  return useSyncState(({ teamSummaries }) => teamSummaries[companyId]);
}

/** Finds a project in any of the user's companies. */
export function useCompanyProject(companyId: string, projectId: string): Project | null {
  return useSyncState((state) => selectRecord(state, companyId, "projects", projectId) ?? null);
}

/** The periods that are not retired, oldest first. */
export function usePeriods(): Period[] {
  const periods = useRecords("periods");
  return useMemo(() => listActivePeriods(periods), [periods]);
}

export function useWorkCalendar(): WorkCalendar {
  const membership = useMembership();
  const company = useCompany();
  const holidays = useRecords("companyHolidays");
  return useMemo(
    () => createWorkCalendar(company ?? { schedules: [] }, membership, holidays),
    [company, membership, holidays],
  );
}

/** By date, with queued changes applied. */
export function usePersonalHolidays(): LocalHoliday[] {
  const { companyId } = useMembership();
  const holidays = useRecords("personalHolidays");
  const items = useSyncState(
    useShallow(({ queue }) => queue.filter(({ kind }) => kind === "holiday")),
  );
  return useMemo(() => overlayHolidays(companyId, holidays, items), [companyId, holidays, items]);
}
