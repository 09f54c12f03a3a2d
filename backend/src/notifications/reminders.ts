import {
  addDays,
  formatDateRange,
  getClockTimeInZone,
  getDateInZone,
  getTimesheetId,
  isAwaitingSubmission,
  listChanges,
  MAX_BATCH_SIZE,
  resolveTimesheet,
  splitIntoChunks,
  type Company,
  type Membership,
  type OperationReply,
  type ParsedRequest,
  type Period,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { authorizeOwner } from "../people/owners";
import { getActivePeriod } from "../periods/readPeriods";
import { CompanyReader, runCompanyTransaction } from "../platform/companyStore";
import type { Clock } from "../platform/dependencies";
import type { MemberContext } from "../platform/handlers";
import { hashText } from "../platform/secrets";
import { saveNotification } from "./notify";

const EARLIEST_REMINDER_TIME = "08:00";

interface ReminderBatch {
  companyId: string;
  period: Period;
  members: readonly Membership[];
  actor: Membership | null;
  /** A member gets one reminder for each period and key. */
  deduplicationKey: string;
}

/** Reminds the members who have not submitted, and returns them. */
function sendReminders({
  companyId,
  period,
  members,
  actor,
  deduplicationKey,
}: ReminderBatch): Promise<Membership[]> {
  const getReminderId = ({ userId }: Membership): string =>
    hashText(`${userId} ${period.id} ${deduplicationKey}`);

  return runCompanyTransaction(companyId, async (store) => {
    const [timesheets, sentReminders] = await Promise.all([
      store.findMany(
        "timesheets",
        members.map(({ userId }) => getTimesheetId(userId, period.id)),
      ),
      store.findMany("notifications", members.map(getReminderId)),
    ]);
    const remindedMembers: Membership[] = [];
    for (const owner of members) {
      const target = resolveTimesheet(timesheets, owner.userId, period);
      if (!isAwaitingSubmission(target, owner) || sentReminders.has(getReminderId(owner))) continue;
      saveNotification(store, getReminderId(owner), owner, {
        kind: "submit_reminder",
        targetType: "timesheet",
        target,
        owner,
        actor,
      });
      remindedMembers.push(owner);
    }
    return remindedMembers;
  });
}

function auditReminders(
  period: Period,
  members: Membership[],
  context: MemberContext,
): Promise<void> {
  return runCompanyTransaction(context.actor.companyId, async (store) => {
    recordAuditEvent(store, context, {
      category: "timesheets",
      summary: `Sent reminders for ${formatDateRange(period)}`,
      changes: listChanges(undefined, {
        Reminded: members.map(({ displayName }) => displayName).join(", "),
      }),
    });
  });
}

export async function remindMembers(
  { companyId, periodId, userIds, asAdministrator }: ParsedRequest<"remindMembers">,
  context: MemberContext,
): Promise<OperationReply<"remindMembers">> {
  const { actor, clock } = context;
  const reader = new CompanyReader(companyId);
  const [company, period, memberships] = await Promise.all([
    reader.getCompany(),
    getActivePeriod(reader, periodId),
    reader.findMany("memberships", userIds),
  ]);
  const members = [...new Set(userIds)].map(
    (userId) => authorizeOwner(actor, memberships.get(userId), asAdministrator).owner,
  );
  const today = getDateInZone(clock.now(), company.timeZone);
  const reminded = await sendReminders({
    companyId,
    period,
    members,
    actor,
    deduplicationKey: today,
  });
  if (asAdministrator && reminded.length > 0) await auditReminders(period, reminded, context);
  return { remindedCount: reminded.length };
}

/** Runs hourly, and acts on the morning after a period ends in the company's time zone. */
export async function sendScheduledReminders(
  { id: companyId, timeZone }: Company,
  clock: Clock,
): Promise<void> {
  if (getClockTimeInZone(clock.now(), timeZone) < EARLIEST_REMINDER_TIME) return;
  const reader = new CompanyReader(companyId);
  const yesterday = addDays(getDateInZone(clock.now(), timeZone), -1);
  const endedPeriods = await reader.list("periods", (query) =>
    query.where("endDate", "==", yesterday),
  );
  const period = endedPeriods.find(({ retired }) => !retired);
  if (!period) return;

  // Saves the day's later runs from reading every membership again.
  const completedRun = reader.companyReference.collection("reminderRuns").doc(period.id);
  if ((await completedRun.get()).exists) return;

  const activeMembers = await reader.list("memberships", (query) =>
    query.where("active", "==", true),
  );
  for (const members of splitIntoChunks(activeMembers, MAX_BATCH_SIZE)) {
    await sendReminders({ companyId, period, members, actor: null, deduplicationKey: "scheduled" });
  }
  await completedRun.set({ completedAt: clock.now() });
}
