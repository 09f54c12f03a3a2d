import type { SignInRefusal } from "@hourtide/client";
import { credentialsSchema, REFUSAL_MESSAGES } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useClient } from "../../hooks/useClient";
import { AuthCard } from "../../layouts/AuthCard";
import { Banner } from "../../ui/Banner";
import { ButtonLink } from "../../ui/Button";
import { TextField } from "../../ui/forms/TextField";
import { useZodForm } from "../../ui/forms/useZodForm";
import { AuthForm } from "./AuthForm";
import { PasswordField } from "./PasswordField";

export function SignInPage({ notice }: { notice: SignInRefusal | null }): ReactElement {
  const { session } = useClient();
  const form = useZodForm(credentialsSchema, { email: "", password: "" });
  const { control } = form;
  return (
    <AuthCard title="Back office" description="Sign in to manage people, time and leave.">
      {notice && <Banner tone="warning">{REFUSAL_MESSAGES[notice]}</Banner>}
      <AuthForm
        form={form}
        submitLabel="Sign in"
        onSubmit={session.signIn}
        fieldsByRefusal={{ "wrong-credentials": "password" }}
      >
        <TextField
          control={control}
          name="email"
          label="Email"
          type="email"
          autoComplete="username"
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
        />
      </AuthForm>
      <ButtonLink to="/forgot-password" variant="ghost" className="-my-2">
        Forgot password?
      </ButtonLink>
    </AuthCard>
  );
}
