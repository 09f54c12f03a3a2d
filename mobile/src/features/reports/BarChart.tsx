import { formatHundredths, splitIntoChunks, toHours } from "@hourtide/domain";
import { spacing, typeScale } from "@hourtide/tokens";
import { Fragment, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Rect, type RectProps } from "react-native-svg";
import { createStyles, Text, useTheme, type ContentColor } from "../../ui";
import {
  listAxisLabels,
  listGridValues,
  MAX_FITTING_BAR_COUNT,
  type BarUnit,
  type ChartBar,
} from "./chartBars";

export const EXPECTED_BAR_OPACITY = 0.4;

const PLOT_HEIGHT = 132;
/** The space above the plot for a bar's value, and under it for its date. */
const LABEL_HEIGHT = 20;
const LABEL_WIDTH = 48;
const SCALE_WIDTH = 26;
const SCROLLING_SLOT_WIDTH = 10;
const MAX_VALUE_LABEL_COUNT = 7;
/** The share of its slot that a bar fills. */
const BAR_FRACTION = 0.64;
const MAX_BAR_PERCENT = 14;

interface BarChartProps {
  bars: readonly ChartBar[];
  unit: BarUnit;
  /** What screen readers announce instead of the picture. */
  description: string;
}

/** Worked hours as bars in front of the expected hours. */
export function BarChart({ bars, unit, description }: BarChartProps): ReactNode {
  const styles = useStyles();
  const gridValues = listGridValues(bars);
  const maxHundredths = Math.max(...gridValues);
  const isScrolling = bars.length > MAX_FITTING_BAR_COUNT;
  const getHeight = (hundredths: number): number => (hundredths / maxHundredths) * PLOT_HEIGHT;
  const getCenterPercent = (barIndex: number): number => ((barIndex + 0.5) / bars.length) * 100;

  return (
    <View>
      {gridValues.map((value) => (
        <View
          key={value}
          aria-hidden
          style={[styles.gridRow, { bottom: LABEL_HEIGHT + getHeight(value) }]}
        >
          <Text variant="micro" color="muted" tabular allowFontScaling={false} style={styles.scale}>
            {toHours(value).toString()}
          </Text>
          <View style={styles.gridLine} />
        </View>
      ))}
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        scrollEnabled={isScrolling}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <View
          accessible
          role="img"
          aria-label={description}
          style={[styles.plot, isScrolling && { minWidth: bars.length * SCROLLING_SLOT_WIDTH }]}
        >
          {/* Android draws each Svg into one bitmap, which a year of days would make too wide. */}
          {splitIntoChunks(bars, MAX_FITTING_BAR_COUNT).map((chunk, index) => (
            <BarGroup
              key={index}
              bars={chunk}
              maxBarPercent={isScrolling ? 100 : MAX_BAR_PERCENT}
              getHeight={getHeight}
            />
          ))}
          {bars.length <= MAX_VALUE_LABEL_COUNT &&
            bars.map(
              ({ startDate, workedHundredths, expectedHundredths }, barIndex) =>
                workedHundredths > 0 && (
                  <BarLabel
                    key={startDate}
                    text={formatHundredths(workedHundredths)}
                    centerPercent={getCenterPercent(barIndex)}
                    bottom={
                      LABEL_HEIGHT +
                      getHeight(Math.max(workedHundredths, expectedHundredths)) +
                      spacing.xxs
                    }
                  />
                ),
            )}
          {listAxisLabels(bars, unit).map(({ barIndex, text }) => (
            <BarLabel
              key={barIndex}
              text={text}
              color="muted"
              centerPercent={getCenterPercent(barIndex)}
              bottom={0}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

interface BarGroupProps {
  bars: readonly ChartBar[];
  maxBarPercent: number;
  getHeight: (hundredths: number) => number;
}

function BarGroup({ bars, maxBarPercent, getHeight }: BarGroupProps): ReactNode {
  const { colors, tones } = useTheme();
  const slotPercent = 100 / bars.length;
  const barPercent = Math.min(slotPercent * BAR_FRACTION, maxBarPercent);

  function getRectProps(barIndex: number, hundredths: number): RectProps {
    const height = Math.max(2, getHeight(hundredths));
    const x = (barIndex + 0.5) * slotPercent - barPercent / 2;
    return { x: `${x}%`, y: PLOT_HEIGHT - height, width: `${barPercent}%`, height, rx: 3 };
  }

  return (
    <View style={{ flex: bars.length }}>
      <Svg width="100%" height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        {bars.map(({ startDate, workedHundredths, expectedHundredths }, barIndex) => (
          <Fragment key={startDate}>
            {expectedHundredths > workedHundredths && (
              <Rect
                {...getRectProps(barIndex, expectedHundredths)}
                fill={colors.controlBorder}
                opacity={EXPECTED_BAR_OPACITY}
              />
            )}
            {workedHundredths > 0 && (
              <Rect {...getRectProps(barIndex, workedHundredths)} fill={tones.brand.solid} />
            )}
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

interface BarLabelProps {
  text: string;
  color?: ContentColor;
  centerPercent: number;
  bottom: number;
}

function BarLabel({ text, color, centerPercent, bottom }: BarLabelProps): ReactNode {
  const styles = useStyles();
  return (
    <Text
      variant="micro"
      color={color}
      centered
      allowFontScaling={false}
      style={[styles.label, { left: `${centerPercent}%`, bottom }]}
    >
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  gridRow: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    marginBottom: -typeScale.micro.lineHeight / 2,
  },
  scale: { width: SCALE_WIDTH },
  gridLine: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  scroller: { marginLeft: SCALE_WIDTH, marginRight: -spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: 14 },
  plot: {
    flex: 1,
    flexDirection: "row",
    height: PLOT_HEIGHT + 2 * LABEL_HEIGHT,
    paddingVertical: LABEL_HEIGHT,
  },
  label: { position: "absolute", width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
}));
