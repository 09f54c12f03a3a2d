/** The device's clock, which may be wrong and may jump. */
export interface Clock {
  now(): number;
  getTimeZone(): string;
  /** Runs `callback` once after the delay. Returns the cancel function. */
  schedule(callback: () => void, delayMilliseconds: number): () => void;
}

const FIRST_RETRY_DELAY_MILLISECONDS = 1_000;
const MAX_RETRY_DELAY_MILLISECONDS = 60_000;

/** Exponential back-off. `failureCount` starts at 1. */
export function getRetryDelay(failureCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MILLISECONDS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MILLISECONDS,
  );
}

export const systemClock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  schedule(callback, delayMilliseconds) {
    const timeoutId = setTimeout(callback, delayMilliseconds);
    return () => clearTimeout(timeoutId);
  },
};
