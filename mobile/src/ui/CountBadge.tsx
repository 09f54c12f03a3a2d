import { radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "./Text";
import { createStyles } from "./theme";

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" color="onDanger" tabular maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
