import { z } from "zod";
import { emailSchema } from "../model/fields";
import { emptyReplySchema, type OperationDefinitions } from "./definitions";

export const TWO_STEP_CODE_LENGTH = 6;
export const RESEND_DELAY_MILLISECONDS = 30_000;

export const secretTokenSchema = z
  .string()
  .regex(/^[\w-]{43}$/, "This link is incomplete. Open it again from the email.");
export const twoStepCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, "Enter the 6 digits from the email.");

export const credentialsSchema = z.strictObject({
  email: emailSchema,
  password: z.string().min(1, "Enter your password.").max(256, "Use at most 256 characters."),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const newPasswordSchema = z
  .string()
  .min(10, "Use at least 10 characters.")
  .max(256, "Use at most 256 characters.");

export const challengeReplySchema = z.object({ challengeId: secretTokenSchema });

/** Pass `token` to `signInWithCustomToken`. It carries the `twoStep` claim. */
export const customTokenReplySchema = z.object({ token: z.string() });

export const authOperations = {
  /** Checks the password and mails a code. */
  startTwoStep: { access: "public", request: credentialsSchema, reply: challengeReplySchema },
  resendTwoStepCode: {
    access: "public",
    request: z.strictObject({ challengeId: secretTokenSchema }),
    reply: emptyReplySchema,
  },
  verifyTwoStepCode: {
    access: "public",
    request: z.strictObject({ challengeId: secretTokenSchema, code: twoStepCodeSchema }),
    reply: customTokenReplySchema,
  },
  /** Replies alike for every address. The link is `{backOfficeUrl}/#/set-password/{token}`. */
  requestPasswordReset: {
    access: "public",
    request: z.strictObject({ email: emailSchema }),
    reply: emptyReplySchema,
  },
  setPassword: {
    access: "public",
    request: z.strictObject({ token: secretTokenSchema, password: newPasswordSchema }),
    reply: z.object({ email: z.string() }),
  },
} as const satisfies OperationDefinitions;
