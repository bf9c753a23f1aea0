import type { Clock, Subscription } from '../../modules/hid-device/src';
import type { AccelerometerSample, DeviceMotionSample, MotionSensors } from '../../src/services/Services';

export type MotionState = {
  /** How far the display's horizontal axis is rolled from level, clockwise as the player sees it. */
  tiltAngleDeg: number;
  /** 0 is upright and 90 is flat on its back. */
  reclineDeg: number;
  /** 0 is portrait; 90 and -90 are the two landscape sides. */
  displayRotationDeg: 0 | 90 | 180 | -90;
  hasGyroscope: boolean;
};

export type FakeMotionSensors = MotionSensors & {
  getState(): Readonly<MotionState>;
  /** Takes effect with the next sample. */
  update(changes: Partial<MotionState>): void;
  getListenerCount(): number;
};

/** DeviceMotion emits once a frame. */
export const DEVICE_MOTION_INTERVAL_MS = 16;
export const ACCELEROMETER_INTERVAL_MS = 8;

const DEFAULT_MOTION_STATE: MotionState = {
  tiltAngleDeg: 0,
  reclineDeg: 45,
  displayRotationDeg: 90,
  hasGyroscope: true,
};

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The unit vector that points away from the earth, in device axes: the reading of a resting accelerometer. */
function getUpVector({ tiltAngleDeg, reclineDeg, displayRotationDeg }: MotionState): AccelerometerSample {
  const tilt = convertToRadians(tiltAngleDeg);
  const recline = convertToRadians(reclineDeg);
  const rotation = convertToRadians(displayRotationDeg);
  // Components along the display's own right and top. A clockwise roll lowers the right edge.
  const right = -Math.sin(tilt);
  const top = Math.cos(tilt) * Math.cos(recline);
  return {
    x: right * Math.cos(rotation) + top * Math.sin(rotation),
    y: top * Math.cos(rotation) - right * Math.sin(rotation),
    z: Math.cos(tilt) * Math.sin(recline),
  };
}

function getDeviceMotionSample(state: MotionState): DeviceMotionSample {
  const orientation = state.displayRotationDeg;
  if (!state.hasGyroscope) return { orientation };
  const { x, y, z } = getUpVector(state);
  return { orientation, rotation: { beta: Math.atan2(y, Math.hypot(x, z)), gamma: Math.atan2(-x, z) } };
}

/** Emits raw samples continuously to each listener, whether or not the phone moves, as the real sensors do. */
export function createFakeMotionSensors(
  clock: Clock,
  initialState?: Partial<MotionState>,
): FakeMotionSensors {
  const state = { ...DEFAULT_MOTION_STATE, ...initialState };
  const activeSubscriptions = new Set<Subscription>();

  function startSampling(intervalMs: number, emitSample: () => void): Subscription {
    let timer = clock.startTimer(intervalMs, function handleInterval() {
      timer = clock.startTimer(intervalMs, handleInterval);
      emitSample();
    });
    const subscription: Subscription = {
      remove() {
        timer.remove();
        activeSubscriptions.delete(subscription);
      },
    };
    activeSubscriptions.add(subscription);
    return subscription;
  }

  return {
    isDeviceMotionAvailable: async () => state.hasGyroscope,
    addDeviceMotionListener: (listener) =>
      startSampling(DEVICE_MOTION_INTERVAL_MS, () => listener(getDeviceMotionSample(state))),
    addAccelerometerListener: (listener) =>
      startSampling(ACCELEROMETER_INTERVAL_MS, () => listener(getUpVector(state))),
    getState: () => state,
    update(changes) {
      Object.assign(state, changes);
    },
    getListenerCount: () => activeSubscriptions.size,
  };
}
