import { formatDate, formatDateRange, isApprovedStatus, type Period } from "@hourtide/domain";
import type { ReactElement } from "react";
import { useToday } from "../../hooks/companyData";
import { Banner } from "../../ui/Banner";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { formatQuantity } from "../../ui/formatCount";
import { BatchProgress } from "./BatchProgress";
import { filterPeriodRows, type PeriodRow } from "./periodRows";
import { useBulkChange } from "./useBulkChange";

interface LockAllDialogProps {
  period: Period;
  /** Every row of the period. */
  rows: readonly PeriodRow[];
  onClose: () => void;
}

export function LockAllDialog({ period, rows, onClose }: LockAllDialogProps): ReactElement {
  const today = useToday();
  const approvedRows = filterPeriodRows(rows, "approved");
  const { runner, targetCount, changeAll } = useBulkChange("lock", approvedRows);
  const unapprovedCount = rows.filter(
    ({ timesheet }) => !isApprovedStatus(timesheet.status),
  ).length;
  const pendingLeaveCount = approvedRows.filter((row) => row.pendingLeaveHundredths > 0).length;
  return (
    <ConfirmDialog
      title={`Lock ${formatQuantity(targetCount, "timesheet")}?`}
      description={`This records the payroll figures for ${formatDateRange(period, today)}. Only an administrator can reopen a locked timesheet.`}
      submitLabel="Lock"
      onSubmit={() => changeAll()}
      onClose={onClose}
    >
      {period.endDate >= today && (
        <Banner tone="warning">This period runs until {formatDate(period.endDate, today)}.</Banner>
      )}
      {pendingLeaveCount > 0 && (
        <Banner tone="warning">
          Leave in this period still awaits a decision for{" "}
          {formatQuantity(pendingLeaveCount, "person", "people")}. If it is approved later, it shows
          as a difference.
        </Banner>
      )}
      {unapprovedCount > 0 && (
        <Banner tone="neutral">
          {formatQuantity(unapprovedCount, "timesheet")} not yet approved will stay unlocked.
        </Banner>
      )}
      <BatchProgress label="Locking" runner={runner} />
    </ConfirmDialog>
  );
}
