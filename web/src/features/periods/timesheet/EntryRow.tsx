import {
  formatHours,
  formatWeekdayDate,
  joinDetails,
  type Membership,
  type TimeEntry,
} from "@hourtide/domain";
import { clsx } from "clsx";
import { Pencil, Trash2 } from "lucide-react";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useRecordsById } from "../../../hooks/companyData";
import { IconButton } from "../../../ui/IconButton";
import { ReasonDialog } from "../../../ui/ReasonDialog";
import { formatEntryTimes } from "./formatEntryTimes";
import { useEntryCorrection } from "./useEntryCorrection";

interface EntryRowProps {
  person: Membership;
  entry: TimeEntry;
  /** The entry takes its day past 24 h, and is in no total. */
  isExcess: boolean;
  /** Absent while the timesheet is not editable. */
  onEdit?: () => void;
}

export function EntryRow({ person, entry, isExcess, onEdit }: EntryRowProps): ReactElement {
  const project = useRecordsById("projects").get(entry.projectId);
  const account = useRecordsById("accounts").get(project?.accountId ?? "");
  const { requiresReason, saveEntry } = useEntryCorrection(person);
  const [isDeleting, setIsDeleting] = useState(false);
  const projectName = project?.name ?? "New project";
  const summary = `${formatHours(entry.hundredths)} on ${projectName}`;
  const details = [
    account?.name,
    formatEntryTimes(entry),
    entry.enteredByName && `Entered by ${entry.enteredByName}`,
  ];

  async function deleteEntry(reason: string): Promise<void> {
    await saveEntry({ ...entry, deleted: true }, reason);
    toast.success("Hours deleted");
  }

  return (
    <li className="flex flex-wrap items-center justify-end gap-x-3 rounded-control bg-page px-3.5 py-2">
      <div className="min-w-0 flex-1 basis-44">
        <p className="font-medium">{projectName}</p>
        <p className="text-caption text-text-muted">{joinDetails(...details)}</p>
        {entry.note && <p className="mt-0.5 text-caption whitespace-pre-line">{entry.note}</p>}
        {isExcess && (
          <p className="mt-0.5 text-label text-danger">
            Not counted: this day has more than 24 hours.
          </p>
        )}
      </div>
      <div className="flex items-center">
        <p className={clsx("font-medium tabular-nums", isExcess && "text-text-muted line-through")}>
          {formatHours(entry.hundredths)}
        </p>
        {onEdit && (
          <div className="-mr-2 ml-2 flex">
            <IconButton icon={Pencil} label={`Edit ${summary}`} onClick={onEdit} />
            <IconButton
              icon={Trash2}
              label={`Delete ${summary}`}
              onClick={() => setIsDeleting(true)}
            />
          </div>
        )}
      </div>
      {isDeleting && (
        <ReasonDialog
          title="Delete these hours?"
          description={`${summary}, ${formatWeekdayDate(entry.date)}.`}
          submitLabel="Delete"
          isDestructive
          isReasonOptional={!requiresReason}
          onSubmit={deleteEntry}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </li>
  );
}
