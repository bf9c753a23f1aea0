import { createSessionFixture } from '../../test/fixtures/createSessionFixture';
import { createElement } from '../../test/fixtures/elements';
import type { Settings } from '../model/settings';

import { getMaxSteeringAngleDeg } from './curves';

function createSteeringFixture(settingChanges: Partial<Settings> = {}) {
  const fixture = createSessionFixture([createElement('tilt', 'STEER')], settingChanges);
  function setAngles(...anglesDeg: number[]): void {
    for (const angleDeg of anglesDeg) {
      fixture.session.setTiltAngle(angleDeg);
      fixture.clock.advanceByMs(16);
    }
  }
  return { ...fixture, setAngles };
}

test.each([
  [1, 300],
  [5, 60],
  [10, 30],
])('sensitivity %d has a maximum steering angle of %d°', (tiltSensitivity, expectedAngleDeg) => {
  expect(getMaxSteeringAngleDeg(tiltSensitivity)).toBe(expectedAngleDeg);
});

test.each([
  [2, 0],
  [-3, 0],
  [30, 60],
  [-30, -60],
  [60, 127],
  [-90, -127],
])('an angle of %d° sends %d with the default settings', (angleDeg, expectedValue) => {
  const { setAngles, getTvState } = createSteeringFixture();

  setAngles(angleDeg);

  expect(getTvState().lx).toBe(expectedValue);
});

test('applies the sensitivity and the dead zone of the settings', () => {
  const { setAngles, getTvState } = createSteeringFixture({ tiltSensitivity: 10, tiltDeadZoneDeg: 20 });

  setAngles(22);

  expect(getTvState().lx).toBe(25);
});

test('sensor noise below 1.5 counts causes no report and no drawing', () => {
  const { setAngles, effects } = createSteeringFixture();

  setAngles(30, 30.4, 29.6, 30.3);

  expect(effects).toEqual(['feedback', 'gamepadReport']);
});

test('reaches 0 from an adjacent value despite the hysteresis', () => {
  const { setAngles, tvStates } = createSteeringFixture();

  setAngles(10, 3.5, 3);

  expect(tvStates.map(({ lx }) => lx)).toEqual([16, 1, 0]);
});

test('reaches full lock from an adjacent value despite the hysteresis', () => {
  const { setAngles, tvStates } = createSteeringFixture();

  setAngles(59.5, 60);

  expect(tvStates.map(({ lx }) => lx)).toEqual([126, 127]);
});

test('shows the angle inside the dead zone', () => {
  const { setAngles, feedbackCalls } = createSteeringFixture();

  setAngles(2);

  expect(feedbackCalls).toEqual([[0, { x: 0, y: 2, isActive: false }]]);
});
