import { describe, expect, test } from "vitest";
import { getChartColor, palettes } from "./colors";

const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast formula gives 21 for black on white", () => {
  expect(getContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))("the %s palette", (_scheme, { colors, tones, chart }) => {
  const pairColors = (foregrounds, backgrounds) =>
    foregrounds.flatMap((foreground) =>
      backgrounds.map((background) => [
        `${foreground} on ${background}`,
        colors[foreground],
        colors[background],
      ]),
    );
  const backgrounds = ["page", "surface", "surfaceMuted"];

  test.each([
    ...pairColors(["text", "textMuted", "primary", "danger"], backgrounds),
    ...pairColors(["onPrimary"], ["primary", "primaryPressed"]),
    ...pairColors(["onDanger"], ["danger"]),
    ...pairColors(["onInverseSurface"], ["inverseSurface"]),
    ...pairColors(["sidebarText", "sidebarTextMuted", "accent"], ["sidebar", "sidebarActive"]),
    ...Object.entries(tones).flatMap(([name, tone]) => [
      [`${name} text on its fill`, tone.text, tone.fill],
      ...["text", "textMuted", "primary"].map((key) => [
        `${key} on the ${name} fill`,
        colors[key],
        tone.fill,
      ]),
      ...backgrounds.map((key) => [`${name} text on ${key}`, tone.text, colors[key]]),
    ]),
  ])("%s meets WCAG AA for text", (_name, foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });

  test.each([
    ...pairColors(["controlBorder"], ["page", "surface"]),
    ...Object.entries(tones).map(([name, tone]) => [`solid ${name}`, tone.solid, colors.surface]),
    ...chart.map((color, index) => [`chart series ${index}`, color, colors.surface]),
  ])("%s meets WCAG AA for graphics", (_name, foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(GRAPHIC_CONTRAST);
  });
});

test("chart colours repeat after the last series", () => {
  const { chart } = palettes.light;
  expect(getChartColor(palettes.light, chart.length + 1)).toBe(chart[1]);
});
