import type { Clock, Subscription } from '../../modules/hid-device/src';
import { clamp } from '../model/shapes';
import type { AccelerometerSample, DeviceMotionSample, MotionSensors } from '../services/Services';

/** The time constant of the low-pass filter that separates gravity from hand movement. */
const ACCELEROMETER_TIME_CONSTANT_MS = 50;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The display rotation, in degrees, of a phone in landscape. */
export type LandscapeSide = 90 | -90;

export type TiltTrackingOptions = {
  motionSensors: MotionSensors;
  clock: Clock;
  /** At most once a frame, and only in landscape. `angleDeg` is uncalibrated, and positive clockwise. */
  onAngle(angleDeg: number): void;
  /** Before the first angle on that side. The caller locks the display, or steering could turn it over. */
  onLandscapeSide(side: LandscapeSide): void;
  /** Needed for tablets, whose landscape can be the display rotation 0 or 180. */
  isWindowLandscape?(): boolean;
};

/** The direction opposite to gravity, in device axes. */
type UpVector = { x: number; y: number; z: number };

function getUpVector({ beta, gamma }: { beta: number; gamma: number }): UpVector {
  return { x: -Math.cos(beta) * Math.sin(gamma), y: Math.sin(beta), z: Math.cos(beta) * Math.cos(gamma) };
}

/** The elevation of the screen's horizontal axis. Unlike `atan2(y, x)`, it is stable when the phone lies flat. */
function getTiltAngleDeg(up: UpVector, displayRotationDeg: number): number {
  const rotation = displayRotationDeg * RADIANS_PER_DEGREE;
  const sine = (up.y * Math.sin(rotation) - up.x * Math.cos(rotation)) / Math.hypot(up.x, up.y, up.z);
  return Math.asin(clamp(sine, -1, 1)) / RADIANS_PER_DEGREE;
}

function applyLowPassFilter(previous: UpVector, sample: AccelerometerSample, elapsedMs: number): UpVector {
  const weight = 1 - Math.exp(-elapsedMs / ACCELEROMETER_TIME_CONSTANT_MS);
  return {
    x: previous.x + (sample.x - previous.x) * weight,
    y: previous.y + (sample.y - previous.y) * weight,
    z: previous.z + (sample.z - previous.z) * weight,
  };
}

/**
 * DeviceMotion emits once a frame with the display rotation, also on a phone without a gyroscope. There the
 * accelerometer supplies the direction of gravity, and DeviceMotion still sets the pace.
 */
export function startTiltTracking(options: TiltTrackingOptions): Subscription {
  const { motionSensors, clock, onAngle, onLandscapeSide, isWindowLandscape } = options;
  let side: LandscapeSide | null = null;
  let filteredUp: UpVector | null = null;
  let accelerometerTimeMs = 0;
  let accelerometerSubscription: Subscription | null = null;
  let isStopped = false;

  function handleAccelerometer(sample: AccelerometerSample): void {
    const timeMs = clock.getTimeMs();
    filteredUp = applyLowPassFilter(filteredUp ?? sample, sample, timeMs - accelerometerTimeMs);
    accelerometerTimeMs = timeMs;
  }

  function handleDeviceMotion({ rotation, orientation }: DeviceMotionSample): void {
    const isSideways = orientation === 90 || orientation === -90;
    if (!(isWindowLandscape?.() ?? isSideways)) return;
    if (isSideways && orientation !== side) {
      side = orientation;
      onLandscapeSide(side);
    }
    const up = filteredUp ?? (rotation ? getUpVector(rotation) : null);
    const angleDeg = up ? getTiltAngleDeg(up, orientation) : NaN;
    // The angle is undefined before the first sample and in free fall.
    if (!Number.isNaN(angleDeg)) onAngle(angleDeg);
  }

  function startAccelerometer(): void {
    if (!isStopped) accelerometerSubscription = motionSensors.addAccelerometerListener(handleAccelerometer);
  }

  const deviceMotionSubscription = motionSensors.addDeviceMotionListener(handleDeviceMotion);
  motionSensors.isDeviceMotionAvailable().then((isAvailable) => {
    if (!isAvailable) startAccelerometer();
  }, startAccelerometer);

  return {
    remove() {
      isStopped = true;
      deviceMotionSubscription.remove();
      accelerometerSubscription?.remove();
    },
  };
}
