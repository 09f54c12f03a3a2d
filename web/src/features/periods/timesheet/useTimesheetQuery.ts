import { fetchTimesheetRecords, type TimesheetRecords } from "@hourtide/client";
import type { Period } from "@hourtide/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { useActivityQuery } from "../../../hooks/companyData";

export function useTimesheetQuery(
  userId: string,
  period: Period,
): UseQueryResult<TimesheetRecords> {
  return useActivityQuery(["timesheet", userId, period.id], (client, companyId) =>
    fetchTimesheetRecords(client, { companyId, userId, periodId: period.id }),
  );
}
