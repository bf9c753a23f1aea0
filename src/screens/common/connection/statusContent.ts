import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Monitor from 'lucide-react-native/icons/monitor';
import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Tv from 'lucide-react-native/icons/tv';
import Unplug from 'lucide-react-native/icons/unplug';

import type { HidDeviceBinding } from '../../../../modules/hid-device/src';
import type {
  Blocker,
  ConnectionState,
  FailedState,
  FailureReason,
} from '../../../connection/connectionState';
import { BLOCKER_DESCRIPTIONS, describeFailure } from '../../../connection/describeFailure';
import type { DeviceType } from '../../../model/device';
import type { IconComponent } from '../../../ui/Icon';

import type { Action } from './ActionRow';
import type { StatusContent } from './StatusPanel';

export const DEVICE_ICONS: Record<DeviceType, IconComponent> = {
  tv: Tv,
  android: Smartphone,
  pc: Monitor,
  other: Bluetooth,
};

/** `failure` is for what went wrong, `pending` for what only needs a step from the player. */
const FAILURE_APPEARANCES: Record<FailureReason, Pick<StatusContent, 'icon' | 'tone'>> = {
  permissionUndetermined: { icon: Radar, tone: 'success' },
  permissionDenied: { icon: ShieldX, tone: 'pending' },
  bluetoothOff: { icon: BluetoothOff, tone: 'pending' },
  unsupported: { icon: BluetoothOff, tone: 'failure' },
  profileBusy: { icon: TriangleAlert, tone: 'failure' },
  pairingRejected: { icon: Link2Off, tone: 'failure' },
  refused: { icon: Unplug, tone: 'failure' },
  timeout: { icon: Unplug, tone: 'failure' },
  linkLost: { icon: Unplug, tone: 'failure' },
  pairingLost: { icon: Link2Off, tone: 'failure' },
  nameNotFound: { icon: SearchX, tone: 'failure' },
  nameAmbiguous: { icon: Tv, tone: 'pending' },
  discoverabilityDeclined: { icon: EyeOff, tone: 'pending' },
  noHostPaired: { icon: SearchX, tone: 'failure' },
};

export const RECONNECTING_MESSAGE = 'Disconnected — Reconnecting…';

const CONNECTING_MESSAGES = {
  registering: 'Setting up the controller…',
  bonding: 'Pairing…\nAccept on the phone and the TV if they ask.',
  openingLink: 'Connecting…',
};

export const CHECKING_CONTENT: StatusContent = {
  icon: Bluetooth,
  tone: 'neutral',
  isPulsing: true,
  title: 'Checking Bluetooth…',
};

/** Only Android's Bluetooth settings can remove the phone's side of a pairing. */
export function getUnpairActions(reason: FailureReason, binding: HidDeviceBinding): Action[] {
  if (reason !== 'refused' && reason !== 'pairingLost') return [];
  return [{ label: 'Unpair', icon: Link2Off, onPress: () => binding.openBluetoothSettings() }];
}

export function getBlockerContent(blocker: Blocker): StatusContent {
  return { ...FAILURE_APPEARANCES[blocker], ...BLOCKER_DESCRIPTIONS[blocker] };
}

export function getFailureContent(state: FailedState): StatusContent {
  const appearance = state.isWaitingForHost
    ? ({ icon: Tv, tone: 'pending', isPulsing: true } as const)
    : FAILURE_APPEARANCES[state.reason];
  return { ...appearance, ...describeFailure(state) };
}

export function getDeviceContent(
  state: Extract<ConnectionState, { status: 'connecting' | 'connected' | 'reconnecting' }>,
): StatusContent {
  const device = { icon: DEVICE_ICONS[state.device.type], title: state.device.name };
  if (state.status === 'connected') return { ...device, tone: 'success' };
  const message = state.status === 'connecting' ? CONNECTING_MESSAGES[state.step] : RECONNECTING_MESSAGE;
  return { ...device, tone: 'pending', isPulsing: true, message };
}
