import { Accelerometer, DeviceMotion } from 'expo-sensors';

import type { MotionSensors } from '../services/Services';

/** No throttling: DeviceMotion emits at most once a frame. */
const DEVICE_MOTION_INTERVAL_MS = 0;
const ACCELEROMETER_INTERVAL_MS = 8;

// Listening needs no runtime permission. Without HIGH_SAMPLING_RATE_SENSORS in app.json, expo-sensors
// ignores these intervals on Android 12 and later, and samples at about 5 Hz.
export const motionSensors: MotionSensors = {
  isDeviceMotionAvailable: () => DeviceMotion.isAvailableAsync(),
  addDeviceMotionListener(listener) {
    DeviceMotion.setUpdateInterval(DEVICE_MOTION_INTERVAL_MS);
    return DeviceMotion.addListener(listener);
  },
  addAccelerometerListener(listener) {
    Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS);
    return Accelerometer.addListener(listener);
  },
};
