import { radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewProps } from "react-native";
import { createStyles } from "./theme";

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must then contain no other control. */
  onPress?: () => void;
  /** Removes the padding and gap, for rows that run edge to edge. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, flush ? styles.flush : styles.padded, style];
  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return (
    <Pressable
      role="button"
      {...viewProps}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.md, gap: spacing.ms },
  flush: { overflow: "hidden" },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
