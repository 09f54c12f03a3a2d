import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useActions, useIsOnline, useQueueSummary } from "../../store";
import { Button } from "../../ui";
import { SettingCard } from "./SettingCard";

function formatItemCount(itemCount: number): string {
  return itemCount === 1 ? "1 item" : `${itemCount} items`;
}

export function UnsentItemsCard(): ReactNode {
  const { pendingCount, failedCount, unsentCount, damagedCount, isSending } = useQueueSummary();
  const { sendNow, dismissDamagedRecords } = useActions();
  const isOnline = useIsOnline();

  return (
    <>
      {unsentCount + damagedCount === 0 && (
        <SettingCard
          icon={CloudCheck}
          tone="success"
          title="Everything is sent"
          message="Hours you save without signal wait here."
        />
      )}
      {pendingCount > 0 && (
        <SettingCard
          icon={CloudUpload}
          tone="warning"
          title={`${formatItemCount(pendingCount)} waiting to send`}
          message="Saved on this phone, and sent as soon as there is a connection."
        >
          <Button
            label="Send now"
            variant="secondary"
            compact
            disabled={!isOnline}
            loading={isOnline && isSending}
            onPress={sendNow}
          />
        </SettingCard>
      )}
      {failedCount > 0 && (
        <SettingCard
          icon={CircleAlert}
          tone="danger"
          title={`${formatItemCount(failedCount)} could not be sent`}
          message="Open Today or Holidays in the company concerned to fix or discard them."
        />
      )}
      {damagedCount > 0 && (
        <SettingCard
          icon={CircleAlert}
          tone="danger"
          title={`${formatItemCount(damagedCount)} could not be read`}
          message="Check your recent hours, and add again any that are missing."
        >
          <Button label="Dismiss" variant="outline" compact onPress={dismissDamagedRecords} />
        </SettingCard>
      )}
    </>
  );
}
