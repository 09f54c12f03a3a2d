import type {
  CallableName,
  Membership,
  OperationName,
  OperationReply,
  Operations,
  operationsByCallable,
  ParsedRequest,
} from "@hourtide/domain";
import type { BackendDependencies } from "./dependencies";

export interface PublicContext extends BackendDependencies {
  ipAddress: string;
}

export interface MemberContext extends BackendDependencies {
  /** The caller's membership of the request's company. Its access is already checked. */
  actor: Membership;
}

type HandlerContext<Name extends OperationName> = Operations[Name]["access"] extends "public"
  ? PublicContext
  : MemberContext;

/** One handler for each operation of `Callable`. */
export type Handlers<Callable extends CallableName> = {
  [Name in keyof (typeof operationsByCallable)[Callable] & OperationName]: (
    request: ParsedRequest<Name>,
    context: HandlerContext<Name>,
  ) => Promise<OperationReply<Name>>;
};
