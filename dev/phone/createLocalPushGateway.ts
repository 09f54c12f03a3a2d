import type { FirebaseConnection } from "@hourtide/client";
import {
  describeNotification,
  getNotificationPath,
  notificationSchema,
  parseDocument,
  type AppNotification,
} from "@hourtide/domain";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import {
  collection,
  collectionGroup,
  getDocs,
  onSnapshot,
  query,
  Timestamp,
  where,
} from "firebase/firestore";
import type {
  PushGateway,
  PushMessage,
  PushPermissionStatus,
} from "../../mobile/src/device/PushGateway";
import { LINK_PREFIX } from "../../mobile/src/navigation/parseLink";

const PERMISSION_KEY = "permission";

function toPushMessage(notification: AppNotification): PushMessage {
  return {
    ...describeNotification(notification, notification.endDate),
    url: LINK_PREFIX + getNotificationPath(notification),
    wasOpened: false,
  };
}

/** Delivers each new inbox notification as a foreground push message, once permission is granted. */
export function createLocalPushGateway(
  connection: FirebaseConnection,
  askUser: (question: string) => Promise<boolean>,
): PushGateway {
  const storage = createAsyncStorage("local-push-gateway");
  const listeners = new Set<(message: PushMessage) => void>();
  let registration: { userId: string; subscriptions: (() => void)[] } | null = null;

  async function getStatus(): Promise<PushPermissionStatus> {
    const status = await storage.getItem(PERMISSION_KEY);
    return status === "granted" || status === "denied" ? status : "undetermined";
  }

  async function watchInboxes(): Promise<void> {
    if ((await getStatus()) !== "granted" || !registration) return;
    const { userId, subscriptions } = registration;
    const startedAt = Timestamp.now();
    const firestore = connection.createFirestore();
    const memberships = await getDocs(
      query(collectionGroup(firestore, "memberships"), where("userId", "==", userId)),
    );
    if (registration?.subscriptions !== subscriptions) return;

    for (const membership of memberships.docs) {
      const inbox = query(
        collection(firestore, "companies", membership.get("companyId"), "notifications"),
        where("userId", "==", userId),
        where("changedAt", ">", startedAt),
      );
      const unsubscribe = onSnapshot(
        inbox,
        (snapshot) => {
          for (const { type, doc } of snapshot.docChanges()) {
            if (type !== "added" || doc.get("read")) continue;
            const message = toPushMessage(parseDocument(notificationSchema, doc.id, doc.data()));
            listeners.forEach((listener) => listener(message));
          }
        },
        // The subscription fails when the session or membership ends, which also ends delivery.
        () => undefined,
      );
      subscriptions.push(unsubscribe);
    }
  }

  return {
    getStatus,
    async requestPermission() {
      const status = (await askUser("Allow Hourtide to send notifications?"))
        ? "granted"
        : "denied";
      await storage.setItem(PERMISSION_KEY, status);
      await watchInboxes();
      return status;
    },
    async register(userId) {
      const subscriptions: (() => void)[] = [];
      registration = { userId, subscriptions };
      await watchInboxes();
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        if (registration?.subscriptions === subscriptions) registration = null;
      };
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
