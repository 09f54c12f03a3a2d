import { MILLISECONDS_PER_HOUR, RefusalError } from "@hourtide/domain";
import { getFirestore, Timestamp, type DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";
import type { Clock } from "../platform/dependencies";
import { generateSecretToken, hashText } from "../platform/secrets";

const LIFETIME_HOURS = { invitation: 7 * 24, reset: 1 };

const passwordTokenSchema = z.object({
  userId: z.string(),
  expiresAt: z.custom<Timestamp>((value) => value instanceof Timestamp),
});

function getTokenReference(token: string): DocumentReference {
  return getFirestore().collection("passwordTokens").doc(hashText(token));
}

export async function createPasswordLink(
  userId: string,
  purpose: keyof typeof LIFETIME_HOURS,
  backOfficeUrl: string,
  clock: Clock,
): Promise<string> {
  const token = generateSecretToken();
  const expiresAt = Timestamp.fromMillis(
    clock.now() + LIFETIME_HOURS[purpose] * MILLISECONDS_PER_HOUR,
  );
  await getTokenReference(token).create({ userId, expiresAt });
  // A browser does not send the fragment, so the token reaches no web server's log.
  return new URL(`#/set-password/${token}`, backOfficeUrl).href;
}

/** Deletes `token` and its user's other tokens, and returns that user's id. */
export function consumePasswordToken(token: string, clock: Clock): Promise<string> {
  return getFirestore().runTransaction(async (transaction) => {
    const stored = passwordTokenSchema
      .optional()
      .parse((await transaction.get(getTokenReference(token))).data());
    if (!stored || stored.expiresAt.toMillis() <= clock.now())
      throw new RefusalError("link-expired");
    const userTokens = await transaction.get(
      getFirestore().collection("passwordTokens").where("userId", "==", stored.userId),
    );
    for (const { ref } of userTokens.docs) transaction.delete(ref);
    return stored.userId;
  });
}
