import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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

/** Labelled figures in equal columns, lighter than `StatTile`s. Wraps at large text sizes. */
export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactNode {
  const minWidth = `${Math.floor(90 / figures.length)}%` as const;
  return (
    <Row wrap gap="xs">
      {figures.map(({ label, value, color, marker }) => (
        <View key={label} style={[styles.figure, { minWidth }]}>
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

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
