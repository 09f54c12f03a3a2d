import { noteSchema, REFUSAL_MESSAGES } from "@hourtide/domain";
import type { ReactElement } from "react";
import { z } from "zod";
import type { ConfirmDialogProps } from "./ConfirmDialog";
import { FormDialog } from "./FormDialog";
import { TextAreaField } from "./forms/TextField";
import { useZodForm } from "./forms/useZodForm";

const optionalReasonSchema = z.object({ reason: noteSchema });
const requiredReasonSchema = z.object({
  reason: noteSchema.min(1, REFUSAL_MESSAGES["reason-required"]),
});

interface ReasonDialogProps extends Omit<ConfirmDialogProps, "onSubmit"> {
  isReasonOptional?: boolean;
  onSubmit: (reason: string) => Promise<unknown>;
}

/** A confirmation that takes a reason for the record. */
export function ReasonDialog({
  isReasonOptional = false,
  onSubmit,
  children,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const form = useZodForm(isReasonOptional ? optionalReasonSchema : requiredReasonSchema, {
    reason: "",
  });
  return (
    <FormDialog
      {...dialogProps}
      size="small"
      form={form}
      onSubmit={({ reason }) => onSubmit(reason)}
      fieldsByRefusal={{ "reason-required": "reason", "comment-required": "reason" }}
    >
      {children}
      <TextAreaField
        control={form.control}
        name="reason"
        label="Reason"
        hint="They will see this in the app."
        isOptional={isReasonOptional}
      />
    </FormDialog>
  );
}
