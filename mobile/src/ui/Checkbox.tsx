import { MIN_TOUCH_TARGET, opacities, radii, spacing } from "@hourtide/tokens";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useDevice } from "../device/deviceContext";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { createStyles } from "./theme";

export interface CheckboxProps {
  label: string;
  hint?: string;
  /** Shows the box alone. Screen readers still announce `label`. */
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  hint,
  hideLabel,
  checked,
  onChange,
  disabled,
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => {
        playHaptic("selection");
        onChange(!checked);
      }}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked && <Icon icon={Check} size="sm" color="onPrimary" />}
      </View>
      {!hideLabel && (
        <View style={styles.texts}>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.ms,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flex: 1 },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
