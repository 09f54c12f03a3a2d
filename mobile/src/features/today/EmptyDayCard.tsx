import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { Card, IconTile, Row, Stack, Text } from "../../ui";

/** `children` offer a quicker way to fill the day. */
export function EmptyDayCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      <Row gap="ms">
        <IconTile icon={Clock} />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong">No hours yet today</Text>
          <Text variant="caption" color="muted">
            Start a timer or add hours
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
