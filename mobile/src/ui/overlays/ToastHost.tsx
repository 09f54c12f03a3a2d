import { MIN_TOUCH_TARGET, opacities, radii, spacing } from "@hourtide/tokens";
import { useEffect, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDevice } from "../../device/deviceContext";
import { TONE_ICONS } from "../Banner";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { createStyles } from "../theme";
import { useAnnouncement } from "../useAnnouncement";
import { hideToast, useToastStore } from "./toastStore";

const SHORT_DURATION_MILLISECONDS = 2500;
const LONG_DURATION_MILLISECONDS = 7000;

/** Sits at the top, where no keyboard, sheet footer or tab bar covers it. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { playHaptic } = useDevice();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    playHaptic(toast.tone === "danger" ? "error" : "success");
    const isConfirmation = toast.tone === "success" && !toast.action;
    const timeout = setTimeout(
      hideToast,
      isConfirmation ? SHORT_DURATION_MILLISECONDS : LONG_DURATION_MILLISECONDS,
    );
    return () => clearTimeout(timeout);
  }, [toast, playHaptic]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.toast, !action && styles.passThrough, { top: insets.top + spacing.xs }]}
    >
      <Icon icon={TONE_ICONS[tone]} color="onInverseSurface" />
      <Text variant="bodyStrong" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="bodyStrong" color="onInverseSurface" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.raised,
  },
  passThrough: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: spacing.ms },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
  pressed: { opacity: opacities.pressed },
}));
