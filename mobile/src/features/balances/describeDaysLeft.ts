import { formatDays } from "@hourtide/domain";
import type Decimal from "decimal.js";

/** Returns "3 days left", or "2 days over" for a negative balance. */
export function describeDaysLeft(days: Decimal): string {
  return `${formatDays(days.abs())} ${days.lessThan(0) ? "over" : "left"}`;
}
