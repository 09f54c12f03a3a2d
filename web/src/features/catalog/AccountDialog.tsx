import { accountInputSchema, type Account, type Unstamped } from "@hourtide/domain";
import type { ReactElement } from "react";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { CatalogDialog, type RecordDialogProps } from "./CatalogDialog";

export function AccountDialog(props: RecordDialogProps<Unstamped<Account>>): ReactElement {
  const form = useZodForm(accountInputSchema, props.record);
  return (
    <CatalogDialog {...props} noun="account" form={form} fieldsByRefusal={{ "name-taken": "name" }}>
      <TextField control={form.control} name="name" label="Name" />
    </CatalogDialog>
  );
}
