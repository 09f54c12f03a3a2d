import type { Tone } from "./colors";

/** The tone of each timesheet status and leave status. */
export const statusTones = {
  open: "brand",
  submitted: "info",
  approved: "success",
  rejected: "danger",
  locked: "neutral",
  pending: "warning",
  cancelled: "neutral",
  partially_cancelled: "neutral",
} as const satisfies Record<string, Tone>;
