import { z } from "zod";
import { instantSchema } from "../model/fields";
import { RESEND_DELAY_MILLISECONDS } from "../operations/authOperations";
import { RefusalError, type RefusalCode } from "../refusals";

const MAX_WRONG_CODE_COUNT = 5;
const LOCKOUT_MILLISECONDS = 5 * 60_000;
const CODE_LIFETIME_MILLISECONDS = 5 * 60_000;
const CHALLENGE_LIFETIME_MILLISECONDS = 30 * 60_000;

/** `twoStepChallenges/{uid}`: a user's latest challenge and their count of wrong codes. */
export const twoStepChallengeSchema = z.object({
  challengeHash: z.string(),
  challengeExpiresAt: instantSchema,
  codeHash: z.string(),
  codeSentAt: instantSchema,
  wrongCodeCount: z.int(),
  lockedUntil: instantSchema,
});
export type TwoStepChallenge = z.infer<typeof twoStepChallengeSchema>;

/** Hashes of the secrets in one request, and the time of that request. */
export interface ChallengeInput {
  challengeHash: string;
  codeHash: string;
  now: number;
}

function checkChallengeUsable(
  challenge: TwoStepChallenge,
  { challengeHash, now }: ChallengeInput,
): void {
  if (challenge.challengeHash !== challengeHash || now >= challenge.challengeExpiresAt) {
    throw new RefusalError("challenge-expired");
  }
  if (now < challenge.lockedUntil) throw new RefusalError("code-locked");
}

/** Replaces `previous`, and keeps its count of wrong codes. */
export function startChallenge(
  previous: TwoStepChallenge | undefined,
  { challengeHash, codeHash, now }: ChallengeInput,
): TwoStepChallenge {
  if (previous && now < previous.lockedUntil) throw new RefusalError("code-locked");
  return {
    challengeHash,
    challengeExpiresAt: now + CHALLENGE_LIFETIME_MILLISECONDS,
    codeHash,
    codeSentAt: now,
    wrongCodeCount: previous?.wrongCodeCount ?? 0,
    lockedUntil: 0,
  };
}

export function replaceChallengeCode(
  challenge: TwoStepChallenge,
  input: ChallengeInput,
): TwoStepChallenge {
  checkChallengeUsable(challenge, input);
  if (input.now < challenge.codeSentAt + RESEND_DELAY_MILLISECONDS)
    throw new RefusalError("resend-too-soon");
  return { ...challenge, codeHash: input.codeHash, codeSentAt: input.now };
}

/** A wrong code is returned as `refusal` and not thrown, because its count must be stored. */
export function checkChallengeCode(
  challenge: TwoStepChallenge,
  input: ChallengeInput,
): { challenge: TwoStepChallenge; refusal: RefusalCode | null } {
  checkChallengeUsable(challenge, input);
  if (input.now >= challenge.codeSentAt + CODE_LIFETIME_MILLISECONDS)
    throw new RefusalError("code-expired");
  if (input.codeHash === challenge.codeHash) {
    return { challenge: { ...challenge, challengeExpiresAt: 0, wrongCodeCount: 0 }, refusal: null };
  }
  const wrongCodeCount = challenge.wrongCodeCount + 1;
  if (wrongCodeCount < MAX_WRONG_CODE_COUNT) {
    return { challenge: { ...challenge, wrongCodeCount }, refusal: "wrong-code" };
  }
  const lockedUntil = input.now + LOCKOUT_MILLISECONDS;
  return { challenge: { ...challenge, wrongCodeCount: 0, lockedUntil }, refusal: "code-locked" };
}
