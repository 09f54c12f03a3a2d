import { fetchAllPages } from "@hourtide/client";
import type { OfficeClient } from "@hourtide/client/office";
import type { DateRange, HoursRow, PayrollRow } from "@hourtide/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { useActivityQuery } from "../../hooks/companyData";

export function fetchPayroll(
  client: OfficeClient,
  companyId: string,
  range: DateRange,
  signal?: AbortSignal,
): Promise<PayrollRow[]> {
  return fetchAllPages(
    (cursor) => client.callOperation("listPayroll", { companyId, range, cursor }),
    signal,
  );
}

export function usePayrollQuery(range: DateRange): UseQueryResult<PayrollRow[]> {
  return useActivityQuery(
    ["payroll", range.startDate, range.endDate],
    (client, companyId, signal) => fetchPayroll(client, companyId, range, signal),
  );
}

export function useHoursQuery(range: DateRange, isEnabled = true): UseQueryResult<HoursRow[]> {
  return useActivityQuery(
    ["hours", range.startDate, range.endDate],
    (client, companyId, signal) =>
      fetchAllPages(
        (cursor) => client.callOperation("listHours", { companyId, range, cursor }),
        signal,
      ),
    { isEnabled },
  );
}
