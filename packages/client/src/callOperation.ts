import {
  getCallableName,
  operations,
  RefusalError,
  type OperationName,
  type OperationReply,
  type OperationRequest,
} from "@hourtide/domain";
import { httpsCallable } from "firebase/functions";
import type { z } from "zod";
import type { FirebaseConnection } from "./connection";
import { BULK_TIMEOUT_MILLISECONDS, runRequest, toRefusalError } from "./runRequest";

export type CallOperation = <Name extends OperationName>(
  name: Name,
  request: OperationRequest<Name>,
) => Promise<OperationReply<Name>>;

const replyDefinitions: { [Name in OperationName]: { reply: z.ZodType<OperationReply<Name>> } } =
  operations;

const BULK_CALLABLE_NAMES = ["setup", "reports", "imports"];

function isBulkOperation(name: OperationName): boolean {
  return BULK_CALLABLE_NAMES.includes(getCallableName(name)) || name === "changeTimesheets";
}

export function createCallOperation({ auth, functions }: FirebaseConnection): CallOperation {
  async function postRequest(name: OperationName, request: unknown): Promise<unknown> {
    const callable = httpsCallable(functions, getCallableName(name), {
      timeout: BULK_TIMEOUT_MILLISECONDS,
    });
    // The SDK encodes an undefined property as null, which optional fields refuse. JSON omits it.
    const body: unknown = JSON.parse(JSON.stringify({ operation: name, request }));
    return (await callable(body)).data;
  }

  async function postSignedInRequest(name: OperationName, request: unknown): Promise<unknown> {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (!user) throw new RefusalError("session-expired");
    // The SDK omits a token that it cannot refresh, which would make no signal look like expiry.
    await user.getIdToken();
    try {
      return await postRequest(name, request);
    } catch (error) {
      if (toRefusalError(error).code !== "session-expired") throw error;
      // The SDK judges expiry by the device clock. A refused refresh also ends the session.
      await user.getIdToken(true);
      return postRequest(name, request);
    }
  }

  return (name, request) => {
    const post = operations[name].access === "public" ? postRequest : postSignedInRequest;
    return runRequest(
      async () => replyDefinitions[name].reply.parse(await post(name, request)),
      isBulkOperation(name) ? BULK_TIMEOUT_MILLISECONDS : undefined,
    );
  };
}
