import {
  createFakeMotionSensors,
  DEVICE_MOTION_INTERVAL_MS,
  type MotionState,
} from '../../dev/fakes/createFakeMotionSensors';
import { createSessionFixture } from '../../test/fixtures/createSessionFixture';
import { createElement } from '../../test/fixtures/elements';

import { startTiltTracking, type LandscapeSide } from './startTiltTracking';

function createTrackingFixture(motionState: Partial<MotionState>, isWindowLandscape?: () => boolean) {
  const { session, clock, getTvState } = createSessionFixture([createElement('tilt', 'STEER')]);
  const motionSensors = createFakeMotionSensors(clock, motionState);
  const anglesDeg: number[] = [];
  const sides: LandscapeSide[] = [];
  const subscription = startTiltTracking({
    motionSensors,
    clock,
    isWindowLandscape,
    onAngle(angleDeg) {
      anglesDeg.push(angleDeg);
      session.setTiltAngle(angleDeg);
    },
    onLandscapeSide: (side) => sides.push(side),
  });
  return { clock, motionSensors, subscription, anglesDeg, sides, getTvState };
}

describe.each([
  ['a gyroscope', true],
  ['only an accelerometer', false],
])('with %s', (_sensorName, hasGyroscope) => {
  test.each([90, -90] as const)(
    'a clockwise roll gives positive X at the display rotation %d',
    async (displayRotationDeg) => {
      const { clock, getTvState } = createTrackingFixture({
        hasGyroscope,
        displayRotationDeg,
        tiltAngleDeg: 20,
      });

      await clock.advanceByMsAsync(100);

      expect(getTvState().lx).toBe(38);
    },
  );

  test.each([0, 20, 45, 80, 90])('a roll of 30° at %d° of recline gives 64 ± 5', async (reclineDeg) => {
    const { clock, getTvState } = createTrackingFixture({ hasGyroscope, reclineDeg, tiltAngleDeg: 30 });

    await clock.advanceByMsAsync(100);

    expect(Math.abs(getTvState().lx - 64)).toBeLessThanOrEqual(5);
  });

  test('reports one angle a frame', async () => {
    const { clock, anglesDeg } = createTrackingFixture({ hasGyroscope });

    await clock.advanceByMsAsync(10 * DEVICE_MOTION_INTERVAL_MS);

    expect(anglesDeg).toHaveLength(10);
  });

  test('leaves no listener after remove', async () => {
    const { clock, subscription, motionSensors } = createTrackingFixture({ hasGyroscope });
    await clock.advanceByMsAsync(100);

    subscription.remove();

    expect(motionSensors.getListenerCount()).toBe(0);
  });
});

test('does not start the accelerometer when removed before the availability check ends', async () => {
  const { clock, subscription, motionSensors } = createTrackingFixture({ hasGyroscope: false });

  subscription.remove();
  await clock.advanceByMsAsync(100);

  expect(motionSensors.getListenerCount()).toBe(0);
});

test('smooths a step of the accelerometer', async () => {
  const { clock, motionSensors, anglesDeg } = createTrackingFixture({ hasGyroscope: false });
  await clock.advanceByMsAsync(10 * DEVICE_MOTION_INTERVAL_MS);

  motionSensors.update({ tiltAngleDeg: 30 });
  await clock.advanceByMsAsync(20 * DEVICE_MOTION_INTERVAL_MS);

  expect(anglesDeg[10]).toBeLessThan(10);
  expect(anglesDeg.at(-1)).toBeCloseTo(30, 0);
});

test('reports nothing while the display is in portrait', async () => {
  const { clock, anglesDeg, sides } = createTrackingFixture({ displayRotationDeg: 0, tiltAngleDeg: 40 });

  await clock.advanceByMsAsync(100);

  expect({ anglesDeg, sides }).toEqual({ anglesDeg: [], sides: [] });
});

test('leaves level at 0 after starting in portrait', async () => {
  const { clock, motionSensors, anglesDeg } = createTrackingFixture({
    displayRotationDeg: 0,
    tiltAngleDeg: 40,
  });
  await clock.advanceByMsAsync(100);

  motionSensors.update({ displayRotationDeg: -90, tiltAngleDeg: 0 });
  await clock.advanceByMsAsync(DEVICE_MOTION_INTERVAL_MS);

  expect(anglesDeg).toEqual([expect.closeTo(0)]);
});

test('reports the landscape side once', async () => {
  const { clock, sides } = createTrackingFixture({ displayRotationDeg: -90 });

  await clock.advanceByMsAsync(100);

  expect(sides).toEqual([-90]);
});

test('steers on a tablet whose landscape is the display rotation 0', async () => {
  const { clock, anglesDeg } = createTrackingFixture({ displayRotationDeg: 0, tiltAngleDeg: 20 }, () => true);

  await clock.advanceByMsAsync(DEVICE_MOTION_INTERVAL_MS);

  expect(anglesDeg).toEqual([expect.closeTo(20)]);
});
