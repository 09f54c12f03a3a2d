import { zodResolver } from "@hookform/resolvers/zod";
import {
  dateSchema,
  getClockTimeInZone,
  getDateInZone,
  getInstantInZone,
  noteSchema,
  type RunningTimer,
} from "@hourtide/domain";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useActions, useTimeZone, useToday } from "../../store";
import { Button, DateTimeField, FieldRow, Sheet, TextField, useFormSubmit } from "../../ui";

const timerFormSchema = z.object({
  date: dateSchema,
  time: z.iso.time("Choose a start time."),
  note: noteSchema,
});

interface EditTimerSheetProps {
  timer: RunningTimer;
  onClose: () => void;
}

/** Changes a running timer's start and note. */
export function EditTimerSheet({ timer, onClose }: EditTimerSheetProps): ReactNode {
  const today = useToday();
  const timeZone = useTimeZone();
  const { updateTimer } = useActions();
  const savedDate = getDateInZone(timer.startedAt, timeZone);
  const savedTime = getClockTimeInZone(timer.startedAt, timeZone);
  const form = useForm({
    resolver: zodResolver(timerFormSchema),
    defaultValues: { date: savedDate, time: savedTime, note: timer.note },
  });
  const { isDirty } = form.formState;

  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ date, time, note }) => {
    // An unchanged start keeps its seconds.
    const isStartChanged = date !== savedDate || time !== savedTime;
    const startedAt = isStartChanged ? getInstantInZone(date, time, timeZone) : timer.startedAt;
    if (isStartChanged && startedAt > Date.now()) {
      form.setError("time", { message: "The start can't be in the future." });
      return;
    }
    await updateTimer({ startedAt, note });
    onClose();
  });

  return (
    <Sheet
      title="Edit timer"
      isDirty={isDirty}
      error={error}
      onClose={onClose}
      footer={<Button label="Save" loading={isSubmitting} onPress={submit} />}
    >
      <FieldRow>
        <DateTimeField
          fill
          control={form.control}
          name="date"
          label="Date"
          mode="date"
          maximumDate={today}
        />
        <DateTimeField fill control={form.control} name="time" label="Start" mode="time" />
      </FieldRow>
      <TextField control={form.control} name="note" label="Note" optional multiline />
    </Sheet>
  );
}
