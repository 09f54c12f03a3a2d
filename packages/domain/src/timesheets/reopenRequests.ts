import type { Timesheet } from "../model/timesheet";

/** Whether the owner has asked for a reopen since the timesheet's last change of status. */
export function isReopenRequested({ reopenRequestedAt, lastEvent }: Timesheet): boolean {
  return reopenRequestedAt !== null && reopenRequestedAt >= (lastEvent?.at ?? 0);
}
