import { MIN_TOUCH_TARGET, opacities, radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useDevice } from "../device/deviceContext";
import type { ChoiceProps } from "./choices";
import { useIsLargeText } from "./largeText";
import { TAB_ROLE } from "./tabRole";
import { Text } from "./Text";
import { createStyles } from "./theme";

interface SegmentedControlProps<Value extends string> extends ChoiceProps<Value> {
  /** "tab" switches between views; "radio" chooses a form value. */
  segmentRole?: "tab" | "radio";
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  segmentRole = "tab",
  disabled,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const isLargeText = useIsLargeText();
  const isTabList = segmentRole === "tab";
  return (
    <View role={isTabList ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={isTabList ? TAB_ROLE : "radio"}
            {...(isTabList ? { "aria-selected": isSelected } : { "aria-checked": isSelected })}
            disabled={disabled}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
            style={({ pressed }) => [
              styles.segment,
              isLargeText ? styles.contentWidth : styles.equalWidth,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="label" color={isSelected && !disabled ? "primary" : "muted"} centered>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1 },
  segment: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
  selected: {
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  pressed: { opacity: opacities.pressed },
}));
