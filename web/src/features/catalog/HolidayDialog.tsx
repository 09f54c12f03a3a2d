import { companyHolidayInputSchema, type CompanyHoliday, type Unstamped } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useToday } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { CatalogDialog, type RecordDialogProps } from "./CatalogDialog";

export function HolidayDialog(props: RecordDialogProps<Unstamped<CompanyHoliday>>): ReactElement {
  const form = useZodForm(companyHolidayInputSchema, props.record);
  const today = useToday();
  const enteredDate = useWatch({ control: form.control, name: "date" });
  const affectedDates = enteredDate === props.record.date ? [] : [props.record.date, enteredDate];
  return (
    <CatalogDialog
      {...props}
      noun="holiday"
      form={form}
      fieldsByRefusal={{ "holiday-date-taken": "date" }}
    >
      <TextField control={form.control} name="name" label="Name" />
      <TextField control={form.control} name="date" type="date" label="Date" />
      {affectedDates.some((date) => date !== "" && date < today) && (
        <Banner tone="warning">
          This changes a date that has passed. Its expected hours and leave day counts will change
          too.
        </Banner>
      )}
    </CatalogDialog>
  );
}
