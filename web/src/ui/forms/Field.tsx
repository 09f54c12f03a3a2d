import { clsx } from "clsx";
import { useId, type ReactElement, type ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";

export interface FieldLabelProps {
  label: string;
  /** Leaves the label to assistive technology, as in a table's toolbar. */
  hidesLabel?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The props of a field that is bound to React Hook Form. */
export interface BoundFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldLabelProps,
  "error"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<NoInfer<Values>>;
}

/** The attributes that tie an input to its label, hint and error. */
export interface InputAttributes {
  id: string;
  "aria-invalid": boolean;
  "aria-describedby": string | undefined;
}

interface FieldProps extends FieldLabelProps {
  children: (attributes: InputAttributes) => ReactNode;
}

export function Field({
  label,
  hidesLabel = false,
  isOptional = false,
  hint,
  error,
  className,
  children,
}: FieldProps): ReactElement {
  const id = useId();
  const messageId = useId();
  return (
    <div className={clsx("flex min-w-0 flex-col gap-1.5", className)}>
      <div className={clsx("flex items-baseline justify-between gap-2", hidesLabel && "sr-only")}>
        <label htmlFor={id} className="min-w-0 text-label">
          {label}
        </label>
        {isOptional && <span className="text-caption text-text-muted">Optional</span>}
      </div>
      {children({
        id,
        "aria-invalid": Boolean(error),
        "aria-describedby": error || hint ? messageId : undefined,
      })}
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  );
}

interface FieldMessageProps extends Pick<FieldLabelProps, "hint" | "error"> {
  id: string;
}

export function FieldMessage({ id, hint, error }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <p key="error" id={id} role="alert" className="text-label text-danger">
        {error}
      </p>
    );
  }
  if (!hint) return null;
  return (
    <p id={id} className="text-caption text-text-muted">
      {hint}
    </p>
  );
}

/** Puts two fields side by side where there is room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <div className="grid gap-4 sm:grid-cols-2">{children}</div>;
}
