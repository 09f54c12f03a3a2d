import type { OperationReply, ParsedRequest } from "@hourtide/domain";
import { redeemCode, sendFirstCode } from "../auth/twoStepCodes";
import type { MemberContext } from "../platform/handlers";
import { updateCompanyFields } from "./updateCompany";

export async function sendTwoStepTestCode(
  _request: ParsedRequest<"sendTwoStepTestCode">,
  context: MemberContext,
): Promise<OperationReply<"sendTwoStepTestCode">> {
  return { challengeId: await sendFirstCode(context.actor.userId, context) };
}

/** Takes a code that arrived by mail, so that broken mail cannot lock a company out. */
export async function enableTwoStep(
  { challengeId, code }: ParsedRequest<"enableTwoStep">,
  context: MemberContext,
): Promise<OperationReply<"enableTwoStep">> {
  const token = await redeemCode(context.actor.userId, challengeId, code, context.clock);
  await updateCompanyFields(
    () => ({ requireTwoStep: true }),
    "Turned two-step sign-in on",
    context,
  );
  return { token };
}

export async function disableTwoStep(
  _request: ParsedRequest<"disableTwoStep">,
  context: MemberContext,
): Promise<OperationReply<"disableTwoStep">> {
  await updateCompanyFields(
    () => ({ requireTwoStep: false }),
    "Turned two-step sign-in off",
    context,
  );
  return {};
}
