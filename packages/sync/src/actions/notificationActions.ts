import type { AppNotification } from "@hourtide/domain";
import type { SyncContext } from "../syncContext";

export interface NotificationActions {
  markNotificationsRead: (
    notifications: readonly Pick<AppNotification, "id" | "companyId" | "read">[],
  ) => Promise<void>;
}

export function createNotificationActions({ queue }: SyncContext): NotificationActions {
  return {
    markNotificationsRead: (notifications) =>
      queue.runExclusive(() =>
        queue.saveIndependentItems(
          notifications
            .filter(({ read }) => !read)
            .map(({ id, companyId }) => ({
              kind: "readMark",
              companyId,
              sequence: queue.allocateSequence(),
              record: { id },
              failure: null,
            })),
        ),
      ),
  };
}
