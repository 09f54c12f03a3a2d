import {
  formatBoolean,
  formatSchedules,
  getDateInZone,
  getEmploymentChanges,
  listChanges,
  type DisplayFields,
  type Membership,
  type OperationReply,
  type ParsedRequest,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { CompanyReader, runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { mergeEdit } from "../platform/mergeEdit";
import { checkDailyHoursChange, checkPersonDetails, checkRoleChange } from "./checkMembership";
import { describePersonDetails } from "./describePersonDetails";

async function describeMembership(
  reader: CompanyReader,
  member: Membership,
): Promise<DisplayFields> {
  return {
    ...(await describePersonDetails(reader, member)),
    Active: formatBoolean(member.active),
    Schedule: formatSchedules(member.schedules),
  };
}

/** The audit log's summary is `auditVerb` followed by the person's name. */
async function updateMembership(
  userId: string,
  auditVerb: string,
  getFields: (member: Membership) => Partial<Membership>,
  context: MemberContext,
): Promise<void> {
  await runCompanyTransaction(context.actor.companyId, async (store) => {
    const before = await store.get("memberships", userId);
    const after = { ...before, ...getFields(before) };
    await checkPersonDetails(store, before, after);
    await checkRoleChange(store, before, after);
    await checkDailyHoursChange(store, before, after);
    const changes = listChanges(
      await describeMembership(store, before),
      await describeMembership(store, after),
    );

    store.save("memberships", after);
    if (changes.length > 0) {
      recordAuditEvent(store, context, {
        category: "people",
        summary: `${auditVerb} ${after.displayName}`,
        changes,
      });
    }
  });
}

export async function updatePerson(
  { userId, details, seen }: ParsedRequest<"updatePerson">,
  context: MemberContext,
): Promise<OperationReply<"updatePerson">> {
  await updateMembership(userId, "Changed", (member) => mergeEdit(member, details, seen), context);
  return {};
}

export async function setPersonSchedules(
  { userId, schedules, seen }: ParsedRequest<"setPersonSchedules">,
  context: MemberContext,
): Promise<OperationReply<"setPersonSchedules">> {
  await updateMembership(
    userId,
    "Changed the schedule of",
    (member) => mergeEdit(member, { schedules }, seen && { schedules: seen }),
    context,
  );
  return {};
}

export async function setPersonActive(
  { companyId, userId, active }: ParsedRequest<"setPersonActive">,
  context: MemberContext,
): Promise<OperationReply<"setPersonActive">> {
  const { timeZone } = await new CompanyReader(companyId).getCompany();
  const today = getDateInZone(context.clock.now(), timeZone);
  await updateMembership(
    userId,
    active ? "Reactivated" : "Deactivated",
    (member) => ({ active, ...getEmploymentChanges(member, active, today) }),
    context,
  );
  return {};
}
