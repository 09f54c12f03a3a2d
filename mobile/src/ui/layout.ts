import { spacing } from "@hourtide/tokens";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const TAB_BAR_HEIGHT = 64;

/** How far the timer button rises above the tab bar. */
export const TIMER_BUTTON_OVERHANG = 16;

/** The distance from the screen's bottom edge to the lowest control. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.ms);
}

/** The height at the screen's bottom edge that the home bar and any tab bar cover. */
export function useBottomClearance(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarClearance = TAB_BAR_HEIGHT + TIMER_BUTTON_OVERHANG + spacing.sm;
  return useBottomMargin() + (hasTabBar ? tabBarClearance : 0);
}
