import { formatHours } from "@hourtide/domain";
import { MIN_TOUCH_TARGET, spacing } from "@hourtide/tokens";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { Avatar, Card, FigureRow, IconButton, Pill, Row, Stack, StatusPill, Text } from "../../ui";
import type { MemberPeriod } from "./useTeamPeriod";

interface MemberPeriodCardProps {
  memberPeriod: MemberPeriod;
  /** Undefined if there is nothing to remind the member of. */
  onRemind: (() => void) | undefined;
  isRemindDisabled: boolean;
}

export function MemberPeriodCard({
  memberPeriod: { member, timesheet, workedHundredths, leaveHundredths, expectedHundredths },
  onRemind,
  isRemindDisabled,
}: MemberPeriodCardProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View>
      <Card onPress={() => navigation.navigate("TimesheetDetail", { timesheetId: timesheet.id })}>
        <Row gap="ms" style={onRemind && styles.buttonClearance}>
          <Avatar name={member.displayName} />
          <Stack fill gap="xs">
            <Text variant="bodyStrong" numberOfLines={2}>
              {member.displayName}
            </Text>
            <Row wrap gap="xs">
              <StatusPill status={timesheet.status} />
              {timesheet.reopenRequestedAt !== null && (
                <Pill label="Asked to reopen" tone="warning" />
              )}
              {!member.active && <Pill label="Deactivated" />}
            </Row>
          </Stack>
        </Row>
        <FigureRow
          figures={[
            { label: "Worked", value: formatHours(workedHundredths) },
            { label: "Leave", value: formatHours(leaveHundredths) },
            { label: "Expected", value: formatHours(expectedHundredths) },
          ]}
        />
      </Card>
      {onRemind && (
        <View style={styles.remindButton}>
          <IconButton
            icon={BellRing}
            label={`Remind ${member.displayName}`}
            variant="secondary"
            disabled={isRemindDisabled}
            onPress={onRemind}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttonClearance: { paddingRight: MIN_TOUCH_TARGET + spacing.xs },
  // A sibling of the card, because screen readers cannot reach a button inside another.
  remindButton: { position: "absolute", top: spacing.md, right: spacing.md },
});
