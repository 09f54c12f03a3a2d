import {
  RefusalError,
  type OperationAccess,
  type OperationName,
  type OperationReply,
  type OperationRequest,
} from "@hourtide/domain";
import { httpsCallable } from "firebase/functions";
import type { z } from "zod";
import type { FirebaseConnection } from "./connection";
import { BULK_TIMEOUT_MILLISECONDS, runRequest, toRefusalError } from "./runRequest";

export type CallOperation<Names extends OperationName = OperationName> = <Name extends Names>(
  name: Name,
  request: OperationRequest<Name>,
) => Promise<OperationReply<Name>>;

interface Definition<Name extends OperationName> {
  access: OperationAccess;
  reply: z.ZodType<OperationReply<Name>>;
}

type DefinitionsByCallable = Record<string, { [Name in OperationName]?: Definition<Name> }>;

const BULK_CALLABLE_NAMES = ["setup", "reports", "imports"];

function getDefinition<Name extends OperationName>(
  definitionsByCallable: DefinitionsByCallable,
  name: Name,
): Definition<Name> & { callableName: string } {
  for (const [callableName, definitions] of Object.entries(definitionsByCallable)) {
    const definition = definitions[name];
    if (definition) return { ...definition, callableName };
  }
  throw new Error(`definitionsByCallable has no operation "${name}".`);
}

/** The result can call the operations in `definitionsByCallable`. */
export function createCallOperation(
  { auth, functions }: FirebaseConnection,
  definitionsByCallable: DefinitionsByCallable,
): CallOperation {
  async function postRequest(callableName: string, body: unknown): Promise<unknown> {
    const callable = httpsCallable(functions, callableName, { timeout: BULK_TIMEOUT_MILLISECONDS });
    // The SDK encodes an undefined property as null, which optional fields refuse. JSON omits it.
    return (await callable(JSON.parse(JSON.stringify(body)))).data;
  }

  async function postSignedInRequest(callableName: string, body: unknown): Promise<unknown> {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user) throw new RefusalError("session-expired");
    // The SDK omits a token that it cannot refresh, which would make no signal look like expiry.
    await user.getIdToken();
    try {
      return await postRequest(callableName, body);
    } catch (error) {
      if (toRefusalError(error).code !== "session-expired") throw error;
      // The SDK judges expiry by the device clock. A refused refresh also ends the session.
      await user.getIdToken(true);
      return postRequest(callableName, body);
    }
  }

  return (name, request) => {
    const { callableName, access, reply } = getDefinition(definitionsByCallable, name);
    const post = access === "public" ? postRequest : postSignedInRequest;
    const isBulk = BULK_CALLABLE_NAMES.includes(callableName) || name === "changeTimesheets";
    return runRequest(
      async () => reply.parse(await post(callableName, { operation: name, request })),
      isBulk ? BULK_TIMEOUT_MILLISECONDS : undefined,
    );
  };
}
