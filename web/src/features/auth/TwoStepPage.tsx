import type { ReactElement } from "react";
import { useClient } from "../../hooks/useClient";
import { AuthCard } from "../../layouts/AuthCard";
import { Button } from "../../ui/Button";
import { useZodForm } from "../../ui/forms/useZodForm";
import { AuthForm } from "./AuthForm";
import { CODE_FIELDS_BY_REFUSAL, codeFormSchema, TwoStepCodeField } from "./TwoStepCodeField";

export function TwoStepPage({ email }: { email: string }): ReactElement {
  const { session } = useClient();
  const form = useZodForm(codeFormSchema, { code: "" });
  return (
    <AuthCard
      title="Check your email"
      description={`Enter the 6-digit code that we sent to ${email}.`}
    >
      <AuthForm
        form={form}
        submitLabel="Verify"
        onSubmit={({ code }) => session.verifyCode(code)}
        fieldsByRefusal={CODE_FIELDS_BY_REFUSAL}
      >
        <TwoStepCodeField control={form.control} onResend={session.resendCode} />
      </AuthForm>
      <Button variant="ghost" onClick={session.signOut} className="-my-2">
        Back to sign-in
      </Button>
    </AuthCard>
  );
}
