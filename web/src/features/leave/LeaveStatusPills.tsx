import { LEAVE_STATUS_LABELS, listLeaveStatuses, type ReportLeave } from "@hourtide/domain";
import { statusTones } from "@hourtide/tokens";
import type { ReactElement } from "react";
import { StatusPill } from "../../ui/StatusPill";

export function LeaveStatusPills({ request }: { request: ReportLeave }): ReactElement {
  return (
    <div className="flex flex-wrap gap-1.5">
      {listLeaveStatuses(request).map((status) => (
        <StatusPill key={status} tone={statusTones[status]} label={LEAVE_STATUS_LABELS[status]} />
      ))}
    </div>
  );
}
