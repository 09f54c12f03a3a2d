import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormDialog } from "./FormDialog";

export interface ConfirmDialogProps {
  title: string;
  description?: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** A `FormDialog` without fields. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const form = useForm();
  return <FormDialog {...props} size="small" form={form} />;
}
