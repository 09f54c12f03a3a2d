import { Eye, EyeOff } from "lucide-react";
import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Field, type BoundFieldProps } from "../../ui/forms/Field";
import { IconButton } from "../../ui/IconButton";

interface PasswordFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  autoComplete: "current-password" | "new-password";
}

export function PasswordField<Values extends FieldValues, Output>({
  control,
  name,
  autoComplete,
  ...labelProps
}: PasswordFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      {(attributes) => (
        <div className="relative">
          <input
            {...attributes}
            {...field}
            type={isVisible ? "text" : "password"}
            autoComplete={autoComplete}
            autoCapitalize="none"
            spellCheck={false}
            className="control pr-12"
          />
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            label={isVisible ? "Hide characters" : "Show characters"}
            onClick={() => setIsVisible(!isVisible)}
            className="absolute top-0 right-0 border-4 border-transparent bg-clip-padding"
          />
        </div>
      )}
    </Field>
  );
}
