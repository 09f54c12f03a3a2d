import { requiresTimesheetComment, type Authority, type Timesheet } from "@hourtide/domain";
import { useState, type ReactNode } from "react";
import { CommentSheet } from "../../ui";
import { useChangeTimesheet } from "./timesheetMutations";

const ACTION_LABELS = { reject: "Reject", reopen: "Reopen" } as const;
export type CommentedAction = keyof typeof ACTION_LABELS;

interface DecisionSheetProps {
  action: CommentedAction;
  timesheet: Timesheet;
  ownerName: string;
  authority: Authority;
  onClose: () => void;
}

export function DecisionSheet({
  action,
  timesheet,
  ownerName,
  authority,
  onClose,
}: DecisionSheetProps): ReactNode {
  const changeTimesheet = useChangeTimesheet();
  // A revision that arrives behind the sheet is not one that the supervisor has seen.
  const [seenTimesheet] = useState(timesheet);
  return (
    <CommentSheet
      title={`${ACTION_LABELS[action]} timesheet`}
      message={`${ownerName} is notified, and can change the hours and submit again.`}
      submitLabel={ACTION_LABELS[action]}
      required={requiresTimesheetComment(action, seenTimesheet.status, authority)}
      destructive={action === "reject"}
      onSubmit={(comment) => changeTimesheet(seenTimesheet, action, comment)}
      onClose={onClose}
    />
  );
}
