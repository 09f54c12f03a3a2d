import { getErrorMessage, getRefusalCode, type RefusalCode } from "@hourtide/domain";
import type { ReactElement, ReactNode, SyntheticEvent } from "react";
import {
  FormProvider,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { logUnexpectedError } from "../../logUnexpectedError";

export interface FormProps<Values extends FieldValues, Output> {
  id?: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
  /** The field at which each refusal shows. Any other error becomes the form's `root` error. */
  fieldsByRefusal?: Partial<Record<RefusalCode, FieldPath<NoInfer<Values>>>>;
  children: ReactNode;
}

export function Form<Values extends FieldValues, Output>({
  id,
  form,
  onSubmit,
  fieldsByRefusal = {},
  children,
}: FormProps<Values, Output>): ReactElement {
  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      logUnexpectedError(error);
      const fieldName = fieldsByRefusal[getRefusalCode(error)] ?? "root";
      form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  function handleSubmit(event: SyntheticEvent<HTMLFormElement>): void {
    // React events cross portals, so the form of an enclosing dialog would submit too.
    event.stopPropagation();
    event.preventDefault();
    // A half-typed date has the value "", which an optional field would accept as blank.
    const inputs = [...event.currentTarget.querySelectorAll("input")];
    const incompleteInput = inputs.find(({ validity }) => validity.badInput);
    if (incompleteInput) incompleteInput.reportValidity();
    else void form.handleSubmit(submitValues)();
  }

  return (
    <FormProvider {...form}>
      <form id={id} noValidate onSubmit={handleSubmit} className="flex flex-col gap-4 empty:hidden">
        {children}
      </form>
    </FormProvider>
  );
}
