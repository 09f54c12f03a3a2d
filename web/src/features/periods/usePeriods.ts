import { listActivePeriods, RefusalError, type Period } from "@hourtide/domain";
import { useMemo } from "react";
import { useRecords, useToday } from "../../hooks/companyData";
import { useSearchParameter } from "../../hooks/useSearchParameter";

/** Returns the periods in use, oldest first. */
export function usePeriods(): Period[] {
  const periods = useRecords("periods");
  return useMemo(() => listActivePeriods(periods), [periods]);
}

/** Returns the last period that has ended or, in a new company, the first one. */
export function usePeriodToClose(): Period {
  const periods = usePeriods();
  const today = useToday();
  const period = periods.filter(({ endDate }) => endDate < today).at(-1) ?? periods[0];
  if (!period) throw new RefusalError("no-such-period");
  return period;
}

/** Returns the period that the address names, by default the one to close, and its setter. */
export function useSelectedPeriod(): [Period, (periodId: string) => void] {
  const [periodId, setPeriodId] = useSearchParameter("period");
  const defaultPeriod = usePeriodToClose();
  return [usePeriods().find(({ id }) => id === periodId) ?? defaultPeriod, setPeriodId];
}
