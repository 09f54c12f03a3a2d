import type { AppNotification } from "@hourtide/domain";
import { findItem, type QueueItem } from "../queue/queueItems";

/** Overlays the queued read marks on `notifications`, newest first. */
export function overlayNotifications(
  notifications: readonly AppNotification[],
  queue: readonly QueueItem[],
): AppNotification[] {
  return notifications
    .map((notification) =>
      findItem(queue, notification.companyId, "readMark", notification.id)
        ? { ...notification, read: true }
        : notification,
    )
    .sort((first, second) => second.createdAt - first.createdAt);
}
