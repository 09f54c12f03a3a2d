import { MIN_TOUCH_TARGET, opacities, radii } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import type { Action } from "./Button";
import { CountBadge } from "./CountBadge";
import { Icon, type IconComponent } from "./Icon";
import { createStyles, type ContentColor } from "./theme";

interface IconButtonProps extends Action {
  icon: IconComponent;
  variant?: "plain" | "outline" | "secondary";
  color?: ContentColor;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant !== "plain" && styles[variant],
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color ?? (variant === "secondary" ? "brand" : "default")} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  secondary: { backgroundColor: tones.brand.fill },
  pressed: { backgroundColor: colors.border },
  disabled: { opacity: opacities.disabled },
  badge: { position: "absolute", top: -5, right: -5 },
}));
