import {
  formatHours,
  TIMESHEET_EVENT_LABELS,
  type PayrollFigures,
  type Timesheet,
  type TimesheetAction,
} from "@hourtide/domain";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useActions, useCallOperation, useMembership } from "../../store";
import { showErrorToast, showToast, useConfirm } from "../../ui";
import { useCacheReply, useRefreshTeam } from "../team/teamCache";
import { useMemberTimesheetKey, type MemberTimesheet } from "./useTimesheetRecords";

/** The team's lists are covered by the timesheet, which is drawn first. */
const TEAM_LIST_DELAY_MILLISECONDS = 100;

type ChangeTimesheet = (
  seen: Timesheet,
  action: TimesheetAction,
  comment?: string,
) => Promise<void>;
type TimesheetMutation = UseMutationResult<void, unknown, Timesheet>;

/** Returns a function that puts a member's changed timesheet into every query that shows it. */
function useCacheMemberTimesheet(): (timesheet: Timesheet) => Promise<void> {
  const queryClient = useQueryClient();
  const getQueryKey = useMemberTimesheetKey();
  const cacheTeamTimesheets = useCacheReply("timesheets");
  return async (timesheet) => {
    const queryKey = getQueryKey(timesheet.userId, timesheet.periodId);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<MemberTimesheet>(queryKey, (data) => data && { ...data, timesheet });
    setTimeout(() => cacheTeamTimesheets([timesheet]), TEAM_LIST_DELAY_MILLISECONDS);
  };
}

/** The server refuses a change unless `seen` is still its current revision. */
export function useChangeTimesheet(): ChangeTimesheet {
  const { companyId, userId: viewerId } = useMembership();
  const callOperation = useCallOperation();
  const cacheMemberTimesheet = useCacheMemberTimesheet();
  const refreshTeam = useRefreshTeam();

  return async ({ userId, periodId, revision: seenRevision }, action, comment) => {
    try {
      const request = { companyId, userId, periodId, seenRevision, action, comment };
      const { timesheet } = await callOperation("changeTimesheet", request);
      if (userId !== viewerId) await cacheMemberTimesheet(timesheet);
    } catch (error) {
      // A refusal usually means that the screen is out of date.
      void refreshTeam();
      throw error;
    }
    showToast(`Timesheet ${TIMESHEET_EVENT_LABELS[action].toLowerCase()}`);
  };
}

/** Sends the queue first, and asks before submitting less than the expected hours. */
export function useSubmitTimesheet(figures: PayrollFigures): TimesheetMutation {
  const { workedHundredths, expectedHundredths } = figures;
  const { prepareSubmission } = useActions();
  const { companyId } = useMembership();
  const changeTimesheet = useChangeTimesheet();
  const confirm = useConfirm();

  function confirmShortfall(): Promise<boolean> {
    const shortfall = formatHours(expectedHundredths - workedHundredths);
    return confirm({
      title: "Submit below expected?",
      message: `You logged ${formatHours(workedHundredths)}, which is ${shortfall} less than the ${formatHours(expectedHundredths)} expected.`,
      confirmLabel: "Submit anyway",
    });
  }

  return useMutation({
    mutationFn: async (timesheet) => {
      await prepareSubmission(companyId, timesheet);
      if (workedHundredths < expectedHundredths && !(await confirmShortfall())) return;
      await changeTimesheet(timesheet, "submit");
    },
    onError: showErrorToast,
  });
}

/** Asks first: Withdraw appears where Submit was, so a double tap could otherwise undo it. */
export function useWithdrawTimesheet(): TimesheetMutation {
  const changeTimesheet = useChangeTimesheet();
  const confirm = useConfirm();
  return useMutation({
    mutationFn: async (timesheet) => {
      const isConfirmed = await confirm({
        title: "Withdraw this timesheet?",
        message: "It opens for changes, and you submit it again when you're done.",
        confirmLabel: "Withdraw",
      });
      if (isConfirmed) await changeTimesheet(timesheet, "withdraw");
    },
    onError: showErrorToast,
  });
}

export function useApproveTimesheet(): TimesheetMutation {
  const changeTimesheet = useChangeTimesheet();
  return useMutation({
    mutationFn: (timesheet) => changeTimesheet(timesheet, "approve"),
    onError: showErrorToast,
  });
}
