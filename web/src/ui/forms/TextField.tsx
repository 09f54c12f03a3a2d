import type { ComponentProps, ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Field, type BoundFieldProps } from "./Field";

type InputProps = Pick<
  ComponentProps<"input">,
  "type" | "inputMode" | "autoComplete" | "autoFocus" | "placeholder"
>;

/** Holds a string. With `type="date"`, that is an ISO date or "". */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  type = "text",
  inputMode,
  autoComplete = "off",
  autoFocus,
  placeholder,
  ...labelProps
}: BoundFieldProps<Values, Output> & InputProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const inputProps = { type, inputMode, autoComplete, autoFocus, placeholder };
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      {(attributes) => <input {...attributes} {...inputProps} {...field} className="control" />}
    </Field>
  );
}

export function TextAreaField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: BoundFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      {(attributes) => <textarea {...attributes} {...field} rows={3} className="control" />}
    </Field>
  );
}
