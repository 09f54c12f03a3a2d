import { useMutation, useQuery } from "@tanstack/react-query";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useContext, type ReactNode } from "react";
import { PushGatewayContext, useDevice } from "../../device/deviceContext";
import type { PushGateway } from "../../device/PushGateway";
import { Button, ErrorState, showErrorToast, Skeleton } from "../../ui";
import { SettingCard } from "./SettingCard";

export function PushPermissionCard(): ReactNode {
  const gateway = useContext(PushGatewayContext);
  if (gateway) return <GatewayPermissionCard gateway={gateway} />;
  return (
    <SettingCard
      icon={BellOff}
      tone="neutral"
      title="This build has no push"
      message="Your inbox under the bell still fills."
    />
  );
}

function GatewayPermissionCard({ gateway }: { gateway: PushGateway }): ReactNode {
  const { openSystemSettings } = useDevice();
  // The query refetches on return to the foreground, so a change in the system settings shows.
  const status = useQuery({
    queryKey: ["pushPermission"],
    queryFn: () => gateway.getStatus(),
    staleTime: 0,
  });
  const enable = useMutation({
    // The system asks only once. After a denial, only its settings can grant the permission.
    mutationFn: async () => {
      await (status.data === "denied" ? openSystemSettings() : gateway.requestPermission());
    },
    onSuccess: () => status.refetch(),
    onError: showErrorToast,
  });

  if (status.isPending) return <Skeleton rowCount={1} />;
  if (status.isError) return <ErrorState error={status.error} onRetry={status.refetch} />;
  if (status.data === "granted") {
    return (
      <SettingCard
        icon={Bell}
        tone="success"
        title="Push is on"
        message="You hear about decisions and reminders as they happen."
      />
    );
  }
  const isDenied = status.data === "denied";
  return (
    <SettingCard
      icon={BellOff}
      tone={isDenied ? "warning" : "neutral"}
      title={isDenied ? "Push is blocked" : "Push is off"}
      message={
        isDenied
          ? "Allow notifications for Hourtide in your phone's settings. Your inbox still fills."
          : "Hear about decisions as they happen. Your inbox fills either way."
      }
    >
      <Button
        label={isDenied ? "Open phone settings" : "Turn on push"}
        variant="secondary"
        compact
        loading={enable.isPending}
        onPress={enable.mutate}
      />
    </SettingCard>
  );
}
