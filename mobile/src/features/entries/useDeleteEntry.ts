import { formatHours, formatWeekdayDate } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import { useActions, useToday } from "../../store";
import { showErrorToast, showToast, useConfirm } from "../../ui";

interface EntryDeletion {
  label: string;
  /** Asks first, and resolves to whether the entry is gone. */
  deleteEntry: () => Promise<boolean>;
}

/** Deletes a saved entry, or discards a refused change, which leaves the server's version. */
export function useDeleteEntry(entry: LocalEntry, ownerName?: string): EntryDeletion {
  const today = useToday();
  const actions = useActions();
  const confirm = useConfirm();
  const label = entry.canDiscard ? "Discard" : "Delete";

  async function deleteEntry(): Promise<boolean> {
    const hours = `${formatHours(entry.hundredths)} on ${formatWeekdayDate(entry.date, today)}`;
    const question = entry.canDiscard
      ? {
          title: "Discard this change?",
          message: `It was never accepted (${hours}). Any version saved before it stays as it is.`,
        }
      : { title: "Delete these hours?", message: `This removes ${hours}.` };
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return false;

    try {
      if (entry.canDiscard) await actions.discardEntryChange(entry.companyId, entry.id);
      else await actions.deleteEntry(entry.companyId, entry, ownerName);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast(entry.canDiscard ? "Change discarded" : "Hours deleted");
    return true;
  }

  return { label, deleteEntry };
}
