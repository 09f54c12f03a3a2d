import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  /** A compact button or a total, at the end of the heading. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { minHeight: 28, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs },
});
