import type { HidDeviceBinding } from '../../../modules/hid-device/src';

import { DELAYS_MS } from './delays';
import type { Environment } from './Environment';
import { canUseAdapter, getPermissionResponse, isPermitted, type FakePhone } from './phone';

export type SystemScreen =
  'permissionDialog' | 'enableDialog' | 'discoverableDialog' | 'appSettings' | 'bluetoothSettings';

/** The system's dialogs and settings screens. A dialog answers as the phone's `accepts…` properties say. */
export type FakeSystemUi = {
  binding: Pick<
    HidDeviceBinding,
    | 'getPermissions'
    | 'requestPermissions'
    | 'openAppSettings'
    | 'openBluetoothSettings'
    | 'requestEnable'
    | 'requestDiscoverable'
  >;
  openedScreens: SystemScreen[];
  isPhoneDiscoverable(): boolean;
  stopBeingDiscoverable(): void;
};

export function createFakeSystemUi(
  { clock, phone }: Environment,
  updatePhone: (changes: Partial<FakePhone>) => void,
): FakeSystemUi {
  const openedScreens: SystemScreen[] = [];
  let discoverableEndTimeMs = -Infinity;

  function showDialog(dialog: SystemScreen): Promise<void> {
    openedScreens.push(dialog);
    return new Promise((resolve) => clock.startTimer(DELAYS_MS.systemDialog, resolve));
  }

  return {
    binding: {
      getPermissions: async () => getPermissionResponse(phone),
      async requestPermissions() {
        if (isPermitted(phone) || phone.permission === 'blocked') return getPermissionResponse(phone);
        await showDialog('permissionDialog');
        // Android stops showing the dialog after the second denial.
        const denial = phone.permission === 'denied' ? 'blocked' : 'denied';
        updatePhone({ permission: phone.acceptsPermissionDialog ? 'granted' : denial });
        return getPermissionResponse(phone);
      },
      openAppSettings() {
        openedScreens.push('appSettings');
      },
      openBluetoothSettings() {
        openedScreens.push('bluetoothSettings');
      },
      async requestEnable() {
        if (!isPermitted(phone) || phone.adapterState === 'absent') return false;
        if (phone.adapterState === 'on') return true;
        await showDialog('enableDialog');
        if (phone.acceptsEnableDialog) updatePhone({ adapterState: 'on' });
        return phone.acceptsEnableDialog;
      },
      async requestDiscoverable(durationSeconds) {
        if (!canUseAdapter(phone)) return false;
        await showDialog('discoverableDialog');
        if (!phone.acceptsDiscoverableDialog || !canUseAdapter(phone)) return false;
        discoverableEndTimeMs = clock.getTimeMs() + durationSeconds * 1000;
        return true;
      },
    },
    openedScreens,
    isPhoneDiscoverable: () => clock.getTimeMs() < discoverableEndTimeMs,
    stopBeingDiscoverable() {
      discoverableEndTimeMs = -Infinity;
    },
  };
}
