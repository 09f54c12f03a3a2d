import type { CompanyHoliday, DateRange } from "@hourtide/domain";
import type { CompanyReader } from "../platform/companyStore";

export function loadHolidays(
  reader: CompanyReader,
  { startDate, endDate }: DateRange,
): Promise<CompanyHoliday[]> {
  return reader.list("companyHolidays", (query) =>
    query.where("date", ">=", startDate).where("date", "<=", endDate),
  );
}
