import { authOperations } from "@hourtide/domain";
import { useState, type ReactElement } from "react";
import { useClient } from "../../hooks/useClient";
import { AuthCard } from "../../layouts/AuthCard";
import { ButtonLink } from "../../ui/Button";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { AuthForm } from "./AuthForm";

export function ForgotPasswordPage(): ReactElement {
  const { session } = useClient();
  const form = useZodForm(authOperations.requestPasswordReset.request, { email: "" });
  const [recipient, setRecipient] = useState<string | null>(null);

  async function requestLink({ email }: { email: string }): Promise<void> {
    await session.requestPasswordReset(email);
    setRecipient(email);
  }

  if (recipient) {
    return (
      <AuthCard
        title="Check your email"
        description={`If ${recipient} has an account, a link is on its way. It works once, for an hour.`}
      >
        <ButtonLink to="/" variant="secondary">
          Back to sign-in
        </ButtonLink>
      </AuthCard>
    );
  }
  return (
    <AuthCard
      title="Forgot your password?"
      description="We will email you a link to set a new one."
    >
      <AuthForm form={form} submitLabel="Send link" onSubmit={requestLink}>
        <TextField
          control={form.control}
          name="email"
          label="Email"
          type="email"
          autoComplete="username"
          autoFocus
        />
      </AuthForm>
      <ButtonLink to="/" variant="ghost" className="-my-2">
        Back to sign-in
      </ButtonLink>
    </AuthCard>
  );
}
