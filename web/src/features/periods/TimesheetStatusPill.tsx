import { TIMESHEET_STATUS_LABELS, type TimesheetStatus } from "@hourtide/domain";
import { statusTones } from "@hourtide/tokens";
import type { ReactElement } from "react";
import { StatusPill } from "../../ui/StatusPill";

export function TimesheetStatusPill({ status }: { status: TimesheetStatus }): ReactElement {
  return <StatusPill tone={statusTones[status]} label={TIMESHEET_STATUS_LABELS[status]} />;
}
