import { formatHours, type DaySummary } from "@hourtide/domain";
import { spacing } from "@hourtide/tokens";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../store";
import {
  Button,
  Card,
  ListRow,
  Row,
  RowSeparator,
  Section,
  SegmentedControl,
  Sheet,
  Text,
  useTheme,
  VirtualList,
} from "../../ui";
import { NO_EXPECTED_HOURS_TEXT } from "../entries/formatWorkedTime";
import { BarChart, EXPECTED_BAR_OPACITY } from "./BarChart";
import {
  buildBars,
  formatBarDates,
  getFittingUnit,
  MAX_FITTING_BAR_COUNT,
  type BarUnit,
} from "./chartBars";

const UNIT_OPTIONS = [
  { value: "day", label: "Days" },
  { value: "week", label: "Weeks" },
  { value: "month", label: "Months" },
] as const;

interface ChartCardProps {
  days: readonly DaySummary[];
  weekStart: number;
}

/** Hours per day. A long range starts as weeks or months, and its days scroll sideways. */
export function ChartCard({ days, weekStart }: ChartCardProps): ReactNode {
  const { colors, tones } = useTheme();
  const today = useToday();
  const [chosenUnit, setChosenUnit] = useState<BarUnit | null>(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const fittingUnit = getFittingUnit(days.length);
  const isLongRange = fittingUnit !== "day";
  const unit = isLongRange ? (chosenUnit ?? fittingUnit) : "day";
  const bars = useMemo(() => buildBars(days, unit, weekStart), [days, unit, weekStart]);

  const title = `Hours per ${unit}`;
  const tallestBar = bars.reduce((tallest, bar) =>
    bar.workedHundredths > tallest.workedHundredths ? bar : tallest,
  );
  const description = `Bar chart of hours per ${unit}. The most is ${formatHours(tallestBar.workedHundredths)}, ${formatBarDates(tallestBar, unit, today)}.`;

  return (
    <Section
      title={title}
      accessory={
        <Button
          compact
          variant="text"
          label="Show as list"
          style={styles.listButton}
          onPress={() => setIsListOpen(true)}
        />
      }
    >
      <Card>
        {isLongRange && (
          <SegmentedControl
            label="Bars"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={setChosenUnit}
          />
        )}
        <BarChart key={unit} bars={bars} unit={unit} description={description} />
        <Row aria-hidden wrap gap="md">
          <LegendItem label="Worked" color={tones.brand.solid} />
          <LegendItem
            label="Expected"
            color={colors.controlBorder}
            opacity={EXPECTED_BAR_OPACITY}
          />
          {bars.length > MAX_FITTING_BAR_COUNT && (
            <Text variant="caption" color="muted">
              Swipe for more
            </Text>
          )}
        </Row>
      </Card>
      {isListOpen && (
        <Sheet title={title} fullHeight onClose={() => setIsListOpen(false)}>
          <VirtualList
            tabIndex={0}
            data={bars}
            keyExtractor={(bar) => bar.startDate}
            ItemSeparatorComponent={RowSeparator}
            renderItem={({ item: bar }) => (
              <ListRow
                accessible
                title={formatBarDates(bar, unit, today)}
                subtitle={
                  bar.expectedHundredths > 0
                    ? `${formatHours(bar.expectedHundredths)} expected`
                    : NO_EXPECTED_HOURS_TEXT
                }
                value={formatHours(bar.workedHundredths)}
              />
            )}
          />
        </Sheet>
      )}
    </Section>
  );
}

interface LegendItemProps {
  label: string;
  color: string;
  opacity?: number;
}

function LegendItem({ label, color, opacity }: LegendItemProps): ReactNode {
  return (
    <Row>
      <View style={[styles.swatch, { backgroundColor: color, opacity }]} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  listButton: { marginVertical: -spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
