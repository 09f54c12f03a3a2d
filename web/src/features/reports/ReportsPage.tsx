import { reportRangeSchema } from "@hourtide/domain";
import { CalendarSearch } from "lucide-react";
import type { ReactElement } from "react";
import { usePreload } from "../../hooks/companyData";
import { EmptyState } from "../../ui/EmptyState";
import { Select } from "../../ui/forms/Select";
import { Page } from "../../ui/Page";
import { PeriodPicker } from "../periods/PeriodPicker";
import { useSelectedPeriod } from "../periods/usePeriods";
import { DateRangeFields } from "./DateRangeFields";
import { ExportMenu } from "./ExportMenu";
import { ReportTabs } from "./ReportTabs";
import { useTypedRange } from "./useTypedRange";

const RANGE_MODES = [
  { value: "period", label: "By period" },
  { value: "dates", label: "By dates" },
];

export function ReportsPage(): ReactElement {
  usePreload("periods");
  const [period, selectPeriod] = useSelectedPeriod();
  const [typedRange, setTypedRange] = useTypedRange();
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
        <ReportTabs range={range} />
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
