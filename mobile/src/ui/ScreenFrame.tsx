import type { ReactNode } from "react";
import { View } from "react-native";
import { DetailHeader } from "./DetailHeader";
import { Footer } from "./Footer";
import { useBottomClearance } from "./layout";
import { OfflineBanner } from "./OfflineBanner";
import { createStyles } from "./theme";

export interface ScreenFrameProps {
  /** Adds a header with a back button. Tab screens omit it: the navigator draws their header. */
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Pinned under the content, clear of the home bar and the tab bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The chrome of a screen, without scrolling. Most screens use `Screen` or `ListScreen`. */
export function ScreenFrame({
  title,
  subtitle,
  headerAction,
  footer,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  return (
    <View style={styles.frame}>
      {title !== undefined && (
        <DetailHeader title={title} subtitle={subtitle} action={headerAction} />
      )}
      <OfflineBanner />
      {children}
      {footer ? <Footer paddingBottom={paddingBottom}>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
}));
