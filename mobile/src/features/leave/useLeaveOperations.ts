import {
  LEAVE_EVENT_LABELS,
  type IsoDate,
  type LeaveAction,
  type LeaveFormValues,
  type LeaveRequest,
} from "@hourtide/domain";
import { useCallOperation, useMembership } from "../../store";
import { showToast } from "../../ui";
import { useCacheReply, useRefreshTeam } from "../team/teamCache";

export interface LeaveChangeInput {
  action: LeaveAction;
  comment?: string;
  fromDate?: IsoDate;
}

interface LeaveOperations {
  requestLeave: (requestId: string, values: LeaveFormValues) => Promise<void>;
  /** The server refuses `change` unless `seenRequest` is still its current revision. */
  changeLeave: (seenRequest: LeaveRequest, change: LeaveChangeInput) => Promise<void>;
}

/**
 * Each operation resolves once the local copy and the team queries hold its reply. `onConfirmed`
 * runs in the same tick as the toast, so that one render draws both.
 */
export function useLeaveOperations(onConfirmed?: () => void): LeaveOperations {
  const { companyId, userId } = useMembership();
  const callOperation = useCallOperation();
  const cacheRequests = useCacheReply("leaveRequests");
  const refreshTeam = useRefreshTeam();

  async function handleReply({ leaveRequest }: { leaveRequest: LeaveRequest }): Promise<void> {
    if (leaveRequest.userId !== userId) await cacheRequests([leaveRequest]);
    const action = leaveRequest.history.at(-1)?.action ?? "request";
    onConfirmed?.();
    showToast(`Time off ${LEAVE_EVENT_LABELS[action].toLowerCase()}`);
  }

  return {
    async requestLeave(requestId, { approve, ...leave }) {
      const request = { companyId, requestId, leave, approve: approve && leave.userId !== userId };
      await handleReply(await callOperation("requestLeave", request));
    },
    async changeLeave({ id: requestId, revision: seenRevision }, change) {
      try {
        await handleReply(
          await callOperation("changeLeave", { companyId, requestId, seenRevision, ...change }),
        );
      } catch (error) {
        // A refusal or a lost reply means that the cached request may be out of date.
        void refreshTeam();
        throw error;
      }
    },
  };
}
