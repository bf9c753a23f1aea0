import {
  CancellationError,
  createEmitter,
  type HidDevice,
  type HidDeviceBinding,
  type PermissionResponse,
  type Subscription,
} from '../../modules/hid-device/src';
import type { Activity } from '../services/Services';

import type { Availability } from './connectionState';

export type AvailabilityMonitor = {
  getAvailability(): Availability;
  onChange(listener: (availability: Availability) => void): Subscription;
  /** Shows the system's prompt. */
  requestPermission(): Promise<void>;
  /** Asks for the HID profile again after `unsupported`. */
  recheckSupport(): void;
};

export function createAvailabilityMonitor(
  binding: HidDeviceBinding,
  hidDevice: HidDevice,
  activity: Activity,
): AvailabilityMonitor {
  const changes = createEmitter<Availability>();
  let availability: Availability = 'checking';
  let permission: PermissionResponse | null = null;
  // The first check can take 8 s, so the phone counts as supported until that check fails.
  let support: 'assumed' | 'missing' | 'rechecking' = 'assumed';
  let supportCheck: AbortController | null = null;

  function findAvailability(): Availability {
    const adapterState = binding.getAdapterState();
    if (adapterState === 'absent') return 'unsupported';
    if (permission === null) return 'checking';
    // The permission comes first, because the dialog that turns Bluetooth on needs it.
    if (permission.status === 'undetermined') return 'permissionUndetermined';
    if (permission.status === 'denied') return 'permissionDenied';
    if (adapterState === 'off') return 'bluetoothOff';
    if (support === 'missing') return 'unsupported';
    return support === 'rechecking' ? 'checking' : 'ready';
  }

  function publishAvailability(): void {
    const previousAvailability = availability;
    availability = findAvailability();
    if (availability !== previousAvailability) changes.emit(availability);
  }

  async function checkSupport(): Promise<void> {
    supportCheck?.abort();
    if (permission?.status !== 'granted' || binding.getAdapterState() !== 'on') return;
    supportCheck = new AbortController();
    try {
      support = (await hidDevice.isSupported(supportCheck.signal)) ? 'assumed' : 'missing';
      publishAvailability();
    } catch (error) {
      if (!(error instanceof CancellationError)) throw error;
    }
  }

  function updateAvailability(): void {
    publishAvailability();
    void checkSupport();
  }

  function setPermission(response: PermissionResponse): void {
    permission = response;
    updateAvailability();
  }

  binding.addListener('onAdapterStateChanged', updateAvailability);
  // The player can change the permission in the system's settings, for which Android sends no event.
  activity.addForegroundListener((isInForeground) => {
    if (isInForeground) void binding.getPermissions().then(setPermission);
  });
  void binding.getPermissions().then(setPermission);

  return {
    getAvailability: () => availability,
    onChange: changes.addListener,
    async requestPermission() {
      setPermission(await binding.requestPermissions());
    },
    recheckSupport() {
      if (support === 'missing') support = 'rechecking';
      updateAvailability();
    },
  };
}
