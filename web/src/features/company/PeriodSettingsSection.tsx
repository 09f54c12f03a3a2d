import {
  containsDate,
  createPeriodRule,
  formatDate,
  formatDateRange,
  getPeriodHorizon,
  getWeekdayName,
  listActivePeriods,
  PERIOD_TYPE_LABELS,
  periodSettingsSchema,
  planPeriods,
  type IsoDate,
  type PeriodSettings,
} from "@hourtide/domain";
import { clsx } from "clsx";
import { Pencil } from "lucide-react";
import { useState, type ReactElement } from "react";
import { useActivityQuery, useCompany, useRecords, useToday } from "../../hooks/companyData";
import { useOperation } from "../../hooks/useOperation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { DetailList } from "../../ui/DetailList";
import { FormDialog } from "../../ui/FormDialog";
import { useZodForm } from "../../ui/forms/useZodForm";
import { LoadingState } from "../../ui/LoadingState";
import { Section } from "../../ui/Section";
import { TONE_CLASSES } from "../../ui/toneClasses";
import { PeriodSettingsFields } from "./CompanyFields";

const UPCOMING_PERIOD_COUNT = 5;
const PREVIEW_PERIOD_COUNT = 3;

function ChangePreview({
  effectiveDate,
  ...settings
}: PeriodSettings & { effectiveDate: IsoDate }): ReactElement {
  const range = { startDate: effectiveDate, endDate: getPeriodHorizon(effectiveDate) };
  const periodLabels = planPeriods(createPeriodRule(settings, effectiveDate), range)
    .slice(0, PREVIEW_PERIOD_COUNT)
    .map((period) => formatDateRange(period, effectiveDate));
  return (
    <Banner tone="brand" title={`A change takes effect on ${formatDate(effectiveDate)}`}>
      Next periods: {periodLabels.join(", ")}
    </Banner>
  );
}

interface PeriodSettingsDialogProps {
  onSubmit: (settings: PeriodSettings) => Promise<unknown>;
  onClose: () => void;
}

function PeriodSettingsDialog(dialogProps: PeriodSettingsDialogProps): ReactElement {
  const { periodType, weekStart } = useCompany();
  const form = useZodForm(periodSettingsSchema, { periodType, weekStart });
  const preview = useActivityQuery(["periodChange"], (client, companyId) =>
    client.callOperation("previewPeriodChange", { companyId }),
  );
  return (
    <FormDialog
      {...dialogProps}
      title="Change timesheet periods"
      description="The current period stays as it is, and so does any that has hours or was submitted. The change applies after those, with one short period to bridge if needed."
      form={form}
      submitLabel="Save"
    >
      <PeriodSettingsFields />
      {preview.data && <ChangePreview {...preview.data} {...form.watch()} />}
      {preview.isPending && <LoadingState rowCount={0} />}
      {preview.isLoadingError && (
        <Banner tone="warning">The date from which a change applies could not be loaded.</Banner>
      )}
    </FormDialog>
  );
}

function UpcomingPeriods(): ReactElement {
  const today = useToday();
  const periods = listActivePeriods(useRecords("periods"))
    .filter(({ endDate }) => endDate >= today)
    .slice(0, UPCOMING_PERIOD_COUNT);
  return (
    <ol aria-label="Current and next periods" className="flex flex-wrap gap-2">
      {periods.map((period) => {
        const isCurrent = containsDate(period, today);
        return (
          <li
            key={period.id}
            className={clsx(
              "rounded-sm px-3 py-1.5 text-label",
              TONE_CLASSES[isCurrent ? "brand" : "neutral"],
            )}
          >
            {isCurrent && "Now: "}
            {formatDateRange(period, today)}
          </li>
        );
      })}
    </ol>
  );
}

export function PeriodSettingsSection(): ReactElement {
  const { id: companyId, periodType, weekStart } = useCompany();
  const changeSettings = useOperation("changePeriodSettings");
  const [isEditing, setIsEditing] = useState(false);

  async function saveSettings(settings: PeriodSettings): Promise<void> {
    const isUnchanged = settings.periodType === periodType && settings.weekStart === weekStart;
    if (!isUnchanged) await changeSettings.mutateAsync({ companyId, ...settings });
  }

  return (
    <Section
      title="Timesheet periods"
      actions={
        <Button variant="secondary" icon={Pencil} onClick={() => setIsEditing(true)}>
          Change
        </Button>
      }
    >
      {changeSettings.data && (
        <Banner tone="success">
          The change takes effect on {formatDate(changeSettings.data.effectiveDate)}.
        </Banner>
      )}
      <DetailList
        details={[
          { label: "Period type", value: PERIOD_TYPE_LABELS[periodType] },
          { label: "Week starts on", value: getWeekdayName(weekStart) },
        ]}
      />
      <UpcomingPeriods />
      {isEditing && (
        <PeriodSettingsDialog onSubmit={saveSettings} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
