import { sumHundredths, type DateRange, type PayrollFigures } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useToday } from "../../store";
import { Row, Text } from "../../ui";
import { formatHours } from "./formatWorkedTime";

interface RangeFiguresProps {
  range: DateRange;
  figures: PayrollFigures;
  failedCount: number;
}

/** Explains a range's total: its difference from expected, the absences, and what it leaves out. */
export function RangeFigures({ range, figures, failedCount }: RangeFiguresProps): ReactNode {
  const hasEnded = range.endDate < useToday();
  const difference = figures.workedHundredths - figures.expectedHundredths;
  const leaveHundredths = sumHundredths(figures.leave);
  const details = [
    difference < 0 && `${formatHours(-difference)} ${hasEnded ? "under" : "to go"}`,
    difference > 0 && `${formatHours(difference)} over`,
    leaveHundredths > 0 && `${formatHours(leaveHundredths)} time off`,
    figures.holidayHundredths > 0 && `${formatHours(figures.holidayHundredths)} holidays`,
  ].filter((detail) => detail !== false);
  return (
    <>
      {details.length > 0 && (
        <Row wrap gap="xs">
          {details.map((detail, index) => (
            <Text key={detail} variant="caption" color="muted">
              {index < details.length - 1 ? `${detail} ·` : detail}
            </Text>
          ))}
        </Row>
      )}
      {failedCount > 0 && (
        <Text variant="label" color="danger">
          {failedCount === 1 ? "1 failed entry is" : `${failedCount} failed entries are`} not
          counted.
        </Text>
      )}
    </>
  );
}
