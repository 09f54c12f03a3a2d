import { sumHundredths, type PayrollFigures } from "@hourtide/domain";
import type { ReactNode } from "react";
import { Text } from "../../ui";
import { formatHours, joinDetails } from "./formatWorkedTime";

interface RangeFiguresProps {
  figures: PayrollFigures;
  failedCount: number;
}

/** Explains a range's total: its difference from expected, the absences, and what it leaves out. */
export function RangeFigures({ figures, failedCount }: RangeFiguresProps): ReactNode {
  const difference = figures.workedHundredths - figures.expectedHundredths;
  const leaveHundredths = sumHundredths(figures.leave);
  const details = joinDetails(
    difference < 0 && `${formatHours(-difference)} under`,
    difference > 0 && `${formatHours(difference)} over`,
    leaveHundredths > 0 && `${formatHours(leaveHundredths)} time off`,
    figures.holidayHundredths > 0 && `${formatHours(figures.holidayHundredths)} holidays`,
  );
  return (
    <>
      {details ? (
        <Text variant="caption" color="muted">
          {details}
        </Text>
      ) : null}
      {failedCount > 0 && (
        <Text variant="label" color="danger">
          {failedCount === 1 ? "1 failed entry is" : `${failedCount} failed entries are`} not
          counted.
        </Text>
      )}
    </>
  );
}
