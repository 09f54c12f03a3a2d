import { zodResolver } from "@hookform/resolvers/zod";
import { TWO_STEP_CODE_LENGTH, twoStepCodeSchema } from "@hourtide/domain";
import { fontWeights, typeScale } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useSessionActions } from "../../store";
import {
  Button,
  ErrorBanner,
  showErrorToast,
  TextField,
  useBackButton,
  useFormSubmit,
} from "../../ui";
import { AuthFormCard } from "./AuthFormCard";
import { AuthLayout } from "./AuthLayout";
import { ResendCodeButton } from "./ResendCodeButton";

const codeFormSchema = z.object({ code: twoStepCodeSchema });

interface TwoStepCodeScreenProps {
  email: string;
  resendAt: number;
}

export function TwoStepCodeScreen({ email, resendAt }: TwoStepCodeScreenProps): ReactNode {
  const { verifyCode, signOut } = useSessionActions();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: "" } });
  const { submit, isSubmitting, error } = useFormSubmit(form, ({ code }) => verifyCode(code));
  const returnToSignIn = (): Promise<void> => signOut().catch(showErrorToast);
  useBackButton(returnToSignIn);

  return (
    <AuthLayout
      title="Two-step code"
      message={`We sent a ${TWO_STEP_CODE_LENGTH}-digit code to ${email}.`}
    >
      <AuthFormCard>
        <TextField
          control={form.control}
          name="code"
          label="Code"
          hint="It works for 5 minutes."
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submit}
          style={styles.code}
        />
        <ErrorBanner error={error} />
        <Button label="Verify" loading={isSubmitting} onPress={submit} />
        <ResendCodeButton resendAt={resendAt} />
      </AuthFormCard>
      <Button label="Back to sign-in" variant="text" onPress={returnToSignIn} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typeScale.title.fontSize,
    fontWeight: fontWeights.semibold,
    fontVariant: ["tabular-nums"],
    letterSpacing: 8,
    textAlign: "center",
  },
});
