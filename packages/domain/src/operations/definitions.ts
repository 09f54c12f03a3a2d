import { z } from "zod";
import { idSchema } from "../model/fields";

/**
 * "public" needs no sign-in. "member" needs access to the request's `companyId` (see
 * `getAccessRefusal`), and "administrator" also needs the administrator flag there.
 */
export type OperationAccess = "public" | "member" | "administrator";

export interface OperationDefinition {
  access: OperationAccess;
  request: z.ZodType;
  reply: z.ZodType;
}

export type OperationDefinitions = Record<string, OperationDefinition>;

export const companyRequestSchema = z.strictObject({ companyId: idSchema });

export const emptyReplySchema = z.object({});

/** The body of every callable. `operation` selects the schema of `request`. */
export const operationCallSchema = z.object({ operation: z.string(), request: z.unknown() });
