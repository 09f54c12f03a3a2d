import { RefusalError, type IsoDate, type Period } from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";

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
