export type ColorScheme = "light" | "dark";

export type Tone = "neutral" | "brand" | "info" | "success" | "warning" | "danger";

export interface ToneColors {
  /** The tinted background of a pill or banner. */
  fill: string;
  /** Text and icons on `fill` or on any background colour. */
  text: string;
  /** Dots, bars and edges on `surface`. Not for text. */
  solid: string;
}

export interface Colors {
  page: string;
  surface: string;
  /** Tracks, skeletons, table headings and pressed rows. */
  surfaceMuted: string;
  /** Decorative hairlines. */
  border: string;
  /** The outline of an input, checkbox or switch. */
  controlBorder: string;
  text: string;
  textMuted: string;
  /** Button fills, links and selected states. */
  primary: string;
  primaryPressed: string;
  onPrimary: string;
  /** Decoration only: it lacks the contrast for text in the light scheme. */
  accent: string;
  danger: string;
  onDanger: string;
  /** Toasts and tooltips. */
  inverseSurface: string;
  onInverseSurface: string;
  sidebar: string;
  sidebarActive: string;
  sidebarText: string;
  sidebarTextMuted: string;
  overlay: string;
}

export interface Palette {
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  /** Series colours in order of use. */
  chart: readonly [string, ...string[]];
  /** CSS `box-shadow` values, which React Native also accepts. */
  shadows: { card: string; raised: string; glow: string };
}

const light: Palette = {
  colors: {
    page: "#F6F9FA",
    surface: "#FFFFFF",
    surfaceMuted: "#EBF1F3",
    border: "#E0E8EB",
    controlBorder: "#7F9298",
    text: "#0E1F24",
    textMuted: "#52666D",
    primary: "#0F766E",
    primaryPressed: "#0B5D57",
    onPrimary: "#FFFFFF",
    accent: "#04B6B1",
    danger: "#B91C1C",
    onDanger: "#FFFFFF",
    inverseSurface: "#12292F",
    onInverseSurface: "#F1F8F8",
    sidebar: "#0B1F24",
    sidebarActive: "#143A3E",
    sidebarText: "#E6F4F3",
    sidebarTextMuted: "#9DB4B8",
    overlay: "rgba(7, 19, 22, 0.5)",
  },
  tones: {
    neutral: { fill: "#EBF1F3", text: "#44575E", solid: "#71858C" },
    brand: { fill: "#DFF5F3", text: "#0D6861", solid: "#0D9488" },
    info: { fill: "#E5EAFF", text: "#4338CA", solid: "#6366F1" },
    success: { fill: "#D8F7E6", text: "#046C4E", solid: "#059669" },
    warning: { fill: "#FEF2CE", text: "#92400E", solid: "#C96F05" },
    danger: { fill: "#FEE6E6", text: "#B01B1B", solid: "#E23D3D" },
  },
  chart: ["#0D9488", "#6366F1", "#C96F05", "#DB4C86", "#0284C7", "#5B9210", "#9A5BE0", "#71858C"],
  shadows: {
    card: "0 4px 12px rgba(14, 31, 36, 0.05)",
    raised: "0 8px 24px rgba(14, 31, 36, 0.12)",
    glow: "0 6px 16px rgba(15, 118, 110, 0.35)",
  },
};

const dark: Palette = {
  colors: {
    page: "#071316",
    surface: "#0F1E22",
    surfaceMuted: "#172B30",
    border: "#21363B",
    controlBorder: "#5F787F",
    text: "#E8F2F2",
    textMuted: "#97ACB2",
    primary: "#1FC7C0",
    primaryPressed: "#5ADBD5",
    onPrimary: "#04211F",
    accent: "#04B6B1",
    danger: "#FB8F8F",
    onDanger: "#2E0909",
    inverseSurface: "#E1EEEE",
    onInverseSurface: "#0E1F24",
    sidebar: "#050D10",
    sidebarActive: "#102E31",
    sidebarText: "#D7EDEB",
    sidebarTextMuted: "#8FA7AB",
    overlay: "rgba(0, 0, 0, 0.62)",
  },
  tones: {
    neutral: { fill: "#1C3036", text: "#B4C6CA", solid: "#83999F" },
    brand: { fill: "#0D3636", text: "#5ADBD5", solid: "#1FC7C0" },
    info: { fill: "#22274F", text: "#B4BEFD", solid: "#8590F8" },
    success: { fill: "#0D3629", text: "#72E3B4", solid: "#34D399" },
    warning: { fill: "#3A2C0E", text: "#FBD06A", solid: "#F5B223" },
    danger: { fill: "#411B1F", text: "#FCAAAA", solid: "#F87171" },
  },
  chart: ["#1FC7C0", "#8590F8", "#F5B223", "#F47FB0", "#4CBFF5", "#A3D24E", "#C297F7", "#97ACB2"],
  shadows: {
    card: "0 4px 12px rgba(0, 0, 0, 0.2)",
    raised: "0 8px 24px rgba(0, 0, 0, 0.5)",
    glow: "0 6px 16px rgba(4, 182, 177, 0.3)",
  },
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** Colours repeat once `seriesIndex` passes the end of the palette. */
export function getChartColor({ chart }: Pick<Palette, "chart">, seriesIndex: number): string {
  return chart[seriesIndex % chart.length] ?? chart[0];
}
