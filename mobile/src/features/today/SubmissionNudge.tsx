import {
  createOpenTimesheet,
  formatDateRange,
  getTimesheetId,
  isAwaitingSubmission,
} from "@hourtide/domain";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { memo, type ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { useMembership, usePeriods, useRecordsById, useToday } from "../../store";
import { Nudge } from "./Nudge";

/** Points to the latest timesheet that has ended unsubmitted or was rejected. */
export const SubmissionNudge = memo(function SubmissionNudge(): ReactNode {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const today = useToday();
  const timesheetsById = useRecordsById("timesheets");
  const [latest, ...earlier] = usePeriods()
    .map(
      (period) =>
        timesheetsById.get(getTimesheetId(membership.userId, period.id)) ??
        createOpenTimesheet(membership.userId, period),
    )
    .filter(({ endDate, status }) => endDate < today || status === "rejected")
    .filter((timesheet) => isAwaitingSubmission(timesheet, membership))
    .reverse();
  if (!latest) return null;

  const isRejected = latest.status === "rejected";
  const dates = formatDateRange(latest, today);
  return (
    <Nudge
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
