import type { ReactElement } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Form, type FormProps } from "../../ui/forms/Form";

export function AuthForm<Values extends FieldValues, Output>({
  submitLabel,
  children,
  ...formProps
}: FormProps<Values, Output> & { submitLabel: string }): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: formProps.form.control });
  return (
    <Form {...formProps}>
      {children}
      {errors.root && <Banner tone="danger">{errors.root.message}</Banner>}
      <Button type="submit" isLoading={isSubmitting} className="mt-2">
        {submitLabel}
      </Button>
    </Form>
  );
}
