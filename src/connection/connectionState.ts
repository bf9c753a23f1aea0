import type { Device, DeviceBrand } from '../model/device';

/** Why the phone cannot scan or connect at present. */
export const BLOCKERS = [
  'permissionUndetermined',
  'permissionDenied',
  'bluetoothOff',
  'unsupported',
] as const;

export type Blocker = (typeof BLOCKERS)[number];
export type Availability = Blocker | 'checking' | 'ready';

export type FailureReason =
  | Blocker
  /** Another app has registered as a HID device. */
  | 'profileBusy'
  | 'pairingRejected'
  | 'refused'
  | 'timeout'
  /** Reconnection ran out of time. */
  | 'linkLost'
  /** The host, or the phone, no longer has the bond. */
  | 'pairingLost'
  /** No Bluetooth device appeared with the name of the chosen network device. */
  | 'nameNotFound'
  | 'nameAmbiguous'
  | 'discoverabilityDeclined'
  | 'noHostPaired';

/** `discoverable` lets the host start bonding. With `systemSettings`, the player does so in Android's settings. */
export type BondMethod = 'discoverable' | 'systemSettings';

/** How a host is being looked for. `endTimeMs` is on the `Clock`, and null until the countdown starts. */
export type Search = { endTimeMs: number | null } & (
  | { method: 'scan' }
  | { method: 'name'; name: string; brand?: DeviceBrand }
  | { method: BondMethod; brand?: DeviceBrand }
);

export type FailedState = {
  status: 'failed';
  /** Null when the failure came before a Bluetooth address was known. */
  device: Device | null;
  reason: FailureReason;
  /** The phone is still registered, and accepts a connection that `device` starts. */
  isWaitingForHost?: boolean;
  /** The devices to choose from after `nameAmbiguous`. */
  candidates?: Device[];
};

export type ConnectionState =
  | { status: 'idle'; device: null }
  | { status: 'scanning'; device: null; search: Search }
  | { status: 'connecting'; device: Device; step: 'registering' | 'bonding' | 'openingLink' }
  | { status: 'connected'; device: Device }
  | { status: 'reconnecting'; device: Device }
  | FailedState;

export type ConnectionStatus = ConnectionState['status'];

export const IDLE_STATE: ConnectionState = { status: 'idle', device: null };

export function isBlocker(value: Availability | FailureReason): value is Blocker {
  return (BLOCKERS as readonly string[]).includes(value);
}

/** The HID registration and the foreground service exist in exactly these states. */
export function needsRegistration(state: ConnectionState): boolean {
  switch (state.status) {
    case 'idle':
      return false;
    case 'scanning':
      return state.search.method === 'discoverable' || state.search.method === 'systemSettings';
    case 'failed':
      return state.isWaitingForHost === true;
    default:
      return true;
  }
}
