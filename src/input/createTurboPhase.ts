import type { Clock, Subscription } from '../../modules/hid-device/src';

/** Half a period at 10 Hz. */
export const TURBO_STEP_MS = 50;

/** The phase that all turbo buttons share, so that their changes share reports. */
export type TurboPhase = {
  /** Counts half periods. Turbo buttons are pressed during even steps. 0 while stopped. */
  getStepIndex(): number;
  setRunning(isRunning: boolean): void;
};

export function createTurboPhase(clock: Clock, onStep: () => void): TurboPhase {
  let timer: Subscription | null = null;
  let stepIndex = 0;

  function scheduleStep(previousDueTimeMs: number): void {
    const timeMs = clock.getTimeMs();
    // Counting from the due time keeps late timers from lowering the rate. Steps missed in a stall are skipped.
    const isStalled = timeMs - previousDueTimeMs >= TURBO_STEP_MS;
    const dueTimeMs = (isStalled ? timeMs : previousDueTimeMs) + TURBO_STEP_MS;
    timer = clock.startTimer(dueTimeMs - timeMs, () => {
      stepIndex++;
      scheduleStep(dueTimeMs);
      onStep();
    });
  }

  return {
    getStepIndex: () => stepIndex,
    setRunning(isRunning) {
      if (isRunning && !timer) {
        scheduleStep(clock.getTimeMs());
      } else if (!isRunning && timer) {
        timer.remove();
        timer = null;
        stepIndex = 0;
      }
    },
  };
}
