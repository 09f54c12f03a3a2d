import { radii, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { useTheme } from "./theme";

/** Stretches inside a column, so wrap it in a `Row` there. */
export function Pill({ label, tone = "neutral" }: { label: string; tone?: Tone }): ReactNode {
  const { fill, solid } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: solid }]} />
      <Text variant="label" color={tone} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
