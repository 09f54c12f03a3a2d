import { spacing, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type Action } from "./Button";
import type { IconComponent } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="xl" />
      <View style={styles.texts}>
        <Text variant="subheading" centered>
          {title}
        </Text>
        {message ? (
          <Text color="muted" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  texts: { width: "100%", maxWidth: 300, gap: spacing.xs },
});
