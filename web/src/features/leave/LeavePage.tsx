import { CalendarCheck, CalendarSearch } from "lucide-react";
import type { ReactElement } from "react";
import { useSearchParameter } from "../../hooks/useSearchParameter";
import { PreloadBoundary } from "../../layouts/PreloadBoundary";
import { EmptyState } from "../../ui/EmptyState";
import { Page } from "../../ui/Page";
import { QueryView } from "../../ui/QueryView";
import { Tabs } from "../../ui/Tabs";
import { MonthStepper } from "../calendar/MonthStepper";
import { useSelectedMonth } from "../calendar/useSelectedMonth";
import { useLeaveQuery, usePendingLeaveQuery } from "./leaveQueries";
import { LeaveTable } from "./LeaveTable";

function MonthRequests(): ReactElement {
  const [month, selectMonth] = useSelectedMonth();
  const query = useLeaveQuery(month);
  return (
    <>
      <div className="sm:self-start">
        <MonthStepper month={month} onChange={selectMonth} />
      </div>
      <QueryView query={query}>
        {(requests) => (
          <LeaveTable
            requests={requests}
            empty={
              <EmptyState
                icon={CalendarSearch}
                tone="neutral"
                title="No leave in this month"
                message="Choose another month."
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}

export function LeavePage(): ReactElement {
  const pendingQuery = usePendingLeaveQuery();
  const [tabParameter, setTab] = useSearchParameter("tab");
  const tab = tabParameter === "all" ? "all" : "pending";
  const tabs = [
    { value: "pending", label: "To decide", count: pendingQuery.data?.length },
    { value: "all", label: "All requests" },
  ];
  return (
    <Page
      title="Leave"
      description="Supervisors decide on their phones. Here you can decide for anyone but yourself."
    >
      <PreloadBoundary collectionNames={["memberships", "leaveTypes", "companyHolidays"]}>
        <Tabs label="Leave requests" tabs={tabs} value={tab} onChange={setTab}>
          {tab === "all" ? (
            <MonthRequests />
          ) : (
            <QueryView query={pendingQuery}>
              {(requests) => (
                <LeaveTable
                  requests={requests}
                  isQueue
                  empty={
                    <EmptyState
                      icon={CalendarCheck}
                      title="Nothing to review"
                      message="Requests wait here until someone decides on them."
                    />
                  }
                />
              )}
            </QueryView>
          )}
        </Tabs>
      </PreloadBoundary>
    </Page>
  );
}
