import { joinDetails, type RunningTimer } from "@hourtide/domain";
import { MIN_TOUCH_TARGET, opacities, spacing } from "@hourtide/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleStop from "lucide-react-native/icons/circle-stop";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { Button, Card, createStyles, Icon, Row, Stack, Text } from "../../ui";
import { Counter } from "./Counter";
import { useTimerLabels } from "./useTimerLabels";

interface RunningTimerCardProps {
  timer: RunningTimer;
  onStop: () => void;
}

export function RunningTimerCard({ timer, onStop }: RunningTimerCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { projectName, parentName, startText } = useTimerLabels(timer);
  return (
    <Card role="group" aria-label="Running timer" style={styles.card}>
      <Pressable
        role="button"
        accessibilityHint="Opens the timer"
        onPress={() => navigation.navigate("Timer")}
        style={({ pressed }) => [styles.details, pressed && styles.pressed]}
      >
        <Stack fill gap="xxs">
          <Text variant="subheading" color="onPrimary" numberOfLines={2}>
            {projectName}
          </Text>
          <Text variant="caption" color="onPrimary" numberOfLines={2}>
            {joinDetails(`Since ${startText}`, parentName)}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="onPrimary" />
      </Pressable>
      <Row wrap>
        <Stack style={styles.counter}>
          <Counter startedAt={timer.startedAt} color="onPrimary" />
        </Stack>
        <Button
          variant="outline"
          icon={CircleStop}
          label="Stop"
          style={styles.stopButton}
          onPress={onStop}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { borderColor: colors.primary, backgroundColor: colors.primary, boxShadow: shadows.glow },
  details: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  // The counter takes the spare width, unless the button has wrapped to a line of its own.
  counter: { flexGrow: 100, maxWidth: "100%" },
  stopButton: { flexGrow: 1 },
  pressed: { opacity: opacities.pressed },
}));
