import { formatHours, type PayrollFigures } from "@hourtide/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, ProgressBar, Row, Text } from "../../ui";
import { NO_EXPECTED_HOURS_TEXT } from "./formatWorkedTime";

interface HoursSummaryCardProps {
  title?: string;
  figures: Pick<PayrollFigures, "workedHundredths" | "expectedHundredths">;
  /** Shown beside the total. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** The total of a day or a range against its expected hours. */
export function HoursSummaryCard({
  title = "Total",
  figures: { workedHundredths, expectedHundredths },
  accessory,
  children,
}: HoursSummaryCardProps): ReactNode {
  const workedText = formatHours(workedHundredths);
  const expectedText =
    expectedHundredths > 0
      ? `of ${formatHours(expectedHundredths)} expected`
      : NO_EXPECTED_HOURS_TEXT;
  return (
    <Card>
      <Row wrap spaceBetween style={styles.header}>
        <View accessible role="group" aria-label={`Total: ${workedText} ${expectedText}`}>
          <Text variant="label" color="muted">
            {title}
          </Text>
          <Text variant="display" tabular maxFontSizeMultiplier={1.5}>
            {workedText}
          </Text>
          <Text variant="caption" color="muted">
            {expectedText}
          </Text>
        </View>
        {accessory}
      </Row>
      {expectedHundredths > 0 && (
        <ProgressBar
          label="Share of expected hours"
          value={workedHundredths}
          max={expectedHundredths}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { alignItems: "flex-start" } });
