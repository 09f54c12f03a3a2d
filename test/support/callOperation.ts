import {
  getCallableName,
  operations,
  refusalDetailsSchema,
  RefusalError,
  type Credentials,
  type OperationName,
  type OperationReply,
  type OperationRequest,
} from "@hourtide/domain";
import { API_KEY, getLoopbackUrl, PROJECT_ID } from "../../dev/addresses";
import { admin } from "./admin";
import { ports } from "./environment";

export interface TestSession {
  idToken: string;
}

async function postJson(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  if (response.headers.get("content-type")?.includes("json")) return response.json();
  throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
}

async function requestSession(method: string, body: object): Promise<TestSession> {
  const serviceUrl = `${getLoopbackUrl(ports.auth)}/identitytoolkit.googleapis.com/v1`;
  const { idToken, error } = await postJson(`${serviceUrl}/accounts:${method}?key=${API_KEY}`, {
    ...body,
    returnSecureToken: true,
  });
  if (error) throw new Error(`${method} failed: ${error.message}`);
  return { idToken };
}

/** Signs in with the password alone, so the token lacks the `twoStep` claim. */
export function createPasswordSession({ email, password }: Credentials) {
  return requestSession("signInWithPassword", { email, password });
}

/** Signs in with the `twoStep` claim, without sending a code. */
export async function createTwoStepSession({ userId }: { userId: string }) {
  return createCustomTokenSession(await admin.auth.createCustomToken(userId, { twoStep: true }));
}

export function createCustomTokenSession(token: string) {
  return requestSession("signInWithCustomToken", { token });
}

async function getAuthorizationHeaders(caller: Credentials | TestSession | null) {
  if (!caller) return {};
  const { idToken } = "idToken" in caller ? caller : await createPasswordSession(caller);
  return { authorization: `Bearer ${idToken}` };
}

/**
 * Posts any `data` to a callable. A `caller` that is a person signs in with their password first.
 * @throws RefusalError if the callable refuses.
 */
export async function invokeCallable(
  caller: Credentials | TestSession | null,
  callableName: string,
  data: unknown,
) {
  const url = `${getLoopbackUrl(ports.functions)}/${PROJECT_ID}/us-central1/${callableName}`;
  const { result, error } = await postJson(url, { data }, await getAuthorizationHeaders(caller));
  if (!error) return result;
  const refusal = refusalDetailsSchema.safeParse(error.details);
  if (refusal.success) throw new RefusalError(refusal.data.code, refusal.data.message);
  throw new Error(`Callable "${callableName}" failed: ${JSON.stringify(error)}`);
}

/** Calls an operation and checks the reply against its schema. */
export async function callOperation<Name extends OperationName>(
  caller: Credentials | TestSession | null,
  operation: Name,
  request: OperationRequest<Name>,
): Promise<OperationReply<Name>> {
  const reply = await invokeCallable(caller, getCallableName(operation), { operation, request });
  return operations[operation].reply.parse(reply);
}
