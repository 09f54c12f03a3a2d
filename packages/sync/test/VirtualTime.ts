import { setImmediate } from "node:timers/promises";

/** A deterministic clock. Timers run in order, with all microtasks flushed between them. */
export class VirtualTime {
  private timers = [];

  constructor(public now: number) {}

  schedule(callback, delay) {
    const timer = { dueAt: this.now + delay, callback };
    const index = this.timers.findLastIndex(({ dueAt }) => dueAt <= timer.dueAt);
    this.timers.splice(index + 1, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  /** Advances by `duration`, or until `isDone` returns true. */
  async advance(duration, isDone = () => false) {
    const endTime = this.now + duration;
    for (await setImmediate(); !isDone(); await setImmediate()) {
      const nextTime = this.timers[0]?.dueAt ?? Infinity;
      this.now = Math.min(nextTime, endTime);
      if (nextTime > endTime) return;
      while (this.timers[0]?.dueAt === this.now) this.timers.shift().callback();
    }
  }
}
