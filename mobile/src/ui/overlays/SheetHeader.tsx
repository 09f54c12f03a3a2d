import { radii, spacing } from "@hourtide/tokens";
import X from "lucide-react-native/icons/x";
import { useContext, type ReactNode } from "react";
import { View } from "react-native";
import { HeaderTitle } from "../HeaderTitle";
import { IconButton } from "../IconButton";
import { Row } from "../Stack";
import { createStyles } from "../theme";
import { SheetContext } from "./sheetContext";

/** The draggable top of a sheet. */
export function SheetHeader(): ReactNode {
  const styles = useStyles();
  const sheet = useContext(SheetContext);
  if (!sheet) return null;
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <Row style={sheet.subtitle ? styles.twoLineRow : null}>
        <HeaderTitle title={sheet.title} subtitle={sheet.subtitle} />
        <IconButton icon={X} label="Close" color="muted" onPress={sheet.onRequestClose} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingTop: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.sm },
  twoLineRow: { paddingVertical: spacing.sm },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginRight: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
}));
