import type { Handlers } from "../platform/handlers";
import { enforceRateLimit } from "../platform/rateLimits";
import { checkPassword } from "./checkPassword";
import { requestPasswordReset, setPassword } from "./passwords";
import { getChallengeUserId, redeemCode, resendCode, sendFirstCode } from "./twoStepCodes";

export const authHandlers: Handlers<"auth"> = {
  async startTwoStep(credentials, context) {
    // The key includes the IP address, so that one caller cannot exhaust another's attempts.
    const rateLimitKey = `${credentials.email} ${context.ipAddress}`;
    await enforceRateLimit("passwordChecksPerEmailAndAddress", rateLimitKey, context.clock);
    const user = await checkPassword(credentials, context.getSettings());
    return { challengeId: await sendFirstCode(user.id, context) };
  },
  async resendTwoStepCode({ challengeId }, context) {
    await resendCode(challengeId, context);
    return {};
  },
  async verifyTwoStepCode({ challengeId, code }, { clock }) {
    const userId = await getChallengeUserId(challengeId);
    return { token: await redeemCode(userId, challengeId, code, clock) };
  },
  requestPasswordReset,
  setPassword,
};
