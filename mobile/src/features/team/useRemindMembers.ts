import { MAX_BATCH_SIZE, splitIntoChunks, sumBy, type Membership } from "@hourtide/domain";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useClient, useMembership } from "../../store";
import { showErrorToast, showToast } from "../../ui";

function showReminderToast(remindedCount: number, members: readonly Membership[]): void {
  if (remindedCount === 0) {
    showToast("Already reminded today, or submitted since.", { tone: "info" });
    return;
  }
  const summary = remindedCount === 1 ? "Reminder sent" : `${remindedCount} reminders sent`;
  const isComplete = remindedCount === members.length;
  showToast(isComplete ? summary : `${summary}. The rest were reminded today or have submitted.`);
}

/** Reminds members to submit `periodId`, and reports the outcome in a toast. */
export function useRemindMembers(
  periodId: string,
): UseMutationResult<number, unknown, Membership[]> {
  const client = useClient();
  const { companyId } = useMembership();
  return useMutation({
    mutationFn: async (members: Membership[]) => {
      const batches = splitIntoChunks(
        members.map(({ userId }) => userId),
        MAX_BATCH_SIZE,
      );
      const replies = await Promise.all(
        batches.map((userIds) =>
          client.callOperation("remindMembers", { companyId, periodId, userIds }),
        ),
      );
      return sumBy(replies, ({ remindedCount }) => remindedCount);
    },
    onSuccess: showReminderToast,
    onError: showErrorToast,
  });
}
