import { radii, spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { Text } from "./Text";
import { createStyles } from "./theme";

/** A comment that a person wrote. */
export function Quote({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="caption" style={styles.quote}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
