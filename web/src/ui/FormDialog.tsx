import { useId, useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { Dialog, type DialogProps } from "./Dialog";
import { Form, type FormProps } from "./forms/Form";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";

export interface FormDialogProps<Values extends FieldValues, Output>
  extends
    Pick<DialogProps, "title" | "description" | "size" | "onClose">,
    Pick<FormProps<Values, Output>, "form" | "onSubmit" | "fieldsByRefusal"> {
  submitLabel: string;
  isDestructive?: boolean;
  children?: ReactNode;
}

/** Closes once `onSubmit` resolves, and stays open with the error if it rejects. */
export function FormDialog<Values extends FieldValues, Output>({
  form,
  onSubmit,
  fieldsByRefusal,
  submitLabel,
  isDestructive = false,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Values, Output>): ReactElement {
  const formId = useId();
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState({
    control: form.control,
  });
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const hasUnsavedInput = isDirty && !isSubmitting && !isSubmitSuccessful;

  function requestClose(): void {
    if (isSubmitting) return;
    if (hasUnsavedInput) setIsCloseRequested(true);
    else onClose();
  }

  async function submitAndClose(values: Output): Promise<void> {
    await onSubmit(values);
    onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={requestClose}
      notice={errors.root && <Banner tone="danger">{errors.root.message}</Banner>}
      footer={
        <>
          <Button variant="secondary" disabled={isSubmitting} onClick={requestClose}>
            Cancel
          </Button>
          <Button
            type="submit"
            form={formId}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isSubmitting}
          >
            {submitLabel}
          </Button>
        </>
      }
    >
      <Form id={formId} form={form} onSubmit={submitAndClose} fieldsByRefusal={fieldsByRefusal}>
        {children}
      </Form>
      {hasUnsavedInput && (
        <UnsavedChangesGuard
          isCloseRequested={isCloseRequested}
          onKeepEditing={() => setIsCloseRequested(false)}
          onDiscard={onClose}
        />
      )}
    </Dialog>
  );
}
