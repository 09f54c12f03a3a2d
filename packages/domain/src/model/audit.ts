import { z } from "zod";
import { idSchema, instantSchema } from "./fields";

/** Holds display text, so that it reads the same after the records it names have changed. */
export const auditEventSchema = z.object({
  id: z.string(),
  at: instantSchema,
  actorId: idSchema,
  actorName: z.string(),
  category: z.enum(["company", "people", "catalog", "timesheets", "leave", "imports", "exports"]),
  summary: z.string(),
  reason: z.string().nullable(),
  changes: z.array(
    z.object({ label: z.string(), before: z.string().nullable(), after: z.string() }),
  ),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
export type AuditCategory = AuditEvent["category"];
export type AuditChange = AuditEvent["changes"][number];
