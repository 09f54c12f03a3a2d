import { ChevronDown } from "lucide-react";
import type { ReactElement, Ref } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Field, type BoundFieldProps, type FieldLabelProps } from "./Field";

export interface SelectOption<Value extends string | number = string> {
  value: Value;
  label: string;
}

interface SelectProps<Value extends string | number> extends FieldLabelProps {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  ref?: Ref<HTMLSelectElement>;
}

/** The browser's own select, for a short list. Use `Combobox` for a long one. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ref,
  ...labelProps
}: SelectProps<Value>): ReactElement {
  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <Field {...labelProps}>
      {(attributes) => (
        <div className="relative flex items-center">
          <select
            {...attributes}
            ref={ref}
            value={value}
            onChange={(event) => selectOption(event.target.selectedIndex)}
            className="control appearance-none truncate pr-10"
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <ChevronDown className="pointer-events-none absolute right-3.5 size-4.5 text-text-muted" />
        </div>
      )}
    </Field>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: BoundFieldProps<Values, Output> & Pick<SelectProps<string | number>, "options">): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <Select {...selectProps} {...field} error={fieldState.error?.message} />;
}
