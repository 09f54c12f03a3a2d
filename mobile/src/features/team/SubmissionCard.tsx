import { formatHours } from "@hourtide/domain";
import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { Avatar, Card, Checkbox, ListRow, Text } from "../../ui";
import type { Submission } from "./useTimesheetQueue";

interface SubmissionCardProps {
  submission: Submission;
  periodLabel: string;
  isSelected: boolean;
  onSelectedChange: (isSelected: boolean) => void;
}

function describeDifference(differenceHundredths: number): string {
  if (differenceHundredths === 0) return "As expected";
  const direction = differenceHundredths < 0 ? "under" : "over";
  return `${formatHours(Math.abs(differenceHundredths))} ${direction} expected`;
}

export function SubmissionCard({
  submission: { ownerName, timesheet, expectedHundredths },
  periodLabel,
  isSelected,
  onSelectedChange,
}: SubmissionCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: timesheetId, totalHundredths } = timesheet;
  const hours = formatHours(totalHundredths);
  const isAsExpected = expectedHundredths === totalHundredths;
  const comparison = describeDifference(totalHundredths - expectedHundredths);
  return (
    <Card flush style={styles.card}>
      <Checkbox
        label={`Select ${ownerName}, ${periodLabel}`}
        hideLabel
        checked={isSelected}
        onChange={onSelectedChange}
      />
      <ListRow
        aria-label={`${ownerName}, ${periodLabel}, ${hours}, ${comparison}`}
        title={ownerName}
        value={hours}
        leading={<Avatar name={ownerName} size="sm" />}
        style={styles.row}
        onPress={() => navigation.navigate("TimesheetDetail", { timesheetId })}
      >
        <Text variant="caption" color={isAsExpected ? "muted" : "warning"}>
          {comparison}
        </Text>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingLeft: 6 },
  row: { flex: 1, gap: spacing.sm, paddingLeft: 0 },
});
