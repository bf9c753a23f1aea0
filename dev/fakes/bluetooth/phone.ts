import type { AdapterState, PermissionResponse } from '../../../modules/hid-device/src';

/** The properties of the simulated phone, and the player's answers to the system's dialogs. */
export type FakePhone = {
  /** 28 to 36. */
  apiLevel: number;
  adapterName: string;
  adapterState: AdapterState;
  /** `blocked` is denied without the possibility to ask again. */
  permission: 'granted' | 'undetermined' | 'denied' | 'blocked';
  /** While false, the profile proxy never arrives. */
  hasHidProfile: boolean;
  isProfileHeldByOtherApp: boolean;
  /** `registerApp` returns false although the registration succeeds. */
  hasFalseRegisterResult: boolean;
  hasWifi: boolean;
  /** While true, the stack discards every report. */
  isCongested: boolean;
  isInForeground: boolean;
  acceptsPermissionDialog: boolean;
  acceptsEnableDialog: boolean;
  acceptsDiscoverableDialog: boolean;
};

export const DEFAULT_PHONE: FakePhone = {
  apiLevel: 36,
  adapterName: 'Pixel 8',
  adapterState: 'on',
  permission: 'granted',
  hasHidProfile: true,
  isProfileHeldByOtherApp: false,
  hasFalseRegisterResult: false,
  hasWifi: true,
  isCongested: false,
  isInForeground: true,
  acceptsPermissionDialog: true,
  acceptsEnableDialog: true,
  acceptsDiscoverableDialog: true,
};

export const NEARBY_DEVICES_API_LEVEL = 31;
export const KEY_MISSING_API_LEVEL = 36;

export function getPermissionResponse({ apiLevel, permission }: FakePhone): PermissionResponse {
  if (apiLevel < NEARBY_DEVICES_API_LEVEL) return { status: 'granted', canAskAgain: true };
  if (permission === 'blocked') return { status: 'denied', canAskAgain: false };
  return { status: permission, canAskAgain: true };
}

export function isPermitted(phone: FakePhone): boolean {
  return getPermissionResponse(phone).status === 'granted';
}

export function canUseAdapter(phone: FakePhone): boolean {
  return phone.adapterState === 'on' && isPermitted(phone);
}
