import { formatDateRange, getRefusalCode, type LeaveRequest } from "@hourtide/domain";
import { useState, type ReactNode } from "react";
import { useToday } from "../../store";
import { CommentSheet } from "../../ui";
import type { Member } from "../team/useMember";
import { CancelFromDateSheet } from "./CancelFromDateSheet";
import { useLeaveOperations, type LeaveChangeInput } from "./useLeaveOperations";

/** The actions that take input in a sheet. */
export type SheetAction = "reject" | "reopen" | "shorten";

interface LeaveChangeSheetProps {
  action: SheetAction;
  request: LeaveRequest;
  owner: Member;
  isCommentRequired: boolean;
  onClose: () => void;
}

export function LeaveChangeSheet({
  action,
  request,
  owner,
  isCommentRequired,
  onClose,
}: LeaveChangeSheetProps): ReactNode {
  const { changeLeave } = useLeaveOperations();
  // A revision that arrives behind the sheet counts as seen only once a refusal has reported it.
  const [initialRequest, setInitialRequest] = useState<LeaveRequest | null>(request);
  const seenRequest = initialRequest ?? request;
  const dates = formatDateRange(seenRequest, useToday());

  async function submitChange(input: Omit<LeaveChangeInput, "action">): Promise<void> {
    try {
      await changeLeave(seenRequest, { action, ...input });
    } catch (error) {
      if (getRefusalCode(error) === "item-changed") setInitialRequest(null);
      throw error;
    }
  }

  if (action === "shorten") {
    return (
      <CancelFromDateSheet
        request={seenRequest}
        calendar={owner.calendar}
        onSubmit={(fromDate) => submitChange({ fromDate })}
        onClose={onClose}
      />
    );
  }
  const isRejection = action === "reject";
  return (
    <CommentSheet
      title={isRejection ? "Reject time off" : "Reopen time off"}
      message={
        isRejection
          ? `Tell ${owner.displayName} why ${dates} doesn't work.`
          : `The request for ${dates} goes back to pending, and ${owner.displayName} is notified.`
      }
      submitLabel={isRejection ? "Reject" : "Reopen"}
      required={isCommentRequired}
      destructive={isRejection}
      onSubmit={(comment) => submitChange({ comment })}
      onClose={onClose}
    />
  );
}
