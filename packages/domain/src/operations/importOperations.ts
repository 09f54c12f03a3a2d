import type { OperationDefinitions } from "./definitions";

export const importOperations = {} as const satisfies OperationDefinitions;
