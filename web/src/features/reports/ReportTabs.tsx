import type { DateRange } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useSearchParameter } from "../../hooks/useSearchParameter";
import { PreloadBoundary } from "../../layouts/PreloadBoundary";
import { QueryView } from "../../ui/QueryView";
import { Tabs } from "../../ui/Tabs";
import { HoursReport } from "./HoursReport";
import { PayrollReport } from "./PayrollReport";
import { useHoursQuery } from "./reportQueries";

const TABS = [
  { value: "payroll", label: "Payroll" },
  { value: "person", label: "People" },
  { value: "project", label: "Projects" },
  { value: "account", label: "Accounts" },
] as const;

export function ReportTabs({ range }: { range: DateRange }): ReactElement {
  const [tabParameter, setTab] = useSearchParameter("tab");
  const tab = TABS.find(({ value }) => value === tabParameter)?.value ?? "payroll";
  // Three tabs share this query. Inside a tab's panel, each switch would read every entry again.
  const hoursQuery = useHoursQuery(range, tab !== "payroll");
  return (
    <Tabs label="Report" tabs={TABS} value={tab} onChange={setTab}>
      {tab === "payroll" ? (
        <PayrollReport range={range} />
      ) : (
        <PreloadBoundary collectionNames={["projects", "accounts"]}>
          <QueryView query={hoursQuery}>
            {(rows) => <HoursReport range={range} dimension={tab} rows={rows} />}
          </QueryView>
        </PreloadBoundary>
      )}
    </Tabs>
  );
}
