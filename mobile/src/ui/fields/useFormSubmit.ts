import { useRef, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/** Longer than a local save, which therefore does not re-render the whole form. */
const SUBMITTING_STATE_DELAY_MILLISECONDS = 100;

interface FormSubmit {
  /** Validates the form and runs `onValid`. Calls made while one is running are ignored. */
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** What the last submission threw, or null. */
  error: unknown;
}

export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (values: Output) => unknown,
): FormSubmit {
  const [error, setError] = useState<unknown>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isRunningRef = useRef(false);

  async function submit(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setError(null);
    const timeoutId = setTimeout(() => setIsSubmitting(true), SUBMITTING_STATE_DELAY_MILLISECONDS);
    try {
      await form.handleSubmit((values) => onValid(values))();
    } catch (thrownError) {
      setError(thrownError);
    } finally {
      isRunningRef.current = false;
      clearTimeout(timeoutId);
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, error };
}
