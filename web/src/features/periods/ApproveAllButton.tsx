import { getAuthority, listTimesheetActions, requiresTimesheetComment } from "@hourtide/domain";
import { CheckCheck } from "lucide-react";
import { useState, type ReactElement } from "react";
import { useMembership } from "../../hooks/useMembership";
import { Button } from "../../ui/Button";
import { formatCount, formatQuantity } from "../../ui/formatCount";
import { ReasonDialog } from "../../ui/ReasonDialog";
import { BatchProgress } from "./BatchProgress";
import type { PeriodRow } from "./periodRows";
import { useBulkChange } from "./useBulkChange";

interface ApproveAllProps {
  rows: readonly PeriodRow[];
}

function ApproveAllDialog({
  rows,
  onClose,
}: ApproveAllProps & { onClose: () => void }): ReactElement {
  const administrator = useMembership();
  const { runner, targetCount, changeAll } = useBulkChange("approve", rows);
  const requiresReason = rows.some(({ person }) =>
    requiresTimesheetComment("approve", "submitted", getAuthority(administrator, person, true)),
  );
  return (
    <ReasonDialog
      title={`Approve ${formatQuantity(targetCount, "timesheet")}?`}
      description="This approves every submitted timesheet of the period except your own. Each person is notified."
      submitLabel="Approve"
      isReasonOptional={!requiresReason}
      onSubmit={changeAll}
      onClose={onClose}
    >
      <BatchProgress label="Approving" runner={runner} />
    </ReasonDialog>
  );
}

export function ApproveAllButton({ rows }: ApproveAllProps): ReactElement {
  const administrator = useMembership();
  const [isOpen, setIsOpen] = useState(false);
  const approvableRows = rows.filter(({ person, timesheet }) =>
    listTimesheetActions(timesheet.status, getAuthority(administrator, person, true)).includes(
      "approve",
    ),
  );
  return (
    <>
      {approvableRows.length > 0 && (
        <Button variant="soft" icon={CheckCheck} onClick={() => setIsOpen(true)}>
          Approve {formatCount(approvableRows.length)}
        </Button>
      )}
      {isOpen && <ApproveAllDialog rows={approvableRows} onClose={() => setIsOpen(false)} />}
    </>
  );
}
