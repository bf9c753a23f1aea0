import type { Clock, Subscription } from '../../../modules/hid-device/src';

/** The pending steps of one activity, which end together when it is cancelled. */
export type TimerGroup = { start(delayMs: number, callback: () => void): void; cancelAll(): void };

export function createTimerGroup(clock: Clock): TimerGroup {
  const timers = new Set<Subscription>();

  return {
    start(delayMs, callback) {
      const timer = clock.startTimer(delayMs, () => {
        timers.delete(timer);
        callback();
      });
      timers.add(timer);
    },
    cancelAll() {
      for (const timer of timers) timer.remove();
      timers.clear();
    },
  };
}
