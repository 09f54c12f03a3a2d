import { radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { createStyles, type ContentColor } from "./theme";

interface StatTileProps {
  label: string;
  value: string;
  hint?: string;
  color?: ContentColor;
}

/** Tiles share the width of a `<Row wrap>`. */
export function StatTile({ label, value, hint, color }: StatTileProps): ReactNode {
  const styles = useStyles();
  const description = [`${label}: ${value}`, hint].filter(Boolean).join(", ");
  return (
    <View accessible role="group" aria-label={description} style={styles.tile}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="heading" color={color} tabular>
        {value}
      </Text>
      {hint ? (
        <Text variant="micro" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: "28%",
    maxWidth: "100%",
    alignSelf: "stretch",
    paddingHorizontal: spacing.ms,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
