import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyles, Logo, Stack, Text, useBottomMargin } from "../../ui";
import { TideBackground } from "./TideBackground";

/** Keeps the submit button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

interface AuthLayoutProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of every screen that comes before a company is open. */
export function AuthLayout({ title, message, children }: AuthLayoutProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomMargin() + spacing.md;
  return (
    <View style={[styles.screen, { paddingTop }]}>
      <TideBackground />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <Stack gap="ms" style={styles.column}>
          <View style={styles.header}>
            <Logo />
            <Text role="heading" variant="title" centered style={styles.title}>
              {title}
            </Text>
            {message ? (
              <Text color="muted" centered style={styles.message}>
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </Stack>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: "center", padding: spacing.md, paddingTop: spacing.lg },
  column: { width: "100%", maxWidth: 420, alignSelf: "center" },
  header: { alignItems: "center", gap: 6, marginBottom: spacing.ms },
  title: { marginTop: spacing.ms },
  message: { width: "100%", maxWidth: 310 },
}));
