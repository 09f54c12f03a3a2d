import { z } from "zod";

/** What an import does with one row. "keep" means that the company already has it. */
export const importOutcomeSchema = z.object({
  action: z.enum(["add", "change", "keep", "refuse"]),
  /** Text for users: what changes, or why the row is refused. */
  detail: z.string(),
  /** The key of the file's field that caused a refusal. */
  field: z.string().nullable(),
});
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;
export type ImportAction = ImportOutcome["action"];

export function acceptRow(action: Exclude<ImportAction, "refuse">, detail = ""): ImportOutcome {
  return { action, detail, field: null };
}

export function refuseRow(field: string | null, detail: string): ImportOutcome {
  return { action: "refuse", detail, field };
}

export function isWrittenOutcome({ action }: ImportOutcome): boolean {
  return action === "add" || action === "change";
}
