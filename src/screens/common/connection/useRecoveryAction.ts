import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';

import type { FailureReason } from '../../../connection/connectionState';
import { useRuntime } from '../../../runtime/useRuntime';
import { useServices } from '../../../services/ServicesContext';

import type { Action } from './ActionRow';

/** The player's next step after a failure, or while something blocks Bluetooth. */
export function useRecoveryAction(reason: FailureReason, retryLabel: string = 'Retry'): Action {
  const { hidBinding } = useServices();
  const { connection } = useRuntime();
  const { requestPermission, recheckSupport } = connection.availabilityMonitor;

  switch (reason) {
    case 'permissionUndetermined':
      return { label: 'Continue', onPress: () => void requestPermission() };
    case 'permissionDenied':
      return { label: 'Open settings', icon: Settings, onPress: () => hidBinding.openAppSettings() };
    case 'bluetoothOff':
      return { label: 'Turn on Bluetooth', icon: Bluetooth, onPress: () => void hidBinding.requestEnable() };
    case 'unsupported':
      return { label: 'Check again', icon: RotateCw, onPress: recheckSupport };
    case 'pairingLost':
      return { label: 'Pair again', icon: RotateCw, onPress: connection.retry };
    default:
      return { label: retryLabel, icon: RotateCw, onPress: connection.retry };
  }
}
