import { fetchAllPages } from "@hourtide/client";
import { addMonths, findPeriod } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useActivityQuery, useToday } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { usePeriods } from "../periods/usePeriods";
import { LockDifferences } from "../reports/LockDifferences";

const LOOKBACK_MONTH_COUNT = 2;
/** The check reads every timesheet of those months, so it does not run at each visit or tab focus. */
const RECHECK_MILLISECONDS = 15 * 60_000;

/** Leave that is decided or cancelled on a phone can change a period that was already paid. */
export function RecentLockChanges(): ReactElement {
  const today = useToday();
  const lookbackDate = addMonths(today, -LOOKBACK_MONTH_COUNT);
  // The server uses a whole period's stored totals, but reads every entry for a part of one.
  const startDate = findPeriod(usePeriods(), lookbackDate)?.startDate ?? lookbackDate;
  const range = { startDate, endDate: today };
  const query = useActivityQuery(
    ["lockChanges", today],
    (client, companyId, signal) =>
      fetchAllPages(
        (cursor) => client.callOperation("listLockChanges", { companyId, range, cursor }),
        signal,
      ),
    { staleTime: RECHECK_MILLISECONDS },
  );
  if (query.isLoadingError)
    return (
      <Banner tone="warning">Locked timesheets could not be checked for later changes.</Banner>
    );
  return <LockDifferences payrollRows={query.data ?? []} startsCollapsed />;
}
