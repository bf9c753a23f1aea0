import type { Clock, Subscription } from '../../modules/hid-device/src';
import { createVirtualClock } from '../fakes/createVirtualClock';

export type RealTimeClock = Clock & {
  /** Moves the time forward at once, and fires each timer on the way at its own time. */
  skipTimeMs(durationMs: number): Promise<void>;
  /** Stops the time until the subscription is removed. */
  pauseTime(): Subscription;
};

/** A clock that follows the browser's time plus the time that was skipped, minus the time that was paused. */
export function createRealTimeClock(): RealTimeClock {
  // Holds the timers in order. Its own time lags behind until `fireDueTimers` runs.
  const timerQueue = createVirtualClock();
  let offsetMs = 0;
  let pauseStartTimeMs: number | null = null;
  let timeoutId: number | undefined;

  function getTimeMs(): number {
    return (pauseStartTimeMs ?? performance.now()) + offsetMs;
  }

  function scheduleNextTimer(): void {
    window.clearTimeout(timeoutId);
    const dueTimeMs = timerQueue.getNextTimerTimeMs();
    if (dueTimeMs !== null) timeoutId = window.setTimeout(fireDueTimers, Math.ceil(dueTimeMs - getTimeMs()));
  }

  function fireDueTimers(): Promise<void> {
    return timerQueue.advanceByMsAsync(getTimeMs() - timerQueue.getTimeMs()).finally(scheduleNextTimer);
  }

  return {
    getTimeMs,
    startTimer(delayMs, callback) {
      const timer = timerQueue.startTimer(getTimeMs() + delayMs - timerQueue.getTimeMs(), callback);
      scheduleNextTimer();
      return timer;
    },
    pauseTime() {
      const startTimeMs = performance.now();
      pauseStartTimeMs = startTimeMs;
      return {
        remove() {
          offsetMs -= performance.now() - startTimeMs;
          pauseStartTimeMs = null;
        },
      };
    },
    async skipTimeMs(durationMs) {
      const endTimeMs = getTimeMs() + durationMs;
      while (getTimeMs() < endTimeMs) {
        const nextTimeMs = Math.min(timerQueue.getNextTimerTimeMs() ?? Infinity, endTimeMs);
        offsetMs += Math.max(nextTimeMs - getTimeMs(), 0);
        await fireDueTimers();
      }
    },
  };
}
