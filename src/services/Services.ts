import type { HidDeviceBinding, Subscription } from '../../modules/hid-device/src';
import type { HapticStrength } from '../model/settings';

export type KeyValueStore = {
  getAllKeys(): string[];
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  setString(key: string, value: string): void;
  remove(key: string): void;
};

export type Haptics = {
  playTick(strength: HapticStrength): void;
};

export type KeepAwake = {
  /** Keeps the screen on until the subscription is removed. */
  activate(): Subscription;
};

/** A raw DeviceMotion sample of expo-sensors. */
export type DeviceMotionSample = {
  /** Radians. Absent until the rotation sensor reports, and on a phone without a gyroscope. */
  rotation?: { beta: number; gamma: number } | null;
  /** Display rotation in degrees: 0, 90, 180 or -90. */
  orientation: number;
};

/** A raw Accelerometer sample of expo-sensors: device axes, in g, with z = 1 when lying face up. */
export type AccelerometerSample = { x: number; y: number; z: number };

export type MotionSensors = {
  isDeviceMotionAvailable(): Promise<boolean>;
  addDeviceMotionListener(listener: (sample: DeviceMotionSample) => void): Subscription;
  addAccelerometerListener(listener: (sample: AccelerometerSample) => void): Subscription;
};

export type PickedFile = {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
};

export type Files = {
  /** Opens the system share sheet with a JSON file. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Opens the system file picker. Resolves to null when the player cancels. */
  pickFile(): Promise<PickedFile | null>;
};

export type Activity = {
  isInForeground(): boolean;
  addForegroundListener(listener: (isInForeground: boolean) => void): Subscription;
  /** The window lost input focus, for example to the notification shade. */
  addFocusLossListener(listener: () => void): Subscription;
  /** System Back. The newest listener runs first, and returns true to consume the event. */
  addBackListener(listener: () => boolean): Subscription;
};

/** Everything that the app needs from the phone. The entry point supplies the implementation. */
export type Services = {
  hidBinding: HidDeviceBinding;
  keyValueStore: KeyValueStore;
  haptics: Haptics;
  keepAwake: KeepAwake;
  motionSensors: MotionSensors;
  files: Files;
  activity: Activity;
  createUuid(): string;
  /** Wall-clock time, for stored timestamps. */
  getDate(): Date;
  /** TalkBack reads a toast by itself. */
  showToast(title: string): void;
  /** Makes TalkBack read `message`. */
  announce(message: string): void;
};
