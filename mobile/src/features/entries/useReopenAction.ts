import { isEditableStatus, isReopenRequested, type Timesheet } from "@hourtide/domain";
import { useMutation } from "@tanstack/react-query";
import { useCallOperation, useIsOnline, useMembership } from "../../store";
import { showErrorToast, showToast, type Action } from "../../ui";
import { useWithdrawTimesheet } from "../timesheets/timesheetMutations";

interface ReopenAction {
  /** Null once the user has asked. */
  action: (Action & { disabled: boolean; loading: boolean }) | null;
  hint: string | null;
}

/** How the user gets their own closed `timesheet` opened: by withdrawing it, or else by asking. */
export function useReopenAction(timesheet: Timesheet | undefined): ReopenAction {
  const { companyId } = useMembership();
  const isOnline = useIsOnline();
  const callOperation = useCallOperation();
  const withdrawal = useWithdrawTimesheet();
  const request = useMutation({
    mutationFn: ({ periodId }: Timesheet) =>
      callOperation("requestReopen", { companyId, periodId }),
    onSuccess: () => showToast("Request sent"),
    onError: showErrorToast,
  });

  if (!timesheet || isEditableStatus(timesheet.status)) return { action: null, hint: null };
  const canWithdraw = timesheet.status === "submitted";
  if (!canWithdraw && isReopenRequested(timesheet)) {
    return { action: null, hint: "You asked to reopen it. This is sent as soon as it opens." };
  }
  const mutation = canWithdraw ? withdrawal : request;
  return {
    action: {
      label: canWithdraw ? "Withdraw timesheet" : "Ask to reopen",
      disabled: !isOnline,
      loading: mutation.isPending,
      onPress: () => mutation.mutate(timesheet),
    },
    hint: isOnline
      ? `${canWithdraw ? "Withdraw it" : "Ask to reopen it"}, or move these hours to another date.`
      : "Opening it needs a connection.",
  };
}
