import {
  containsDate,
  formatDateAs,
  listMonthWeeks,
  MAX_DATE,
  MIN_DATE,
  type IsoDate,
} from "@hourtide/domain";
import { MIN_TOUCH_TARGET, spacing } from "@hourtide/tokens";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../device/deviceContext";
import { useCompany, useToday } from "../../store";
import { Button } from "../Button";
import { Card } from "../Card";
import { IconButton } from "../IconButton";
import { Row } from "../Stack";
import { Text } from "../Text";
import { useLiveRegion } from "../useAnnouncement";
import { CalendarDay, MAX_CALENDAR_FONT_SCALE, type DayAppearance } from "./CalendarDay";
import { CalendarLegend, type LegendItem } from "./CalendarLegend";
import type { MonthSelection } from "./useMonthSelection";

/** Monday. Applies only until the company has been downloaded. */
const DEFAULT_WEEK_START = 1;

interface MonthCalendarProps {
  selection: MonthSelection;
  getDayAppearance: (date: IsoDate) => DayAppearance;
  legend: readonly LegendItem[];
}

/** A month grid whose weeks start on the company's week start. A second press deselects a day. */
export function MonthCalendar({
  selection,
  getDayAppearance,
  legend,
}: MonthCalendarProps): ReactNode {
  const { month, selectedDate, selectDate, showMonth, stepMonth } = selection;
  const today = useToday();
  const { playHaptic } = useDevice();
  const weeks = listMonthWeeks(month, useCompany()?.weekStart ?? DEFAULT_WEEK_START);
  const title = formatDateAs(month.startDate, "MMMM YYYY");
  useLiveRegion(title);

  function renderDay(date: IsoDate): ReactNode {
    if (!containsDate(month, date)) return <View key={date} style={styles.column} />;
    return (
      <CalendarDay
        key={date}
        {...getDayAppearance(date)}
        date={date}
        isToday={date === today}
        isSelected={date === selectedDate}
        onPress={() => {
          playHaptic("selection");
          selectDate(date === selectedDate ? null : date);
        }}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xxs" style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="subheading"
          style={styles.title}
        >
          {title}
        </Text>
        {!containsDate(month, today) && (
          <Button label="Today" variant="text" compact onPress={() => showMonth(today)} />
        )}
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={month.startDate <= MIN_DATE}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={month.endDate >= MAX_DATE}
          onPress={() => stepMonth(1)}
        />
      </Row>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="micro"
              color="muted"
              maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
              centered
              style={styles.column}
            >
              {formatDateAs(date, "ddd")}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
      <CalendarLegend items={legend} />
    </Card>
  );
}

// On a narrow phone, the card and the grid extend into their gutters to keep full-size targets.
const MIN_GRID_WIDTH = 7 * MIN_TOUCH_TARGET;

const styles = StyleSheet.create({
  card: {
    width: "100%",
    minWidth: MIN_GRID_WIDTH + spacing.xs,
    alignSelf: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.ms,
  },
  header: { paddingLeft: spacing.sm },
  title: { flex: 1 },
  grid: { width: "100%", minWidth: MIN_GRID_WIDTH, alignSelf: "center" },
  week: { flexDirection: "row" },
  column: { flex: 1, padding: spacing.xxs },
});
