import {
  getTimesheetId,
  RefusalError,
  type AppNotification,
  type PersonalHoliday,
  type RefusalCode,
  type TimeEntry,
} from "@hourtide/domain";
import type { SyncContext } from "../syncContext";
import { selectRecord, type SyncState } from "../syncState";
import type { Transport } from "../transport";
import {
  createMembershipFailure,
  getMembershipFailure,
  getTimesheetFailure,
  selectPeriod,
} from "./failures";
import {
  createFailure,
  type EntryItem,
  type Failure,
  type HolidayItem,
  type QueueItem,
  type ReadMarkItem,
} from "./queueItems";

/** An acknowledgement has no server stamp. With 0, the subscription's version replaces ours. */
const UNKNOWN_CHANGED_AT = 0;

const TRANSIENT_REFUSALS: readonly RefusalCode[] = [
  "no-connection",
  "unexpected",
  "rate-limited",
  "session-expired",
  "two-step-required",
];

/** The final result of a send, with the record's version on the server where that is known. */
export interface SendResult {
  /** Null when the server holds the item's version or a newer one. */
  failure: Failure | null;
  entry?: TimeEntry | null;
  holiday?: PersonalHoliday;
  notification?: AppNotification;
}

export interface SendContext extends Pick<SyncContext, "userId" | "transport" | "clock"> {
  /** The state when the send began. */
  state: SyncState;
}

/** Rejects if the user must sign in again, which pauses the item. */
async function diagnoseAccess(
  { transport, state }: SendContext,
  companyId: string,
): Promise<Failure | null> {
  const refusal = await transport.fetchAccessRefusal(companyId);
  if (refusal === "membership-ended") return createMembershipFailure(state, companyId);
  if (refusal) throw new RefusalError(refusal);
  return null;
}

async function diagnoseEntry(
  transport: Transport,
  { companyId, record }: EntryItem,
  periodIds: readonly string[],
): Promise<Failure | null> {
  const timesheetIds = new Set(periodIds.map((id) => getTimesheetId(record.userId, id)));
  const timesheetFailure = getTimesheetFailure(
    await Promise.all(
      [...timesheetIds].map((id) => transport.fetchRecord(companyId, "timesheets", id)),
    ),
  );
  if (timesheetFailure) return timesheetFailure;
  const project = await transport.fetchRecord(companyId, "projects", record.projectId);
  return project ? null : createFailure("no-such-project");
}

async function sendOwnEntry(
  context: SendContext,
  item: EntryItem,
  knownEntry: TimeEntry | null,
): Promise<SendResult> {
  const { userId, transport, clock, state } = context;
  const { companyId, record } = item;
  const period = selectPeriod(state, companyId, record.date);
  if (!period && record.deleted && !knownEntry) return { failure: null };
  if (!period) return { failure: createFailure("no-such-period") };

  const write = {
    entry: record,
    periodId: period.id,
    storedPeriodId: knownEntry?.periodId ?? null,
  };
  if ((await transport.writeEntry(companyId, write)) === "accepted") {
    const entry = {
      ...record,
      periodId: period.id,
      enteredBy: userId,
      enteredByName: null,
      createdAt: knownEntry?.createdAt ?? Math.max(0, clock.now() + state.clockOffset),
      changedAt: UNKNOWN_CHANGED_AT,
    };
    return { failure: null, entry };
  }

  const accessFailure = await diagnoseAccess(context, companyId);
  if (accessFailure) return { failure: accessFailure };
  const entry = await transport.fetchRecord(companyId, "timeEntries", record.id);
  if (entry && entry.updatedAt >= record.updatedAt) return { failure: null, entry };
  if (!entry && record.deleted) return { failure: null };
  const failure = await diagnoseEntry(transport, item, [period.id, entry?.periodId ?? period.id]);
  if (failure) return { failure: record.deleted && entry?.deleted ? null : failure, entry };
  // The reply to an earlier create was lost, so the write must be repeated as an update.
  if (!knownEntry && entry) return sendOwnEntry(context, item, entry);
  // The cause has passed, or the period was retired and the copy has yet to learn of it.
  throw new RefusalError("unexpected");
}

async function sendMemberEntry(
  { transport, state }: SendContext,
  { companyId, record }: EntryItem,
): Promise<SendResult> {
  try {
    await transport.saveMemberEntry(companyId, record);
    return { failure: null };
  } catch (error) {
    if (!(error instanceof RefusalError) || TRANSIENT_REFUSALS.includes(error.code)) throw error;
    return {
      failure:
        error.code === "membership-ended"
          ? createMembershipFailure(state, companyId)
          : createFailure(error.code, { message: error.message }),
    };
  }
}

async function sendHoliday(
  context: SendContext,
  { companyId, record }: HolidayItem,
): Promise<SendResult> {
  if ((await context.transport.writeHoliday(companyId, record)) === "accepted") {
    return { failure: null, holiday: { ...record, changedAt: UNKNOWN_CHANGED_AT } };
  }
  const accessFailure = await diagnoseAccess(context, companyId);
  if (accessFailure) return { failure: accessFailure };
  const holiday = await context.transport.fetchRecord(companyId, "personalHolidays", record.id);
  if (holiday && holiday.updatedAt >= record.updatedAt) return { failure: null, holiday };
  throw new RefusalError("unexpected");
}

/** A read mark never fails: once the notification is out of reach, there is nothing to mark. */
async function sendReadMark(
  context: SendContext,
  { companyId, record }: ReadMarkItem,
): Promise<SendResult> {
  if ((await context.transport.writeReadMark(companyId, record.id)) === "denied") {
    await diagnoseAccess(context, companyId);
    return { failure: null };
  }
  const notification = selectRecord(context.state, companyId, "notifications", record.id);
  return { failure: null, notification: notification && { ...notification, read: true } };
}

/** Starts the write synchronously, which keeps call order. Rejects if the item needs a retry. */
export async function sendItem(context: SendContext, item: QueueItem): Promise<SendResult> {
  if (item.kind === "readMark") return sendReadMark(context, item);
  const failure = getMembershipFailure(context.state, item.companyId);
  if (failure) return { failure };
  if (item.kind === "holiday") return sendHoliday(context, item);
  if (item.record.userId !== context.userId) return sendMemberEntry(context, item);
  const knownEntry = selectRecord(context.state, item.companyId, "timeEntries", item.record.id);
  return sendOwnEntry(context, item, knownEntry ?? null);
}
