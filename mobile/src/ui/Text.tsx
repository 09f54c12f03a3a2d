import { FONT_FAMILY, typeScale, type TypeVariant } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { CONTENT_COLORS, createStyles, getContentColor, type ContentColor } from "./theme";

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ContentColor;
  /** Gives digits equal widths, for counters and columns of figures. */
  tabular?: boolean;
  centered?: boolean;
}

export function Text({
  variant = "body",
  color = "default",
  tabular,
  centered,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        tabular && styles.tabular,
        centered && styles.centered,
        colorStyles[color],
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
    />
  );
}

const useColorStyles = createStyles((theme) =>
  Object.fromEntries(CONTENT_COLORS.map((name) => [name, { color: getContentColor(theme, name) }])),
);

const styles = StyleSheet.create({
  ...typeScale,
  base: { fontFamily: FONT_FAMILY },
  tabular: { fontVariant: ["tabular-nums"] },
  // With a fixed line height, rounding can make iOS shrink fitted text to its minimum size.
  fitted: { lineHeight: undefined },
  centered: { textAlign: "center" },
});
