import { addDays, RefusalError, type DateRange, type IsoDate, type Period } from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";

const MAX_PERIOD_DAYS = 31;

export function requireActivePeriod(period: Period | undefined): Period {
  if (!period || period.retired) throw new RefusalError("no-such-period");
  return period;
}

export async function getActivePeriod(reader: CompanyReader, periodId: string): Promise<Period> {
  return requireActivePeriod(await reader.find("periods", periodId));
}

export async function getPeriodOfDate(reader: CompanyReader, date: IsoDate): Promise<Period> {
  const [period] = await reader.list("periods", (query) =>
    query.where("retired", "==", false).where("endDate", ">=", date).orderBy("endDate").limit(1),
  );
  if (!period || period.startDate > date) throw new RefusalError("no-such-period");
  return period;
}

/** Returns the active periods that overlap `range`, oldest first. */
export async function loadPeriodsInRange(
  reader: CompanyReader,
  range: DateRange,
): Promise<Period[]> {
  const lastEndDate = addDays(range.endDate, MAX_PERIOD_DAYS);
  const periods = await reader.list("periods", (query) =>
    query
      .where("retired", "==", false)
      .where("endDate", ">=", range.startDate)
      .where("endDate", "<", lastEndDate)
      .orderBy("endDate"),
  );
  return periods.filter(({ startDate }) => startDate <= range.endDate);
}
