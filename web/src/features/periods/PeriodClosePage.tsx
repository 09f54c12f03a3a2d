import { Lock } from "lucide-react";
import { useMemo, useState, type ReactElement } from "react";
import { useAreCollectionsLoaded, usePreload } from "../../hooks/companyData";
import { useMembership } from "../../hooks/useMembership";
import { PreloadBoundary } from "../../layouts/PreloadBoundary";
import { Button } from "../../ui/Button";
import { Page } from "../../ui/Page";
import { QueryView } from "../../ui/QueryView";
import { NoApproverBanner } from "../people/NoApproverBanner";
import { ExportMenu } from "../reports/ExportMenu";
import { LockDifferences } from "../reports/LockDifferences";
import { usePayrollQuery } from "../reports/reportQueries";
import { LockAllDialog } from "./LockAllDialog";
import { OpenRequestLinks } from "./OpenRequestLinks";
import { PeriodPicker } from "./PeriodPicker";
import { filterPeriodRows, toPeriodRows } from "./periodRows";
import { PeriodStats } from "./PeriodStats";
import { PeriodTable } from "./PeriodTable";
import { useSelectedPeriod } from "./usePeriods";

const CONTENT_COLLECTION_NAMES = ["leaveTypes", "memberships"] as const;

export function PeriodClosePage(): ReactElement {
  usePreload("periods");
  // Every other person can be approved by the signed-in administrator.
  const administrator = useMembership();
  const [period, selectPeriod] = useSelectedPeriod();
  const query = usePayrollQuery(period);
  const rows = useMemo(() => toPeriodRows(query.data ?? []), [query.data]);
  const isContentLoaded = useAreCollectionsLoaded(CONTENT_COLLECTION_NAMES);
  const [isLocking, setIsLocking] = useState(false);

  return (
    <Page
      title="Period close"
      description="Collect and approve every timesheet, then lock them and export for payroll."
      actions={
        <>
          <ExportMenu kinds={["payroll-summary", "detailed-list"]} range={period} />
          <Button
            icon={Lock}
            disabled={!isContentLoaded || filterPeriodRows(rows, "approved").length === 0}
            onClick={() => setIsLocking(true)}
          >
            Lock approved
          </Button>
        </>
      }
    >
      <div className="flex flex-wrap justify-between gap-2 max-sm:*:grow">
        <PeriodPicker period={period} hidesLabel onChange={selectPeriod} />
        <OpenRequestLinks period={period} rows={rows} />
      </div>
      <PreloadBoundary collectionNames={CONTENT_COLLECTION_NAMES}>
        <QueryView query={query}>
          {() => (
            <>
              <PeriodStats period={period} rows={rows} />
              <LockDifferences payrollRows={rows} startsCollapsed />
              <PeriodTable period={period} rows={rows} />
              <NoApproverBanner person={administrator} />
            </>
          )}
        </QueryView>
      </PreloadBoundary>
      {isLocking && (
        <LockAllDialog period={period} rows={rows} onClose={() => setIsLocking(false)} />
      )}
    </Page>
  );
}
