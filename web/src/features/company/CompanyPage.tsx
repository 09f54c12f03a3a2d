import { DEFAULT_WEEKDAY_HUNDREDTHS } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useCompany, usePreload } from "../../hooks/companyData";
import { useOperation } from "../../hooks/useOperation";
import { Page } from "../../ui/Page";
import { SchedulesSection } from "../schedules/SchedulesSection";
import { CompanyDetailsSection } from "./CompanyDetailsSection";
import { PeriodSettingsSection } from "./PeriodSettingsSection";
import { TwoStepSection } from "./TwoStepSection";

export function CompanyPage(): ReactElement {
  usePreload("periods");
  const company = useCompany();
  const updateCompany = useOperation("updateCompany");
  return (
    <Page title="Company" description="Settings that apply to everyone in the company.">
      <CompanyDetailsSection />
      <PeriodSettingsSection />
      <SchedulesSection
        title="Default schedule"
        description="The working week of everyone who has no schedule of their own."
        schedules={company.schedules}
        fallback={{ label: "Standard week", weekdayHundredths: DEFAULT_WEEKDAY_HUNDREDTHS }}
        onSave={(schedules) =>
          updateCompany.mutateAsync({
            companyId: company.id,
            details: { schedules },
            seen: company,
          })
        }
      />
      <TwoStepSection />
    </Page>
  );
}
