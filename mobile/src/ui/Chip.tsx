import { MIN_TOUCH_TARGET, opacities, radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useDevice } from "../device/deviceContext";
import type { Action } from "./Button";
import { Text } from "./Text";
import { createStyles } from "./theme";

interface ChipProps extends Action {
  selected: boolean;
}

/** One radio button of a `ChipGroup`. */
export function Chip({ label, onPress, selected }: ChipProps): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      style={({ pressed }) => [styles.chip, selected && styles.selected, pressed && styles.pressed]}
    >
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
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  pressed: { opacity: opacities.pressed },
}));
