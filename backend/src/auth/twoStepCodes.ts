import { randomInt } from "node:crypto";
import {
  checkChallengeCode,
  RefusalError,
  replaceChallengeCode,
  startChallenge,
  TWO_STEP_CODE_LENGTH,
  twoStepChallengeSchema,
  type ChallengeInput,
  type TwoStepChallenge,
} from "@hourtide/domain";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, type DocumentReference } from "firebase-admin/firestore";
import type { BackendDependencies, Clock } from "../platform/dependencies";
import { enforceRateLimit } from "../platform/rateLimits";
import { generateSecretToken, hashText } from "../platform/secrets";
import { sendMail } from "../platform/sendMail";
import { composeCodeMail } from "./mails";
import { findUser } from "./users";

type ChallengeUpdate = (
  stored: TwoStepChallenge | undefined,
  input: ChallengeInput,
) => TwoStepChallenge;

function getChallengeReference(userId: string): DocumentReference {
  return getFirestore().collection("twoStepChallenges").doc(userId);
}

/** `challengeId` salts the code's hash and is not stored, so the hash cannot be brute-forced. */
function createChallengeInput(challengeId: string, code: string, clock: Clock): ChallengeInput {
  return {
    challengeHash: hashText(challengeId),
    codeHash: hashText(`${challengeId} ${code}`),
    now: clock.now(),
  };
}

async function issueCode(
  userId: string,
  challengeId: string,
  updateChallenge: ChallengeUpdate,
  { mailer, clock }: BackendDependencies,
): Promise<void> {
  const user = await findUser(userId);
  if (!user) throw new RefusalError("not-found");
  await enforceRateLimit("codeMailsPerUser", userId, clock);

  const code = String(randomInt(10 ** TWO_STEP_CODE_LENGTH)).padStart(TWO_STEP_CODE_LENGTH, "0");
  const reference = getChallengeReference(userId);
  await getFirestore().runTransaction(async (transaction) => {
    const stored = twoStepChallengeSchema
      .optional()
      .parse((await transaction.get(reference)).data());
    transaction.set(
      reference,
      updateChallenge(stored, createChallengeInput(challengeId, code, clock)),
    );
  });
  await sendMail(mailer, composeCodeMail(user.email, code));
}

/** Mails a code to the address in `users/{userId}` and returns the new challenge's id. */
export async function sendFirstCode(
  userId: string,
  dependencies: BackendDependencies,
): Promise<string> {
  const challengeId = generateSecretToken();
  await issueCode(userId, challengeId, startChallenge, dependencies);
  return challengeId;
}

export async function getChallengeUserId(challengeId: string): Promise<string> {
  const query = getFirestore()
    .collection("twoStepChallenges")
    .where("challengeHash", "==", hashText(challengeId));
  const [snapshot] = (await query.get()).docs;
  if (!snapshot) throw new RefusalError("challenge-expired");
  return snapshot.id;
}

export async function resendCode(
  challengeId: string,
  dependencies: BackendDependencies,
): Promise<void> {
  const replaceCode: ChallengeUpdate = (stored, input) => {
    if (!stored) throw new RefusalError("challenge-expired");
    return replaceChallengeCode(stored, input);
  };
  await issueCode(await getChallengeUserId(challengeId), challengeId, replaceCode, dependencies);
}

/** Returns a custom token with the `twoStep` claim if `code` is right. A code works once. */
export async function redeemCode(
  userId: string,
  challengeId: string,
  code: string,
  clock: Clock,
): Promise<string> {
  const reference = getChallengeReference(userId);
  const refusal = await getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) throw new RefusalError("challenge-expired");
    const stored = twoStepChallengeSchema.parse(snapshot.data());
    const result = checkChallengeCode(stored, createChallengeInput(challengeId, code, clock));
    transaction.set(reference, result.challenge);
    return result.refusal;
  });
  if (refusal) throw new RefusalError(refusal);
  return getAuth().createCustomToken(userId, {
    twoStep: true,
    codeTime: Math.floor(clock.now() / 1000),
  });
}
