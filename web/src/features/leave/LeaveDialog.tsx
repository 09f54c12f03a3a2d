import {
  formatDateRange,
  getAuthority,
  isAwaitingDecision,
  LEAVE_EVENT_LABELS,
  listLeaveActions,
  REFUSAL_MESSAGES,
  requiresLeaveComment,
  type LeaveRequest,
} from "@hourtide/domain";
import { useState, type ReactElement } from "react";
import { Link } from "react-router";
import { toast } from "sonner";
import { useMembership } from "../../hooks/useMembership";
import { useOperation } from "../../hooks/useOperation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Dialog } from "../../ui/Dialog";
import { QueryView } from "../../ui/QueryView";
import { ReasonDialog } from "../../ui/ReasonDialog";
import { NoApproverBanner } from "../people/NoApproverBanner";
import { LeaveDetails } from "./LeaveDetails";
import { useMemberLeaveQuery } from "./leaveQueries";
import type { LeaveRow } from "./useLeaveRows";

const ACTION_BUTTONS = [
  { action: "cancel", label: "Cancel leave", title: "Cancel this leave?", variant: "ghost" },
  { action: "reopen", label: "Reopen", title: "Reopen this request?", variant: "secondary" },
  { action: "reject", label: "Reject", title: "Reject this request?", variant: "secondary" },
  { action: "approve", label: "Approve", title: "Approve this request?", variant: "primary" },
] as const;

type PendingChange = (typeof ACTION_BUTTONS)[number] & {
  /** The request as it stood when its button was pressed. */
  seen: LeaveRequest;
};

export function LeaveDialog({
  row,
  onClose,
}: {
  row: LeaveRow;
  onClose: () => void;
}): ReactElement {
  const { person, leaveType } = row;
  const authority = getAuthority(useMembership(), person, true);
  const changeLeave = useOperation("changeLeave");
  const query = useMemberLeaveQuery(person.userId);
  const request = query.data?.find(({ id }) => id === row.request.id);
  const [change, setChange] = useState<PendingChange | null>(null);

  async function sendChange({ action, seen }: PendingChange, comment: string): Promise<void> {
    await changeLeave.mutateAsync({
      companyId: person.companyId,
      asAdministrator: true,
      requestId: seen.id,
      seenRevision: seen.revision,
      action,
      comment,
    });
    toast.success(`Leave ${LEAVE_EVENT_LABELS[action].toLowerCase()}`);
    onClose();
  }

  function renderButtons(seen: LeaveRequest): ReactElement[] | null {
    const actions = listLeaveActions(seen, authority);
    if (actions.length === 0) return null;
    return ACTION_BUTTONS.filter(({ action }) => actions.includes(action)).map((button) => (
      <Button
        key={button.action}
        variant={button.variant}
        onClick={() => setChange({ ...button, seen })}
      >
        {button.label}
      </Button>
    ));
  }

  return (
    <Dialog
      title="Leave request"
      description={person.displayName}
      footer={request && renderButtons(request)}
      onClose={onClose}
    >
      <QueryView query={query}>
        {() => request && <LeaveDetails row={{ ...row, request }} />}
      </QueryView>
      {request && isAwaitingDecision(request) && authority.isOwner && (
        <>
          <Banner tone="neutral">{REFUSAL_MESSAGES["own-item"]}</Banner>
          <NoApproverBanner person={person} />
        </>
      )}
      <Link
        to={`/people/${person.userId}`}
        className="link -my-2 inline-flex min-h-11 items-center self-start"
      >
        See balances and schedule
      </Link>
      {change && (
        <ReasonDialog
          title={change.title}
          description={`${leaveType.name} for ${person.displayName}, ${formatDateRange(change.seen)}.`}
          submitLabel={change.label}
          isDestructive={change.action === "reject" || change.action === "cancel"}
          isReasonOptional={!requiresLeaveComment(change.action, authority)}
          onSubmit={(reason) => sendChange(change, reason)}
          onClose={() => setChange(null)}
        />
      )}
    </Dialog>
  );
}
