import type { DateRange } from "@hourtide/domain";
import { buildDetailedHoursTable, CSV_MEDIA_TYPE, writeCsv } from "@hourtide/files/csv";
import type { LocalEntry } from "@hourtide/sync";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useDevice } from "../../device/deviceContext";
import { useMembership, useRecords } from "../../store";
import { IconButton, showErrorToast } from "../../ui";

interface ShareReportButtonProps {
  range: DateRange;
  entries: readonly LocalEntry[];
}

export function ShareReportButton({ range, entries }: ShareReportButtonProps): ReactNode {
  const { shareFile } = useDevice();
  const members = [useMembership()];
  const accounts = useRecords("accounts");
  const projects = useRecords("projects");
  const timesheets = useRecords("timesheets");

  function shareReport(): void {
    shareFile({
      fileName: `hours-${range.startDate}-to-${range.endDate}.csv`,
      mediaType: CSV_MEDIA_TYPE,
      text: writeCsv(buildDetailedHoursTable({ entries, members, accounts, projects, timesheets })),
    }).catch(showErrorToast);
  }

  return (
    <IconButton
      icon={Share}
      label="Share as CSV"
      disabled={entries.length === 0}
      onPress={shareReport}
    />
  );
}
