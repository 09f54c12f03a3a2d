import { formatDateAs, type IsoDate } from "@hourtide/domain";
import { radii, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { useTheme } from "./theme";

/** Hidden from screen readers: the row that it leads must state the date. */
export function DateTile({ date, tone }: { date: IsoDate; tone: Tone }): ReactNode {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Text variant="micro" color={tone} allowFontScaling={false}>
        {formatDateAs(date, "MMM").toUpperCase()}
      </Text>
      <Text variant="subheading" color={tone} allowFontScaling={false} style={styles.day}>
        {formatDateAs(date, "D")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
  day: { lineHeight: 19 },
});
