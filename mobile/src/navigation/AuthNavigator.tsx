import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { ForgotPasswordScreen } from "../features/auth/ForgotPasswordScreen";
import { SignInScreen } from "../features/auth/SignInScreen";
import { TwoStepCodeScreen } from "../features/auth/TwoStepCodeScreen";
import { useSession } from "../store";
import { renderScreenLayout } from "./renderScreenLayout";
import type { AuthStackParams } from "./routes";

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthNavigator(): ReactNode {
  const session = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {session.status === "two-step" ? (
        <Stack.Screen name="TwoStepCode">
          {() => <TwoStepCodeScreen email={session.email} resendAt={session.resendAt} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ animationTypeForReplace: "pop" }}
          />
          <Stack.Screen name="ForgotPassword" getComponent={() => ForgotPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
