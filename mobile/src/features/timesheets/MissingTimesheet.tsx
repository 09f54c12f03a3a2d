import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useIsDownloaded } from "../../store";
import { EmptyState } from "../../ui";
import { DownloadPlaceholder } from "../entries/DownloadPlaceholder";

/** Shown when the local copy lacks the requested period. */
export function MissingTimesheet(): ReactNode {
  if (!useIsDownloaded()) return <DownloadPlaceholder />;
  return (
    <EmptyState
      icon={CalendarX}
      tone="neutral"
      title="No timesheet for these dates"
      message="Your company has no such period. Contact your administrator if it should."
    />
  );
}
