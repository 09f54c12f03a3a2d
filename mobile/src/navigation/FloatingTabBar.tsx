import { radii, spacing } from "@hourtide/tokens";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStyles, TAB_BAR_HEIGHT, TIMER_BUTTON_OVERHANG, useBottomMargin } from "../ui";
import { TabButton, TeamTabButton } from "./TabButton";
import { TIMER_BUTTON_SIZE, TimerButton } from "./TimerButton";

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const bottom = useBottomMargin();

  return (
    <View style={[styles.container, { bottom }]}>
      <View style={[styles.scrim, { bottom: -bottom }]} />
      <View role="tablist" aria-label="Main" style={styles.bar}>
        {state.routes.map((route, index) => {
          const RouteButton = route.name === "Team" ? TeamTabButton : TabButton;
          return (
            <Fragment key={route.key}>
              {index === state.routes.length / 2 && <View style={styles.timerGap} />}
              <RouteButton
                navigation={navigation}
                route={route}
                title={descriptors[route.key]?.options.title}
                isSelected={index === state.index}
              />
            </Fragment>
          );
        })}
      </View>
      <TimerButton />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    paddingTop: TIMER_BUTTON_OVERHANG,
    pointerEvents: "box-none",
  },
  // Fades the content out, which would otherwise show in fragments under the bar.
  scrim: {
    position: "absolute",
    top: TIMER_BUTTON_OVERHANG + TAB_BAR_HEIGHT / 2,
    left: -spacing.sm,
    right: -spacing.sm,
    backgroundColor: colors.page,
    boxShadow: `0 0 24px 24px ${colors.page}`,
  },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  timerGap: { width: TIMER_BUTTON_SIZE + spacing.xs },
}));
