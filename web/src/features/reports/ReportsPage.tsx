import { reportRangeSchema, type DateRange } from "@hourtide/domain";
import { CalendarSearch } from "lucide-react";
import { useState, type ReactElement } from "react";
import { usePreload } from "../../hooks/companyData";
import { useSearchParameter } from "../../hooks/useSearchParameter";
import { EmptyState } from "../../ui/EmptyState";
import { Select } from "../../ui/forms/Select";
import { Page } from "../../ui/Page";
import { Tabs } from "../../ui/Tabs";
import { PeriodPicker } from "../periods/PeriodPicker";
import { useSelectedPeriod } from "../periods/usePeriods";
import { DateRangeFields } from "./DateRangeFields";
import { ExportMenu } from "./ExportMenu";
import { HoursReport } from "./HoursReport";
import { PayrollReport } from "./PayrollReport";

const TABS = [
  { value: "payroll", label: "Payroll" },
  { value: "person", label: "People" },
  { value: "project", label: "Projects" },
  { value: "account", label: "Accounts" },
] as const;

const RANGE_MODES = [
  { value: "period", label: "By period" },
  { value: "dates", label: "By dates" },
];

export function ReportsPage(): ReactElement {
  usePreload("periods", "leaveTypes", "projects", "accounts");
  const [period, selectPeriod] = useSelectedPeriod();
  const [typedRange, setTypedRange] = useState<DateRange | null>(null);
  const [tabParameter, setTab] = useSearchParameter("tab");
  const tab = TABS.find(({ value }) => value === tabParameter)?.value ?? "payroll";
  const range = reportRangeSchema.safeParse(typedRange ?? period).data;

  return (
    <Page
      title="Reports"
      description="Hours by person, project and account, and the files for payroll."
      actions={range && <ExportMenu kinds={["payroll-summary", "detailed-list"]} range={range} />}
    >
      <div className="flex flex-wrap items-start gap-3 max-sm:*:grow">
        <Select
          label="Range"
          options={RANGE_MODES}
          value={typedRange ? "dates" : "period"}
          onChange={(mode) => setTypedRange(mode === "dates" ? period : null)}
          className="basis-full sm:basis-40"
        />
        {typedRange ? (
          <DateRangeFields range={typedRange} onChange={setTypedRange} />
        ) : (
          <PeriodPicker period={period} onChange={selectPeriod} />
        )}
      </div>
      {range ? (
        <Tabs label="Report" tabs={TABS} value={tab} onChange={setTab}>
          {tab === "payroll" ? (
            <PayrollReport range={range} />
          ) : (
            <HoursReport range={range} dimension={tab} />
          )}
        </Tabs>
      ) : (
        <div className="card">
          <EmptyState
            icon={CalendarSearch}
            tone="neutral"
            title="Choose the report's dates"
            message="It appears as soon as both dates are valid."
          />
        </div>
      )}
    </Page>
  );
}
