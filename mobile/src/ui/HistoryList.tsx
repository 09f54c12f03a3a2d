import type { HistoryEvent } from "@hourtide/domain";
import { radii, spacing, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Quote } from "./Quote";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { createStyles, useTheme } from "./theme";
import { useFormatInstant } from "./useFormatInstant";

export interface HistoryItem extends Pick<HistoryEvent, "actorName" | "at" | "comment"> {
  title: string;
  tone: Tone;
  detail?: string;
}

/** A timeline of `items` in the order given. */
export function HistoryList({ items }: { items: readonly HistoryItem[] }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const formatInstant = useFormatInstant();
  return (
    <Card role="list" aria-label="History" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={styles.rail}>
            <View style={[styles.dot, { backgroundColor: tones[item.tone].solid }]} />
            {index < items.length - 1 && <View style={styles.connector} />}
          </View>
          <Stack fill gap="xxs">
            <Text variant="bodyStrong">{item.title}</Text>
            {item.detail ? <Text variant="caption">{item.detail}</Text> : null}
            <Text variant="caption" color="muted">
              {item.actorName} · {formatInstant(item.at)}
            </Text>
            {item.comment ? <Quote text={item.comment} /> : null}
          </Stack>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.md },
  item: { flexDirection: "row", gap: spacing.ms },
  rail: { alignItems: "center", gap: 6, paddingTop: 6 },
  dot: { width: 10, height: 10, borderRadius: radii.full },
  connector: { flex: 1, width: 2, marginBottom: -spacing.md, backgroundColor: colors.border },
}));
