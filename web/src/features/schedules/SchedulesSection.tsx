import { compareKeys, findSchedule, formatDate, type Schedule } from "@hourtide/domain";
import { Pencil, Plus, Trash2 } from "lucide-react";
import { useState, type ReactElement } from "react";
import { toast } from "sonner";
import { useToday } from "../../hooks/companyData";
import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { IconButton } from "../../ui/IconButton";
import { Section } from "../../ui/Section";
import { ScheduleDialog } from "./ScheduleDialog";
import { ScheduleRow } from "./ScheduleRow";

interface SchedulesSectionProps {
  title: string;
  description: string;
  schedules: readonly Schedule[];
  /** The hours that apply before the first schedule starts. */
  fallback: { label: string; weekdayHundredths: readonly number[] };
  onSave: (schedules: Schedule[]) => Promise<unknown>;
}

type OpenDialog =
  { action: "add"; schedule?: never } | { action: "edit" | "remove"; schedule: Schedule };

/** Lists and edits the dated weekly schedules of a company or of one person. */
export function SchedulesSection({
  schedules,
  fallback,
  onSave,
  ...sectionProps
}: SchedulesSectionProps): ReactElement {
  const today = useToday();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const newestFirst = [...schedules].sort((first, second) =>
    compareKeys(second.fromDate, first.fromDate),
  );
  const currentSchedule = findSchedule(schedules, today);
  const otherSchedules = schedules.filter(
    ({ fromDate }) => fromDate !== dialog?.schedule?.fromDate,
  );

  async function saveSchedule(schedule: Schedule): Promise<void> {
    await onSave([...otherSchedules, schedule]);
    toast.success("Schedule saved");
  }

  async function removeSchedule(): Promise<void> {
    await onSave(otherSchedules);
    toast.success("Schedule removed");
  }

  return (
    <Section
      {...sectionProps}
      actions={
        <Button variant="secondary" icon={Plus} onClick={() => setDialog({ action: "add" })}>
          Add schedule
        </Button>
      }
    >
      <ul className="@container -mb-4 *:border-t">
        {newestFirst.map((schedule) => {
          const fromDate = formatDate(schedule.fromDate);
          return (
            <ScheduleRow
              key={fromDate}
              label={`From ${fromDate}`}
              weekdayHundredths={schedule.weekdayHundredths}
              isCurrent={schedule === currentSchedule}
            >
              <IconButton
                icon={Pencil}
                label={`Edit the schedule from ${fromDate}`}
                onClick={() => setDialog({ action: "edit", schedule })}
              />
              <IconButton
                icon={Trash2}
                label={`Remove the schedule from ${fromDate}`}
                onClick={() => setDialog({ action: "remove", schedule })}
              />
            </ScheduleRow>
          );
        })}
        {!currentSchedule && <ScheduleRow {...fallback} isCurrent />}
      </ul>
      {dialog && dialog.action !== "remove" && (
        <ScheduleDialog
          title={dialog.schedule ? "Edit schedule" : "Add schedule"}
          fromDate={dialog.schedule?.fromDate ?? today}
          weekdayHundredths={(dialog.schedule ?? currentSchedule ?? fallback).weekdayHundredths}
          otherSchedules={otherSchedules}
          onSubmit={saveSchedule}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog?.action === "remove" && (
        <ConfirmDialog
          title={`Remove the schedule from ${formatDate(dialog.schedule.fromDate)}?`}
          description="The hours before it will apply instead. Expected hours and leave day counts change to match, on past dates too."
          submitLabel="Remove"
          isDestructive
          onSubmit={removeSchedule}
          onClose={() => setDialog(null)}
        />
      )}
    </Section>
  );
}
