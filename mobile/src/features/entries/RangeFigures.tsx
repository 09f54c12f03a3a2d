import { formatHours, sumHundredths, type DateRange, type PayrollFigures } from "@hourtide/domain";
import type { ReactNode } from "react";
import { useToday } from "../../store";
import { Row, Text } from "../../ui";

interface RangeFiguresProps {
  range: DateRange;
  /** The hours can no longer change, even if `range` has not ended. */
  isClosed?: boolean;
  figures: PayrollFigures;
  failedCount: number;
}

/** Explains a range's total: its difference from expected, the absences, and what it leaves out. */
export function RangeFigures({
  range,
  isClosed,
  figures,
  failedCount,
}: RangeFiguresProps): ReactNode {
  const isFinal = range.endDate < useToday() || isClosed;
  const difference = figures.workedHundredths - figures.expectedHundredths;
  const leaveHundredths = sumHundredths(figures.leave);
  const details = [
    difference < 0 && `${formatHours(-difference)} ${isFinal ? "under" : "to go"}`,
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
