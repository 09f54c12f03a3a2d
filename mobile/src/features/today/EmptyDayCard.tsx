import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useToday } from "../../store";
import { Card, IconTile, Row, Stack, Text } from "../../ui";
import { useOwnDays } from "../entries/useOwnDays";
import { CopyDayButton } from "./CopyDayButton";

export function EmptyDayCard(): ReactNode {
  const today = useToday();
  const ownDays = useOwnDays({ startDate: today, endDate: today });
  const day = ownDays?.days[0];
  if (!day) return null;
  return (
    <Card>
      <Row gap="ms">
        <IconTile icon={Clock} />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong">
            {day.expectedHundredths === 0 ? "Working on your day off?" : "No hours yet today"}
          </Text>
          <Text variant="caption" color="muted">
            Start a timer or add hours
          </Text>
        </Stack>
      </Row>
      <CopyDayButton day={day} failedEntries={ownDays.failedEntries} />
    </Card>
  );
}
