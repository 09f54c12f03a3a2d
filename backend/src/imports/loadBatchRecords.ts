import {
  findPeriod,
  getTimesheetId,
  type DateRange,
  type IsoDate,
  type Period,
  type TimeEntry,
  type Timesheet,
} from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";
import { queryInChunks } from "../platform/queryLimits";

export function loadBatchEntries(
  reader: CompanyReader,
  userIds: readonly string[],
  { startDate, endDate }: DateRange,
): Promise<TimeEntry[]> {
  return queryInChunks(userIds, (chunk) =>
    reader.list("timeEntries", (query) =>
      query
        .where("userId", "in", chunk)
        .where("date", ">=", startDate)
        .where("date", "<=", endDate),
    ),
  );
}

/** Returns the stored timesheets that cover the days of `batch`, by id. */
export function loadBatchTimesheets(
  reader: CompanyReader,
  batch: readonly { userId: string; date: IsoDate }[],
  periods: readonly Period[],
): Promise<Map<string, Timesheet>> {
  const timesheetIds = batch.flatMap(({ userId, date }) => {
    const period = findPeriod(periods, date);
    return period ? getTimesheetId(userId, period.id) : [];
  });
  return reader.findMany("timesheets", timesheetIds);
}
