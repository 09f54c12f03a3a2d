import {
  describeNotification,
  joinDetails,
  type AppNotification,
  type IsoDate,
  type NotificationKind,
} from "@hourtide/domain";
import { radii, spacing, type Tone } from "@hourtide/tokens";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import TreePalm from "lucide-react-native/icons/tree-palm";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, createStyles, IconTile, Quote, Row, Stack, Text, useFormatInstant } from "../../ui";

const KIND_TONES: Partial<Record<NotificationKind, Tone>> = {
  timesheet_approved: "success",
  leave_approved: "success",
  timesheet_rejected: "danger",
  leave_rejected: "danger",
  submit_reminder: "warning",
  reopen_requested: "warning",
  approval_needed: "info",
  leave_cancelled: "neutral",
};

interface NotificationCardProps {
  notification: AppNotification;
  today: IsoDate;
  /** Set when the notification is from a company other than the active one. */
  companyName?: string;
  onPress: () => void;
}

export function NotificationCard({
  notification,
  today,
  companyName,
  onPress,
}: NotificationCardProps): ReactNode {
  const styles = useStyles();
  const formatInstant = useFormatInstant();
  const { kind, targetType, comment, read, createdAt } = notification;
  const { title, body } = describeNotification(notification, today);

  return (
    <Card onPress={onPress} style={styles.card}>
      {!read && <View style={styles.unreadEdge} />}
      <IconTile icon={targetType === "leave" ? TreePalm : ClipboardList} tone={KIND_TONES[kind]} />
      <Stack fill gap="xxs">
        <Row spaceBetween>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {!read && (
            <Text variant="label" color="brand">
              New
            </Text>
          )}
        </Row>
        <Text variant="caption" color={read ? "muted" : "default"}>
          {body}
        </Text>
        {comment ? <Quote text={comment} /> : null}
        <Text variant="micro" color="muted" style={styles.timestamp}>
          {joinDetails(formatInstant(createdAt), companyName)}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { flexDirection: "row" },
  unreadEdge: {
    position: "absolute",
    left: 0,
    top: radii.card,
    bottom: radii.card,
    width: 4,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: tones.brand.solid,
  },
  title: { flexShrink: 1 },
  timestamp: { marginTop: spacing.xs },
}));
