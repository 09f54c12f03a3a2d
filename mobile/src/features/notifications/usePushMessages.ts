import { useContext, useEffect } from "react";
import { PushGatewayContext } from "../../device/deviceContext";
import type { PushMessage } from "../../device/PushGateway";
import { openLink } from "../../navigation/linkStore";
import { hideToast, showToast } from "../../ui";

function handleMessage({ body, url, wasOpened }: PushMessage): void {
  if (wasOpened) openLink(url);
  else showToast(body, { tone: "info", action: { label: "Open", onPress: () => openLink(url) } });
}

/** Receives `userId`'s push messages while the caller is mounted. */
export function usePushMessages(userId: string): void {
  const gateway = useContext(PushGatewayContext);

  useEffect(() => {
    if (!gateway) return;
    const unsubscribe = gateway.onMessage(handleMessage);
    // The inbox fills without push, and the next launch registers again.
    const registration = gateway.register(userId).catch(() => null);
    return () => {
      unsubscribe();
      hideToast();
      void registration.then((unregister) => unregister?.());
    };
  }, [gateway, userId]);
}
