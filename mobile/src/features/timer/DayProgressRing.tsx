import {
  formatHours,
  getElapsedHundredths,
  getInstantInZone,
  MILLISECONDS_PER_MINUTE,
  type DaySummary,
  type RunningTimer,
} from "@hourtide/domain";
import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useMembership, useTimeZone } from "../../store";
import { Text, useTheme } from "../../ui";
import { Counter, CounterText } from "./Counter";
import { useElapsedMilliseconds } from "./useElapsedMilliseconds";

const DIAMETER = 256;
const STROKE_WIDTH = 12;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

interface DayProgressRingProps {
  day: DaySummary;
  timer: RunningTimer | null;
}

/** The counter, inside a ring that fills with the day's saved hours and then the running time. */
export function DayProgressRing({ day, timer }: DayProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const { companyId } = useMembership();
  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {timer?.companyId === companyId && <RunningArc day={day} startedAt={timer.startedAt} />}
        <Arc hundredths={day.workedHundredths} day={day} color={colors.primary} />
      </Svg>
      <Text variant="label" color={timer ? "primary" : "muted"} maxFontSizeMultiplier={1.3}>
        {timer ? "Running" : "Not running"}
      </Text>
      {timer ? (
        <Counter startedAt={timer.startedAt} />
      ) : (
        <CounterText milliseconds={0} color="muted" />
      )}
      <Text variant="caption" color="muted" centered maxFontSizeMultiplier={1.3}>
        {formatHours(day.workedHundredths)} saved today
      </Text>
    </View>
  );
}

function RunningArc({ day, startedAt }: { day: DaySummary; startedAt: number }): ReactNode {
  const { colors } = useTheme();
  const dayStart = getInstantInZone(day.date, "00:00", useTimeZone());
  const milliseconds = useElapsedMilliseconds(
    Math.max(startedAt, dayStart),
    MILLISECONDS_PER_MINUTE,
  );
  const hundredths = day.workedHundredths + getElapsedHundredths(0, milliseconds);
  return <Arc hundredths={hundredths} day={day} color={colors.accent} opacity={0.5} />;
}

interface ArcProps {
  hundredths: number;
  day: DaySummary;
  color: string;
  opacity?: number;
}

function Arc({ hundredths, day, color, opacity }: ArcProps): ReactNode {
  if (hundredths === 0) return null;
  const fraction = hundredths / Math.max(hundredths, day.expectedHundredths);
  return (
    <Circle
      {...CIRCLE_PROPS}
      stroke={color}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
      transform={`rotate(-90 ${CENTER} ${CENTER})`}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginVertical: spacing.sm,
    padding: spacing.lg,
  },
});
