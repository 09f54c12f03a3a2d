import { radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../ui";

export function AuthFormCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 20, borderRadius: radii.sheet },
});
