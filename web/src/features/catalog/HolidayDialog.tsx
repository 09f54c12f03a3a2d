import { companyHolidayInputSchema, type CompanyHoliday, type Unstamped } from "@hourtide/domain";
import type { ReactElement } from "react";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { CatalogDialog, type RecordDialogProps } from "./CatalogDialog";

export function HolidayDialog(props: RecordDialogProps<Unstamped<CompanyHoliday>>): ReactElement {
  const form = useZodForm(companyHolidayInputSchema, props.record);
  return (
    <CatalogDialog {...props} noun="holiday" form={form} fieldsByRefusal={{ "name-taken": "name" }}>
      <TextField control={form.control} name="name" label="Name" />
      <TextField control={form.control} name="date" type="date" label="Date" />
    </CatalogDialog>
  );
}
