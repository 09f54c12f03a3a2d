import {
  exceedsDailyLimit,
  formatDate,
  formatHundredths,
  getTimesheetId,
  hasConsistentTimes,
  isAdministratorOverride,
  isEditableStatus,
  isTimeZone,
  listChanges,
  NO_VALUE,
  RefusalError,
  type DisplayFields,
  type EntryInput,
  type OperationReply,
  type ParsedRequest,
  type TimeEntry,
} from "@hourtide/domain";
import { FieldValue } from "firebase-admin/firestore";
import { recordAuditEvent } from "../audit/auditLog";
import { notifyMembers } from "../notifications/notify";
import { authorizeOwner } from "../people/owners";
import { getPeriodOfDate } from "../periods/readPeriods";
import {
  CompanyReader,
  runCompanyTransaction,
  type CompanyTransaction,
} from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";

/** Makes the checks of the entry rule in `firestore.rules`, and adds the daily limit. */
async function checkEntry(
  reader: CompanyReader,
  entry: EntryInput & { periodId: string },
  stored: TimeEntry | undefined,
): Promise<void> {
  if (!isTimeZone(entry.timeZone)) throw new RefusalError("invalid-request");
  if (!hasConsistentTimes(entry)) throw new RefusalError("hours-mismatch");
  const timesheetIds = [entry, stored ?? entry].map(({ userId, periodId }) =>
    getTimesheetId(userId, periodId),
  );
  const [timesheets, project, dayEntries] = await Promise.all([
    reader.findMany("timesheets", timesheetIds),
    reader.find("projects", entry.projectId),
    reader.list("timeEntries", (query) =>
      query.where("userId", "==", entry.userId).where("date", "==", entry.date),
    ),
  ]);
  if ([...timesheets.values()].some(({ status }) => !isEditableStatus(status)))
    throw new RefusalError("timesheet-not-open");
  if (!project) throw new RefusalError("no-such-project");
  if (!entry.deleted && exceedsDailyLimit(entry, dayEntries)) throw new RefusalError("day-full");
}

async function describeEntry(reader: CompanyReader, entry: EntryInput): Promise<DisplayFields> {
  return {
    Date: formatDate(entry.date),
    Project: (await reader.get("projects", entry.projectId)).name,
    Hours: entry.deleted ? "Deleted" : formatHundredths(entry.hundredths),
    Note: entry.note || NO_VALUE,
  };
}

async function writeMemberEntry(
  store: CompanyTransaction,
  { entry, asAdministrator, comment }: ParsedRequest<"saveMemberEntry">,
  context: MemberContext,
): Promise<void> {
  const { actor } = context;
  const [member, stored] = await Promise.all([
    store.find("memberships", entry.userId),
    store.find("timeEntries", entry.id),
  ]);
  const { owner, authority } = authorizeOwner(actor, member, asAdministrator);
  if (stored && stored.userId !== owner.userId) throw new RefusalError("not-my-team");
  if (stored && stored.updatedAt >= entry.updatedAt) return;
  if (!comment && isAdministratorOverride(authority)) throw new RefusalError("reason-required");

  const period = await getPeriodOfDate(store, entry.date);
  const version = {
    ...entry,
    periodId: period.id,
    enteredBy: actor.userId,
    enteredByName: authority.isOwner ? null : actor.displayName,
  };
  await checkEntry(store, version, stored);

  if (asAdministrator) {
    recordAuditEvent(store, context, {
      category: "timesheets",
      summary: `Corrected the hours of ${owner.displayName} on ${formatDate(entry.date)}`,
      reason: comment,
      changes: listChanges(
        stored && (await describeEntry(store, stored)),
        await describeEntry(store, entry),
      ),
    });
  }
  const { id, ...fields } = version;
  if (stored) store.update("timeEntries", id, fields);
  else store.save("timeEntries", { ...version, createdAt: FieldValue.serverTimestamp() });

  const target = {
    id: getTimesheetId(owner.userId, period.id),
    startDate: entry.date,
    endDate: entry.date,
  };
  notifyMembers(store, [owner], {
    kind: "hours_entered",
    targetType: "timesheet",
    target,
    owner,
    actor,
    comment,
  });
}

export async function saveMemberEntry(
  request: ParsedRequest<"saveMemberEntry">,
  context: MemberContext,
): Promise<OperationReply<"saveMemberEntry">> {
  await runCompanyTransaction(request.companyId, (store) =>
    writeMemberEntry(store, request, context),
  );
  return { entry: await new CompanyReader(request.companyId).get("timeEntries", request.entry.id) };
}
