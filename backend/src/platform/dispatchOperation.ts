import {
  getAccessRefusal,
  idSchema,
  operationCallSchema,
  operationsByCallable,
  REFUSAL_MESSAGES,
  RefusalError,
  toSessionClaims,
  type CallableName,
  type Membership,
  type OperationAccess,
  type OperationDefinition,
} from "@hourtide/domain";
import type { CallableRequest } from "firebase-functions/https";
import { z } from "zod";
import { CompanyReader } from "./companyStore";
import type { BackendDependencies } from "./dependencies";
import type { Handlers, MemberContext, PublicContext } from "./handlers";
import { enforceRateLimit } from "./rateLimits";

type UntypedHandler = (
  request: unknown,
  context: PublicContext | MemberContext,
) => Promise<unknown>;

const companyScopeSchema = z.object({
  companyId: idSchema,
  asAdministrator: z.boolean().optional(),
});

function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  // Replaces Zod's default messages. Messages that the schemas declare are written for users.
  const result = schema.safeParse(input, { error: () => REFUSAL_MESSAGES["invalid-request"] });
  if (!result.success) throw new RefusalError("invalid-request", result.error.issues[0]?.message);
  return result.data;
}

/** Google's front end appends the peer's address to X-Forwarded-For. A caller can forge the rest. */
function getIpAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get("x-forwarded-for")?.split(",").at(-1)?.trim() ?? "unknown";
}

async function authorizeCaller(
  auth: CallableRequest["auth"],
  companyId: string,
  access: OperationAccess,
): Promise<Membership> {
  if (!auth) throw new RefusalError("session-expired");
  const actor = await new CompanyReader(companyId).get("memberships", auth.uid, "membership-ended");
  const refusal = getAccessRefusal(actor, toSessionClaims(auth.token));
  if (refusal) throw new RefusalError(refusal);
  if (access === "administrator" && !actor.isAdministrator)
    throw new RefusalError("administrator-required");
  return actor;
}

/** Parses the call, checks the caller's access and runs the operation's handler. */
export async function dispatchOperation<Callable extends CallableName>(
  callableName: Callable,
  handlers: Handlers<Callable>,
  call: CallableRequest,
  dependencies: BackendDependencies,
): Promise<unknown> {
  const { operation, request: input } = parseInput(operationCallSchema, call.data);
  const definition = new Map<string, OperationDefinition>(
    Object.entries(operationsByCallable[callableName]),
  ).get(operation);
  if (!definition) throw new RefusalError("invalid-request");
  // `Handlers` ties each handler to the schema of the same name, which a string index cannot express.
  const handler = handlers[operation as keyof Handlers<Callable>] as UntypedHandler;
  const request = parseInput(definition.request, input);

  if (definition.access === "public") {
    const ipAddress = getIpAddress(call);
    await enforceRateLimit("publicCallsPerAddress", ipAddress, dependencies.clock);
    return handler(request, { ...dependencies, ipAddress });
  }
  const { companyId, asAdministrator } = companyScopeSchema.parse(request);
  const actor = await authorizeCaller(
    call.auth,
    companyId,
    asAdministrator ? "administrator" : definition.access,
  );
  return handler(request, { ...dependencies, actor });
}
