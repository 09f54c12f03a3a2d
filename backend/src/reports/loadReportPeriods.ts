import { checkReportSize, type DateRange, type Period } from "@hourtide/domain";
import { loadPeriodsInRange } from "../periods/readPeriods";
import type { CompanyReader } from "../platform/companyStore";

export interface ReportPeriods {
  /** The periods that overlap the report's range, oldest first. */
  periods: Period[];
  /** From the first day of those periods to their last. */
  periodsRange: DateRange;
}

/** @throws RefusalError if `range` is too long for the size of the company. */
export async function loadReportPeriods(
  reader: CompanyReader,
  range: DateRange,
): Promise<ReportPeriods> {
  const [periods, memberCount] = await Promise.all([
    loadPeriodsInRange(reader, range),
    reader.getCollection("memberships").count().get(),
  ]);
  checkReportSize(range, memberCount.data().count);
  const { startDate } = periods[0] ?? range;
  const { endDate } = periods.at(-1) ?? range;
  return { periods, periodsRange: { startDate, endDate } };
}
