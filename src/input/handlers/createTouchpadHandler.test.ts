import { addOffset, createSessionFixture } from '../../../test/fixtures/createSessionFixture';
import { PRESETS } from '../../model/presets';
import { TAP_AND_HOLD_TIMEOUT_MS, TAP_MAX_DURATION_MS } from '../pointer';

import { SCROLL_STEP_DP } from './createTouchpadHandler';

function createPadFixture({ presetKey = 'touchpad' as 'touchpad' | 'mouse', pointerSpeed = 5 } = {}) {
  const fixture = createSessionFixture(PRESETS[presetKey].elements, { pointerSpeed });
  const center = fixture.getCenterOf('POINTER');
  return { ...fixture, center, secondPosition: addOffset(center, 60, 0) };
}

describe('pointer movement', () => {
  test('is the touch delta × speed × 0.4', () => {
    const { press, move, center, getTvState } = createPadFixture({ pointerSpeed: 10 });

    press(center);
    move(addOffset(center, 10, -20));

    expect(getTvState()).toMatchObject({ pointerX: 40, pointerY: -80 });
  });

  test('one hundred 1 dp steps at speed 1 move the pointer by 40', () => {
    const { press, move, center, getTvState } = createPadFixture({ pointerSpeed: 1 });

    press(center);
    for (let stepIndex = 1; stepIndex <= 100; stepIndex++) move(addOffset(center, stepIndex, 0));

    expect(getTvState().pointerX).toBe(40);
  });

  test('does not jump between two strokes', () => {
    const { tap, press, center, secondPosition, getTvState } = createPadFixture();

    tap(center);
    press(secondPosition);

    expect(getTvState().pointerX).toBe(0);
  });

  test('drags while a click button is held', () => {
    const { press, move, center, getCenterOf, getTvState } = createPadFixture({ presetKey: 'mouse' });

    press(getCenterOf('LCLICK'), 1);
    press(center);
    move(addOffset(center, 30, 0));

    expect(getTvState()).toMatchObject({ mouseButtons: ['left'], pointerX: 60 });
  });

  test('shows the position of the pointer within the shape', () => {
    const { press, move, center, feedbackCalls } = createPadFixture();

    press(center);
    move({ x: 799, y: center.y });

    expect(feedbackCalls.at(-1)).toEqual([0, { x: 1, y: expect.closeTo(0.5), isActive: true }]);
  });
});

describe('taps', () => {
  test('a tap sends one left click', () => {
    const { tap, clock, center, getTvState } = createPadFixture();

    tap(center);
    clock.advanceByMs(100);

    expect(getTvState().mouseClickCounts).toEqual({ left: 1 });
    expect(getTvState().mouseButtons).toEqual([]);
  });

  test('a two-finger tap sends one right click and nothing else', () => {
    const { press, move, lift, clock, center, secondPosition, getTvState } = createPadFixture();

    press(center, 0);
    press(secondPosition, 1);
    move(addOffset(center, 3, 6), 0);
    lift(0);
    lift(1);
    clock.advanceByMs(100);

    expect(getTvState().mouseClickCounts).toEqual({ right: 1 });
    expect(getTvState()).toMatchObject({ mouseButtons: [], pointerX: 0, pointerY: 0, wheel: 0 });
  });

  test('a three-finger tap sends nothing', () => {
    const { press, lift, center, tvStates } = createPadFixture();

    for (const pointerId of [0, 1, 2]) press(addOffset(center, 50 * pointerId, 0), pointerId);
    for (const pointerId of [0, 1, 2]) lift(pointerId);

    expect(tvStates).toEqual([]);
  });

  test('a double tap sends two left clicks', () => {
    const { tap, clock, center, getTvState } = createPadFixture();

    tap(center);
    tap(center);
    clock.advanceByMs(200);

    expect(getTvState()).toMatchObject({ mouseClickCounts: { left: 2 }, mouseButtons: [] });
  });

  test('a long touch does not click', () => {
    const { press, lift, clock, center, tvStates } = createPadFixture();

    press(center);
    clock.advanceByMs(TAP_MAX_DURATION_MS);
    lift();

    expect(tvStates).toEqual([]);
  });

  test('a quick stroke does not click', () => {
    const { press, move, lift, center, secondPosition, getTvState } = createPadFixture();

    press(center);
    move(secondPosition);
    lift();

    expect(getTvState().mouseClickCounts).toEqual({});
  });

  test('a cancelled touch does not click', () => {
    const { session, press, clock, center, tvStates } = createPadFixture();

    press(center);
    session.handleTouches('cancel', [{ id: 0, ...center }]);
    clock.advanceByMs(100);

    expect(tvStates).toEqual([]);
  });

  test('a tap does not click in the Mouse preset', () => {
    const { tap, center, tvStates } = createPadFixture({ presetKey: 'mouse' });

    tap(center);

    expect(tvStates).toEqual([]);
  });
});

describe('tap-and-drag', () => {
  test('holds the left button while the touch after a tap moves', () => {
    const { tap, press, move, clock, center, getTvState } = createPadFixture();
    tap(center);
    clock.advanceByMs(100);

    press(center);
    move(addOffset(center, 40, 0));

    expect(getTvState()).toMatchObject({ mouseButtons: ['left'], pointerX: 80 });
  });

  test('releases the left button when that touch lifts', () => {
    const { tap, press, move, lift, clock, center, getTvState } = createPadFixture();
    tap(center);
    clock.advanceByMs(100);
    press(center);
    move(addOffset(center, 40, 0));

    lift();

    expect(getTvState().mouseButtons).toEqual([]);
  });

  test('does not start later than 250 ms after the tap', () => {
    const { tap, press, clock, center, getTvState } = createPadFixture();
    tap(center);
    clock.advanceByMs(TAP_AND_HOLD_TIMEOUT_MS);

    press(center);

    expect(getTvState().mouseButtons).toEqual([]);
  });

  test('does not start far from the tap', () => {
    const { tap, press, clock, center, secondPosition, getTvState } = createPadFixture();
    tap(center);
    clock.advanceByMs(100);

    press(secondPosition);

    expect(getTvState().mouseButtons).toEqual([]);
  });
});

describe('scrolling', () => {
  test('a two-finger drag downwards scrolls up, without movement or a click', () => {
    const { press, move, lift, center, secondPosition, getTvState } = createPadFixture();

    press(center, 0);
    press(secondPosition, 1);
    move(addOffset(center, 5, 4 * SCROLL_STEP_DP), 0);
    move(addOffset(secondPosition, 5, 4 * SCROLL_STEP_DP), 1);
    lift(0);
    lift(1);

    expect(getTvState()).toMatchObject({ wheel: 4, pointerX: 0, pointerY: 0 });
    expect(getTvState().mouseClickCounts).toEqual({});
  });

  test.each(['touchpad', 'mouse'] as const)(
    'a one-finger drag on the scroll strip of the %s preset sends wheel values and no movement',
    (presetKey) => {
      const { press, move, getCenterOf, getTvState } = createPadFixture({ presetKey });

      press(getCenterOf('SCROLL'));
      move(addOffset(getCenterOf('SCROLL'), 15, -3 * SCROLL_STEP_DP));

      expect(getTvState()).toMatchObject({ wheel: -3, pointerX: 0, pointerY: 0 });
    },
  );

  test('a tap on the scroll strip does not click', () => {
    const { tap, getCenterOf, tvStates } = createPadFixture();

    tap(getCenterOf('SCROLL'));

    expect(tvStates).toEqual([]);
  });
});
