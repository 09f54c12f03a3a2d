import type { Timesheet } from "@hourtide/domain";
import { spacing } from "@hourtide/tokens";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { Button, Row, Stack, StatusPill, useIsLargeText } from "../../ui";

/** The status, with a link to the timesheet's history. */
export function TimesheetStatus({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Stack gap="xs" style={isLargeText ? styles.row : styles.column}>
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
  column: { alignItems: "flex-end" },
  row: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  history: { paddingHorizontal: spacing.xs },
});
