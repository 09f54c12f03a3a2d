import { iconSizes, opacities, radii, spacing } from "@hourtide/tokens";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Fragment, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useDevice } from "../device/deviceContext";
import {
  CountBadge,
  createStyles,
  TAB_BAR_HEIGHT,
  TAB_ROLE,
  Text,
  TIMER_BUTTON_OVERHANG,
  useBottomMargin,
  useTheme,
} from "../ui";
import { TIMER_BUTTON_SIZE, TimerButton } from "./TimerButton";

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const bottom = useBottomMargin();
  const { playHaptic } = useDevice();

  function selectTab(route: { key: string; name: string }): void {
    playHaptic("selection");
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <View style={[styles.scrim, { bottom: -bottom }]} />
      <View role="tablist" aria-label="Main" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const badgeCount = Number(tabBarBadge ?? 0);
          return (
            <Fragment key={route.key}>
              {index === state.routes.length / 2 && <View style={styles.timerGap} />}
              <Pressable
                role={TAB_ROLE}
                aria-label={badgeCount > 0 ? `${title}, ${badgeCount} to review` : title}
                aria-selected={focused}
                onPress={() => selectTab(route)}
                style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
              >
                <View style={[styles.indicator, focused && styles.focusedIndicator]}>
                  {tabBarIcon?.({
                    focused,
                    color: focused ? tones.brand.text : colors.textMuted,
                    size: iconSizes.md,
                  })}
                  <CountBadge count={badgeCount} style={styles.badge} />
                </View>
                <Text
                  variant="micro"
                  color={focused ? "brand" : "muted"}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                >
                  {title}
                </Text>
              </Pressable>
            </Fragment>
          );
        })}
      </View>
      <TimerButton />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, shadows }) => ({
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
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xxs },
  pressed: { opacity: opacities.pressed },
  indicator: {
    width: 46,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedIndicator: { backgroundColor: tones.brand.fill },
  badge: { position: "absolute", top: -4, left: 26 },
}));
