import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "./largeText";
import { Row } from "./Stack";
import { Text } from "./Text";
import type { ContentColor } from "./theme";

interface Figure {
  label: string;
  value: string;
  color?: ContentColor;
  /** Precedes the label, to match the figure to a chart. */
  marker?: ReactNode;
}

/** Labelled figures in equal columns, lighter than `StatTile`s. Large text gets two columns. */
export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactNode {
  const style = useIsLargeText() ? styles.halfWidth : styles.equalWidth;
  return (
    <Row wrap gap="xs">
      {figures.map(({ label, value, color, marker }) => (
        <View key={label} style={style}>
          <Row gap="xs">
            {marker}
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Row>
          <Text variant="bodyStrong" color={color} tabular>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ equalWidth: { flex: 1 }, halfWidth: { minWidth: "48%" } });
