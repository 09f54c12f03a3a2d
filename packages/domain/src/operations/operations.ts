import type { z } from "zod";
import { authOperations } from "./authOperations";
import { importOperations } from "./importOperations";
import { reportOperations } from "./reportOperations";
import { setupOperations } from "./setupOperations";
import { staffOperations } from "./staffOperations";

/** Each key is one deployed callable. Operations that share one also share its warm instances. */
export const operationsByCallable = {
  auth: authOperations,
  staff: staffOperations,
  setup: setupOperations,
  reports: reportOperations,
  imports: importOperations,
};
export type CallableName = keyof typeof operationsByCallable;

export const operations = {
  ...authOperations,
  ...staffOperations,
  ...setupOperations,
  ...reportOperations,
  ...importOperations,
};
export type Operations = typeof operations;
export type OperationName = keyof Operations;

/** What a caller sends. */
export type OperationRequest<Name extends OperationName> = z.input<Operations[Name]["request"]>;
/** What a handler receives. */
export type ParsedRequest<Name extends OperationName> = z.output<Operations[Name]["request"]>;
export type OperationReply<Name extends OperationName> = z.output<Operations[Name]["reply"]>;

export function getCallableName(operationName: OperationName): string {
  for (const [callableName, definitions] of Object.entries(operationsByCallable)) {
    if (operationName in definitions) return callableName;
  }
  throw new Error(`No callable serves operationName "${operationName}".`);
}
