import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useDeferredValue, type ReactNode } from "react";
import { TimeOffScreen } from "../features/leave/TimeOffScreen";
import { MoreScreen } from "../features/more/MoreScreen";
import { TeamScreen } from "../features/team/TeamScreen";
import { TimesheetScreen } from "../features/timesheets/TimesheetScreen";
import { TodayScreen } from "../features/today/TodayScreen";
import { useIsDownloaded, useMembership } from "../store";
import { FloatingTabBar } from "./FloatingTabBar";
import { renderCompanyScreenLayout } from "./renderCompanyScreenLayout";
import type { TabParams } from "./routes";
import { TabHeader } from "./TabHeader";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { role, displayName } = useMembership();
  const greeting = `Hello, ${displayName.split(/\s/)[0]}`;
  // The other tabs mount in an interruptible background render, after Today.
  const isPreloading = useDeferredValue(useIsDownloaded(), false);

  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={renderCompanyScreenLayout}
      screenOptions={{
        lazy: !isPreloading,
        header: ({ route, options }) => (
          <TabHeader title={route.name === "Today" ? greeting : (options.title ?? route.name)} />
        ),
      }}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={{ title: "Today" }} />
      <Tab.Screen
        name="Timesheet"
        getComponent={() => TimesheetScreen}
        options={{ title: "Timesheet" }}
      />
      {role === "supervisor" ? (
        <Tab.Screen
          name="Team"
          getComponent={() => TeamScreen}
          // Mounting it costs server reads, so it is not preloaded.
          options={{ title: "Team", lazy: true }}
        />
      ) : (
        <Tab.Screen
          name="TimeOff"
          getComponent={() => TimeOffScreen}
          options={{ title: "Time off" }}
        />
      )}
      <Tab.Screen name="More" getComponent={() => MoreScreen} options={{ title: "More" }} />
    </Tab.Navigator>
  );
}
