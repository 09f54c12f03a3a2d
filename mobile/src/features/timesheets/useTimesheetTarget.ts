import { parseTimesheetId, type Period } from "@hourtide/domain";
import { useIsDownloaded, useRecordsById } from "../../store";

/** The owner and period that `timesheetId` names, or null if the local copy has no such period. */
export function useTimesheetTarget(timesheetId: string): { userId: string; period: Period } | null {
  const isDownloaded = useIsDownloaded();
  const periodsById = useRecordsById("periods");
  const ids = parseTimesheetId(timesheetId);
  const period = ids && periodsById.get(ids.periodId);
  return isDownloaded && period && !period.retired ? { userId: ids.userId, period } : null;
}
