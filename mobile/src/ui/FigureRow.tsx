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
  return (
    <Row wrap gap="xs">
      {figures.map((figure) => (
        <FigureColumn key={figure.label} {...figure} />
      ))}
    </Row>
  );
}

function FigureColumn({ label, value, color, marker }: Figure): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.halfWidth : styles.equalWidth}>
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
  );
}

const styles = StyleSheet.create({ equalWidth: { flex: 1 }, halfWidth: { minWidth: "48%" } });
