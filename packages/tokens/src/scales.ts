// Lengths are density-independent points on the phone and CSS pixels in the back office.

export const spacing = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { sm: 8, md: 12, control: 14, card: 20, sheet: 24, full: 999 } as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const MIN_TOUCH_TARGET = 44;

export const FONT_FAMILY = "Figtree";

export const fontWeights = { regular: "400", semibold: "600", bold: "700" } as const;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: fontWeights.bold, letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: fontWeights.bold, letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: fontWeights.bold, letterSpacing: -0.3 },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: fontWeights.bold, letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: fontWeights.regular, letterSpacing: 0 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: fontWeights.semibold, letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: fontWeights.regular, letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: fontWeights.semibold, letterSpacing: 0 },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: fontWeights.semibold, letterSpacing: 0.2 },
} as const;
export type TypeVariant = keyof typeof typeScale;

export const motion = {
  /** In milliseconds. */
  durations: { normal: 220, pulse: 1600 },
  pressSpring: { damping: 20, stiffness: 320, mass: 0.6 },
  pressedScale: 0.97,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;
