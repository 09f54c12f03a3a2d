import type { LeaveRequest } from "@hourtide/domain";
import { statusTones } from "@hourtide/tokens";
import type { DayHighlight } from "../../ui";

export const LEAVE_HIGHLIGHTS = {
  approved: { tone: statusTones.approved },
  pending: { tone: statusTones.pending, dashed: true },
} as const satisfies Record<string, DayHighlight>;

/** Returns how a calendar marks the day that `requests` take. Any pending one makes it pending. */
export function getLeaveHighlight(
  requests: readonly Pick<LeaveRequest, "decision">[],
): DayHighlight | undefined {
  if (requests.length === 0) return undefined;
  const hasPending = requests.some(({ decision }) => decision === "pending");
  return hasPending ? LEAVE_HIGHLIGHTS.pending : LEAVE_HIGHLIGHTS.approved;
}
