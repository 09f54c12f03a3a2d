import type { DateRange } from "@hourtide/domain";
import { useQuery } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useActions, useMembership } from "../../store";
import { EmptyState } from "../../ui";
import { DownloadPlaceholder } from "./DownloadPlaceholder";

/** A placeholder for the user's entries in `range`, with a retry if storage cannot be read. */
export function EntriesPlaceholder({ range }: { range: DateRange }): ReactNode {
  const { companyId } = useMembership();
  const { loadEntries } = useActions();
  const { isError, refetch } = useQuery({
    queryKey: [companyId, "storedEntries", range.startDate, range.endDate],
    queryFn: () => loadEntries(companyId, range).then(() => null),
    gcTime: 0,
  });
  if (!isError) return <DownloadPlaceholder />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title="Couldn't load these hours"
      message="This phone's storage could not be read."
      action={{ label: "Try again", onPress: refetch }}
    />
  );
}
