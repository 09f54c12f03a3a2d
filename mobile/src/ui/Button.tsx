import { MIN_TOUCH_TARGET, opacities, radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import useLatestCallback from "use-latest-callback";
import { Icon, type IconComponent } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";
import { createStyles, getContentColor, useTheme, type ContentColor } from "./theme";
import { useDelayedFlag } from "./useDelayedFlag";

/** Longer than a usual round trip, for which a spinner would only flash. */
const SPINNER_DELAY_MILLISECONDS = 400;

const CONTENT_COLORS = {
  primary: "onPrimary",
  secondary: "brand",
  outline: "default",
  text: "primary",
  danger: "onDanger",
  dangerSoft: "danger",
} as const satisfies Record<string, ContentColor>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconComponent;
  compact?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  disabled?: boolean;
  /** Ignores presses at once, and shows a spinner if it lasts. */
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  fill,
  disabled,
  loading = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  const hasSpinner = useDelayedFlag(loading, SPINNER_DELAY_MILLISECONDS);
  const handlePress = useLatestCallback(() => {
    if (!loading) onPress();
  });
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={hasSpinner}
      disabled={disabled || hasSpinner}
      onPress={handlePress}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        fill && styles.fill,
        disabled && styles.disabled,
        style,
      ]}
      pressedStyle={variant === "primary" ? styles.primaryPressed : styles.pressed}
    >
      {hasSpinner && <ActivityIndicator aria-hidden color={getContentColor(theme, color)} />}
      {!hasSpinner && icon && <Icon icon={icon} size={compact ? "sm" : "md"} color={color} />}
      <Text variant={compact ? "label" : "bodyStrong"} color={color} centered style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    minHeight: 50,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.ms, gap: 6 },
  fill: { flexGrow: 1, flexShrink: 1, minWidth: "40%" },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: tones.brand.fill },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: { minHeight: MIN_TOUCH_TARGET },
  danger: { backgroundColor: colors.danger },
  dangerSoft: { backgroundColor: tones.danger.fill },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
