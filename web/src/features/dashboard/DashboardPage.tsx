import { formatDateAs } from "@hourtide/domain";
import { ArrowRight } from "lucide-react";
import type { ReactElement } from "react";
import { useActivityQuery, usePreload, useToday } from "../../hooks/companyData";
import { PreloadBoundary } from "../../layouts/PreloadBoundary";
import { ButtonLink } from "../../ui/Button";
import { Page } from "../../ui/Page";
import { QueryView } from "../../ui/QueryView";
import { fetchLeave } from "../leave/leaveQueries";
import { getPeriodPath } from "../periods/periodPaths";
import { usePeriodToClose } from "../periods/usePeriods";
import { OverviewLists, OverviewStats } from "./Overview";
import { RecentHours } from "./RecentHours";
import { RecentLockChanges } from "./RecentLockChanges";
import { SetupPrompt } from "./SetupPrompt";

export function DashboardPage(): ReactElement {
  usePreload("periods");
  const today = useToday();
  const period = usePeriodToClose();
  const query = useActivityQuery(
    ["overview", period.id, today],
    async (client, companyId, signal) => {
      const [overview, leaveRequests] = await Promise.all([
        client.callOperation("getOverview", { companyId, periodId: period.id }),
        fetchLeave(client, companyId, { startDate: today, endDate: today }, signal),
      ]);
      return { overview, leaveRequests };
    },
  );

  return (
    <Page
      title="Dashboard"
      description={formatDateAs(today, "dddd D MMMM YYYY")}
      actions={
        period.endDate < today && (
          <ButtonLink to={getPeriodPath(period.id)} icon={ArrowRight}>
            Close the period
          </ButtonLink>
        )
      }
    >
      <PreloadBoundary
        collectionNames={["memberships", "projects", "accounts", "leaveTypes", "companyHolidays"]}
      >
        <SetupPrompt />
        <QueryView query={query}>{(data) => <OverviewStats {...data} period={period} />}</QueryView>
        <RecentLockChanges />
        <div className="grid grid-cols-1 gap-4 md:grid-cols-2">
          <RecentHours />
          {query.data && <OverviewLists {...query.data} />}
        </div>
      </PreloadBoundary>
    </Page>
  );
}
