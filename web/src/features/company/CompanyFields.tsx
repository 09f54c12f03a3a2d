import type { Company, PeriodSettings } from "@hourtide/domain";
import { useState, type ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { ComboboxField } from "../../ui/forms/Combobox";
import { FieldRow } from "../../ui/forms/Field";
import { SelectField } from "../../ui/forms/Select";
import { TextField } from "../../ui/forms/TextField";
import { listTimeZoneOptions, PERIOD_TYPE_OPTIONS, WEEK_START_OPTIONS } from "./companyOptions";

export function CompanyDetailsFields(): ReactElement {
  const { control, getValues } = useFormContext<Pick<Company, "name" | "timeZone">>();
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(getValues("timeZone")));
  return (
    <>
      <TextField control={control} name="name" label="Company name" />
      <ComboboxField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Decides the company's date, and when reminders go out."
        options={timeZoneOptions}
      />
    </>
  );
}

export function PeriodSettingsFields(): ReactElement {
  const { control } = useFormContext<PeriodSettings>();
  return (
    <FieldRow>
      <SelectField
        control={control}
        name="periodType"
        label="Period type"
        options={PERIOD_TYPE_OPTIONS}
      />
      <SelectField
        control={control}
        name="weekStart"
        label="Week starts on"
        options={WEEK_START_OPTIONS}
      />
    </FieldRow>
  );
}
