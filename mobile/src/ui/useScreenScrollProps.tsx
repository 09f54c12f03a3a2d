import { spacing } from "@hourtide/tokens";
import { useState } from "react";
import { RefreshControl, type ScrollViewProps, type ViewStyle } from "react-native";
import { useBottomClearance } from "./layout";
import { showErrorToast } from "./overlays/toastStore";
import { useTheme } from "./theme";

export type RefreshHandler = () => Promise<unknown>;

interface ScreenScrollProps extends Pick<
  ScrollViewProps,
  "refreshControl" | "keyboardShouldPersistTaps" | "tabIndex"
> {
  contentContainerStyle: ViewStyle;
}

/** The gutters, bottom clearance and pull-to-refresh of a screen's scroll view or list. */
export function useScreenScrollProps(
  hasFooter: boolean,
  onRefresh: RefreshHandler | undefined,
): ScreenScrollProps {
  const { colors } = useTheme();
  const bottomClearance = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    keyboardShouldPersistTaps: "handled",
    // A hardware keyboard can then scroll content that has no controls.
    tabIndex: 0,
    contentContainerStyle: {
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md + (hasFooter ? 0 : bottomClearance),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh()
            .catch(showErrorToast)
            .finally(() => setIsRefreshing(false));
        }}
      />
    ),
  };
}
