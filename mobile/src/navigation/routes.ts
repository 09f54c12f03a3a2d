import type { IsoDate } from "@hourtide/domain";
import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

export type AuthStackParams = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  TwoStepCode: undefined;
};

export type TabParams = {
  Today: undefined;
  /** `date` selects the period. */
  Timesheet: { date: IsoDate } | undefined;
  /** An employee's fourth tab. */
  TimeOff: undefined;
  /** A supervisor's fourth tab. */
  Team: undefined;
  More: undefined;
};

/** Every id refers to the active company. */
export type CompanyStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Timer: undefined;
  TimesheetDetail: { timesheetId: string };
  TimesheetHistory: { timesheetId: string };
  /** A supervisor's own time off, opened from More. */
  MyTimeOff: undefined;
  LeaveDetail: { requestId: string };
  BalanceDetail: { leaveTypeId: string };
  TeamPeriod: undefined;
  TeamCalendar: undefined;
  Reports: undefined;
  Holidays: undefined;
  Notifications: undefined;
  Settings: undefined;
  CompanyPicker: undefined;
};

type RouteParams = AuthStackParams & TabParams & CompanyStackParams;

export interface ScreenProps<RouteName extends keyof RouteParams> {
  route: RouteProp<RouteParams, RouteName>;
}

export function useAppNavigation(): NativeStackNavigationProp<
  AuthStackParams & CompanyStackParams
> {
  return useNavigation();
}
