import { formatHours, formatWeekdayDate, type DaySummary, type IsoDate } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import { spacing } from "@hourtide/tokens";
import Plus from "lucide-react-native/icons/plus";
import { Fragment, memo, type ReactNode } from "react";
import { useToday } from "../../store";
import { Card, createStyles, Divider, IconButton, Row, Text } from "../../ui";
import { AbsencePills } from "../entries/AbsencePills";
import { EntryRow } from "../entries/EntryRow";

interface DayCardProps {
  day: DaySummary;
  /** The day's counted and failed entries. */
  entries: readonly LocalEntry[];
  /** Absent when hours cannot be added. */
  onAdd?: (date: IsoDate) => void;
  onOpenEntry?: (entry: LocalEntry) => void;
}

export const DayCard = memo(function DayCard({
  day,
  entries,
  onAdd,
  onOpenEntry,
}: DayCardProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const title = formatWeekdayDate(day.date, day.date);
  const hasHours = day.workedHundredths > 0;
  const isDayOff = day.expectedHundredths === 0 && entries.length === 0;

  return (
    <Card flush role="group" aria-label={title} style={isDayOff && styles.dayOff}>
      <Row gap="xs" style={styles.header}>
        <Row fill wrap>
          <Text
            role="heading"
            aria-level={3}
            variant="bodyStrong"
            color={isDayOff ? "muted" : "default"}
          >
            {title}
          </Text>
          {day.date === today && (
            <Text variant="label" color="primary">
              Today
            </Text>
          )}
        </Row>
        {onAdd && (
          <IconButton
            icon={Plus}
            color="primary"
            label={`Add hours on ${title}`}
            onPress={() => onAdd(day.date)}
          />
        )}
        <Text
          variant={hasHours ? "subheading" : "body"}
          color={hasHours ? "default" : "muted"}
          tabular
          style={styles.total}
        >
          {isDayOff ? "Day off" : formatHours(day.workedHundredths)}
        </Text>
      </Row>
      <AbsencePills day={day} style={styles.pills} />
      {entries.map((entry, index) => (
        <Fragment key={entry.rowKey}>
          <Divider inset={index > 0} />
          <EntryRow entry={entry} onOpen={onOpenEntry} />
        </Fragment>
      ))}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  dayOff: { backgroundColor: colors.page, boxShadow: [] },
  header: { minHeight: 48, paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
  total: { minWidth: 60, textAlign: "right" },
  pills: { paddingHorizontal: spacing.md, paddingBottom: spacing.ms },
}));
