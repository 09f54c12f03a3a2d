import { zodResolver } from "@hookform/resolvers/zod";
import { credentialsSchema, REFUSAL_MESSAGES } from "@hourtide/domain";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { useSession, useSessionActions } from "../../store";
import { Banner, Button, ErrorBanner, IconButton, Text, TextField, useFormSubmit } from "../../ui";
import { AuthFormCard } from "./AuthFormCard";
import { AuthLayout } from "./AuthLayout";
import { EMAIL_INPUT_PROPS } from "./emailInputProps";

export function SignInScreen(): ReactNode {
  const navigation = useAppNavigation();
  const session = useSession();
  const { signIn } = useSessionActions();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: "", password: "" },
  });
  const { submit, isSubmitting, error } = useFormSubmit(form, signIn);
  const notice = session.status === "signed-out" ? session.notice : null;

  return (
    <AuthLayout title="Welcome to Hourtide" message="Your hours, timesheets and time off.">
      <AuthFormCard>
        {notice && !error && <Banner tone="info" message={REFUSAL_MESSAGES[notice]} />}
        <TextField
          control={form.control}
          name="email"
          label="Email"
          {...EMAIL_INPUT_PROPS}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <TextField
          control={form.control}
          name="password"
          label="Password"
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submit}
          trailing={
            <View style={styles.visibilityToggle}>
              <IconButton
                icon={isPasswordVisible ? EyeOff : Eye}
                label={isPasswordVisible ? "Hide characters" : "Show characters"}
                color="muted"
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            </View>
          }
        />
        <ErrorBanner error={error} />
        <Button label="Sign in" loading={isSubmitting} onPress={submit} />
      </AuthFormCard>
      <Button
        label="Forgot password?"
        variant="text"
        onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues("email") })}
      />
      <Text variant="caption" color="muted" centered>
        New here? Your employer invites you.
      </Text>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ visibilityToggle: { marginRight: -10 } });
