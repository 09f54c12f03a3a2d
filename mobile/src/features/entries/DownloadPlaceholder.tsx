import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useIsDownloaded, useIsOnline } from "../../store";
import { EmptyState, Skeleton } from "../../ui";

/** Stands in for records that the local copy does not hold in full yet. */
export function DownloadPlaceholder(): ReactNode {
  const isOnline = useIsOnline();
  const isDownloaded = useIsDownloaded();
  if (isOnline || isDownloaded) return <Skeleton />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title="Not on this phone yet"
      message="Connect once to download your records. After that they are here offline too."
    />
  );
}
