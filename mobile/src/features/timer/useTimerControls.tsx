import { formatHours, sumHundredths, type WorkedTime } from "@hourtide/domain";
import { useState, type ReactNode } from "react";
import { useActions, useMembership, useTimer } from "../../store";
import { showErrorToast, showToast } from "../../ui";
import { ProjectPickerSheet } from "../entries/ProjectPickerSheet";
import { TimerCorrectionSheet, type CorrectionCause } from "./TimerCorrectionSheet";
import { useDiscardTimer } from "./useDiscardTimer";

const TOO_SHORT_QUESTION = {
  title: "Too short to save",
  message: "The timer has run for less than 0.01 h, the smallest entry.",
};

interface TimerControls {
  /** Asks for an account and project, then starts. */
  chooseProject: () => void;
  /** Stops a running timer first. */
  startTimer: (projectId: string) => void;
  stopTimer: () => void;
  /** The screen must render these. */
  sheets: ReactNode;
}

/** `onSaved` runs once a stopped timer's hours are stored. */
export function useTimerControls(onSaved?: () => void): TimerControls {
  const { companyId } = useMembership();
  const actions = useActions();
  const timer = useTimer();
  const discardTimer = useDiscardTimer();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [correctionCause, setCorrectionCause] = useState<CorrectionCause | null>(null);

  function handleSaved(workedTimes: readonly WorkedTime[]): void {
    showToast(`Timer stopped at ${formatHours(sumHundredths(workedTimes))}`);
    onSaved?.();
  }

  /** Resolves to false if the timer is still running. */
  async function stopTimer(): Promise<boolean> {
    const plan = await actions.stopTimer();
    if (!plan) return true;
    switch (plan.outcome) {
      case "save":
        handleSaved(plan.workedTimes);
        return true;
      case "too-short":
        return discardTimer(TOO_SHORT_QUESTION);
      case "needs-correction":
        setCorrectionCause(plan.cause);
        return false;
    }
  }

  async function replaceTimer(projectId: string): Promise<void> {
    if (timer && !(await stopTimer())) return;
    await actions.startTimer({ companyId, projectId, note: "" });
  }

  function startTimer(projectId: string): void {
    replaceTimer(projectId).catch(showErrorToast);
  }

  return {
    chooseProject: () => setIsPickerOpen(true),
    startTimer,
    stopTimer: () => void stopTimer().catch(showErrorToast),
    sheets: (
      <>
        {isPickerOpen && (
          <ProjectPickerSheet
            onSelect={({ id }) => startTimer(id)}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
        {timer && correctionCause && (
          <TimerCorrectionSheet
            timer={timer}
            cause={correctionCause}
            onSaved={handleSaved}
            onClose={() => setCorrectionCause(null)}
          />
        )}
      </>
    ),
  };
}
