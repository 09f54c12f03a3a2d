import { formatDateRange, listOverdueTimesheets } from "@hourtide/domain";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { memo, type ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { useMembership, usePeriods, useRecordsById, useToday } from "../../store";
import { ReminderBanner } from "./ReminderBanner";

/** Links to the latest overdue timesheet. */
export const OverdueTimesheetBanner = memo(function OverdueTimesheetBanner(): ReactNode {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const today = useToday();
  const timesheetsById = useRecordsById("timesheets");
  const periods = usePeriods();
  const overdueTimesheets = listOverdueTimesheets(membership, periods, timesheetsById, today);
  const [latest, ...earlier] = overdueTimesheets.reverse();
  if (!latest) return null;

  const isRejected = latest.status === "rejected";
  const dates = formatDateRange(latest, today);
  return (
    <ReminderBanner
      icon={ClipboardList}
      tone={isRejected ? "danger" : "warning"}
      title={isRejected ? "Timesheet needs changes" : "Timesheet not submitted"}
      message={earlier.length > 0 ? `${dates} and ${earlier.length} more` : dates}
      onPress={() =>
        navigation.navigate("Tabs", { screen: "Timesheet", params: { date: latest.startDate } })
      }
    />
  );
});
