import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { TimeOffScreen } from "../features/leave/TimeOffScreen";
import { MoreScreen } from "../features/more/MoreScreen";
import { TeamScreen } from "../features/team/TeamScreen";
import { useReviewCount } from "../features/team/useReviewCount";
import { TimesheetScreen } from "../features/timesheets/TimesheetScreen";
import { TodayScreen } from "../features/today/TodayScreen";
import { useMembership } from "../store";
import type { IconComponent } from "../ui";
import { FloatingTabBar } from "./FloatingTabBar";
import { renderScreenLayout } from "./renderScreenLayout";
import type { TabParams } from "./routes";
import { TabHeader } from "./TabHeader";

const Tab = createBottomTabNavigator<TabParams>();

function getTabOptions(title: string, Glyph: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Glyph aria-hidden color={color} size={size} />,
  };
}

export function TabNavigator(): ReactNode {
  const { role, displayName } = useMembership();
  const reviewCount = useReviewCount();
  const greeting = `Hello, ${displayName.split(/\s/)[0]}`;

  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{
        header: ({ route, options: { title = route.name } }) => (
          <TabHeader title={route.name === "Today" ? greeting : title} />
        ),
      }}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={getTabOptions("Today", House)} />
      <Tab.Screen
        name="Timesheet"
        getComponent={() => TimesheetScreen}
        options={getTabOptions("Timesheet", ClipboardList)}
      />
      {role === "supervisor" ? (
        <Tab.Screen
          name="Team"
          getComponent={() => TeamScreen}
          options={{ ...getTabOptions("Team", Users), tabBarBadge: reviewCount }}
        />
      ) : (
        <Tab.Screen
          name="TimeOff"
          getComponent={() => TimeOffScreen}
          options={getTabOptions("Time off", TreePalm)}
        />
      )}
      <Tab.Screen
        name="More"
        getComponent={() => MoreScreen}
        options={getTabOptions("More", LayoutGrid)}
      />
    </Tab.Navigator>
  );
}
