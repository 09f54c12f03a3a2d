import { formatDateAs, type IsoDate } from "@hourtide/domain";
import { opacities, radii, spacing, type Tone } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { Pressable, View, type ViewStyle } from "react-native";
import { Text } from "../Text";
import { createStyles, useTheme, type ContentColor, type Theme } from "../theme";

/** Seven columns must fit the narrowest phone. */
export const MAX_CALENDAR_FONT_SCALE = 1.3;

const VERTICAL_PADDING = 5.5;
const MARKER_ROW_HEIGHT = 14;

export interface DayHighlight {
  tone: Tone;
  /** A dashed outline replaces the fill, for something that is not yet decided. */
  dashed?: boolean;
}

export interface DayAppearance {
  /** What screen readers announce after the date. Values other than text are skipped. */
  descriptions: readonly (string | null | false)[];
  highlight?: DayHighlight;
  /** Dims the number of a day without work. */
  muted?: boolean;
  /** Drawn under the number. */
  markers?: ReactNode;
  /** A few characters that follow `markers`. */
  caption?: string;
}

interface CalendarDayProps extends DayAppearance {
  date: IsoDate;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function getHighlightStyle({ tones }: Theme, { tone, dashed }: DayHighlight): ViewStyle {
  const { fill, solid } = tones[tone];
  return dashed
    ? { borderStyle: "dashed", borderColor: solid }
    : { backgroundColor: fill, borderColor: fill };
}

function getNumberColor({ isToday, highlight, muted }: CalendarDayProps): ContentColor {
  if (isToday) return "onPrimary";
  if (highlight) return highlight.tone;
  return muted ? "muted" : "default";
}

export function CalendarDay(props: CalendarDayProps): ReactNode {
  const { date, descriptions, highlight, muted, markers, caption, isToday, isSelected, onPress } =
    props;
  const theme = useTheme();
  const styles = useStyles();
  const label = [formatDateAs(date, "dddd D MMMM"), isToday && "today", ...descriptions];
  return (
    <Pressable
      role="radio"
      aria-label={label.filter(Boolean).join(", ")}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {(highlight || isSelected) && (
        <View
          style={[
            styles.background,
            highlight && getHighlightStyle(theme, highlight),
            isSelected && styles.selected,
          ]}
        />
      )}
      <Text
        variant={muted && !isToday && !highlight ? "body" : "bodyStrong"}
        color={getNumberColor(props)}
        maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        centered
        style={[styles.number, isToday && styles.today]}
      >
        {Number(date.slice(-2))}
      </Text>
      {markers || caption ? (
        <View style={styles.markers}>
          {markers}
          {caption ? (
            <Text
              variant="micro"
              color={highlight?.tone}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {caption}
            </Text>
          ) : null}
        </View>
      ) : null}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xxs,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING + MARKER_ROW_HEIGHT,
  },
  background: {
    position: "absolute",
    inset: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 1.5,
  },
  number: { minWidth: 25, paddingVertical: spacing.xxs },
  today: { overflow: "hidden", borderRadius: radii.full, backgroundColor: colors.primary },
  markers: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: VERTICAL_PADDING,
    height: MARKER_ROW_HEIGHT,
    justifyContent: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
  },
  selected: { borderStyle: "solid", borderColor: colors.text },
  pressed: { opacity: opacities.pressed },
}));
