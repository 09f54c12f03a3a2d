import {
  formatDateRange,
  getAuthority,
  getRefusalCode,
  hasAuthority,
  isActiveLeave,
  listLeaveActions,
  requiresLeaveComment,
  type LeaveAction,
  type LeaveRequest,
} from "@hourtide/domain";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "../../navigation/routes";
import { useMembership, useToday } from "../../store";
import { Banner, ErrorBanner, OfflineNotice, Screen, useConfirm } from "../../ui";
import { ReadReceipt } from "../notifications/ReadReceipt";
import { LoadingState } from "../team/LoadingState";
import { RefreshErrorBanner } from "../team/RefreshErrorBanner";
import { useRefreshTeam } from "../team/teamCache";
import { TeamOverlaps } from "../team/TeamOverlaps";
import { useMember } from "../team/useMember";
import { LeaveActionButtons } from "./LeaveActionButtons";
import { LeaveChangeSheet, type SheetAction } from "./LeaveChangeSheet";
import { LeaveHistory } from "./LeaveHistory";
import { useLeaveRequest } from "./leaveQueries";
import { LeaveSummaryCard } from "./LeaveSummaryCard";
import { useLeaveOperations } from "./useLeaveOperations";

const TITLE = "Time off request";

/** One request, for its owner and for their supervisor. */
export function LeaveDetailScreen({ route }: ScreenProps<"LeaveDetail">): ReactNode {
  const { data: request, error } = useLeaveRequest(route.params.requestId);
  if (!request || getRefusalCode(error) === "not-found") return <UnloadedDetail error={error} />;
  return <LeaveDetail key={request.id} request={request} refreshError={error} />;
}

function UnloadedDetail({ error }: { error: unknown }): ReactNode {
  return (
    <Screen title={TITLE}>
      <LoadingState error={error} errorTitle="Couldn't load this request" />
    </Screen>
  );
}

function isCancellation(action: LeaveAction): boolean {
  return action === "cancel" || action === "shorten";
}

function LeaveDetail({
  request,
  refreshError,
}: {
  request: LeaveRequest;
  refreshError: unknown;
}): ReactNode {
  const viewer = useMembership();
  const today = useToday();
  const confirm = useConfirm();
  const refreshTeam = useRefreshTeam();
  const { changeLeave } = useLeaveOperations();
  const { data: owner, error: ownerError } = useMember(request.userId);
  const [sheetAction, setSheetAction] = useState<SheetAction | null>(null);
  const change = useMutation({
    mutationFn: ({ seenRequest, action }: { seenRequest: LeaveRequest; action: LeaveAction }) =>
      changeLeave(seenRequest, { action }),
  });
  if (!owner) return <UnloadedDetail error={ownerError} />;

  function confirmCancellation(): Promise<boolean> {
    return confirm({
      title: "Cancel this time off?",
      message: `This cancels all of ${formatDateRange(request, today)}, and can't be undone.`,
      confirmLabel: "Cancel all",
      cancelLabel: "Keep it",
      destructive: true,
    });
  }

  async function startAction(action: LeaveAction): Promise<void> {
    change.reset();
    if (action !== "approve" && action !== "cancel") {
      setSheetAction(action);
    } else if (action === "approve" || (await confirmCancellation())) {
      change.mutate({ seenRequest: request, action });
    }
  }

  function renderButtons(actions: LeaveAction[]): ReactNode {
    if (actions.length === 0) return null;
    const runningAction = change.isPending ? change.variables.action : undefined;
    return (
      <LeaveActionButtons actions={actions} runningAction={runningAction} onPress={startAction} />
    );
  }

  const authority = getAuthority(viewer, owner);
  const actions = listLeaveActions(request, authority);
  // A supervisor's footer holds the decision, and their cancellations follow the history.
  const inlineActions = authority.isOwner ? [] : actions.filter(isCancellation);
  const footerActions = actions.filter((action) => !inlineActions.includes(action));

  return (
    <Screen
      title={TITLE}
      onRefresh={authority.isOwner ? undefined : refreshTeam}
      footer={
        (footerActions.length > 0 || change.isError) && (
          <>
            <ErrorBanner error={change.error} />
            <OfflineNotice action={authority.isOwner ? "cancel" : "decide"} />
            {renderButtons(footerActions)}
          </>
        )
      }
    >
      <ReadReceipt targetIds={[request.id]} />
      <RefreshErrorBanner data={request} error={refreshError} />
      {!hasAuthority(authority) && (
        <Banner
          message={`${owner.displayName} is not on your team. Use the back office to decide.`}
        />
      )}
      <LeaveSummaryCard request={request} owner={owner} />
      {authority.isSupervisor && isActiveLeave(request) && (
        <TeamOverlaps owner={owner} request={request} />
      )}
      <LeaveHistory events={request.history} />
      {renderButtons(inlineActions)}
      {sheetAction && (
        <LeaveChangeSheet
          action={sheetAction}
          request={request}
          owner={owner}
          isCommentRequired={requiresLeaveComment(sheetAction, authority)}
          onClose={() => setSheetAction(null)}
        />
      )}
    </Screen>
  );
}
