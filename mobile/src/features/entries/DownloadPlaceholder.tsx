import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useIsDownloaded, useIsOnline } from "../../store";
import { EmptyState, Skeleton } from "../../ui";

/** Stands in for hours that the local copy does not hold in full yet. */
export function DownloadPlaceholder(): ReactNode {
  const isOnline = useIsOnline();
  const isDownloaded = useIsDownloaded();
  if (isOnline || isDownloaded) return <Skeleton />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title="Your hours aren't on this phone yet"
      message="Connect once to download them. After that they are here offline too."
    />
  );
}
