import { useIsFocused, useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Tv from 'lucide-react-native/icons/tv';
import Unplug from 'lucide-react-native/icons/unplug';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { ConnectionState } from '../../connection/connectionState';
import { useRuntime } from '../../runtime/useRuntime';
import { useServices } from '../../services/ServicesContext';
import { selectAvailability } from '../../state/connectionSlice';
import { selectLastDevice } from '../../state/devicesSlice';
import { useAppSelector } from '../../state/hooks';
import { ActionRow, type Action } from '../common/connection/ActionRow';
import { formatLastPlayed } from '../common/connection/formatLastPlayed';
import {
  CHECKING_CONTENT,
  DEVICE_ICONS,
  getBlockerContent,
  getDeviceContent,
  getFailureContent,
  getUnpairActions,
} from '../common/connection/statusContent';
import { StatusPanel, type StatusContent } from '../common/connection/StatusPanel';
import { useRecoveryAction } from '../common/connection/useRecoveryAction';

const FIRST_USE_CONTENT: StatusContent = {
  icon: Tv,
  tone: 'success',
  title: 'Connect to your TV',
  message: 'This phone becomes its gamepad and mouse.',
};

function useHomeStatus(state: ConnectionState): { content: StatusContent; actions: Action[] } {
  const navigation = useNavigation();
  const { connection } = useRuntime();
  const { hidBinding, getDate } = useServices();
  const availability = useAppSelector(selectAvailability);
  const lastDevice = useAppSelector(selectLastDevice);
  const recheck = useRecoveryAction('unsupported');

  const remote = { label: 'Remote', icon: Tv, onPress: () => navigation.navigate('Remote') };
  const change = { label: 'Change', icon: Repeat, onPress: () => navigation.navigate('DeviceScan') };
  const disconnect = { label: 'Disconnect', icon: Unplug, onPress: connection.disconnect };
  const cancel = { label: 'Cancel', icon: X, onPress: connection.disconnect };

  if (availability === 'checking') return { content: CHECKING_CONTENT, actions: [] };
  if (availability === 'unsupported') return { content: getBlockerContent(availability), actions: [recheck] };

  switch (state.status) {
    case 'connected':
      return { content: getDeviceContent(state), actions: [remote, change, disconnect] };
    case 'connecting':
    case 'reconnecting':
      return { content: getDeviceContent(state), actions: [change] };
    case 'failed':
      return {
        content: getFailureContent(state),
        actions: [...getUnpairActions(state.reason, hidBinding), change, cancel],
      };
    default: {
      if (!lastDevice) return { content: FIRST_USE_CONTENT, actions: [] };
      const { type, name, lastConnectedAt } = lastDevice;
      const message = lastConnectedAt
        ? `Last played ${formatLastPlayed(lastConnectedAt, getDate())}`
        : undefined;
      return {
        content: { icon: DEVICE_ICONS[type], tone: 'neutral', title: name, message },
        actions: [change],
      };
    }
  }
}

export function HomeStatus({ state }: { state: ConnectionState }): ReactElement {
  const { content, actions } = useHomeStatus(state);
  // Home stays mounted below the Controller, where an animation would only cost frames.
  const isFocused = useIsFocused();
  return (
    <StatusPanel {...content} isPulsing={content.isPulsing && isFocused}>
      {actions.length > 0 && <ActionRow actions={actions} />}
    </StatusPanel>
  );
}
