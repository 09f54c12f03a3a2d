import { MIN_TOUCH_TARGET, opacities, radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useDevice } from "../device/deviceContext";
import type { Action } from "./Button";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { createStyles } from "./theme";

interface ChipProps extends Action {
  icon?: IconComponent;
  /** When set, the chip is a radio button; otherwise it is a plain button. */
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  selected,
  disabled,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  return (
    <Pressable
      role={selected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      style={({ pressed }) => [
        styles.chip,
        selected && styles.selected,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon icon={icon} size="sm" color={selected ? "onPrimary" : "primary"} />}
      <Text
        variant="label"
        color={selected ? "onPrimary" : "default"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
