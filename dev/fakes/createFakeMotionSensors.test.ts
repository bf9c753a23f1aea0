import type { AccelerometerSample, DeviceMotionSample } from '../../src/services/Services';

import {
  ACCELEROMETER_INTERVAL_MS,
  createFakeMotionSensors,
  DEVICE_MOTION_INTERVAL_MS,
  type MotionState,
} from './createFakeMotionSensors';
import { createVirtualClock } from './createVirtualClock';

function recordSamples(state: Partial<MotionState>, durationMs: number) {
  const clock = createVirtualClock();
  const sensors = createFakeMotionSensors(clock, state);
  const deviceMotionSamples: DeviceMotionSample[] = [];
  const accelerometerSamples: AccelerometerSample[] = [];
  sensors.addDeviceMotionListener((sample) => deviceMotionSamples.push(sample));
  sensors.addAccelerometerListener((sample) => accelerometerSamples.push(sample));
  clock.advanceByMs(durationMs);
  return { deviceMotionSamples, accelerometerSamples };
}

test.each([
  [90, Math.PI / 6],
  [-90, -Math.PI / 6],
] as const)('a clockwise roll of 30° at display rotation %i gives beta %f', (displayRotationDeg, beta) => {
  const { deviceMotionSamples } = recordSamples(
    { tiltAngleDeg: 30, displayRotationDeg },
    DEVICE_MOTION_INTERVAL_MS,
  );

  expect(deviceMotionSamples[0]?.rotation?.beta).toBeCloseTo(beta);
});

test('a phone that lies face up reads 1 g on the z axis', () => {
  const { accelerometerSamples } = recordSamples({ reclineDeg: 90 }, ACCELEROMETER_INTERVAL_MS);

  expect(accelerometerSamples[0]?.z).toBeCloseTo(1);
});

test('without a gyroscope, DeviceMotion keeps emitting the orientation alone', () => {
  const { deviceMotionSamples } = recordSamples({ hasGyroscope: false }, 2 * DEVICE_MOTION_INTERVAL_MS);

  expect(deviceMotionSamples).toEqual([{ orientation: 90 }, { orientation: 90 }]);
});
