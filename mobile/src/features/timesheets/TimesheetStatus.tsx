import type { Timesheet } from "@hourtide/domain";
import { spacing } from "@hourtide/tokens";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { Button, Row, Stack, StatusPill } from "../../ui";

/** The status, and the way to the events that led to it. */
export function TimesheetStatus({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Stack gap="xs" style={styles.container}>
      <Row role="group" aria-label="Status">
        <StatusPill status={timesheet.status} />
      </Row>
      <Button
        compact
        variant="text"
        icon={History}
        label="History"
        style={styles.history}
        onPress={() => navigation.navigate("TimesheetHistory", { timesheetId: timesheet.id })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "flex-end" },
  history: { paddingHorizontal: spacing.xs },
});
