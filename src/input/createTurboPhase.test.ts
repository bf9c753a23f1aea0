import { createVirtualClock } from '../../dev/fakes/createVirtualClock';

import { createTurboPhase, TURBO_STEP_MS } from './createTurboPhase';

function getStepTimesMs(timerLatenessMs: number, durationMs: number): number[] {
  const clock = createVirtualClock({ timerLatenessMs });
  const stepTimesMs: number[] = [];
  createTurboPhase(clock, () => stepTimesMs.push(clock.getTimeMs())).setRunning(true);
  clock.advanceByMs(durationMs);
  return stepTimesMs;
}

test('does not drift when timers are late', () => {
  expect(getStepTimesMs(5, 160)).toEqual([55, 105, 155]);
});

test('skips the steps that a stall made it miss', () => {
  const stallMs = 4 * TURBO_STEP_MS;

  expect(getStepTimesMs(stallMs, 500)).toEqual([250, 500]);
});
