import { clsx } from "clsx";
import { useId, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { FieldMessage, type BoundFieldProps, type FieldLabelProps } from "./Field";

interface CheckboxProps extends Omit<FieldLabelProps, "isOptional"> {
  checked: boolean;
  isIndeterminate?: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({
  label,
  hidesLabel = false,
  hint,
  error,
  className,
  checked,
  isIndeterminate = false,
  disabled,
  onChange,
}: CheckboxProps): ReactElement {
  const messageId = useId();
  const hasMessage = Boolean(error || hint);
  return (
    <div className={className}>
      <label
        className={clsx(
          "relative flex min-h-11 w-fit min-w-11 items-center gap-3 has-enabled:cursor-pointer",
          hidesLabel && "justify-center",
        )}
      >
        <input
          type="checkbox"
          ref={(input) => {
            if (input) input.indeterminate = isIndeterminate;
          }}
          checked={checked}
          disabled={disabled}
          onChange={(event) => onChange(event.target.checked)}
          aria-invalid={Boolean(error)}
          aria-describedby={hasMessage ? messageId : undefined}
          className="size-4.5 shrink-0 cursor-[inherit] accent-primary"
        />
        <span className={hidesLabel ? "sr-only" : "min-w-0 font-medium"}>{label}</span>
      </label>
      {hasMessage && (
        <div className="-mt-2 pl-7.5">
          <FieldMessage id={messageId} hint={hint} error={error} />
        </div>
      )}
    </div>
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: BoundFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Checkbox
      {...labelProps}
      checked={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
