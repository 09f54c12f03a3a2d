import { getTimesheetId } from "@hourtide/domain";
import type { Failure, LocalEntry } from "@hourtide/sync";
import { memo, type ReactNode } from "react";
import { useActions, useMembership, useRecordsById } from "../../store";
import { showErrorToast, SyncStatus } from "../../ui";
import { EntrySummaryRow } from "./EntrySummaryRow";
import { useDeleteEntry } from "./useDeleteEntry";
import { useReopenAction } from "./useReopenAction";

interface EntryRowProps {
  entry: LocalEntry;
  showContext?: boolean;
  /** Absent when the viewer may not change the entry. */
  onOpen?: (entry: LocalEntry) => void;
}

/** An entry with its sync state. */
export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactNode {
  const { entry, showContext, onOpen } = props;
  if (entry.failure) return <FailedEntryRow {...props} failure={entry.failure} />;
  const canOpen = onOpen && !entry.deleted;
  return (
    <SyncStatus state={entry.syncState}>
      <EntrySummaryRow
        entry={entry}
        showContext={showContext}
        onPress={canOpen ? () => onOpen(entry) : undefined}
      />
    </SyncStatus>
  );
});

function FailedEntryRow({
  entry,
  failure,
  showContext,
  onOpen,
}: EntryRowProps & { failure: Failure }): ReactNode {
  const { companyId, userId } = useMembership();
  const { resendMemberEntry } = useActions();
  const ownTimesheets = useRecordsById("timesheets");
  const deletion = useDeleteEntry(entry);
  // An entry of a company that the user has left can only be discarded.
  const isInActiveCompany = entry.companyId === companyId;
  const closedTimesheet =
    isInActiveCompany && failure.periodId !== null
      ? ownTimesheets.get(getTimesheetId(entry.userId, failure.periodId))
      : undefined;
  const reopen = useReopenAction(closedTimesheet);

  const openEntry = onOpen && isInActiveCompany && !entry.deleted ? () => onOpen(entry) : undefined;
  const resendAction = {
    label: "Send again",
    onPress: () => resendMemberEntry(companyId, entry.id).catch(showErrorToast),
  };
  const canResend = isInActiveCompany && entry.canDiscard && entry.userId !== userId;
  const actions = [
    canResend ? resendAction : reopen.action,
    openEntry ? { label: "Edit", onPress: openEntry } : null,
    entry.canDiscard ? { label: deletion.label, onPress: deletion.deleteEntry } : null,
  ];
  return (
    <SyncStatus
      state="failed"
      reason={reopen.hint ? `Timesheet not open. ${reopen.hint}` : failure.message}
      actions={actions.filter((action) => action !== null)}
    >
      <EntrySummaryRow entry={entry} showContext={showContext} onPress={openEntry} />
    </SyncStatus>
  );
}
