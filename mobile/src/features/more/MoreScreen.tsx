import { ROLE_LABELS } from "@hourtide/domain";
import Bell from "lucide-react-native/icons/bell";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Settings from "lucide-react-native/icons/settings";
import TreePalm from "lucide-react-native/icons/tree-palm";
import type { ReactNode } from "react";
import { useAppNavigation } from "../../navigation/routes";
import { useMembership, useUnreadCount } from "../../store";
import {
  Avatar,
  Card,
  CountBadge,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Stack,
  Text,
} from "../../ui";

export function MoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { displayName, email, role } = useMembership();
  const unreadCount = useUnreadCount();

  return (
    <Screen>
      <Card>
        <Row gap="ms">
          <Avatar name={displayName} size="lg" />
          <Stack fill gap="xxs">
            <Text variant="subheading">{displayName}</Text>
            <Text variant="label" color="brand">
              {ROLE_LABELS[role]}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </Text>
          </Stack>
        </Row>
      </Card>
      <ListGroup>
        {role === "supervisor" && (
          <ListRow
            leading={<IconTile icon={TreePalm} />}
            title="Time off"
            subtitle="Your requests and balances"
            chevron
            onPress={() => navigation.navigate("MyTimeOff")}
          />
        )}
        <ListRow
          leading={<IconTile icon={ChartColumn} />}
          title="Reports"
          subtitle="Hours by day and project"
          chevron
          onPress={() => navigation.navigate("Reports")}
        />
        <ListRow
          leading={<IconTile icon={CalendarDays} />}
          title="Holidays"
          subtitle="Company days and your own"
          chevron
          onPress={() => navigation.navigate("Holidays")}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Bell} tone="neutral" />}
          title="Notifications"
          subtitle="Decisions and reminders"
          trailing={<CountBadge count={unreadCount} />}
          chevron
          onPress={() => navigation.navigate("Notifications")}
        />
        <ListRow
          leading={<IconTile icon={Settings} tone="neutral" />}
          title="Settings"
          subtitle="Company, push and sync"
          chevron
          onPress={() => navigation.navigate("Settings")}
        />
      </ListGroup>
    </Screen>
  );
}
