import { zodResolver } from "@hookform/resolvers/zod";
import { authOperations } from "@hourtide/domain";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { useSessionActions } from "../../store";
import { Button, ErrorBanner, TextField, useFormSubmit } from "../../ui";
import { AuthFormCard } from "./AuthFormCard";
import { AuthLayout } from "./AuthLayout";
import { EMAIL_INPUT_PROPS } from "./emailInputProps";

export function ForgotPasswordScreen({ route }: ScreenProps<"ForgotPassword">): ReactNode {
  const navigation = useAppNavigation();
  const { requestPasswordReset } = useSessionActions();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(authOperations.requestPasswordReset.request),
    defaultValues: { email: route.params.email },
  });
  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ email }) => {
    await requestPasswordReset(email);
    setRecipient(email);
  });

  if (recipient) {
    return (
      <AuthLayout
        title="Check your email"
        message={`If ${recipient} has an account, a link is on its way. It works once, for an hour.`}
      >
        <Button label="Back to sign-in" onPress={navigation.goBack} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title="Forgot your password?" message="We'll email you a link to set a new one.">
      <AuthFormCard>
        <TextField
          control={form.control}
          name="email"
          label="Email"
          {...EMAIL_INPUT_PROPS}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        <ErrorBanner error={error} />
        <Button label="Send link" loading={isSubmitting} onPress={submit} />
      </AuthFormCard>
      <Button label="Back to sign-in" variant="text" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
