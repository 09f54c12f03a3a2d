import { zodResolver } from "@hookform/resolvers/zod";
import {
  exceedsDailyLimit,
  findPeriod,
  isEditableStatus,
  RefusalError,
  requireWorkedTimes,
  sumHundredths,
  type IsoDate,
  type Project,
  type Timesheet,
  type WorkedTime,
} from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useActions, useMembership, usePeriods, useRecordsById, useTimeZone } from "../../store";
import { useTimesheetRecords } from "../timesheets/useTimesheetRecords";
import {
  editorFormSchema,
  getInitialValues,
  type EditorForm,
  type EditorTarget,
  type EditorValues,
} from "./editorForm";
import { useOpenProjects, useRecentProjects } from "./projectHooks";
import { useWorkedTimes } from "./WorkedTimeFields";

interface EntryEditorState {
  form: EditorForm;
  date: IsoDate;
  workedTimes: WorkedTime[];
  /** The owner's other entries on the dates of `workedTimes`. */
  otherEntries: LocalEntry[];
  /** The total of those on the chosen date. */
  loggedHundredths: number;
  /** The timesheet of the chosen date, if it is known not to be open. */
  closedTimesheet: Timesheet | null;
  saveEntry: (values: EditorValues, member: EditorTarget["member"]) => Promise<void>;
}

/** A new entry starts on its template's project, else on the last one used or the only one. */
function useInitialProject({ entry, template }: EditorTarget): Project | undefined {
  const projectsById = useRecordsById("projects");
  const openProjects = useOpenProjects();
  const [lastProject] = useRecentProjects();
  if (entry) return projectsById.get(entry.projectId);
  if (template) return openProjects.get(template.projectId);
  return openProjects.size === 1 ? [...openProjects.values()][0] : lastProject;
}

export function useEntryEditor(target: EditorTarget): EntryEditorState {
  const { entry } = target;
  const viewer = useMembership();
  const periods = usePeriods();
  const timeZone = useTimeZone();
  const { saveEntries } = useActions();
  const initialProject = useInitialProject(target);
  const [defaultValues] = useState(() =>
    getInitialValues(target, target.member?.userId ?? viewer.userId, initialProject),
  );
  const form = useForm({ resolver: zodResolver(editorFormSchema), defaultValues });

  const [userId, date] = useWatch({ control: form.control, name: ["userId", "date"] });
  const workedTimes = useWorkedTimes(form, entry);
  const overnightDate = workedTimes[1]?.date;
  const { records } = useTimesheetRecords(userId, findPeriod(periods, date));
  const { records: overnightRecords } = useTimesheetRecords(
    userId,
    overnightDate ? findPeriod(periods, overnightDate) : undefined,
  );
  const otherEntries = [
    ...(records?.entries.filter((other) => other.date === date) ?? []),
    ...(overnightRecords?.entries.filter((other) => other.date === overnightDate) ?? []),
  ].filter(({ id }) => id !== entry?.id);

  async function saveEntry(values: EditorValues, member: EditorTarget["member"]): Promise<void> {
    const parts = requireWorkedTimes(values, timeZone, entry);
    // The queue checks the user's own days, but holds no copy of a team member's.
    if (
      member &&
      parts.some((part) => exceedsDailyLimit({ ...part, id: "", userId }, otherEntries))
    ) {
      throw new RefusalError("day-full");
    }
    const drafts = parts.map((part, index) => ({
      ...part,
      projectId: values.projectId,
      note: values.note,
      original: index === 0 ? entry : undefined,
      owner: member,
    }));
    await saveEntries(viewer.companyId, drafts);
  }

  const closedTimesheet =
    records && !isEditableStatus(records.timesheet.status) ? records.timesheet : null;
  const loggedHundredths = sumHundredths(otherEntries.filter((other) => other.date === date));
  return { form, date, workedTimes, otherEntries, loggedHundredths, closedTimesheet, saveEntry };
}
