import { palettes, radii, typeScale, type Palette } from "@hourtide/tokens";
import plugin from "tailwindcss/plugin";

const PIXELS_PER_REM = 16;

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toRem(pixels: number): string {
  return `${pixels / PIXELS_PER_REM}rem`;
}

/** Returns `[name, color]` pairs such as "text-muted", "success-fill" and "chart-0". */
function listColors({ colors, tones, chart }: Palette): [string, string][] {
  return [
    ...Object.entries(colors).map(([name, color]): [string, string] => [toKebabCase(name), color]),
    ...Object.entries(tones).flatMap(([tone, parts]) =>
      Object.entries(parts).map(([part, color]): [string, string] => [`${tone}-${part}`, color]),
    ),
    ...chart.map((color, index): [string, string] => [`chart-${index}`, color]),
  ];
}

function buildVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries([
    ...listColors(palette).map(([name, color]) => [`--color-${name}`, color]),
    ...Object.entries(palette.shadows).map(([name, shadow]) => [`--shadow-${name}`, shadow]),
  ]);
}

const theme = {
  colors: Object.fromEntries(
    listColors(palettes.light).map(([name]) => [name, `var(--color-${name})`]),
  ),
  boxShadow: Object.fromEntries(
    Object.keys(palettes.light.shadows).map((name) => [name, `var(--shadow-${name})`]),
  ),
  borderRadius: Object.fromEntries(
    Object.entries(radii).map(([name, radius]) => [name, toRem(radius)]),
  ),
  fontSize: Object.fromEntries(
    Object.entries(typeScale).map(([name, style]) => [
      toKebabCase(name),
      [
        toRem(style.fontSize),
        {
          lineHeight: toRem(style.lineHeight),
          letterSpacing: toRem(style.letterSpacing),
          fontWeight: style.fontWeight,
        },
      ],
    ]),
  ),
};

/** Exposes the design tokens as utility classes and as CSS variables for both colour schemes. */
export default plugin(
  ({ addBase }) => {
    addBase({
      ":root": buildVariables(palettes.light),
      "@media (prefers-color-scheme: dark)": { ":root": buildVariables(palettes.dark) },
    });
  },
  { theme: { extend: theme } },
);
