import { applyDailyLimit } from "../hours/dailyLimit";
import { sumHundredths } from "../hours/hours";
import { sumHoursBy } from "../hours/sumHoursBy";
import { isApprovedStatus } from "../timesheets/timesheets";
import { groupBy } from "../utilities/arrays";
import type { HoursRow, ReportEntry, ReportPerson, ReportTimesheet } from "./reportRows";

/** Totals one person's `entries`. A period that is absent from `timesheets` is open. */
export function buildHoursRow(
  person: ReportPerson,
  entries: readonly ReportEntry[],
  timesheets: readonly ReportTimesheet[],
): HoursRow {
  const { counted } = applyDailyLimit(entries);
  const approvedPeriodIds = new Set(
    timesheets.filter(({ status }) => isApprovedStatus(status)).map(({ periodId }) => periodId),
  );
  return {
    person,
    projects: [...groupBy(counted, ({ projectId }) => projectId)].map(
      ([projectId, projectEntries]) => ({
        projectId,
        hundredths: sumHundredths(projectEntries),
        unapprovedHundredths: sumHundredths(
          projectEntries.filter(({ periodId }) => !approvedPeriodIds.has(periodId)),
        ),
      }),
    ),
    days: sumHoursBy(counted, ({ date }) => date).map(({ key, hundredths }) => ({
      date: key,
      hundredths,
    })),
  };
}
