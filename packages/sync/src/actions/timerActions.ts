import {
  planTimerStop,
  RefusalError,
  runningTimerSchema,
  type RunningTimer,
  type TimerStopPlan,
} from "@hourtide/domain";
import type { SyncContext } from "../syncContext";
import { createEntryItems, type EntryDraft } from "./entryItems";
import { parseInput } from "./newVersions";

export interface TimerActions {
  /** One timer runs for each user, across companies. */
  startTimer: (timer: Omit<RunningTimer, "startedAt">) => Promise<void>;
  updateTimer: (changes: Partial<Omit<RunningTimer, "companyId">>) => Promise<void>;
  /** Only the outcome "save" stops the timer. Returns null if none is running. */
  stopTimer: () => Promise<TimerStopPlan | null>;
  /** Stops the timer and saves `drafts` instead of its elapsed time. */
  saveCorrectedTimer: (drafts: readonly EntryDraft[]) => Promise<void>;
  discardTimer: () => Promise<void>;
}

export function createTimerActions(context: SyncContext): TimerActions {
  const { store, queue, clock } = context;

  function saveTimer(timer: RunningTimer): Promise<void> {
    return queue.saveItems([], parseInput(runningTimerSchema, timer));
  }

  function requireTimer(): RunningTimer {
    const { timer } = store.getState();
    if (!timer) throw new RefusalError("not-found", "The timer is no longer running.");
    return timer;
  }

  /**
   * One atomic write adds the entries and clears the timer, so a restart finds one or the other.
   * A draft that cannot be accepted is kept as a failed entry.
   */
  async function replaceTimer(timer: RunningTimer, drafts: readonly EntryDraft[]): Promise<void> {
    await queue.saveItems(await createEntryItems(context, timer.companyId, drafts), null);
  }

  async function stopTimer(stoppedAt: number): Promise<TimerStopPlan | null> {
    const { timer } = store.getState();
    if (!timer) return null;
    const plan = planTimerStop(timer.startedAt, stoppedAt, clock.getTimeZone());
    if (plan.outcome === "save") {
      const { projectId, note } = timer;
      const drafts = plan.workedTimes.map((workedTime) => ({ ...workedTime, projectId, note }));
      await replaceTimer(timer, drafts);
    }
    return plan;
  }

  return {
    startTimer: (timer) =>
      queue.runExclusive(() => {
        if (store.getState().timer) {
          throw new RefusalError("timer-running", "A timer is already running. Stop it first.");
        }
        return saveTimer({ ...timer, startedAt: clock.now() });
      }),
    updateTimer: (changes) =>
      queue.runExclusive(() => saveTimer({ ...requireTimer(), ...changes })),
    stopTimer() {
      const stoppedAt = clock.now();
      return queue.runExclusive(() => stopTimer(stoppedAt));
    },
    saveCorrectedTimer: (drafts) => queue.runExclusive(() => replaceTimer(requireTimer(), drafts)),
    discardTimer: () => queue.runExclusive(() => queue.saveItems([], null)),
  };
}
