import { zodResolver } from "@hookform/resolvers/zod";
import {
  getClockTimeInZone,
  getDateInZone,
  requireWorkedTimes,
  type RunningTimer,
  type WorkedTime,
} from "@hourtide/domain";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useActions, useTimeZone } from "../../store";
import { Banner, Button, Row, Sheet, TextField, useFormSubmit } from "../../ui";
import { BLANK_EDITOR_VALUES, editorFormSchema, type EditorValues } from "../entries/editorForm";
import { useWorkedTimes, WorkedTimeFields } from "../entries/WorkedTimeFields";
import { useDiscardTimer } from "./useDiscardTimer";
import { useTimerLabels } from "./useTimerLabels";

const CAUSE_TITLES = {
  "over-24-hours": "It ran for more than 24 hours",
  "clock-went-back": "This phone's clock went back",
} as const;
export type CorrectionCause = keyof typeof CAUSE_TITLES;

interface TimerCorrectionSheetProps {
  timer: RunningTimer;
  cause: CorrectionCause;
  onSaved: (workedTimes: readonly WorkedTime[]) => void;
  onClose: () => void;
}

/** Replaces a timer whose elapsed time cannot be right. Closing it leaves the timer running. */
export function TimerCorrectionSheet({
  timer,
  cause,
  onSaved,
  onClose,
}: TimerCorrectionSheetProps): ReactNode {
  const timeZone = useTimeZone();
  const { saveCorrectedTimer } = useActions();
  const { projectName } = useTimerLabels(timer);
  const discardTimer = useDiscardTimer();
  const form = useForm<EditorValues>({
    resolver: zodResolver(editorFormSchema),
    defaultValues: {
      ...BLANK_EDITOR_VALUES,
      mode: "times",
      date: getDateInZone(timer.startedAt, timeZone),
      startTime: getClockTimeInZone(timer.startedAt, timeZone),
      projectId: timer.projectId,
      note: timer.note,
    },
  });
  const workedTimes = useWorkedTimes(form);
  const { isDirty } = form.formState;

  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    const { projectId, note } = values;
    const drafts = requireWorkedTimes(values, timeZone).map((part) => ({
      ...part,
      projectId,
      note,
    }));
    await saveCorrectedTimer(drafts);
    onClose();
    onSaved(drafts);
  });

  async function handleDiscard(): Promise<void> {
    if (await discardTimer()) onClose();
  }

  return (
    <Sheet
      title="Correct the times"
      subtitle={projectName}
      isDirty={isDirty}
      error={error}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button fill variant="dangerSoft" label="Discard" onPress={handleDiscard} />
          <Button fill label="Save" loading={isSubmitting} onPress={submit} />
        </Row>
      }
    >
      <Banner
        tone="warning"
        title={CAUSE_TITLES[cause]}
        message="Enter the time that you really worked, or discard it."
      />
      <WorkedTimeFields form={form} workedTimes={workedTimes} onSubmit={submit} />
      <TextField control={form.control} name="note" label="Note" optional multiline />
    </Sheet>
  );
}
