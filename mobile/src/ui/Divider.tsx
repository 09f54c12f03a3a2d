import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStyles } from "./theme";

export function Divider({ inset }: { inset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.line, inset && styles.inset]} />;
}

/** The `ItemSeparatorComponent` of a list of `ListRow`s. */
export function RowSeparator(): ReactNode {
  return <Divider inset />;
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.md },
}));
