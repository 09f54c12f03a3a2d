import type { Timesheet } from "@hourtide/domain";
import type { PeriodFilterName } from "./periodRows";

export function getPeriodPath(periodId: string, filterName: PeriodFilterName = "all"): string {
  return `/periods?period=${periodId}&show=${filterName}`;
}

export function getTimesheetPath({
  periodId,
  userId,
}: Pick<Timesheet, "periodId" | "userId">): string {
  return `/periods/${periodId}/${userId}`;
}
