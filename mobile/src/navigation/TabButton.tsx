import { opacities, radii, spacing } from "@hourtide/tokens";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useDevice } from "../device/deviceContext";
import { useReviewCount } from "../features/team/useReviewCount";
import { CountBadge, createStyles, Icon, TAB_ROLE, Text, type IconComponent } from "../ui";
import type { TabParams } from "./routes";

const ICONS_BY_ROUTE_NAME: Record<string, IconComponent> = {
  Today: House,
  Timesheet: ClipboardList,
  TimeOff: TreePalm,
  Team: Users,
  More: LayoutGrid,
} satisfies Record<keyof TabParams, IconComponent>;

interface TabButtonProps extends Pick<BottomTabBarProps, "navigation"> {
  route: { key: string; name: string };
  title: string | undefined;
  badgeCount?: number;
  isSelected: boolean;
}

export function TabButton({
  navigation,
  route,
  title,
  badgeCount = 0,
  isSelected,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const icon = ICONS_BY_ROUTE_NAME[route.name];

  function selectTab(): void {
    playHaptic("selection");
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={badgeCount > 0 ? `${title}, ${badgeCount} to review` : title}
      aria-selected={isSelected}
      onPress={selectTab}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {icon && <Icon icon={icon} color={isSelected ? "brand" : "muted"} />}
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="micro"
        color={isSelected ? "brand" : "muted"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    </Pressable>
  );
}

/** Reads the count itself, so that a change of it does not render the navigator. */
export function TeamTabButton(props: TabButtonProps): ReactNode {
  return <TabButton {...props} badgeCount={useReviewCount()} />;
}

const useStyles = createStyles(({ colors, tones }) => ({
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
  selectedIndicator: { backgroundColor: tones.brand.fill },
  badge: { position: "absolute", top: -4, left: 26 },
}));
