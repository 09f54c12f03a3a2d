import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { BalanceDetailScreen } from "../features/balances/BalanceDetailScreen";
import { CompanyPickerScreen } from "../features/companies/CompanyPickerScreen";
import { HolidaysScreen } from "../features/holidays/HolidaysScreen";
import { LeaveDetailScreen } from "../features/leave/LeaveDetailScreen";
import { TimeOffScreen } from "../features/leave/TimeOffScreen";
import { NotificationsScreen } from "../features/notifications/NotificationsScreen";
import { ReportsScreen } from "../features/reports/ReportsScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { TeamCalendarScreen } from "../features/team/TeamCalendarScreen";
import { TeamPeriodScreen } from "../features/team/TeamPeriodScreen";
import { TimerScreen } from "../features/timer/TimerScreen";
import { TimesheetDetailScreen } from "../features/timesheets/TimesheetDetailScreen";
import { TimesheetHistoryScreen } from "../features/timesheets/TimesheetHistoryScreen";
import { renderCompanyScreenLayout } from "./renderCompanyScreenLayout";
import type { CompanyStackParams } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<CompanyStackParams>();

/** With Metro's inline requires, `getComponent` evaluates a screen's modules on its first visit. */
export function CompanyNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderCompanyScreenLayout}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Timer" getComponent={() => TimerScreen} />
      <Stack.Screen name="TimesheetDetail" getComponent={() => TimesheetDetailScreen} />
      <Stack.Screen name="TimesheetHistory" getComponent={() => TimesheetHistoryScreen} />
      <Stack.Screen name="MyTimeOff" getComponent={() => TimeOffScreen} />
      <Stack.Screen name="LeaveDetail" getComponent={() => LeaveDetailScreen} />
      <Stack.Screen name="BalanceDetail" getComponent={() => BalanceDetailScreen} />
      <Stack.Screen name="TeamPeriod" getComponent={() => TeamPeriodScreen} />
      <Stack.Screen name="TeamCalendar" getComponent={() => TeamCalendarScreen} />
      <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
      <Stack.Screen name="Holidays" getComponent={() => HolidaysScreen} />
      <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="CompanyPicker" getComponent={() => CompanyPickerScreen} />
    </Stack.Navigator>
  );
}
