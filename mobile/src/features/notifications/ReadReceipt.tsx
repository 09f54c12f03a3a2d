import { useEffect, useEffectEvent } from "react";
import { useActions, useMembership, useNotifications } from "../../store";

/**
 * On mount, marks as read the notifications about the timesheets or requests in `targetIds`.
 * It is a component, so that a change of the inbox does not render its parent.
 */
export function ReadReceipt({ targetIds }: { targetIds: readonly string[] }): null {
  const { companyId } = useMembership();
  const notifications = useNotifications();
  const { markNotificationsRead } = useActions();

  const markTargetsRead = useEffectEvent(() => {
    const unreadNotifications = notifications.filter(
      (item) => !item.read && item.companyId === companyId && targetIds.includes(item.targetId),
    );
    if (unreadNotifications.length === 0) return;
    // After a storage failure they stay unread, which needs no message.
    markNotificationsRead(unreadNotifications).catch(() => undefined);
  });
  useEffect(() => markTargetsRead(), []);
  return null;
}
