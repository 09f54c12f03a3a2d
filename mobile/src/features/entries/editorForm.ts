import { entryFormSchema, toWorkedTimeFields, type IsoDate, type Project } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

/** `accountId` only filters the projects. `userId` is the person whose hours these are. */
export const editorFormSchema = entryFormSchema.safeExtend({
  accountId: z.string(),
  userId: z.string(),
});
export type EditorValues = z.infer<typeof editorFormSchema>;
export type EditorForm = UseFormReturn<EditorValues>;

export const BLANK_EDITOR_VALUES: EditorValues = {
  userId: "",
  date: "",
  accountId: "",
  projectId: "",
  mode: "hours",
  hoursText: "",
  startTime: "",
  endTime: "",
  note: "",
};

export interface EditorTarget {
  date: IsoDate;
  /** The team member whose hours these are. Absent for the user's own. */
  member?: { userId: string; displayName: string };
  /** The entry to edit. Without it, the editor adds one. */
  entry?: LocalEntry;
  /** The entry whose values a new one starts with. */
  template?: LocalEntry;
}

export function getInitialValues(
  { date, entry, template }: EditorTarget,
  userId: string,
  project: Project | undefined,
): EditorValues {
  const source = entry ?? template;
  const values: EditorValues = {
    ...BLANK_EDITOR_VALUES,
    ...(source && { ...toWorkedTimeFields(source), note: source.note }),
    ...(project && { projectId: project.id, accountId: project.accountId }),
    userId,
    date,
  };
  // On the template's own date, its clock times would overlap it.
  return template?.date === date ? { ...values, mode: "hours" } : values;
}
