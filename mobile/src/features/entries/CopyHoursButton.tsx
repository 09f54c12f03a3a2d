import {
  formatHours,
  formatWeekdayDate,
  joinDetails,
  sumHoursBy,
  sumHundredths,
  type CopiedDay,
  type CopyPlan,
  type IsoDate,
} from "@hourtide/domain";
import Copy from "lucide-react-native/icons/copy";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useActions, useMembership, useRecordsById, useToday } from "../../store";
import { Banner, Button, Checkbox, Sheet, showToast, Text, useFormSubmit } from "../../ui";

interface CopyHoursProps {
  label: string;
  /** The dates that the hours come from. */
  sourceName: string;
  plan: CopyPlan;
}

/** Opens a preview of `plan`. There is no button while there is nothing to copy. */
export function CopyHoursButton({ label, sourceName, plan }: CopyHoursProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (plan.days.length === 0) return null;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon={Copy}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CopyPreviewSheet
          label={label}
          sourceName={sourceName}
          plan={plan}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function CopyPreviewSheet({
  label,
  sourceName,
  plan,
  onClose,
}: CopyHoursProps & { onClose: () => void }): ReactNode {
  const today = useToday();
  const { companyId } = useMembership();
  const { saveEntries } = useActions();
  const projectsById = useRecordsById("projects");
  const form = useForm<{ skippedDates: IsoDate[] }>({ defaultValues: { skippedDates: [] } });
  const skippedDates = useWatch({ control: form.control, name: "skippedDates" });
  const drafts = plan.days
    .filter(({ date }) => !skippedDates.includes(date))
    .flatMap(({ entries }) => entries.map((entry) => ({ ...entry, note: "" })));
  const total = formatHours(sumHundredths(drafts));

  const { submit, isSubmitting, error } = useFormSubmit(form, async () => {
    await saveEntries(companyId, drafts);
    onClose();
    showToast(`${total} copied`);
  });

  function selectDate(date: IsoDate, isSelected: boolean): void {
    const otherDates = skippedDates.filter((other) => other !== date);
    form.setValue("skippedDates", isSelected ? otherDates : [...otherDates, date]);
  }

  function describeProjects({ entries }: CopiedDay): string {
    return sumHoursBy(entries, ({ projectId }) => projectId)
      .map(({ key, hundredths }) =>
        joinDetails(formatHours(hundredths), projectsById.get(key)?.name),
      )
      .join("\n");
  }

  return (
    <Sheet
      title={label}
      subtitle={`From ${sourceName}`}
      error={error}
      onClose={onClose}
      footer={
        <Button
          label={`Copy ${total}`}
          disabled={drafts.length === 0}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text color="muted">Only empty working days are filled. Notes aren't copied.</Text>
      {plan.omitsArchivedProjects && <Banner message="Hours on archived projects are left out." />}
      {plan.days.map((day) => (
        <Checkbox
          key={day.date}
          label={formatWeekdayDate(day.date, today)}
          hint={describeProjects(day)}
          checked={!skippedDates.includes(day.date)}
          onChange={(isSelected) => selectDate(day.date, isSelected)}
        />
      ))}
    </Sheet>
  );
}
