import { getTimesheetId, type TimesheetTarget } from "@hourtide/domain";
import type { CompanyReader, RecordsByCollection } from "../platform/companyStore";

/** Reads the stored timesheet, the owner and the period of each target, in one round trip. */
export function loadTargetRecords(
  reader: CompanyReader,
  targets: readonly Pick<TimesheetTarget, "userId" | "periodId">[],
): Promise<RecordsByCollection<"timesheets" | "memberships" | "periods">> {
  return reader.findInCollections({
    timesheets: targets.map(({ userId, periodId }) => getTimesheetId(userId, periodId)),
    memberships: targets.map(({ userId }) => userId),
    periods: targets.map(({ periodId }) => periodId),
  });
}
