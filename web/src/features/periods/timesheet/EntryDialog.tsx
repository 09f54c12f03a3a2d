import {
  compareText,
  containsDate,
  entryFormSchema,
  formatDateRange,
  formatHours,
  formatWeekdayDate,
  getErrorMessage,
  listOpenProjects,
  noteSchema,
  REFUSAL_MESSAGES,
  RefusalError,
  requireWorkedTimes,
  resolveWorkedTimes,
  toWorkedTimeFields,
  type EntryFormValues,
  type IsoDate,
  type Membership,
  type Period,
  type TimeEntry,
} from "@hourtide/domain";
import { useMemo, useState, type ReactElement } from "react";
import { toast } from "sonner";
import type { z } from "zod";
import { useCompany, useRecords, useRecordsById } from "../../../hooks/companyData";
import { Banner } from "../../../ui/Banner";
import { FormDialog } from "../../../ui/FormDialog";
import { ComboboxField, type ComboboxOption } from "../../../ui/forms/Combobox";
import { FieldRow } from "../../../ui/forms/Field";
import { SelectField } from "../../../ui/forms/Select";
import { TextAreaField, TextField } from "../../../ui/forms/TextField";
import { useZodForm } from "../../../ui/forms/useZodForm";
import { OverlapWarning } from "./OverlapWarning";
import { useEntryCorrection } from "./useEntryCorrection";

const MODE_OPTIONS = [
  { value: "hours", label: "Number of hours" },
  { value: "times", label: "Start and end" },
];

type CorrectionValues = EntryFormValues & { reason: string };

function createCorrectionSchema(
  period: Period,
  requiresReason: boolean,
): z.ZodType<CorrectionValues, CorrectionValues> {
  return entryFormSchema
    .safeExtend({
      reason: requiresReason ? noteSchema.min(1, REFUSAL_MESSAGES["reason-required"]) : noteSchema,
    })
    .refine(({ date }) => containsDate(period, date), {
      path: ["date"],
      error: `Choose a date in ${formatDateRange(period)}.`,
    });
}

/** Offers the open projects, and `currentProjectId` even if it is archived. */
function useProjectOptions(currentProjectId: string | undefined): ComboboxOption[] {
  const projects = useRecords("projects");
  const accountsById = useRecordsById("accounts");
  return useMemo(() => {
    const openProjects = new Set(listOpenProjects(projects, [...accountsById.values()]));
    return projects
      .filter((project) => openProjects.has(project) || project.id === currentProjectId)
      .map(({ id, name, accountId }) => ({
        value: id,
        label: name,
        detail: accountsById.get(accountId)?.name,
      }))
      .sort((first, second) => compareText(first.label, second.label));
  }, [projects, accountsById, currentProjectId]);
}

interface EntryDialogProps {
  person: Membership;
  period: Period;
  periodEntries: readonly TimeEntry[];
  date: IsoDate;
  /** The entry to edit. Without it, the dialog adds one on `date`. */
  entry?: TimeEntry;
  onClose: () => void;
}

export function EntryDialog({
  person,
  period,
  periodEntries,
  date,
  entry,
  onClose,
}: EntryDialogProps): ReactElement {
  const { timeZone } = useCompany();
  const projectOptions = useProjectOptions(entry?.projectId);
  const { requiresReason, saveEntry } = useEntryCorrection(person);
  // Generated once, so that saving again after a failure doubles nothing.
  const [entryId] = useState(() => entry?.id ?? crypto.randomUUID());
  const [overnightEntryId] = useState(() => crypto.randomUUID());
  const form = useZodForm(createCorrectionSchema(period, requiresReason), {
    ...(entry
      ? toWorkedTimeFields(entry)
      : { date, mode: "hours", hoursText: "", startTime: "", endTime: "" }),
    projectId: entry?.projectId ?? "",
    note: entry?.note ?? "",
    reason: "",
  });
  const { control } = form;
  const values = form.watch();
  const workedTimes = resolveWorkedTimes(values, timeZone, entry);
  const [, overnightPart] = workedTimes;
  const otherEntries = periodEntries.filter(({ id }) => id !== entryId && id !== overnightEntryId);

  async function saveParts({ projectId, note, reason }: CorrectionValues): Promise<void> {
    const [firstPart] = requireWorkedTimes(values, timeZone, entry);
    const fields = {
      userId: person.userId,
      projectId,
      note,
      deleted: false,
      updatedAt: entry?.updatedAt ?? 0,
    };
    await saveEntry({ ...fields, ...firstPart, id: entryId }, reason);
    try {
      if (overnightPart)
        await saveEntry({ ...fields, ...overnightPart, id: overnightEntryId }, reason);
    } catch (error) {
      throw new RefusalError(
        "invalid-request",
        `Only the hours before midnight were saved. ${getErrorMessage(error)}`,
      );
    }
    toast.success("Hours saved");
  }

  return (
    <FormDialog
      title={entry ? "Edit hours" : "Add hours"}
      description={`For ${person.displayName}. The change goes in the audit log.`}
      submitLabel="Save"
      form={form}
      fieldsByRefusal={{
        "day-full": values.mode === "hours" ? "hoursText" : "endTime",
        "reason-required": "reason",
      }}
      onSubmit={saveParts}
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={control} name="date" label="Date" type="date" />
        <ComboboxField
          control={control}
          name="projectId"
          label="Project"
          placeholder="Search projects"
          options={projectOptions}
        />
      </FieldRow>
      <div className="grid grid-cols-2 gap-4 sm:auto-cols-fr sm:grid-flow-col sm:grid-cols-none">
        <SelectField
          className="max-sm:col-span-2"
          control={control}
          name="mode"
          label="Enter as"
          options={MODE_OPTIONS}
        />
        {values.mode === "hours" ? (
          <TextField
            control={control}
            name="hoursText"
            label="Hours"
            placeholder="7.5 or 7:30"
            className="max-sm:col-span-2"
          />
        ) : (
          <>
            <TextField control={control} name="startTime" label="Start" type="time" />
            <TextField control={control} name="endTime" label="End" type="time" />
          </>
        )}
      </div>
      {overnightPart && (
        <Banner tone="info">
          This runs overnight: {formatHours(overnightPart.hundredths)} are saved on{" "}
          {formatWeekdayDate(overnightPart.date)}.
        </Banner>
      )}
      <OverlapWarning workedTimes={workedTimes} otherEntries={otherEntries} />
      <TextAreaField control={control} name="note" label="Note" isOptional />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="They will see this in the app."
        isOptional={!requiresReason}
      />
    </FormDialog>
  );
}
