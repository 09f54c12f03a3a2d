import type { Tone } from "@hourtide/tokens";

// Tailwind finds classes by scanning the source, so each one is written out in full.
export const TONE_CLASSES: Record<Tone, string> = {
  neutral: "bg-neutral-fill text-neutral-text",
  brand: "bg-brand-fill text-brand-text",
  info: "bg-info-fill text-info-text",
  success: "bg-success-fill text-success-text",
  warning: "bg-warning-fill text-warning-text",
  danger: "bg-danger-fill text-danger-text",
};
