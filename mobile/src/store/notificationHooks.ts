import type { AppNotification } from "@hourtide/domain";
import { overlayNotifications, selectActiveMemberships, selectCollection } from "@hourtide/sync";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useSyncState } from "./storeContext";

/** The notifications of all the user's companies, newest first. */
export function useNotifications(): AppNotification[] {
  const notificationLists = useSyncState(
    useShallow((state) =>
      selectActiveMemberships(state).map(
        ({ companyId }) => selectCollection(state, companyId, "notifications").records,
      ),
    ),
  );
  const readMarks = useSyncState(
    useShallow(({ queue }) => queue.filter(({ kind }) => kind === "readMark")),
  );
  return useMemo(
    () => overlayNotifications(notificationLists.flat(), readMarks),
    [notificationLists, readMarks],
  );
}

/** Returns 0 if the company has no notification. */
export function useLatestNotificationTime(companyId: string): number {
  return useSyncState((state) => {
    const { records } = selectCollection(state, companyId, "notifications");
    return Math.max(0, ...records.map(({ createdAt }) => createdAt));
  });
}

export function useUnreadCount(): number {
  return useNotifications().filter(({ read }) => !read).length;
}
