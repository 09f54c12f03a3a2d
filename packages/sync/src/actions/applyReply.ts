import { isEditableStatus, type LeaveRequest, type Timesheet } from "@hourtide/domain";
import { requeueFailedItems } from "../queue/sender";
import type { SyncContext } from "../syncContext";

export interface ReplyRecords {
  timesheet?: Timesheet;
  leaveRequest?: LeaveRequest;
}

/** Applies the committed records of an operation's reply without waiting for the subscription. */
export async function applyReply(
  context: SyncContext,
  companyId: string,
  { timesheet, leaveRequest }: ReplyRecords,
): Promise<void> {
  const { userId, copy } = context;
  if (leaveRequest?.userId === userId) {
    await copy.getCollection(companyId, "leaveRequests").mergeRecords([leaveRequest]);
  }
  if (timesheet?.userId === userId) {
    await copy.getCollection(companyId, "timesheets").mergeRecords([timesheet]);
  } else if (timesheet && isEditableStatus(timesheet.status)) {
    // Team members' timesheets are not in the copy, so only a reply reveals that one has reopened.
    await requeueFailedItems(
      context,
      (item) =>
        item.kind === "entry" &&
        item.companyId === companyId &&
        item.record.userId === timesheet.userId &&
        item.failure?.code === "timesheet-not-open",
    );
  }
}
