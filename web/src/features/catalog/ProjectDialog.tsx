import { compareText, projectInputSchema, type Project, type Unstamped } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useRecords } from "../../hooks/companyData";
import { ComboboxField } from "../../ui/forms/Combobox";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { CatalogDialog, type RecordDialogProps } from "./CatalogDialog";

export function ProjectDialog(props: RecordDialogProps<Unstamped<Project>>): ReactElement {
  const form = useZodForm(projectInputSchema, props.record);
  const accountOptions = useRecords("accounts")
    .filter(({ id, active }) => active || id === props.record.accountId)
    .sort((first, second) => compareText(first.name, second.name))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <CatalogDialog
      {...props}
      noun="project"
      form={form}
      fieldsByRefusal={{ "name-taken": "name", "no-such-account": "accountId" }}
    >
      <TextField control={form.control} name="name" label="Name" />
      <ComboboxField
        control={form.control}
        name="accountId"
        label="Account"
        options={accountOptions}
      />
    </CatalogDialog>
  );
}
