import { palettes, type ColorScheme, type Palette } from "@hourtide/tokens";
import { createContext, useContext, type ReactNode } from "react";
import { StatusBar, StyleSheet, useColorScheme } from "react-native";
import { LargeTextProvider } from "./largeText";

export interface Theme extends Palette {
  scheme: ColorScheme;
}

export const CONTENT_COLORS = [
  "default",
  "muted",
  "primary",
  "onPrimary",
  "onDanger",
  "onInverseSurface",
  "neutral",
  "brand",
  "info",
  "success",
  "warning",
  "danger",
] as const;

/** The colour of text or an icon. */
export type ContentColor = (typeof CONTENT_COLORS)[number];

const themes: Record<ColorScheme, Theme> = {
  light: { ...palettes.light, scheme: "light" },
  dark: { ...palettes.dark, scheme: "dark" },
};

const ThemeContext = createContext(themes.light);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === "dark" ? themes.dark : themes.light;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.scheme === "dark" ? "light-content" : "dark-content"} />
      <LargeTextProvider>{children}</LargeTextProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByScheme: Partial<Record<ColorScheme, T>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}

export function getContentColor({ colors, tones }: Theme, color: ContentColor): string {
  switch (color) {
    case "default":
      return colors.text;
    case "muted":
      return colors.textMuted;
    case "primary":
    case "onPrimary":
    case "onDanger":
    case "onInverseSurface":
      return colors[color];
    default:
      return tones[color].text;
  }
}
