import {
  formatDateRange,
  getAuthority,
  listTimesheetActions,
  requiresTimesheetComment,
  TIMESHEET_EVENT_LABELS,
  type Membership,
  type Timesheet,
  type TimesheetAction,
} from "@hourtide/domain";
import { Check, Lock, LockOpen, Send, Undo2, X } from "lucide-react";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useMembership } from "../../../hooks/useMembership";
import { useOperation } from "../../../hooks/useOperation";
import { Button } from "../../../ui/Button";
import { ReasonDialog } from "../../../ui/ReasonDialog";

const ACTION_DISPLAYS = {
  submit: {
    label: "Submit",
    icon: Send,
    variant: "primary",
    effect: "Its hours go for approval as they stand.",
  },
  withdraw: {
    label: "Withdraw",
    icon: Undo2,
    variant: "secondary",
    effect: "Its hours can be changed again.",
  },
  approve: { label: "Approve", icon: Check, variant: "primary", effect: "It can then be locked." },
  reject: { label: "Reject", icon: X, variant: "secondary", effect: "Say what needs to change." },
  reopen: {
    label: "Reopen",
    icon: LockOpen,
    variant: "secondary",
    effect: "It will have to be submitted and approved again.",
  },
  lock: {
    label: "Lock",
    icon: Lock,
    variant: "primary",
    effect: "Only an administrator can reopen it.",
  },
} as const;

/** The main action comes last, as in every page header and dialog. */
const BUTTON_ORDER: TimesheetAction[] = [
  "withdraw",
  "reopen",
  "reject",
  "submit",
  "approve",
  "lock",
];

interface TimesheetActionsProps {
  person: Membership;
  timesheet: Timesheet;
}

interface PendingChange {
  action: TimesheetAction;
  /** The timesheet as it stood when the dialog opened. */
  seen: Timesheet;
}

export function TimesheetActions({ person, timesheet }: TimesheetActionsProps): ReactElement {
  const authority = getAuthority(useMembership(), person, true);
  const allowedActions = listTimesheetActions(timesheet.status, authority);
  const changeTimesheet = useOperation("changeTimesheet");
  const [change, setChange] = useState<PendingChange | null>(null);

  async function sendChange({ action, seen }: PendingChange, comment: string): Promise<void> {
    await changeTimesheet.mutateAsync({
      companyId: person.companyId,
      asAdministrator: true,
      userId: seen.userId,
      periodId: seen.periodId,
      seenRevision: seen.revision,
      action,
      comment,
    });
    toast.success(`Timesheet ${TIMESHEET_EVENT_LABELS[action].toLowerCase()}`, { id: seen.id });
  }

  return (
    <>
      {BUTTON_ORDER.filter((action) => allowedActions.includes(action)).map((action) => {
        const { label, icon, variant } = ACTION_DISPLAYS[action];
        return (
          <Button
            key={action}
            icon={icon}
            variant={variant}
            onClick={() => setChange({ action, seen: timesheet })}
          >
            {label}
          </Button>
        );
      })}
      {change && (
        <ReasonDialog
          title={`${ACTION_DISPLAYS[change.action].label} this timesheet?`}
          description={`${person.displayName}, ${formatDateRange(timesheet)}. ${ACTION_DISPLAYS[change.action].effect}`}
          submitLabel={ACTION_DISPLAYS[change.action].label}
          isDestructive={change.action === "reject"}
          isReasonOptional={!requiresTimesheetComment(change.action, change.seen.status, authority)}
          onSubmit={(reason) => sendChange(change, reason)}
          onClose={() => setChange(null)}
        />
      )}
    </>
  );
}
