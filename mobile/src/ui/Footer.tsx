import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStyles } from "./theme";

interface FooterProps {
  paddingBottom?: number;
  children: ReactNode;
}

/** The pinned actions of a screen or sheet. */
export function Footer({ paddingBottom, children }: FooterProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.ms,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
