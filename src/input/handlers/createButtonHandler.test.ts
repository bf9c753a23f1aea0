import { createSessionFixture } from '../../../test/fixtures/createSessionFixture';
import { createElement } from '../../../test/fixtures/elements';
import type { ButtonMode } from '../../model/layout';
import { TURBO_STEP_MS } from '../createTurboPhase';

const A_CENTER = { x: 200, y: 180 };
const B_CENTER = { x: 600, y: 180 };

function createButtonFixture(mode: ButtonMode) {
  return createSessionFixture([
    createElement('button', 'A', { center: A_CENTER, mode }),
    createElement('button', 'B', { center: B_CENTER, mode }),
  ]);
}

describe('press mode', () => {
  test('is pressed while touched', () => {
    const { tap, tvStates } = createButtonFixture('press');

    tap(A_CENTER);

    expect(tvStates.map(({ buttons }) => buttons)).toEqual([['A'], []]);
  });

  test('stays pressed until the last of two pointers lifts', () => {
    const { press, lift, getTvState } = createButtonFixture('press');
    press(A_CENTER, 0);
    press(A_CENTER, 1);

    lift(0);

    expect(getTvState().buttons).toEqual(['A']);
  });

  test('plays one haptic for each press-down', () => {
    const { tap, getHapticCount } = createButtonFixture('press');

    tap(A_CENTER);
    tap(B_CENTER);

    expect(getHapticCount()).toBe(2);
  });
});

describe('toggle mode', () => {
  test('stays pressed and shown as active after a tap', () => {
    const { tap, getTvState, feedbackCalls } = createButtonFixture('toggle');

    tap(A_CENTER);

    expect(getTvState().buttons).toEqual(['A']);
    expect(feedbackCalls).toEqual([[0, { x: 0, y: 0, isActive: true }]]);
  });

  test('is released by the next press-down', () => {
    const { tap, press, getTvState } = createButtonFixture('toggle');
    tap(A_CENTER);

    press(A_CENTER);

    expect(getTvState()).toMatchObject({ buttons: [], buttonPressCounts: { A: 1 } });
  });
});

describe('turbo mode', () => {
  test('presses 10 times a second', () => {
    const { press, clock, getTvState } = createButtonFixture('turbo');

    press(A_CENTER);
    clock.advanceByMs(980);

    expect(getTvState().buttonPressCounts).toEqual({ A: 10 });
  });

  test('plays one haptic for the whole hold', () => {
    const { press, clock, getHapticCount } = createButtonFixture('turbo');

    press(A_CENTER);
    clock.advanceByMs(980);

    expect(getHapticCount()).toBe(1);
  });

  test('keeps two buttons on one phase', () => {
    const { press, clock, tvStates } = createButtonFixture('turbo');

    press(A_CENTER, 0);
    press(B_CENTER, 1);
    clock.advanceByMs(500);

    expect(new Set(tvStates.slice(1).map(({ buttons }) => buttons.join('+')))).toEqual(new Set(['A+B', '']));
  });

  test('sends a tap that falls between two pulses of another button', () => {
    const { press, tap, clock, getTvState } = createButtonFixture('turbo');
    press(A_CENTER, 0);
    clock.advanceByMs(TURBO_STEP_MS);

    tap(B_CENTER, 1);

    expect(getTvState().buttonPressCounts).toEqual({ A: 1, B: 1 });
  });

  test('stops when the pointer lifts', () => {
    const { tap, clock, getTvState } = createButtonFixture('turbo');

    tap(A_CENTER);
    clock.advanceByMs(1000);

    expect(getTvState()).toMatchObject({ buttons: [], buttonPressCounts: { A: 1 } });
    expect(clock.getPendingTimerCount()).toBe(0);
  });
});
