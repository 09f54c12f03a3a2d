import { spacing } from "@hourtide/tokens";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useDeferredValue, useState, type ReactNode } from "react";
import { View } from "react-native";
import { createStyles, SegmentedControl } from "../../ui";
import { LeaveTab } from "./LeaveTab";
import { useRefreshTeam } from "./teamCache";
import { useTeamQueue } from "./teamQueries";
import { TimesheetsTab } from "./TimesheetsTab";

function formatTabLabel(name: string, reviewCount = 0): string {
  return reviewCount > 0 ? `${name} (${reviewCount})` : name;
}

export function TeamScreen(): ReactNode {
  const styles = useStyles();
  const refreshTeam = useRefreshTeam();
  const { data: queue } = useTeamQueue();
  const timesheetCount = queue?.submittedTimesheets.length;
  const requestCount = queue?.pendingLeave.length;
  const [tab, setTab] = useState<"timesheets" | "leave">("timesheets");
  // The request is sent after the first render, so the empty list mounts while it is in flight.
  const isListMounted = useDeferredValue(true, queue !== undefined);

  // A tab screen stays mounted, so its queries do not refetch on a later visit by themselves.
  useFocusEffect(useCallback(() => void refreshTeam({ stale: true }), [refreshTeam]));

  return (
    <View style={styles.screen}>
      <View style={styles.tabs}>
        <SegmentedControl
          label="Team"
          options={[
            { value: "timesheets", label: formatTabLabel("Timesheets", timesheetCount) },
            { value: "leave", label: formatTabLabel("Leave", requestCount) },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {isListMounted && (tab === "timesheets" ? <TimesheetsTab /> : <LeaveTab />)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  tabs: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
