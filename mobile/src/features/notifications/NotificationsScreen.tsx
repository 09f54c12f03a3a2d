import { getNotificationPath, type AppNotification } from "@hourtide/domain";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactNode } from "react";
import { openLink } from "../../navigation/linkStore";
import { LINK_PREFIX } from "../../navigation/parseLink";
import {
  useActions,
  useIsDownloaded,
  useMembership,
  useMemberships,
  useNotifications,
  useToday,
} from "../../store";
import {
  Button,
  EmptyState,
  IconButton,
  ListScreen,
  showErrorToast,
  useIsLargeText,
} from "../../ui";
import { DownloadPlaceholder } from "../entries/DownloadPlaceholder";
import { NotificationCard } from "./NotificationCard";

export function NotificationsScreen(): ReactNode {
  const notifications = useNotifications();
  const isDownloaded = useIsDownloaded();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const activeCompanyId = useMembership().companyId;
  const otherMemberships = useMemberships()?.filter(
    ({ companyId }) => companyId !== activeCompanyId,
  );
  const { markNotificationsRead } = useActions();
  const unreadNotifications = notifications.filter(({ read }) => !read);

  const markAllAction = {
    label: "Mark all read",
    onPress: () => markNotificationsRead(unreadNotifications).catch(showErrorToast),
  };

  function openNotification(notification: AppNotification): void {
    if (!notification.read) markNotificationsRead([notification]).catch(showErrorToast);
    openLink(LINK_PREFIX + getNotificationPath(notification));
  }

  return (
    <ListScreen
      title="Notifications"
      headerAction={
        unreadNotifications.length > 0 &&
        (isLargeText ? (
          <IconButton {...markAllAction} icon={CheckCheck} color="primary" />
        ) : (
          <Button {...markAllAction} variant="text" compact />
        ))
      }
      data={notifications}
      keyExtractor={({ companyId, id }) => `${companyId}/${id}`}
      renderItem={({ item }) => (
        <NotificationCard
          notification={item}
          today={today}
          companyName={
            otherMemberships?.find(({ companyId }) => companyId === item.companyId)?.companyName
          }
          onPress={() => openNotification(item)}
        />
      )}
      empty={
        isDownloaded ? (
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Decisions on your timesheets and time off show up here."
          />
        ) : (
          <DownloadPlaceholder />
        )
      }
    />
  );
}
