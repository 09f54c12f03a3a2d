import { radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Row, Stack } from "./Stack";
import { createStyles } from "./theme";

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.card}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="ms">
          <View style={[styles.shape, styles.tile]} />
          <Stack fill>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  shape: { borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
  tile: { width: 40, height: 40 },
  title: { width: "65%", height: 12 },
  subtitle: { width: "40%", height: 10 },
}));
