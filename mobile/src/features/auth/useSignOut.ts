import { useQueueSummary, useSessionActions, useTimer } from "../../store";
import { showErrorToast, useConfirm } from "../../ui";

function describeUnsentItems(unsentCount: number): string {
  if (unsentCount === 0) return "Everything you saved has been sent.";
  return unsentCount === 1
    ? "1 item has not been sent. It stays on this phone until you sign in again."
    : `${unsentCount} items have not been sent. They stay on this phone until you sign in again.`;
}

/** Returns a function that says what stays on the phone, asks, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const confirm = useConfirm();
  const { signOut } = useSessionActions();
  const { unsentCount } = useQueueSummary();
  const timerNotice = useTimer() ? " Your timer keeps running." : "";

  return async () => {
    const isConfirmed = await confirm({
      title: "Sign out?",
      message: describeUnsentItems(unsentCount) + timerNotice,
      confirmLabel: "Sign out",
      destructive: true,
    });
    if (isConfirmed) await signOut().catch(showErrorToast);
  };
}
