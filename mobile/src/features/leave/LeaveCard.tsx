import {
  describeHalfDays,
  formatDateRange,
  formatDays,
  isActiveLeave,
  joinDetails,
  type LeaveRequest,
} from "@hourtide/domain";
import { spacing } from "@hourtide/tokens";
import type Decimal from "decimal.js";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { useToday } from "../../store";
import { Avatar, Card, DateTile, Row, Stack, Text } from "../../ui";
import { LeaveStatusPills } from "./LeaveStatusPills";
import { useLeaveTypeName } from "./useLeaveTypeName";

interface LeaveCardProps {
  request: LeaveRequest;
  days: Decimal;
  /** Set for a request that is not the user's own. */
  ownerName?: string;
  children?: ReactNode;
}

/** Opens the request's detail. */
export function LeaveCard({ request, days, ownerName, children }: LeaveCardProps): ReactNode {
  const navigation = useAppNavigation();
  const dates = formatDateRange(request, useToday());
  const typeName = useLeaveTypeName(request.leaveTypeId);
  const isSingleDay = request.startDate === request.endDate;
  const duration = (isSingleDay && describeHalfDays(request)) || formatDays(days);

  return (
    // `push` lets one request's detail open another's on top of it.
    <Card
      style={styles.card}
      onPress={() => navigation.push("LeaveDetail", { requestId: request.id })}
    >
      <Row gap="ms" style={styles.summary}>
        {ownerName ? (
          <Avatar name={ownerName} />
        ) : (
          <DateTile date={request.startDate} tone={isActiveLeave(request) ? "brand" : "neutral"} />
        )}
        <Stack fill gap="xxs">
          <Row wrap spaceBetween gap="xs">
            <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {ownerName ?? dates}
            </Text>
            <LeaveStatusPills request={request} />
          </Row>
          <Text variant="caption" color="muted">
            {joinDetails(ownerName && dates, duration, typeName)}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.ms },
  summary: { alignItems: "flex-start" },
  title: { flexShrink: 1 },
});
