import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { Card, IconTile, Row, Stack, Text } from "../../ui";

interface EmptyDayCardProps {
  isDayOff: boolean;
  /** A quicker way to fill the day. */
  children: ReactNode;
}

export function EmptyDayCard({ isDayOff, children }: EmptyDayCardProps): ReactNode {
  return (
    <Card>
      <Row gap="ms">
        <IconTile icon={Clock} />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong">
            {isDayOff ? "Working on your day off?" : "No hours yet today"}
          </Text>
          <Text variant="caption" color="muted">
            Start a timer or add hours
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
