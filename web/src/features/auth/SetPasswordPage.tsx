import {
  getRefusalCode,
  newPasswordSchema,
  REFUSAL_MESSAGES,
  secretTokenSchema,
} from "@hourtide/domain";
import { useMutation } from "@tanstack/react-query";
import { Smartphone } from "lucide-react";
import type { ReactElement } from "react";
import { Link, useParams } from "react-router";
import { z } from "zod";
import { useClient } from "../../hooks/useClient";
import { AuthCard } from "../../layouts/AuthCard";
import { ButtonLink } from "../../ui/Button";
import { useZodForm } from "../../ui/forms/useZodForm";
import { AuthForm } from "./AuthForm";
import { PasswordField } from "./PasswordField";

const PHONE_APP_URL = "hourtide://";

const passwordFormSchema = z.object({ password: newPasswordSchema });

function UnusableLinkCard({ message }: { message?: string }): ReactElement {
  return (
    <AuthCard title="This link does not work" description={message}>
      <ButtonLink to="/forgot-password">Get a new link</ButtonLink>
    </AuthCard>
  );
}

function PasswordSetCard({ email }: { email: string }): ReactElement {
  return (
    <AuthCard
      title="Your password is set"
      description={
        <>
          Now open the Hourtide app on your phone and sign in as{" "}
          <strong className="font-semibold text-text">{email}</strong>.
        </>
      }
    >
      <ButtonLink to={PHONE_APP_URL} icon={Smartphone} className="pointer-fine:hidden">
        Open the app
      </ButtonLink>
      <p className="text-caption text-text-muted">
        Your employer can tell you where to get the app. If you are an administrator, you can also{" "}
        <Link to="/" className="link">
          sign in to the back office
        </Link>
        .
      </p>
    </AuthCard>
  );
}

function SetPasswordCard({ token }: { token: string }): ReactElement {
  const client = useClient();
  const form = useZodForm(passwordFormSchema, { password: "" });
  const setPassword = useMutation({
    mutationFn: (password: string) => client.callOperation("setPassword", { token, password }),
  });

  if (setPassword.data) return <PasswordSetCard email={setPassword.data.email} />;
  if (getRefusalCode(setPassword.error) === "link-expired") {
    return <UnusableLinkCard message={REFUSAL_MESSAGES["link-expired"]} />;
  }
  return (
    <AuthCard title="Choose your password" description="You will use it to sign in to Hourtide.">
      <AuthForm
        form={form}
        submitLabel="Set password"
        onSubmit={({ password }) => setPassword.mutateAsync(password)}
      >
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          hint="At least 10 characters. A few unrelated words work well."
          autoComplete="new-password"
        />
      </AuthForm>
    </AuthCard>
  );
}

export function SetPasswordPage(): ReactElement {
  const token = secretTokenSchema.safeParse(useParams().token ?? "");
  if (!token.success) return <UnusableLinkCard message={token.error.issues[0]?.message} />;
  return <SetPasswordCard key={token.data} token={token.data} />;
}
