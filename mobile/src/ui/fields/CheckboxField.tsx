import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Checkbox } from "../Checkbox";
import type { FieldProps } from "./FieldFrame";

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  ...checkboxProps
}: Omit<FieldProps<Values, Output>, "optional" | "fill">): ReactNode {
  const { field } = useController({ control, name });
  return <Checkbox {...checkboxProps} checked={field.value} onChange={field.onChange} />;
}
