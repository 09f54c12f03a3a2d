import type { OperationDefinitions } from "./definitions";

export const reportOperations = {} as const satisfies OperationDefinitions;
