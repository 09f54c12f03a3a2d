import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "../Stack";
import { Text } from "../Text";
import { useTheme } from "../theme";
import { getHighlightStyle, type DayHighlight } from "./CalendarDay";

export type LegendItem = { label: string } & ({ highlight: DayHighlight } | { marker: ReactNode });

/** Hidden from screen readers, because each day's label states the same in words. */
export function CalendarLegend({ items }: { items: readonly LegendItem[] }): ReactNode {
  const theme = useTheme();
  return (
    <Row aria-hidden wrap style={styles.legend}>
      {items.map((item) => (
        <Row key={item.label} gap="xs">
          {"marker" in item ? (
            item.marker
          ) : (
            <View style={[styles.swatch, getHighlightStyle(theme, item.highlight)]} />
          )}
          <Text variant="caption" color="muted">
            {item.label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    justifyContent: "center",
    columnGap: spacing.ms,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.ms,
    paddingTop: spacing.xs,
  },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1.5 },
});
