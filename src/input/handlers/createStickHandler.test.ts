import { addOffset, createSessionFixture } from '../../../test/fixtures/createSessionFixture';
import { createElement } from '../../../test/fixtures/elements';
import type { Binding } from '../../model/bindings';
import { TAP_AND_HOLD_TIMEOUT_MS, TAP_MAX_DURATION_MS, TAP_SLOP_DP } from '../pointer';

const CENTER = { x: 400, y: 180 };

/** A stick with a radius of 50 dp. */
function createStickFixture({ binding = 'LS' as Binding, center = CENTER, stickDeadZone = 0.1 } = {}) {
  return createSessionFixture([createElement('stick', binding, { center })], { stickDeadZone });
}

describe('deflection', () => {
  test('an off-centre touch captures the stick at 0', () => {
    const { press, tvStates, feedbackCalls } = createStickFixture();

    press(addOffset(CENTER, 35, -20));

    expect(tvStates).toEqual([]);
    expect(feedbackCalls).toEqual([[0, { x: 0, y: 0, isActive: true }]]);
  });

  test('is measured from the touch-down point', () => {
    const { press, move, getTvState } = createStickFixture({ stickDeadZone: 0 });

    press(addOffset(CENTER, 30, 0));
    move(addOffset(CENTER, 10, 10));

    expect(getTvState()).toMatchObject({ lx: -51, ly: 25 });
  });

  test.each([
    [9, 0],
    [20, 32],
    [50, 127],
    [300, 127],
  ])('an offset of %d dp with a dead zone of 20 percent sends %d', (offset, expectedValue) => {
    const { press, move, getTvState } = createStickFixture({ stickDeadZone: 0.2 });

    press(CENTER);
    move(addOffset(CENTER, offset, 0));

    expect(getTvState().lx).toBe(expectedValue);
  });

  test('has a radial dead zone, which keeps a small component of a large deflection', () => {
    const { press, move, getTvState } = createStickFixture({ stickDeadZone: 0.2 });

    press(CENTER);
    move(addOffset(CENTER, 49, 5));

    expect(getTvState().ly).toBe(13);
  });

  test('stays within the unit circle', () => {
    const { press, move, getTvState } = createStickFixture();

    press(CENTER);
    move(addOffset(CENTER, -100, 100));

    expect(getTvState()).toMatchObject({ lx: -90, ly: 90 });
  });

  test.each([
    ['is full at a screen edge that is nearer than the radius', 30, 0, -127],
    ['keeps the whole radius away from that edge', 30, 50, 51],
    ['needs at least 24 dp to be full', 6, 0, -32],
  ])('%s', (_title, originX, targetX, expectedValue) => {
    const { press, move, getTvState } = createStickFixture({ center: { x: 50, y: 180 }, stickDeadZone: 0 });

    press({ x: originX, y: 180 });
    move({ x: targetX, y: 180 });

    expect(getTvState().lx).toBe(expectedValue);
  });

  test('is shown before the dead zone is applied', () => {
    const { press, move, feedbackCalls } = createStickFixture();

    press(CENTER);
    move(addOffset(CENTER, 0, 4));

    expect(feedbackCalls.at(-1)?.[1].y).toBeCloseTo(0.08);
  });

  test('is not disturbed by a second pointer', () => {
    const { press, move, tap, tvStates } = createStickFixture();
    press(CENTER, 0);
    move(addOffset(CENTER, 50, 0), 0);

    tap(CENTER, 1);

    expect(tvStates.map(({ lx }) => lx)).toEqual([127]);
  });
});

describe('stick click', () => {
  test.each([
    ['LS', 'L3'],
    ['RS', 'R3'],
  ] as const)('a touch after a tap on %s holds %s until it lifts', (binding, expectedButton) => {
    const { tap, tvStates } = createStickFixture({ binding });

    tap(CENTER);
    tap(CENTER);

    expect(tvStates.map(({ buttons }) => buttons)).toEqual([[expectedButton], []]);
  });

  test('the touch that holds L3 can steer', () => {
    const { tap, press, move, getTvState } = createStickFixture();
    tap(CENTER);

    press(CENTER);
    move(addOffset(CENTER, 0, -50));

    expect(getTvState()).toMatchObject({ buttons: ['L3'], ly: -127 });
  });

  test('a touch later than 250 ms after the tap holds nothing', () => {
    const { tap, press, clock, getTvState } = createStickFixture();
    tap(CENTER);
    clock.advanceByMs(TAP_AND_HOLD_TIMEOUT_MS);

    press(CENTER);

    expect(getTvState().buttons).toEqual([]);
  });

  test('a touch of 200 ms is not a tap', () => {
    const { press, lift, clock, getTvState } = createStickFixture();
    press(CENTER);
    clock.advanceByMs(TAP_MAX_DURATION_MS);
    lift();

    press(CENTER);

    expect(getTvState().buttons).toEqual([]);
  });

  test('a flick that returns to its origin is not a tap', () => {
    const { press, move, lift, getTvState } = createStickFixture();
    press(CENTER);
    move(addOffset(CENTER, TAP_SLOP_DP, 0));
    move(CENTER);
    lift();

    press(CENTER);

    expect(getTvState().buttons).toEqual([]);
  });

  test('only the touch that presses L3 plays a haptic', () => {
    const { tap, getHapticCount } = createStickFixture();

    tap(CENTER);
    tap(CENTER);

    expect(getHapticCount()).toBe(1);
  });
});

describe('bound to DPAD', () => {
  test.each([
    [10, 0, null],
    [25, 0, 'right'],
    [-30, 30, 'downLeft'],
  ])('an offset of (%d, %d) dp sends the direction %s and no axis', (x, y, expectedHat) => {
    const { press, move, getTvState } = createStickFixture({ binding: 'DPAD' });

    press(CENTER);
    move(addOffset(CENTER, x, y));

    expect(getTvState()).toMatchObject({ hat: expectedHat, lx: 0, ly: 0 });
  });

  test('plays one haptic for each new direction', () => {
    const { press, move, getHapticCount } = createStickFixture({ binding: 'DPAD' });

    press(CENTER);
    move(addOffset(CENTER, 30, 0));
    move(addOffset(CENTER, 40, 0));
    move(addOffset(CENTER, 0, 40));

    expect(getHapticCount()).toBe(2);
  });
});
