import { LEAVE_STATUS_LABELS, TIMESHEET_STATUS_LABELS } from "@hourtide/domain";
import { statusTones } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { Pill } from "./Pill";

const STATUS_LABELS = { ...TIMESHEET_STATUS_LABELS, ...LEAVE_STATUS_LABELS };

export function StatusPill({ status }: { status: keyof typeof STATUS_LABELS }): ReactNode {
  return <Pill label={STATUS_LABELS[status]} tone={statusTones[status]} />;
}
