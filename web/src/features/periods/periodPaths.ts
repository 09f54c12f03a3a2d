import type { Timesheet } from "@hourtide/domain";
import type { PeriodFilterName } from "./periodRows";

export function getPeriodPath(periodId: string, filterName: PeriodFilterName = "all"): string {
  return `/periods?period=${periodId}&show=${filterName}`;
}

/** `filterName` is the filter that the page's back link returns to. */
export function getTimesheetPath(
  { periodId, userId }: Pick<Timesheet, "periodId" | "userId">,
  filterName: PeriodFilterName = "all",
): string {
  return `/periods/${periodId}/${userId}?show=${filterName}`;
}
