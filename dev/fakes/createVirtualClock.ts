import type { Clock } from '../../modules/hid-device/src';

export type VirtualClock = Clock & {
  /** Fires every timer that is due within `durationMs`, in time order, timers started meanwhile included. */
  advanceByMs(durationMs: number): void;
  /** Like `advanceByMs`, and lets promise continuations run before and after each timer. */
  advanceByMsAsync(durationMs: number): Promise<void>;
  getPendingTimerCount(): number;
  /** Null without a pending timer. */
  getNextTimerTimeMs(): number | null;
};

type Timer = { dueTimeMs: number; callback: () => void };

/** The longest chain of promise continuations that `advanceByMsAsync` completes between two timers. */
const MICROTASK_TURN_COUNT = 25;

async function flushMicrotasks(): Promise<void> {
  for (let turnIndex = 0; turnIndex < MICROTASK_TURN_COUNT; turnIndex++) await Promise.resolve();
}

/** A clock that starts at 0 and moves only on request. Every timer fires `timerLatenessMs` after its delay. */
export function createVirtualClock({ timerLatenessMs = 0 }: { timerLatenessMs?: number } = {}): VirtualClock {
  /** Sorted by due time; timers with equal times keep their start order. */
  const timers: Timer[] = [];
  let timeMs = 0;

  function fireNextTimer(endTimeMs: number): boolean {
    const timer = timers[0];
    if (!timer || timer.dueTimeMs > endTimeMs) return false;
    timers.shift();
    timeMs = timer.dueTimeMs;
    timer.callback();
    return true;
  }

  return {
    getTimeMs: () => timeMs,
    startTimer(delayMs, callback) {
      const timer = { dueTimeMs: timeMs + Math.max(delayMs, 0) + timerLatenessMs, callback };
      timers.splice(timers.findLastIndex(({ dueTimeMs }) => dueTimeMs <= timer.dueTimeMs) + 1, 0, timer);
      return {
        remove() {
          const timerIndex = timers.indexOf(timer);
          if (timerIndex >= 0) timers.splice(timerIndex, 1);
        },
      };
    },
    advanceByMs(durationMs) {
      const endTimeMs = timeMs + durationMs;
      while (fireNextTimer(endTimeMs));
      timeMs = endTimeMs;
    },
    async advanceByMsAsync(durationMs) {
      const endTimeMs = timeMs + durationMs;
      do await flushMicrotasks();
      while (fireNextTimer(endTimeMs));
      timeMs = endTimeMs;
    },
    getPendingTimerCount: () => timers.length,
    getNextTimerTimeMs: () => timers[0]?.dueTimeMs ?? null,
  };
}
