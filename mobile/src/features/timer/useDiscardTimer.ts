import { useActions } from "../../store";
import { showErrorToast, showToast, useConfirm } from "../../ui";

const DEFAULT_QUESTION = { title: "Discard this timer?", message: "Its time will not be saved." };

/** Returns a function that asks first, and resolves to whether the timer was discarded. */
export function useDiscardTimer(): (question?: typeof DEFAULT_QUESTION) => Promise<boolean> {
  const { discardTimer } = useActions();
  const confirm = useConfirm();
  return async (question = DEFAULT_QUESTION) => {
    const labels = { confirmLabel: "Discard", cancelLabel: "Keep running" };
    if (!(await confirm({ ...question, ...labels, destructive: true }))) return false;
    try {
      await discardTimer();
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast("Timer discarded");
    return true;
  };
}
