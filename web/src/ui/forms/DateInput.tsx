import { MAX_DATE, MIN_DATE } from "@hourtide/domain";
import type { ReactElement } from "react";
import { Field, type FieldLabelProps } from "./Field";

interface DateInputProps extends FieldLabelProps {
  /** As typed, so it may be empty or out of range. */
  value: string;
  onChange: (value: string) => void;
}

/** A date field outside a form, such as a filter. */
export function DateInput({ value, onChange, ...fieldProps }: DateInputProps): ReactElement {
  return (
    <Field {...fieldProps}>
      {(attributes) => (
        <input
          {...attributes}
          type="date"
          min={MIN_DATE}
          max={MAX_DATE}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          className="control"
        />
      )}
    </Field>
  );
}
