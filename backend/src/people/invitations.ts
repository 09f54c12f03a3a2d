import {
  RefusalError,
  type Membership,
  type OperationReply,
  type ParsedRequest,
  type RefusalCode,
} from "@hourtide/domain";
import { recordAuditEvent } from "../audit/auditLog";
import { hasAuthRecord } from "../auth/authRecords";
import { composeInvitationMail } from "../auth/mails";
import { createPasswordLink } from "../auth/passwordLinks";
import { CompanyReader, runCompanyTransaction } from "../platform/companyStore";
import type { MemberContext } from "../platform/handlers";
import { enforceRateLimit } from "../platform/rateLimits";
import { sendMail } from "../platform/sendMail";

/** Returns null if the invitation was sent. */
async function inviteMember(
  member: Membership | undefined,
  { mailer, clock, getSettings }: MemberContext,
): Promise<RefusalCode | null> {
  if (!member?.active) return "not-found";
  const { userId, companyId, companyName, email } = member;
  try {
    await enforceRateLimit("invitationsPerMember", `${companyId} ${userId}`, clock);
    const link = (await hasAuthRecord(userId))
      ? null
      : await createPasswordLink(userId, "invitation", getSettings().backOfficeUrl, clock);
    await sendMail(mailer, composeInvitationMail(email, companyName, link));
    return null;
  } catch (error) {
    if (error instanceof RefusalError) return error.code;
    throw error;
  }
}

async function recordInvitations(members: Membership[], context: MemberContext): Promise<void> {
  await runCompanyTransaction(context.actor.companyId, async (store) => {
    for (const { userId, displayName } of members) {
      store.update("memberships", userId, { invitedAt: context.clock.now() });
      recordAuditEvent(store, context, { category: "people", summary: `Invited ${displayName}` });
    }
  });
}

export async function sendInvitations(
  { companyId, userIds }: ParsedRequest<"sendInvitations">,
  context: MemberContext,
): Promise<OperationReply<"sendInvitations">> {
  await enforceRateLimit(
    "invitationsPerAdministrator",
    context.actor.userId,
    context.clock,
    userIds.length,
  );
  const members = await new CompanyReader(companyId).findMany("memberships", userIds);
  const results = await Promise.all(
    [...new Set(userIds)].map(async (userId) => ({
      userId,
      refusal: await inviteMember(members.get(userId), context),
    })),
  );
  const invitedIds = new Set(results.filter(({ refusal }) => !refusal).map(({ userId }) => userId));
  await recordInvitations(
    [...members.values()].filter(({ userId }) => invitedIds.has(userId)),
    context,
  );
  return { results };
}
