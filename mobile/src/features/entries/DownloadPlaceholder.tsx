import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useIsDamaged, useIsDownloaded, useIsOnline } from "../../store";
import { EmptyState, Skeleton } from "../../ui";

/** A placeholder for records that the local copy does not hold in full yet. */
export function DownloadPlaceholder({ rowCount }: { rowCount?: number }): ReactNode {
  const isOnline = useIsOnline();
  const isDownloaded = useIsDownloaded();
  const isDamaged = useIsDamaged();
  if (isOnline || (isDownloaded && !isDamaged)) return <Skeleton rowCount={rowCount} />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title="Not on this phone yet"
      message="Connect once to download your records. After that they are here offline too."
    />
  );
}
