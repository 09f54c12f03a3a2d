import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { toast } from "sonner";
import { FormDialog, type FormDialogProps } from "../../ui/FormDialog";

export interface RecordDialogProps<Input> {
  /** A stored record, or a draft whose name is still empty. */
  record: Input;
  onSave: (input: Input, seen?: Input) => Promise<unknown>;
  onClose: () => void;
}

interface CatalogDialogProps<Values extends FieldValues, Input>
  extends
    RecordDialogProps<Input>,
    Pick<
      FormDialogProps<Values, Input>,
      "form" | "size" | "description" | "fieldsByRefusal" | "children"
    > {
  /** Completes the title: "project" gives "Add project" or "Edit project". */
  noun: string;
}

export function CatalogDialog<Values extends FieldValues, Input extends { name: string }>({
  noun,
  record,
  onSave,
  size = "small",
  ...dialogProps
}: CatalogDialogProps<Values, Input>): ReactElement {
  const isNew = record.name === "";

  async function saveRecord(input: Input): Promise<void> {
    await onSave(input, isNew ? undefined : record);
    toast.success(`${input.name} ${isNew ? "added" : "saved"}`);
  }

  return (
    <FormDialog
      {...dialogProps}
      size={size}
      title={`${isNew ? "Add" : "Edit"} ${noun}`}
      submitLabel="Save"
      onSubmit={saveRecord}
    />
  );
}
