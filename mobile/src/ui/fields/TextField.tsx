import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { TextBox, type TextBoxProps } from "./TextBox";

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextBoxProps, "ref" | "value" | "onBlur" | "invalid">;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  fill,
  onChangeText,
  ...boxProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FieldFrame
      label={label}
      hint={hint}
      optional={optional}
      fill={fill}
      errorMessage={fieldState.error?.message}
    >
      <TextBox
        aria-label={label}
        {...boxProps}
        ref={ref}
        value={value}
        invalid={fieldState.invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}
