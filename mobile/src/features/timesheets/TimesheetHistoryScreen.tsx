import { fetchTimesheetEvents } from "@hourtide/client";
import {
  formatDateRange,
  TIMESHEET_EVENT_LABELS,
  type TimesheetAction,
  type TimesheetEvent,
} from "@hourtide/domain";
import { statusTones, type Tone } from "@hourtide/tokens";
import { useQuery } from "@tanstack/react-query";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import type { ScreenProps } from "../../navigation/routes";
import { useClient, useMembership, useToday } from "../../store";
import { EmptyState, ErrorState, HistoryList, Screen, Skeleton } from "../../ui";
import { useTimesheetTarget } from "./useTimesheetTarget";

const EVENT_TONES: Record<TimesheetAction, Tone> = {
  submit: statusTones.submitted,
  withdraw: statusTones.open,
  approve: statusTones.approved,
  reject: statusTones.rejected,
  reopen: statusTones.open,
  lock: statusTones.locked,
};

export function TimesheetHistoryScreen({ route }: ScreenProps<"TimesheetHistory">): ReactNode {
  const { timesheetId } = route.params;
  const client = useClient();
  const { companyId } = useMembership();
  const today = useToday();
  const period = useTimesheetTarget(timesheetId)?.period;
  const {
    data: events,
    error,
    refetch,
  } = useQuery({
    queryKey: [companyId, "timesheetEvents", timesheetId],
    queryFn: () => fetchTimesheetEvents(client, companyId, timesheetId),
    // Each visit reads the history as it stands.
    gcTime: 0,
  });

  return (
    <Screen title="History" subtitle={period && formatDateRange(period, today)} onRefresh={refetch}>
      {events && !error && <EventList events={events} />}
      {error && <ErrorState title="Couldn't load the history" error={error} onRetry={refetch} />}
      {!events && !error && <Skeleton />}
    </Screen>
  );
}

function EventList({ events }: { events: readonly TimesheetEvent[] }): ReactNode {
  if (events.length === 0) {
    return (
      <EmptyState
        icon={History}
        title="No history yet"
        message="Submissions and decisions appear here, with who made them and when."
      />
    );
  }
  const items = events.map((event) => ({
    ...event,
    title: TIMESHEET_EVENT_LABELS[event.action],
    tone: EVENT_TONES[event.action],
  }));
  return <HistoryList items={items.reverse()} />;
}
