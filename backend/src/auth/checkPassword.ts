import { RefusalError, type Credentials, type User } from "@hourtide/domain";
import { z } from "zod";
import type { BackendSettings } from "../platform/dependencies";
import { findUser } from "./users";

const TIMEOUT_MILLISECONDS = 10_000;
const WRONG_CREDENTIALS =
  /^(INVALID_LOGIN_CREDENTIALS|INVALID_PASSWORD|INVALID_EMAIL|EMAIL_NOT_FOUND|USER_DISABLED)/;

const successSchema = z.object({ localId: z.string() });
const failureSchema = z.object({ error: z.object({ message: z.string() }) });

/**
 * Returns the user whom the credentials belong to.
 * @throws RefusalError "wrong-credentials", whether the address or the password is wrong.
 */
export async function checkPassword(
  credentials: Credentials,
  settings: BackendSettings,
): Promise<User> {
  const query = new URLSearchParams({ key: settings.webApiKey });
  const response = await fetch(
    `${settings.identityToolkitUrl}/v1/accounts:signInWithPassword?${query}`,
    {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ ...credentials, returnSecureToken: true }),
      signal: AbortSignal.timeout(TIMEOUT_MILLISECONDS),
    },
  );
  if (!response.ok) {
    const { message } = failureSchema.parse(await response.json()).error;
    if (WRONG_CREDENTIALS.test(message)) throw new RefusalError("wrong-credentials");
    if (message.startsWith("TOO_MANY_ATTEMPTS_TRY_LATER")) throw new RefusalError("rate-limited");
    throw new Error(`accounts:signInWithPassword returned HTTP ${response.status}: ${message}`);
  }
  const user = await findUser(successSchema.parse(await response.json()).localId);
  if (!user) throw new RefusalError("wrong-credentials");
  return user;
}
