import {
  findPeriod,
  getTimesheetId,
  isEditableStatus,
  type IsoDate,
  type Period,
  type Timesheet,
} from "@hourtide/domain";
import { selectCollection, selectMembership, selectRecord, type SyncState } from "../syncState";
import { createFailure, type Failure, type QueueItem } from "./queueItems";

export function selectPeriod(
  state: SyncState,
  companyId: string,
  date: IsoDate,
): Period | undefined {
  return findPeriod(selectCollection(state, companyId, "periods").records, date);
}

export function selectHasAllPeriods(state: SyncState, companyId: string): boolean {
  const { isDownloaded, missingShards } = selectCollection(state, companyId, "periods");
  return isDownloaded && missingShards.length === 0;
}

export function createMembershipFailure(state: SyncState, companyId: string): Failure {
  const membership = selectMembership(state, companyId);
  return createFailure(
    "membership-ended",
    membership && {
      causeVersion: membership.changedAt,
      // The item is shown inside the user's other companies.
      message: `You no longer have access to ${membership.companyName}.`,
    },
  );
}

export function getMembershipFailure(state: SyncState, companyId: string): Failure | null {
  const hasEnded = state.memberships !== null && !selectMembership(state, companyId)?.active;
  return hasEnded ? createMembershipFailure(state, companyId) : null;
}

/** An absent timesheet is open. */
export function getTimesheetFailure(
  timesheets: readonly (Timesheet | null | undefined)[],
): Failure | null {
  const closed = timesheets.find((timesheet) => timesheet && !isEditableStatus(timesheet.status));
  if (!closed) return null;
  return createFailure("timesheet-not-open", {
    periodId: closed.periodId,
    causeVersion: closed.revision,
  });
}

/** Whether the local copy shows that the cause of `item`'s failure is gone. */
export function isFailureResolved(state: SyncState, userId: string, item: QueueItem): boolean {
  const { companyId, failure } = item;
  if (!failure) return false;
  if (failure.code === "membership-ended") {
    const membership = selectMembership(state, companyId);
    return !!membership?.active && membership.changedAt > failure.causeVersion;
  }
  if (item.kind !== "entry" || item.record.userId !== userId) return false;
  if (failure.code === "no-such-period") return !!selectPeriod(state, companyId, item.record.date);
  if (failure.periodId === null) return false;
  const timesheetId = getTimesheetId(userId, failure.periodId);
  const timesheet = selectRecord(state, companyId, "timesheets", timesheetId);
  return (
    !!timesheet && isEditableStatus(timesheet.status) && timesheet.revision > failure.causeVersion
  );
}
