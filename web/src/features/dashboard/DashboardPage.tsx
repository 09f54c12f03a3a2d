import { formatDateAs, type Period } from "@hourtide/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { ArrowRight } from "lucide-react";
import type { ReactElement } from "react";
import { useActivityQuery, usePreload, useToday } from "../../hooks/companyData";
import { ButtonLink } from "../../ui/Button";
import { Page } from "../../ui/Page";
import { QueryBoundary } from "../../ui/QueryBoundary";
import { QueryView } from "../../ui/QueryView";
import { fetchLeave } from "../leave/leaveQueries";
import { getPeriodPath } from "../periods/periodPaths";
import { usePeriodToClose } from "../periods/usePeriods";
import { OverviewLists, OverviewStats, type OverviewProps } from "./Overview";
import { RecentHours } from "./RecentHours";
import { RecentLockChanges } from "./RecentLockChanges";
import { SetupPrompt } from "./SetupPrompt";

interface DashboardContentProps {
  period: Period;
  query: UseQueryResult<Omit<OverviewProps, "period">>;
}

function DashboardContent({ period, query }: DashboardContentProps): ReactElement {
  usePreload("memberships", "projects", "accounts", "leaveTypes", "companyHolidays");
  return (
    <>
      <SetupPrompt />
      <QueryView query={query}>{(data) => <OverviewStats {...data} period={period} />}</QueryView>
      <RecentLockChanges />
      <div className="grid grid-cols-1 gap-4 md:grid-cols-2">
        <RecentHours />
        {query.data && <OverviewLists {...query.data} />}
      </div>
    </>
  );
}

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
      {/* The boundary lets `query` start while the collections are still loading. */}
      <QueryBoundary>
        <DashboardContent period={period} query={query} />
      </QueryBoundary>
    </Page>
  );
}
