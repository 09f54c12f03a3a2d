import { MILLISECONDS_PER_HOUR } from "../dates/timeUnits";
import type { WorkedTime } from "../model/entry";
import { splitInterval } from "./intervals";

const MAX_TIMER_MILLISECONDS = 24 * MILLISECONDS_PER_HOUR;

/** The elapsed time after which a running timer shows a warning. */
export const LONG_TIMER_MILLISECONDS = 12 * MILLISECONDS_PER_HOUR;

export type TimerStopPlan =
  | { outcome: "save"; workedTimes: WorkedTime[] }
  | { outcome: "too-short" }
  | { outcome: "needs-correction"; cause: "over-24-hours" | "clock-went-back" };

export function planTimerStop(
  startedAt: number,
  stoppedAt: number,
  timeZone: string,
): TimerStopPlan {
  if (stoppedAt < startedAt) return { outcome: "needs-correction", cause: "clock-went-back" };
  if (stoppedAt - startedAt > MAX_TIMER_MILLISECONDS) {
    return { outcome: "needs-correction", cause: "over-24-hours" };
  }
  const workedTimes = splitInterval({ startAt: startedAt, endAt: stoppedAt }, timeZone);
  return workedTimes.length > 0 ? { outcome: "save", workedTimes } : { outcome: "too-short" };
}
