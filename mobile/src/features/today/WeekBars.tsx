import {
  calculatePayrollFigures,
  formatHours,
  getWeekday,
  getWeekdayName,
  type DaySummary,
  type IsoDate,
} from "@hourtide/domain";
import { opacities, radii, spacing } from "@hourtide/tokens";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { useToday } from "../../store";
import { createStyles, Text, useIsLargeText } from "../../ui";

/** A bar chart of the week's hours. It opens the weekly report. */
export function WeekBars({ days }: { days: readonly DaySummary[] }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const maxHundredths = Math.max(
    1,
    ...days.flatMap((day) => [day.workedHundredths, day.expectedHundredths]),
  );
  const totalText = `This week: ${formatHours(calculatePayrollFigures(days).workedHundredths)}`;
  return (
    <Pressable
      role="button"
      aria-label={totalText}
      accessibilityHint="Opens the weekly report"
      onPress={() => navigation.navigate("Reports")}
      style={({ pressed }) => [
        styles.week,
        isLargeText ? styles.fullWidth : styles.besideTotal,
        pressed && styles.pressed,
      ]}
    >
      <Text variant="micro" color="muted" centered tabular maxFontSizeMultiplier={1.2}>
        {totalText}
      </Text>
      <View aria-hidden style={styles.days}>
        {days.map(({ date, workedHundredths }) => (
          <DayBar
            key={date}
            date={date}
            percent={(workedHundredths / maxHundredths) * 100}
            isToday={date === today}
          />
        ))}
      </View>
    </Pressable>
  );
}

interface DayBarProps {
  date: IsoDate;
  percent: number;
  isToday: boolean;
}

const DayBar = memo(function DayBar({ date, percent, isToday }: DayBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <View style={styles.track}>
        <View style={[styles.bar, !isToday && styles.otherDayBar, { height: `${percent}%` }]} />
      </View>
      <Text variant="micro" color={isToday ? "primary" : "muted"} maxFontSizeMultiplier={1.2}>
        {getWeekdayName(getWeekday(date)).charAt(0)}
      </Text>
    </View>
  );
});

const useStyles = createStyles(({ colors, tones }) => ({
  besideTotal: { flexGrow: 1, minWidth: 105, maxWidth: 154 },
  fullWidth: { width: "100%" },
  week: { gap: 6, paddingTop: spacing.xxs },
  days: { flexDirection: "row" },
  day: { flex: 1, alignItems: "center", gap: spacing.xs },
  track: {
    width: 10,
    height: 40,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { borderRadius: radii.full, backgroundColor: tones.brand.solid },
  otherDayBar: { opacity: 0.5 },
  pressed: { opacity: opacities.pressed },
}));
