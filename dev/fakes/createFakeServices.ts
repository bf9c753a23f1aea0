import type { Clock, Subscription } from '../../modules/hid-device/src';
import type { HapticStrength } from '../../src/model/settings';
import type { Haptics, KeepAwake, KeyValueStore, Services } from '../../src/services/Services';

import { createFakeActivity, type FakeActivity } from './createFakeActivity';
import { createFakeBluetooth, type FakeBluetooth, type FakeBluetoothOptions } from './createFakeBluetooth';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeMotionSensors, type FakeMotionSensors, type MotionState } from './createFakeMotionSensors';

export type FakeHaptics = Haptics & { playedTicks: HapticStrength[] };
export type FakeKeepAwake = KeepAwake & { isActive(): boolean };

/** `Services` whose members also expose their controls and records. */
export type FakeServices = Services & {
  bluetooth: FakeBluetooth;
  keyValueStore: FakeKeyValueStore;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  motionSensors: FakeMotionSensors;
  files: FakeFiles;
  activity: FakeActivity;
  shownToasts: string[];
  announcements: string[];
};

export type FakeServicesOptions = FakeBluetoothOptions & {
  motion?: Partial<MotionState>;
  /** Defaults to an empty store in memory. Passing an earlier one simulates a restart of the app. */
  backingStore?: KeyValueStore;
};

/** What `getDate` returns while the clock is at 0. */
export const FAKE_START_DATE = new Date('2027-01-01T12:00:00.000Z');

function createFakeHaptics(): FakeHaptics {
  const playedTicks: HapticStrength[] = [];
  return { playedTicks, playTick: (strength) => playedTicks.push(strength) };
}

function createFakeKeepAwake(): FakeKeepAwake {
  const activations = new Set<Subscription>();
  return {
    activate() {
      const activation: Subscription = { remove: () => activations.delete(activation) };
      activations.add(activation);
      return activation;
    },
    isActive: () => activations.size > 0,
  };
}

export function createFakeServices(clock: Clock, options: FakeServicesOptions = {}): FakeServices {
  const bluetooth = createFakeBluetooth(clock, options);
  const shownToasts: string[] = [];
  const announcements: string[] = [];

  return {
    bluetooth,
    hidBinding: bluetooth.binding,
    keyValueStore: createFakeKeyValueStore(options.backingStore),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    motionSensors: createFakeMotionSensors(clock, options.motion),
    files: createFakeFiles(),
    activity: createFakeActivity(bluetooth),
    createUuid: () => crypto.randomUUID(),
    getDate: () => new Date(FAKE_START_DATE.getTime() + clock.getTimeMs()),
    announcements,
    announce: (message) => announcements.push(message),
    shownToasts,
    showToast: (title) => shownToasts.push(title),
  };
}
