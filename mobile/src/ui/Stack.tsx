import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  spaceBetween?: boolean;
  wrap?: boolean;
}

export function Stack({ gap = "sm", fill, style, ...viewProps }: StackProps): ReactNode {
  return <View {...viewProps} style={[gapStyles[gap], fill && styles.fill, style]} />;
}

export function Row({ spaceBetween, wrap, style, ...stackProps }: RowProps): ReactNode {
  return (
    <Stack
      {...stackProps}
      style={[styles.row, spaceBetween && styles.spaceBetween, wrap && styles.wrap, style]}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  spaceBetween: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
