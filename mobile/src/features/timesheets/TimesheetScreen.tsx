import { findPeriod } from "@hourtide/domain";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useEffect, type ReactNode } from "react";
import type { TabParams } from "../../navigation/routes";
import { useIsDownloaded, useMembership, usePeriods, useToday } from "../../store";
import { Screen } from "../../ui";
import { MissingTimesheet } from "./MissingTimesheet";
import { TimesheetView } from "./TimesheetView";

export function TimesheetScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, "Timesheet">): ReactNode {
  const { userId } = useMembership();
  const today = useToday();
  const isDownloaded = useIsDownloaded();
  const selectedDate = route.params?.date;
  const period = findPeriod(usePeriods(), selectedDate ?? today);

  // The tab always opens on the current period.
  useEffect(() => {
    if (!selectedDate) return;
    return navigation.addListener("tabPress", () => navigation.setParams({ date: undefined }));
  }, [navigation, selectedDate]);

  if (!period || !isDownloaded) {
    return (
      <Screen>
        <MissingTimesheet />
      </Screen>
    );
  }
  return (
    <TimesheetView
      userId={userId}
      period={period}
      onChangePeriod={({ startDate }) => navigation.setParams({ date: startDate })}
    />
  );
}
