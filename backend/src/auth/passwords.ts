import { setTimeout } from "node:timers/promises";
import { RefusalError, type OperationReply, type ParsedRequest } from "@hourtide/domain";
import { FieldValue, getFirestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import type { BackendDependencies } from "../platform/dependencies";
import { enforceRateLimit } from "../platform/rateLimits";
import { saveAuthRecord } from "./authRecords";
import { composeResetMail } from "./mails";
import { consumePasswordToken, createPasswordLink } from "./passwordLinks";
import { findUser, findUserByEmail, getUserReference } from "./users";

/** Longer than a usual SMTP delivery, so that the reply's timing does not reveal an account. */
const RESET_REPLY_MILLISECONDS = 2000;

async function sendResetLink(
  email: string,
  { mailer, clock, getSettings }: BackendDependencies,
): Promise<void> {
  try {
    const user = await findUserByEmail(email);
    if (!user) return;
    const link = await createPasswordLink(user.id, "reset", getSettings().backOfficeUrl, clock);
    await mailer.send(composeResetMail(user.email, link));
  } catch (error) {
    // A failure in the reply would reveal that the address has an account.
    logger.error("The password reset mail was not sent.", error);
  }
}

export async function requestPasswordReset(
  { email }: ParsedRequest<"requestPasswordReset">,
  dependencies: BackendDependencies,
): Promise<OperationReply<"requestPasswordReset">> {
  await enforceRateLimit("resetMailsPerEmail", email, dependencies.clock);
  await Promise.all([sendResetLink(email, dependencies), setTimeout(RESET_REPLY_MILLISECONDS)]);
  return {};
}

/** ID tokens outlive revocation, so rules and functions compare them with `minAuthTime`. */
async function endEarlierSessions(userId: string, minAuthTime: number): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const memberships = await transaction.get(
      getFirestore().collectionGroup("memberships").where("userId", "==", userId),
    );
    transaction.update(getUserReference(userId), { minAuthTime });
    for (const { ref } of memberships.docs) {
      transaction.update(ref, { minAuthTime, changedAt: FieldValue.serverTimestamp() });
    }
  });
}

export async function setPassword(
  { token, password }: ParsedRequest<"setPassword">,
  { clock }: BackendDependencies,
): Promise<OperationReply<"setPassword">> {
  const user = await findUser(await consumePasswordToken(token, clock));
  if (!user) throw new RefusalError("link-expired");
  await saveAuthRecord(user, password);
  await endEarlierSessions(user.id, Math.floor(clock.now() / 1000));
  return { email: user.email };
}
